import {pageOf} from '@college-advisor/contract/inputs';
import type {
    InstitutionList,
    InstitutionSearch,
} from '@college-advisor/contract/institution-search';
import {foldForSearch, keywordMatcher} from '@college-advisor/core/institution-filter';
import type {Context} from '../context';
import {loadDirectory, type DirectoryEntry} from './directory';
import {findInstitutions, nameReasons} from './name-search';

const alumniNamed = ({alumni}: DirectoryEntry, alumnus?: string): string[] =>
    alumnus ? alumni.filter(name => keywordMatcher(alumnus)(foldForSearch(name))) : [];

const extraMatcher = (query: InstitutionSearch) => {
    const {alumnus, firstClassDiscipline, doubleHighTier, doubleHighGroup} = query;
    const refines = keywordMatcher(query.refine);
    return (entry: DirectoryEntry): boolean =>
        (!alumnus || alumniNamed(entry, alumnus).length > 0) &&
        (!firstClassDiscipline || entry.firstClassDisciplines.includes(firstClassDiscipline)) &&
        (!doubleHighTier || entry.doubleHighTier === doubleHighTier) &&
        (!doubleHighGroup || entry.doubleHighGroups.includes(doubleHighGroup)) &&
        refines(`${entry.searchText}\n${entry.traitText}`);
};

const reasonsFor = (entry: DirectoryEntry, {keyword, alumnus}: InstitutionSearch): string[] => [
    ...nameReasons(entry, keyword),
    ...alumniNamed(entry, alumnus)
        .slice(0, 1)
        .map(name => `校友 ${name}`),
];

export const searchInstitutions = async (
    context: Context,
    query: InstitutionSearch,
): Promise<InstitutionList> => {
    const directory = await loadDirectory(context);
    const found = findInstitutions(directory.values(), query).filter(extraMatcher(query));
    const {items, total} = pageOf(found, query);
    return {
        items: items.map(entry => ({...entry.summary, reasons: reasonsFor(entry, query)})),
        total,
    };
};
