import {pageOf} from '@college-advisor/contract/inputs';
import type {
    InstitutionList,
    InstitutionSearch,
} from '@college-advisor/contract/institution-search';
import {foldForSearch, keywordMatcher} from '@college-advisor/core/institution-filter';
import type {Caller} from '../accounts/caller';
import {requireProfile} from '../accounts/profile';
import type {Context} from '../context';
import {loadDirectory, type DirectoryEntry} from './directory';
import {loadLatestLines} from './latest-lines';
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

const scoreMatcher = async (
    context: Context,
    caller: Caller,
    {minScore, maxScore}: InstitutionSearch,
) => {
    if (minScore === undefined && maxScore === undefined) {
        return undefined;
    }
    const {lineOf} = await loadLatestLines(context, await requireProfile(context, caller));
    return ({summary}: DirectoryEntry): boolean => {
        const score = lineOf(summary)?.minScore ?? null;
        return score !== null && score >= (minScore ?? 0) && score <= (maxScore ?? Infinity);
    };
};

export const searchInstitutions = async (
    context: Context,
    caller: Caller,
    query: InstitutionSearch,
): Promise<InstitutionList> => {
    const inScoreRange = await scoreMatcher(context, caller, query);
    // Real tables hold many misprinted names. Only a keyword or a line in the range brings one up.
    const listable = ({unverified}: DirectoryEntry) => !unverified || Boolean(query.keyword);
    const found = findInstitutions((await loadDirectory(context)).values(), query)
        .filter(inScoreRange ?? listable)
        .filter(extraMatcher(query));
    const {items, total} = pageOf(found, query);
    return {
        items: items.map(entry => ({...entry.summary, reasons: reasonsFor(entry, query)})),
        total,
    };
};
