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
    if (!typed) {
        return found;
    }
    // Scanned tables hold names with a stray character in front: 微郑州大学.
    const isDebris = ({unverified, foldedName}: DirectoryEntry) =>
        unverified && foldedName.indexOf(typed) > 0;
    const named = found.some(entry => !entry.unverified && entry.foldedName === typed);
    return found
        .filter(entry => !(named && isDebris(entry)))
        .sort((a, b) => closeness(b) - closeness(a));
};

/** Names the former, short or English name that a keyword matched, if the name itself did not. */
const otherNameReason = ({foldedName, otherNames}: DirectoryEntry, keyword = '') => {
    const matches = keywordMatcher(keyword);
    return matches(foldedName) ? undefined : otherNames.find(({folded}) => matches(folded))?.reason;
};

const standingOf = ({unverified, summary}: DirectoryEntry) => {
    if (unverified) {
        return '校名尚未与院校名单核对';
    }
    return summary.parentId ? '单独招生的校区' : undefined;
};

/** What a row has to say about its name. */
export const nameReasons = (entry: DirectoryEntry, keyword?: string): string[] =>
    [otherNameReason(entry, keyword), standingOf(entry)].filter(reason => reason !== undefined);
