import type {ChanceDetail, YearChance} from '@college-advisor/contract/chance';
import type {Analysis} from '@college-advisor/contract/prediction';
import {formatProbability} from '@college-advisor/contract/probability-text';
import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../config/theme';
import {DASH, formatNumber} from '../../../utils/format';
import {Card} from '../Card';
import {FigureTable} from '../FigureTable';
import {Footnote} from '../Footnote';
import {Text} from '../Text';
import {chanceText, signed} from './wording';

const weightText = (weight: number | null) => (weight === null ? DASH : String(+weight.toFixed(2)));

/** One row for each figure and one column for each year: four years fit a narrow phone. */
const FIGURES: [name: string, text: (year: YearChance) => string][] = [
    ['最低分', year => formatNumber(year.minScore)],
    ['比批次线', year => signed(year.margin)],
    ['最低位次', year => formatNumber(year.minRank)],
    ['等效位次', year => formatNumber(year.equivalentRank)],
    ['过线概率', year => chanceText(year.probability)],
    ['权重', year => weightText(year.weight)],
];

const sumOf = (years: YearChance[], probability: number): string => {
    const terms = years
        .filter(year => year.weight !== null)
        .map(year => `${chanceText(year.probability)}×${weightText(year.weight)}`);
    return `${terms.join(' + ')} ≈ ${formatProbability(probability)}`;
};

/** Every number behind a probability, so that a parent can redo the sum. */
export const Working = ({analysis, line}: {analysis: Analysis; line: ChanceDetail}) => {
    const {restatedTo, spread, standing} = analysis;
    const {years, probability} = line;
    const summed = probability !== null && !standing.belowBatchLine;
    const rows = FIGURES.filter(([, text]) => years.some(year => text(year) !== DASH)).map(
        ([name, text]) => [name, ...years.map(text)],
    );

    return (
        <Card title={summed ? '概率是怎么算的' : '历年录取'}>
            <FigureTable head={['年份', ...years.map(({year}) => `${year}`)]} rows={rows} />
            {summed && (
                <>
                    <Text bold color="blue" style={styles.sum}>
                        {sumOf(years, probability)}
                    </Text>
                    <Footnote>
                        {restatedTo
                            ? `等效位次：每年的考生人数和招生计划不同，先把往年位次折算成相当于 ${restatedTo} 年的位次。`
                            : '可对照的记录较少，等效位次就是当年的最低位次。'}
                    </Footnote>
                    <Footnote>
                        你的位次和等效位次相同时，那一年算
                        50%；你越靠前概率越高，越近的年份权重越大。算式：1 ÷ (1 + e^z)，z
                        =（你的位次 − 等效位次）÷（等效位次 × {Math.round(spread * 100)}%）。
                    </Footnote>
                </>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    sum: {
        padding: spacing.md,
        borderRadius: radii.cell,
        overflow: 'hidden',
        backgroundColor: colors.blueTint,
    },
});
