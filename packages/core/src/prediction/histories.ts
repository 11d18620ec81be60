import type {ScoreMode, Track} from '@college-advisor/contract/enums';
import type {Cut} from './cut';
import {probability, YEAR_WEIGHTS} from './formula';
import {ORIGINS, type Histories, type TextField} from './market';

export interface HistoryYear {
    year: number;
    track: Track;
    score: number | null;
    averageScore: number | null;
    rank: number | null;
    /** The rank was looked up in that year's score table, not published with the line. */
    rankFromScore: boolean;
    equivalentRank: number | null;
    batchLine: number | null;
    margin: number | null;
    /** Renormalised over the years that have a rank; 0 for a year without one. */
    weight: number;
    derived: boolean;
}

export interface History extends Pick<Cut, TextField | 'planCount' | 'tuition' | 'averageRank'> {
    /** Only the years present, newest first. */
    years: HistoryYear[];
    derived: boolean;
    /** The latest known cut-off sat on the batch line: reaching the line was enough. */
    onTheLine: boolean;
    /** 大小年: the cut-off has swung well beyond the market's own drift. */
    volatile: boolean;
    absentFromLatest: boolean;
    insufficientData: boolean;
}

/** A line swings when its equivalent rank changes by this factor from one year to the next. */
const SWING = 1.4;

export const textAt = <Field extends TextField>(histories: Histories, field: Field, row: number) =>
    histories.texts[histories.text[field][row]!] as Cut[Field];

export const rowsOf = ({rows}: Histories, institutionId: string): number[] => {
    const [start, end] = rows.get(institutionId) ?? [0, 0];
    return Array.from({length: end - start}, (_, offset) => start + offset);
};

/** Null when the row has no rank history. */
export const probabilityAt = (histories: Histories, row: number, rank: number, mode: ScoreMode) =>
    probability(histories.equivalentRank, rank, mode, row * YEAR_WEIGHTS.length);

/** Whether the row has cut inside the table's "top N" band, where only an exact rank can tell. */
export const cutsInsideBand = (histories: Histories, row: number, bandRank: number): boolean =>
    YEAR_WEIGHTS.some((_, age) => {
        const rank = histories.equivalentRank[row * YEAR_WEIGHTS.length + age]!;
        return rank > 0 && rank <= bandRank;
    });

const yearsAt = (histories: Histories, row: number): HistoryYear[] => {
    const start = row * YEAR_WEIGHTS.length;
    const weightOf = (age: number) => (histories.rank[start + age] ? YEAR_WEIGHTS[age]! : 0);
    const total = histories.years.reduce((sum, _, age) => sum + weightOf(age), 0);
    const years: HistoryYear[] = [];
    histories.years.forEach((year, age) => {
        const cell = start + age;
        const origin = ORIGINS[histories.origin[cell]!];
        const score = histories.score[cell] || null;
        const batchLine = histories.batchLine[cell] || null;
        if (origin) {
            years.push({
                year,
                track: histories.tracks[age]!,
                score,
                averageScore: histories.averageScore[cell] || null,
                rank: histories.rank[cell] || null,
                rankFromScore: origin.rankFromScore,
                equivalentRank: histories.equivalentRank[cell] || null,
                batchLine,
                margin: score && batchLine && score - batchLine,
                // Rounded so that 0.4 does not read 0.4000000000000001.
                weight: total && Math.round((weightOf(age) / total) * 1e12) / 1e12,
                derived: origin.derived,
            });
        }
    });
    return years;
};

const swings = (ranked: readonly HistoryYear[]): boolean =>
    ranked.some(({equivalentRank}, at) => {
        const ratio = equivalentRank! / (ranked[at + 1]?.equivalentRank ?? equivalentRank!);
        return Math.max(ratio, 1 / ratio) >= SWING;
    });

/** Runs for every row of every reply, so it is written out field by field. */
export const historyAt = (histories: Histories, row: number): History => {
    const years = yearsAt(histories, row);
    const ranked = years.filter(year => year.rank !== null);
    const margin = years.find(year => year.margin !== null)?.margin ?? null;
    return {
        institutionId: textAt(histories, 'institutionId', row),
        key: textAt(histories, 'key', row),
        name: textAt(histories, 'name', row),
        baseName: textAt(histories, 'baseName', row),
        groupCode: textAt(histories, 'groupCode', row),
        type: textAt(histories, 'type', row),
        label: textAt(histories, 'label', row),
        stage: textAt(histories, 'stage', row),
        electives: textAt(histories, 'electives', row),
        notes: textAt(histories, 'notes', row),
        planCount: histories.planCount[row] || null,
        tuition: histories.tuition[row] || null,
        averageRank: histories.averageRank[row] || null,
        years,
        derived: years.some(year => year.derived),
        onTheLine: margin !== null && margin <= 0,
        volatile: swings(ranked),
        absentFromLatest: years[0]?.year !== histories.years[0],
        insufficientData: (ranked.length || years.length) < 2,
    };
};
