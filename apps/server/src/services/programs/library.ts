import {pageOf, type List} from '@college-advisor/contract/inputs';
import {
    NEW_PROGRAMS_SINCE,
    PROGRAM_LEVELS,
    type ProgramLevel,
    type ProgramSearch,
    type ProgramSummary,
    type ProgramTree,
} from '@college-advisor/contract/programs';
import {groupBy} from '@college-advisor/contract/collections';
import {foldForSearch, keywordMatcher} from '@college-advisor/core/institution-filter';
import type {ProgramTable} from '../../repositories/tables/catalogue';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';
import {cachedWithCatalogue} from '../data-cache';

const UNGROUPED = '其他';

export const summariseProgram = (row: ProgramTable): ProgramSummary => {
    const {code, name, level, discipline, category, addedYear} = row;
    const isNew = row.isNew === 1 || (addedYear ?? 0) >= NEW_PROGRAMS_SINCE;
    return {code, name, level, discipline, category, isNew, addedYear};
};

/** Bachelor programs first, each level in the catalogue's own order. */
export const loadLibrary = cachedWithCatalogue(async context => {
    const summaries = [...(await loadCatalogue(context)).programs.values()].map(summariseProgram);
    const all = PROGRAM_LEVELS.flatMap(level => summaries.filter(row => row.level === level));
    return {
        entries: all.map(summary => ({
            summary,
            foldedName: foldForSearch(summary.name),
            searchText: foldForSearch(
                [summary.name, summary.category, summary.discipline, summary.code].join('\n'),
            ),
        })),
        byName: groupBy(all, program => program.name),
        byCategory: groupBy(all, program => program.category),
    };
});
export type Library = Awaited<ReturnType<typeof loadLibrary>>;

/** A new program without a year is newer than the last catalogue that gave years. */
const recency = ({addedYear}: ProgramSummary) => addedYear ?? Number.MAX_SAFE_INTEGER;

/** The exact name comes first, then names with the keyword, then the rest of a matching category. */
export const searchPrograms = async (
    context: Context,
    query: ProgramSearch,
): Promise<List<ProgramSummary>> => {
    const {keyword = '', onlyNew} = query;
    const typed = foldForSearch(keyword);
    const matches = keywordMatcher(keyword);
    const closeness = (name: string) => Number(name === typed) + Number(matches(name));
    const found = (await loadLibrary(context)).entries
        .filter(
            ({summary, searchText}) =>
                (['level', 'discipline', 'category'] as const).every(
                    field => !query[field] || query[field] === summary[field],
                ) &&
                (!onlyNew || summary.isNew) &&
                matches(searchText),
        )
        .sort(
            (a, b) =>
                closeness(b.foldedName) - closeness(a.foldedName) ||
                (onlyNew ? recency(b.summary) - recency(a.summary) : 0),
        );
    return pageOf(
        found.map(({summary}) => summary),
        query,
    );
};

export const readProgramTree = async (
    context: Context,
    level: ProgramLevel,
): Promise<ProgramTree> => {
    const {entries} = await loadLibrary(context);
    const atLevel = entries.map(({summary}) => summary).filter(row => row.level === level);
    const items = [...groupBy(atLevel, row => row.discipline ?? UNGROUPED)].map(([name, rows]) => ({
        name,
        categories: [...groupBy(rows, row => row.category ?? name)].map(([category, programs]) => ({
            name: category,
            programs,
        })),
    }));
    return {items, total: items.length};
};
