import type {Evaluation} from '@college-advisor/contract/evaluation-report';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing, tones} from '../../config/theme';
import {Card} from '../shared/Card';
import {Footnote} from '../shared/Footnote';
import {Icon} from '../shared/Icon';
import {SampleNotice} from '../shared/Notice';
import {Ring} from '../shared/Ring';
import {Text} from '../shared/Text';
import {
    backtestLabel,
    describeCohort,
    describeStanding,
    overallText,
    VERDICT_TONES,
} from './wording';

/** The ring takes colour only on a sound list: a high formula figure must not reassure by itself. */
const Figures = ({report}: {report: Evaluation}) => {
    const {overall, backtestedOverall, verdict, advice} = report;
    const rejection = advice.some(({code}) => code === 'rejectionRisk');
    const tone = tones[rejection ? 'grey' : VERDICT_TONES[verdict]];
    return (
        <View style={styles.section}>
            <View style={styles.figures}>
                <View style={styles.figure}>
                    <Ring
                        label="整体概率"
                        value={overall ?? 0}
                        text={overallText(overall)}
                        color={verdict === 'sound' ? tone.text : colors.secondary}
                    />
                    <Text variant="caption" color="secondary" align="center">
                        整体概率（按公式）
                    </Text>
                </View>
                <View style={styles.figure}>
                    <Text
                        testID="backtested-chance"
                        variant="display"
                        style={[styles.chance, {color: tone.text}]}>
                        {overallText(backtestedOverall)}
                    </Text>
                    <Text variant="caption" bold align="center">
                        {backtestLabel(report.backtestEstimated)}
                    </Text>
                </View>
            </View>
            {rejection && (
                <Text variant="caption" color="danger" bold>
                    这两个数没有扣除退档的风险，不能因此放心。
                </Text>
            )}
            <Footnote>
                两个数都是至少投进一个志愿的机会。各校分数线常一起涨跌，公式往往算得偏高；校正后概率已按往年结果调整，请以它为准。
            </Footnote>
        </View>
    );
};

/** The biggest risk first, then its fix (the children), and only then the figures. */
export const VerdictCard = ({report, children}: PropsWithChildren<{report: Evaluation}>) => {
    const {verdict, headline, summary} = report;
    const color = tones[VERDICT_TONES[verdict]].text;
    return (
        <Card>
            <SampleNotice sample={report.sample} />
            <Footnote>{`${describeCohort(report)}\n${describeStanding(report.student)}`}</Footnote>
            <View style={styles.headline}>
                <Icon
                    name={verdict === 'sound' ? 'checkCircle' : 'warning'}
                    size={28}
                    color={color}
                />
                <Text role="heading" aria-level={2} variant="title" style={[styles.fill, {color}]}>
                    {headline}
                </Text>
            </View>
            <Text>{summary.replace(`${headline}。`, '')}</Text>
            {children}
            {report.overall !== null && <Figures report={report} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    headline: {flexDirection: 'row', gap: spacing.sm},
    fill: {flex: 1},
    section: {
        gap: spacing.sm,
        paddingTop: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    figures: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end'},
    figure: {flexGrow: 1, alignItems: 'center', gap: spacing.xs},
    chance: {paddingVertical: spacing.lg},
});
