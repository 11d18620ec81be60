import type {AnalysisQuery} from '@college-advisor/contract/prediction';
import {ScrollView, StyleSheet} from 'react-native';
import {toApiError} from '../../../api/errors';
import {useAnalysisQuery} from '../../../api/prediction';
import {useProfile} from '../../../app/hooks';
import {spacing} from '../../../config/theme';
import {Card} from '../Card';
import {ErrorState, VipGate} from '../ErrorState';
import {Notice} from '../Notice';
import {Skeleton} from '../Skeleton';
import {AnalysisReport} from './AnalysisReport';
import {ScoreForm} from './ScoreForm';

const Obstacle = ({error, onRetry}: {error: unknown; onRetry: () => unknown}) => {
    const {scoreMode} = useProfile();
    const {code, message, fields} = toApiError(error);
    if (code === 'vipRequired') {
        return (
            <VipGate
                reason={message}
                message="可以看到这所院校每个专业的概率、历年位次对比，以及概率是怎么算出来的。"
            />
        );
    }
    return code === 'rankRequired' ? (
        <Card>
            <Notice message={message} />
            <ScoreForm mode={scoreMode} batch={fields?.juniorRank ? 'junior' : 'bachelor'} />
        </Card>
    ) : (
        <ErrorState error={error} onRetry={onRetry} />
    );
};

/** "Can I get in", as a whole scrolling body with its own loading, VIP and no-score states. */
export const AnalysisView = (request: AnalysisQuery) => {
    const {currentData: analysis, error, isFetching, refetch} = useAnalysisQuery(request);
    // An analysis that is being fetched again may be for an earlier score.
    if (analysis && !error && !isFetching) {
        return <AnalysisReport analysis={analysis} />;
    }
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
            {error && !isFetching ? (
                <Obstacle error={error} onRetry={refetch} />
            ) : (
                <Skeleton rows={6} />
            )}
        </ScrollView>
    );
};

const styles = StyleSheet.create({page: {padding: spacing.lg}});
