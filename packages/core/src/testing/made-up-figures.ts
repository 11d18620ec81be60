import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {buildMarket} from '../prediction/build-market';
import type {Kind} from '../prediction/cut';
import type {Figures, PublishedLine} from '../prediction/figures';
import {historyAt, probabilityAt} from '../prediction/histories';
import type {Market} from '../prediction/market';

export const YEARS = [2025, 2024, 2023, 2022];

/** The same Henan physics line in each of some years. */
export const linesOf = (line: Partial<PublishedLine>, years = YEARS): PublishedLine[] =>
    years.map(year => ({
        year,
        track: 'physics',
        batchName: '本科批',
        institutionId: 'A',
        groupCode: null,
        programName: null,
        admissionType: null,
        electives: null,
        planCount: null,
        tuition: null,
        notes: null,
        minScore: null,
        avgScore: null,
        minRank: null,
        ...line,
    }));

/** A table that runs from 100 students at 700 down to 400, `step` more with each point. */
export const tableOf = (year: number, step = 500): Figures['scoreRanks'] =>
    Array.from({length: 301}, (_, below) => ({
        year,
        track: 'physics',
        score: 700 - below,
        cumulativeRank: 100 + below * step,
    }));

export const figuresOf = (figures: Partial<Figures>): Figures => ({
    province: '41',
    lines: [],
    scoreRanks: [],
    batchLines: [],
    programs: [],
    institutions: [],
    ...figures,
});

export const marketOf = (figures: Partial<Figures>, examYear = 2026): Market =>
    buildMarket({...figuresOf(figures), examYear});

/** Every history of one kind, each with a way to ask for its real-mode probability. */
export const historiesOf = (
    {batches}: Market,
    kind: Kind,
    batch: keyof Market['batches'] = 'bachelor',
) =>
    Array.from({length: batches[batch][kind].count}, (_, row) => ({
        ...historyAt(batches[batch][kind], row),
        chanceAt: (rank: number) => probabilityAt(batches[batch][kind], row, rank, 'real'),
    }));

/** Ten programs at each institution. Every cut-off grows by `growth` a year, give or take `noise`. */
export const crowdedLines = ({
    count = 600,
    growth = 1,
    noise = 0,
    years = YEARS,
    seed = 1,
} = {}) => {
    const random = xoroshiro128plus(seed);
    return Array.from({length: count}, (_, at) =>
        years.flatMap(year => {
            const wobble = Math.exp(noise * (2 * uniformFloat64(random) - 1));
            const minRank = Math.round((20_000 + 100 * at) * growth ** (year - 2025) * wobble);
            const institutionId = `I${Math.floor(at / 10)}`;
            return linesOf({institutionId, programName: `专业${at % 10}`, minRank}, [year]);
        }),
    ).flat();
};
