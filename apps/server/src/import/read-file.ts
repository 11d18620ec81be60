import {basename} from 'node:path';
import type {Database} from '../repositories/database';
import type {Draft} from './draft';
import {CHUNK_ROWS} from './files/sheet';
import {Directory} from './institutions/directory';
import {draftInstitutionChanges} from './institutions/draft-changes';
import {Matcher} from './institutions/matcher';
import {nearMatches} from './institutions/near-matches';
import type {Session} from './kinds/table-kind';
import {showFact, type Layout} from './layout/layout';
import {RecordReader} from './layout/records';
import {rankingNamedIn, withoutUnknowns} from './layout/title-facts';
import type {Notes} from './notes';
import type {Facts, ImportOptions} from './options';
import {Problem} from './problem';

export interface OpenFile {
    path: string;
    layouts: Layout[];
    notes: Notes;
}

export interface UnmatchedName {
    name: string;
    rows: number;
    near: string[];
}

const flagsFor = ({path, notes}: OpenFile, layout: Layout, options: ImportOptions): Facts => {
    const {province, year, track, batch, ranking, scope, round} = options;
    const flags = withoutUnknowns({province, year, track, batch, ranking, scope, round});
    const fromTitle = (Object.keys(layout.stated) as (keyof Facts)[]).filter(name => !flags[name]);
    if (fromTitle.length > 0) {
        const facts = fromTitle.map(name => showFact(name, layout.stated)).join(', ');
        notes.say(
            `Taken from the title${layout.sheet.name ? ` of sheet ${layout.sheet.name}` : ''}: ${facts}.`,
        );
    }
    const lacksRanking =
        layout.kind.fields.includes('ranking') &&
        !(ranking ?? layout.stated.ranking ?? layout.blocks[0]!.columns.ranking);
    const named = lacksRanking ? rankingNamedIn(basename(path)) : undefined;
    if (named) {
        notes.say(`Taken from the file's name: ranking ${named}.`);
    }
    return {...flags, ...withoutUnknowns({ranking: named})};
};

const unmatchedNames = ({matcher, directory}: Session): UnmatchedName[] => {
    const institutions = directory.all();
    return [...matcher.unmatched]
        .sort((a, b) => b[1] - a[1])
        .map(([name, rows]) => ({
            name,
            rows,
            get near() {
                return nearMatches(name, institutions);
            },
        }));
};

/** Reads and checks every row of a file into the draft. Nothing stored changes. */
export const readFile = async (
    db: Database,
    file: OpenFile,
    draft: Draft,
    options: ImportOptions,
    onProgress: (share: number) => void,
) => {
    const {kind} = file.layouts[0]!;
    const directory = await Directory.load(db);
    const {retirements} = await draft.table(kind.table);
    const session: Session = {
        db,
        options,
        notes: file.notes,
        directory,
        matcher: new Matcher(directory),
        add: draft.add,
        retire: rows => retirements.push(rows),
    };
    const reader = await kind.open(session);
    let rowsRead = 0;
    for (const layout of file.layouts) {
        const records = new RecordReader(layout, flagsFor(file, layout, options), file.notes);
        for await (const chunk of layout.sheet.rows(onProgress)) {
            for (let start = 0; start < chunk.length; start += CHUNK_ROWS) {
                const rows = chunk
                    .slice(start, start + CHUNK_ROWS)
                    .flatMap(row => records.recordsOf(row));
                rows.forEach(row => reader.read(row));
                rowsRead += rows.length;
                await reader.settle?.();
                await draft.flush();
            }
        }
    }
    if (rowsRead === 0) {
        throw new Problem('there are no rows under its header');
    }
    await reader.finish?.();
    const campuses = [...directory.changed.values()].filter(({parentId}) => parentId);
    if (campuses.length > 0) {
        file.notes.say(
            `Campuses with rows of their own: ${campuses.map(({name}) => name).join(', ')}.`,
        );
    }
    await draftInstitutionChanges(db, directory, draft);
    await draft.flush();
    return {rowsRead, unmatched: unmatchedNames(session)};
};
