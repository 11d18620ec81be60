import {TRACKS, type Batch, type Track} from '@college-advisor/contract/enums';
import type {Stage} from '@college-advisor/contract/line-traits';
import {groupBy} from '@college-advisor/contract/collections';
import {readBatchLine, type BatchLineReading} from '../names/batch';
import type {Figures} from './figures';
import {rankAt, scoreTable, type ScoreTable} from './score-table';

/** What a province publishes with the scores, before anyone files. */
export interface Season {
    table: (ScoreTable & {track: Track}) | null;
    batchLines: (BatchLineReading & {score: number})[];
}

export type Seasons = Map<number, Season>;

/** Should a year hold both tracks of a lineage, the new one stands: they are different rankings. */
export const rowsByYear = <Row extends {year: number; track: Track}>(rows: readonly Row[]) =>
    new Map(
        [...groupBy(rows, row => row.year)].map(([year, ofYear]) => {
            const tracks = groupBy(ofYear, row => row.track);
            const track = TRACKS.find(candidate => tracks.has(candidate))!;
            return [year, {track, rows: tracks.get(track)!}];
        }),
    );

export const readSeasons = ({scoreRanks, batchLines}: Figures): Seasons => {
    const tables = rowsByYear(scoreRanks);
    const lines = rowsByYear(batchLines);
    const seasonOf = (year: number): Season => {
        const table = tables.get(year);
        return {
            table: table ? {...scoreTable(table.rows), track: table.track} : null,
            batchLines: (lines.get(year)?.rows ?? []).map(({batchName, score}) => ({
                ...readBatchLine(batchName),
                score,
            })),
        };
    };
    return new Map([...tables.keys(), ...lines.keys()].map(year => [year, seasonOf(year)]));
};

/**
 * The lowest control line that fits a batch and, where known, a stage and a candidate class. A
 * 一批 line is no floor for the batch as a whole, so it answers only for its own stage.
 */
export const batchLineOf = (
    season: Season | undefined,
    batch: Batch,
    stage: Stage | null = null,
    candidateClass: string | null = null,
): number | null => {
    let lowest: number | null = null;
    for (const line of season?.batchLines ?? []) {
        const fitsStage = line.stage === null || line.stage === (stage ?? 'second');
        const fitsClass =
            !candidateClass || (line.candidateClass ?? candidateClass) === candidateClass;
        if (line.batch === batch && fitsStage && fitsClass) {
            lowest = Math.min(lowest ?? Infinity, line.score);
        }
    }
    return lowest;
};

/** How many students reached the bachelor line. */
export const bachelorCount = (season: Season | undefined): number | null => {
    const line = batchLineOf(season, 'bachelor');
    return season?.table && line !== null ? rankAt(season.table, line) : null;
};

/** The latest year, up to the exam year, whose season has what `has` asks for. */
export const latestSeason = (
    seasons: Seasons,
    examYear: number,
    has: (season: Season) => boolean,
): number | null => {
    const years = [...seasons].filter(([year, season]) => year <= examYear && has(season));
    return years.length > 0 ? Math.max(...years.map(([year]) => year)) : null;
};

export const latestTableYear = (seasons: Seasons, examYear: number): number | null =>
    latestSeason(seasons, examYear, season => season.table !== null);
