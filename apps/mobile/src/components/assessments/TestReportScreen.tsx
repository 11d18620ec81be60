import {useState} from 'react';
import {useTestReportQuery} from '../../api/assessments';
import type {ScreenProps} from '../../config/routes/root';
import {QueryState} from '../shared/QueryState';
import {Screen} from '../shared/Screen';
import {ResultView} from './ResultView';
import {ShareSheet} from './ShareSheet';

export const TestReportScreen = ({route}: ScreenProps<'TestReport'>) => {
    const query = useTestReportQuery(route.params.id);
    const [sharing, setSharing] = useState(false);
    const report = query.currentData;

    return (
        <Screen
            title="测评报告"
            action={report && {label: '分享', icon: 'share', onPress: () => setSharing(true)}}>
            <QueryState query={query} keepOnFailure>
                {result => <ResultView result={result} />}
            </QueryState>
            {report && (
                <ShareSheet report={report} visible={sharing} onClose={() => setSharing(false)} />
            )}
        </Screen>
    );
};
