import type {Database} from '../repositories/database';
import type {Draft} from './draft';

import {Directory} from './institutions/directory';
import {draftInstitutionChanges} from './institutions/draft-changes';
import {Matcher} from './institutions/matcher';
import {nearMatches} from './institutions/near-matches';
import type {Session} from './kinds/table-kind';
import {givenFacts, noteAssumptions} from './layout/given-facts';
import type {Layout} from './layout/layout';
import {RecordReader} from './layout/records';

import type {Notes} from './notes';
import type {ImportOptions} from './options';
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

const withName = (
    {institutionId, ...row}: {institutionId?: string},
    directory: Directory,
): object => ({
    institution: directory.all().find(({id}) => id === institutionId)?.name,
    ...row,
});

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
    const directory = await Directory.load(db, {whole: kind.table === 'institutions'});
    const {stage, retirements} = await draft.table(kind.table);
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
        const given = givenFacts(file.path, layout, options, file.notes);
        noteAssumptions(layout, given, file.notes);
        const records = new RecordReader(layout, given, file.notes);
        for await (const chunk of layout.sheet.rows(onProgress)) {
            const rows = chunk.flatMap(row => records.recordsOf(row));
            rows.forEach(row => reader.read(row));
            rowsRead += rows.length;
            await reader.settle?.();
            await draft.send();
        }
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
    if (stage.count === 0) {
        throw new Problem(['it has no rows to store', ...file.notes.list()].join('\n  '));
    }
    const preview = (draft.preview.get(kind.table) ?? []).map(row => withName(row, directory));
    return {preview, rowsRead, unmatched: unmatchedNames(session)};
};
