import {pageOf} from '@college-advisor/contract/inputs';
import type {
    InstitutionList,
    InstitutionSearch,
} from '@college-advisor/contract/institution-search';
import {foldForSearch, keywordMatcher} from '@college-advisor/core/institution-filter';
import type {Caller} from '../accounts/caller';
import {readProfile, requireProfile} from '../accounts/profile';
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

export const searchInstitutions = async (
    context: Context,
    caller: Caller,
    query: InstitutionSearch,
): Promise<InstitutionList> => {
    const {minScore = 0, maxScore = Infinity} = query;
    const byScore = query.minScore !== undefined || query.maxScore !== undefined;
    const profile = await (byScore
        ? requireProfile(context, caller)
        : readProfile(context, caller.userId));
    const lines = await loadLatestLines(context, profile);
    const inRange = ({summary}: DirectoryEntry) => {
        const score = lines.lineOf(summary)?.minScore ?? null;
        return score !== null && score >= minScore && score <= maxScore;
    };
    // Real tables hold over a thousand misprinted names, which plain browsing leaves out.
    const asked = Boolean(query.keyword) || byScore;
    const found = findInstitutions((await loadDirectory(context)).values(), query)
        .filter(entry => (asked || !entry.unverified) && (!byScore || inRange(entry)))
        .filter(extraMatcher(query));
    const {items, total} = pageOf(found, query);
    return {
        items: items.map(entry => ({
            ...entry.summary,
            reasons: reasonsFor(entry, query),
            line: lines.lineOf(entry.summary),
        })),
        total,
        sample: lines.sample,
    };
};
