import type {DataScope} from '../repositories/data-versions';
import type {Database} from '../repositories/database';
import {
    allOf,
    ALWAYS,
    anyOf,
    hasStagedKey,
    inStagedSlices,
    isOneOf,
    NEVER,
    not,
    type Condition,
} from '../repositories/imports/conditions';
import {addsNewcomers, identityOf, type DataTable} from '../repositories/imports/data-tables';
import {listImports} from '../repositories/imports/history';

import {
    compareStaged,
    countRepeated,
    countRows,
    readyStage,
    scopesOfRows,
} from '../repositories/imports/replacement';
import type {Stage} from '../repositories/imports/stage';
import {isTwinOfStaged} from '../repositories/imports/twin-lines';
import type {Draft, DraftTable} from './draft';
import type {LineChange} from './offerings';
import {Problem} from './problem';

export interface Counts {
    added: number;
    replaced: number;
    unchanged: number;
    removed: number;
}

export interface TableChange {
    stage: Stage;
    /** Stored rows that go with nothing in their place. */
    dropped: Condition;
    /** Stored rows that go because a new row has another key but says the same. */
    twins: Condition;
    counts: Counts;
}

export interface Plan {
    tables: TableChange[];
    lines?: LineChange;
    scopes: Set<DataScope>;
}

export const changesAnything = ({added, replaced, removed}: Counts): boolean =>
    added + replaced + removed > 0;

/** A correction drops few rows. A file that lacks more of them is a part, and erases nothing. */
const MOST_DROPPED = 0.2;

/** The imports that this file is a new version of: the one named, and those from the same path. */
const earlierVersions = async (db: Database, stage: Stage, filePath: string, replaces?: number) => {
    const imports = (await listImports(db)).filter(
        row => !row.undoneAt && row.tableName === stage.table,
    );
    if (replaces !== undefined && !imports.some(({id}) => id === replaces)) {
        throw new Problem(`--replaces ${replaces} is not a standing import of this kind of table`);
    }
    const namesakes = imports.filter(row => row.filePath === filePath).map(({id}) => id);
    const {stored, repeated} = await countRepeated(db, stage, isOneOf('importId', namesakes));
    const lacking = stored - repeated;
    const isCorrection = lacking < repeated && lacking <= Math.max(1, stored * MOST_DROPPED);
    return [...(isCorrection ? namesakes : []), ...(replaces === undefined ? [] : [replaces])];
};

/**
 * Compiled sources drop suffixes such as 中外合作. But a separate 专项 list can also match a line by
 * chance, so twins count only where the file mostly repeats stored lines outright.
 */
const twinsOf = async (db: Database, stage: Stage, overlap: number, dropped: Condition) => {
    const twins = allOf(isTwinOfStaged(stage), not(dropped));
    const count =
        stage.table === 'admissionLines' && overlap > 0
            ? await countRows(db, stage.table, twins)
            : 0;
    return count > 0 && count <= overlap ? {twins, count} : {twins: NEVER, count: 0};
};

const changeOf = async (db: Database, {stage, retirements}: DraftTable): Promise<TableChange> => {
    const retired =
        retirements.length > 0 ? allOf(anyOf(...retirements), not(hasStagedKey(stage))) : NEVER;
    const removed = await countRows(db, stage.table, retired);
    const dropped = removed > 0 ? retired : NEVER;
    const {added, replaced, unchanged} = await compareStaged(db, stage);
    const {twins, count} = await twinsOf(db, stage, replaced + unchanged, dropped);
    const counts = {
        added: Math.max(0, added - count),
        replaced: replaced + count,
        unchanged,
        removed,
    };
    return {stage, dropped, twins, counts};
};

/** Works out what the draft changes, without any lock. */
export const planImport = async (
    db: Database,
    draft: Draft,
    file: {table: DataTable; filePath: string; replaces?: number},
): Promise<Plan> => {
    const plan: Plan = {tables: [], scopes: new Set()};
    for (const table of draft.tables.values()) {
        const {stage, retirements} = table;
        await readyStage(db, stage);
        // Catalogue rows are merged from many files, so no one file's absence removes them.
        if (stage.table === file.table && !identityOf(stage.table).merged) {
            const versions = await earlierVersions(db, stage, file.filePath, file.replaces);
            retirements.push(
                ...(versions.length > 0
                    ? [allOf(inStagedSlices(stage), isOneOf('importId', versions))]
                    : []),
            );
        }
        const change = await changeOf(db, table);
        plan.tables.push(change);
        if (!changesAnything(change.counts)) {
            continue;
        }
        const {replaced, removed} = change.counts;
        if (addsNewcomers(file.table, stage.table) && replaced + removed === 0) {
            plan.scopes.add('newcomers');
            continue;
        }
        const scopes = [
            ...(await scopesOfRows(db, stage.table, stage.name, ALWAYS)),
            ...(await scopesOfRows(db, stage.table, stage.table, change.dropped)),
        ];
        scopes.forEach(scope => plan.scopes.add(scope));
        if (stage.table === 'admissionLines') {
            plan.lines = {source: stage.name, coming: ALWAYS, going: change.dropped};
        }
    }
    return plan;
};
