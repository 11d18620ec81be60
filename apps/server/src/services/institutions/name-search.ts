import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {
    foldForSearch,
    institutionMatcher,
    keywordMatcher,
} from '@college-advisor/core/institution-filter';
import type {DirectoryEntry} from './directory';

/** Applies the shared filters. An exact name comes first; the rest keep their order. */
export const findInstitutions = (
    entries: Iterable<DirectoryEntry>,
    filters: InstitutionFilters,
): DirectoryEntry[] => {
    const typed = foldForSearch(filters.keyword ?? '');
    const closeness = ({foldedName, otherNames}: DirectoryEntry) =>
        foldedName === typed ? 2 : Number(otherNames.some(({folded}) => folded === typed));
    const found = [...entries].filter(institutionMatcher(filters));
    return typed ? found.sort((a, b) => closeness(b) - closeness(a)) : found;
};

/** Names the former, short or English name that a keyword matched, if the name itself did not. */
export const nameReasons = ({foldedName, otherNames}: DirectoryEntry, keyword = ''): string[] => {
    const matches = keywordMatcher(keyword);
    const other = matches(foldedName) ? undefined : otherNames.find(({folded}) => matches(folded));
    return other ? [other.reason] : [];
};
