import type {Prediction} from '@college-advisor/contract/prediction';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/hooks';
import {spacing} from '../../config/theme';
import {Explanations, Warnings} from '../shared/analysis/NoticeList';
import {Button} from '../shared/Button';
import {BandOverlap} from '../shared/Screen';
import {ResultControls} from './ResultControls';
import {ScopeChips} from './ScopeChips';
import {StandingCard} from './StandingCard';
import {TierStrip} from './TierStrip';
import {usePlanner} from './use-planner';
import {WhatIfLines} from './WhatIfLines';

const UNDER_THE_LINE = ['belowBatchLine', 'belowPastBatchLine'];

interface Props {
    prediction?: Prediction;
    loading: boolean;
    blank: boolean;
    rankRequest?: string;
}

export const PlannerHeader = ({prediction, loading, blank, rankRequest}: Props) => {
    const {request, change} = usePlanner();
    const {batch, view} = request;
    const navigation = useAppNavigation();
    const notices = prediction?.notices ?? [];
    const underBachelorLine =
        batch === 'bachelor' && notices.some(({code}) => UNDER_THE_LINE.includes(code));
    const hasRecords = prediction !== undefined && prediction.yearsUsed.length > 0;
    return (
        <>
            <BandOverlap>
                <StandingCard
                    batch={batch}
                    standing={prediction?.standing}
                    blank={blank}
                    request={rankRequest}>
                    {hasRecords && prediction.rank !== null ? (
                        <>
                            <TierStrip tiers={prediction.tiers} view={view} />
                            <WhatIfLines prediction={prediction} view={view} />
                        </>
                    ) : null}
                </StandingCard>
            </BandOverlap>
            <View style={styles.below}>
                <ScopeChips />
                <Warnings notices={notices} />
                {underBachelorLine && (
                    <Button
                        variant="secondary"
                        label="看看专科批能上哪些"
                        onPress={() => change({batch: 'junior'})}
                    />
                )}
                <View style={styles.notes}>
                    <View style={styles.fill}>
                        <Explanations notices={notices} />
                    </View>
                    <Button
                        variant="text"
                        compact
                        label="历年批次线"
                        onPress={() => navigation.navigate('BatchLines')}
                        style={styles.link}
                    />
                </View>
                {(prediction ? hasRecords : loading) && <ResultControls prediction={prediction} />}
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    below: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
    },
    notes: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    fill: {flex: 1},
    link: {paddingHorizontal: spacing.xs},
});
