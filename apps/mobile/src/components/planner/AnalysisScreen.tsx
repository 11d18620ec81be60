import type {ScreenProps} from '../../config/routes/root';
import {AnalysisView} from '../shared/analysis/AnalysisView';
import {Screen} from '../shared/Screen';

export const AnalysisScreen = ({route, navigation}: ScreenProps<'Analysis'>) => {
    const {institutionId, batch, programCode, lineKey = programCode} = route.params;
    const openInstitution = () => navigation.navigate('Institution', {id: institutionId});
    return (
        <Screen
            title="录取分析"
            scroll={false}
            action={{label: '院校详情', onPress: openInstitution}}>
            <AnalysisView institutionId={institutionId} batch={batch} lineKey={lineKey} />
        </Screen>
    );
};
