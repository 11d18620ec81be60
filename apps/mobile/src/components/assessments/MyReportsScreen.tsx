import {FORM_NAMES, TEST_NAMES} from '@college-advisor/contract/assessment';
import {useTestReportsInfiniteQuery} from '../../api/assessments';
import {useOpenTab} from '../../app/hooks';
import type {ScreenProps} from '../../config/routes/root';
import {formatDateTime, joinDetails} from '../../utils/format';
import {EmptyState} from '../shared/EmptyState';
import {ListRow} from '../shared/ListRow';
import {PagedList} from '../shared/PagedList';
import {Screen} from '../shared/Screen';
import {typeName} from './wording';

export const MyReportsScreen = ({navigation}: ScreenProps<'MyReports'>) => {
    const query = useTestReportsInfiniteQuery();
    const openTab = useOpenTab();
    return (
        <Screen title="我的报告" scroll={false}>
            <PagedList
                query={query}
                keyOf={report => report.id}
                renderItem={report => (
                    <ListRow
                        title={TEST_NAMES[report.test]}
                        detail={joinDetails(
                            FORM_NAMES[report.form],
                            formatDateTime(report.finishedAt),
                        )}
                        figure={{value: typeName(report)}}
                        onPress={() => navigation.navigate('TestReport', {id: report.id})}
                    />
                )}
                empty={
                    <EmptyState
                        icon="article"
                        title="还没有报告"
                        message="做完任意一项测评，报告会自动保存在这里。"
                        action={{label: '去做测评', onPress: () => openTab('Assessments')}}
                    />
                }
            />
        </Screen>
    );
};
