import {SCORE_MODES} from '@college-advisor/contract/enums';
import type {YearCuts} from './archive';
import type {Restated, RestatedSeries} from './forecast';
import {YEAR_WEIGHTS} from './formula';
import {ORIGINS, TEXT_FIELDS, type Histories} from './market';
import {BOUNDED_TIERS, tierBoundaries} from './tiers';

const yearsMissingFrom = (years: readonly number[], examYear: number): number[] => {
    const span = examYear - (years.at(-1) ?? examYear);
    const all = Array.from({length: span}, (_, age) => examYear - 1 - age);
    return all.filter(year => !years.includes(year));
};

const emptyHistories = (count: number, dated: readonly YearCuts[], examYear: number): Histories => {
    const years = dated.map(({year}) => year);
    const cells = count * YEAR_WEIGHTS.length;
    const text = TEXT_FIELDS.map(field => [field, new Uint32Array(count)]);
    return {
        count,
        years,
        tracks: dated.map(({track}) => track),
        missingYears: yearsMissingFrom(years, examYear),
        rows: new Map(),
        texts: [],
        text: Object.fromEntries(text) as Histories['text'],
        planCount: new Uint32Array(count),
        tuition: new Uint32Array(count),
        averageRank: new Uint32Array(count),
        origin: new Uint8Array(cells),
        score: new Uint16Array(cells),
        averageScore: new Uint16Array(cells),
        batchLine: new Uint16Array(cells),
        rank: new Uint32Array(cells),
        equivalentRank: new Uint32Array(cells),
        boundaries: {
            real: new Uint32Array(count * BOUNDED_TIERS.length),
            estimate: new Uint32Array(count * BOUNDED_TIERS.length),
        },
    };
};

const packYears = (histories: Histories, row: number, {cuts, equivalents}: RestatedSeries) =>
    cuts.forEach((cut, age) => {
        if (cut) {
            const cell = row * YEAR_WEIGHTS.length + age;
            histories.origin[cell] = ORIGINS.findIndex(
                origin =>
                    origin?.derived === cut.derived && origin.rankFromScore === cut.rankFromScore,
            );
            histories.score[cell] = cut.score ?? 0;
            histories.averageScore[cell] = cut.averageScore ?? 0;
            histories.batchLine[cell] = cut.batchLine ?? 0;
            histories.rank[cell] = cut.rank ?? 0;
            histories.equivalentRank[cell] = equivalents[age]!;
        }
    });

const packRanks = (histories: Histories, row: number, {cuts, equivalents}: RestatedSeries) => {
    const age = equivalents.findIndex(rank => rank > 0);
    if (age < 0) {
        return;
    }
    const {rank, averageRank} = cuts[age]!;
    histories.averageRank[row] = Math.ceil(((averageRank ?? rank!) * equivalents[age]!) / rank!);
    for (const mode of SCORE_MODES) {
        const boundaries = tierBoundaries(equivalents, mode);
        histories.boundaries[mode].set(boundaries, row * BOUNDED_TIERS.length);
    }
};

/** `series` must hold each institution's lines together. */
export const packHistories = ({years, series}: Restated, examYear: number): Histories => {
    const histories = emptyHistories(series.length, years, examYear);
    const pool = new Map<string | null, number>([[null, 0]]);
    series.forEach((line, row) => {
        const {head} = line;
        for (const field of TEXT_FIELDS) {
            const index = pool.get(head[field]) ?? pool.size;
            pool.set(head[field], index);
            histories.text[field][row] = index;
        }
        const start = histories.rows.get(head.institutionId)?.[0] ?? row;
        histories.rows.set(head.institutionId, [start, row + 1]);
        histories.planCount[row] = head.planCount ?? 0;
        histories.tuition[row] = head.tuition ?? 0;
        packYears(histories, row, line);
        packRanks(histories, row, line);
    });
    return {...histories, texts: [...pool.keys()]};
};
