import {BATCHES, type Batch, type Track} from '@college-advisor/contract/enums';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {groupBy} from '@college-advisor/contract/collections';
import {batchOf, readBatch} from '../names/batch';
import {levelReader} from '../names/line-level';
import {KINDS, type Cut, type Kind} from './cut';
import {deriveLines} from './derive-lines';
import type {Figures, PublishedLine} from './figures';
import {readLine} from './read-line';
import {readSeasons, rowsByYear, type Seasons} from './seasons';

/** One year's cuts of one kind, by institution. */
export interface YearCuts {
    year: number;
    track: Track;
    cuts: Map<string, Cut[]>;
}

/** One batch's past. Each year is read on its own, so no year can affect another's cuts. */
export interface Archive extends Record<Kind, YearCuts[]> {
    batch: Batch;
    seasons: Seasons;
    /** False for the junior batch of Beijing, Shanghai and Tianjin. */
    rankedOnTable: boolean;
    /** Whether 一批 and 二批 are still filed apart in the exam year. */
    staged: boolean;
}

const addYear = (archive: Archive, year: number, track: Track, lines: PublishedLine[]): void => {
    const {batch, staged} = archive;
    const season = archive.seasons.get(year);
    const table = archive.rankedOnTable ? (season?.table ?? null) : null;
    const read = lines.flatMap(line => readLine(line, {batch, season, table, staged}) ?? []);
    const derived = [...groupBy(read, cut => cut.institutionId)].map(
        ([id, cuts]) => [id, deriveLines(cuts, staged)] as const,
    );
    for (const kind of KINDS) {
        const present = derived.filter(([, cuts]) => cuts[kind].length > 0);
        if (present.length > 0) {
            const cuts = new Map(present.map(([id, ofKinds]) => [id, ofKinds[kind]]));
            archive[kind].push({year, track, cuts});
        }
    }
};

/** Reads published rows into each batch's cuts, newest year first. */
export const readArchives = (figures: Figures, examYear: number): Record<Batch, Archive> => {
    const {separateJuniorScale, batchesMergedYear} = PROVINCES[figures.province];
    const seasons = readSeasons(figures);
    const archiveOf = (batch: Batch): Archive => ({
        batch,
        seasons,
        rankedOnTable: batch === 'bachelor' || !separateJuniorScale,
        staged: examYear < (batchesMergedYear ?? Infinity),
        programs: [],
        institutions: [],
        groups: [],
    });
    const archives = {bachelor: archiveOf('bachelor'), junior: archiveOf('junior')};
    const levelOf = levelReader(figures);
    for (const [year, {track, rows}] of [...rowsByYear(figures.lines)].sort(([a], [b]) => b - a)) {
        const batches = groupBy(rows, line => batchOf(readBatch(line.batchName), levelOf(line)));
        for (const batch of BATCHES) {
            addYear(archives[batch], year, track, batches.get(batch) ?? []);
        }
    }
    return archives;
};
