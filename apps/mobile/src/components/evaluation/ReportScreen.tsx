import {useEvaluationQuery} from '../../api/evaluations';
import type {ScreenProps} from '../../config/routes/root';
import {QueryState} from '../shared/QueryState';
import {Screen} from '../shared/Screen';
import {Report} from './Report';

/** A report is frozen, so one that is in hand stays on screen whatever a refresh does. */
export const ReportScreen = ({route}: ScreenProps<'EvaluationReport'>) => {
    const query = useEvaluationQuery(route.params.id);
    return query.currentData ? (
        <Report key={route.params.id} report={query.currentData} />
    ) : (
        <Screen title="评估报告">
            <QueryState query={query}>{() => null}</QueryState>
        </Screen>
    );
};
