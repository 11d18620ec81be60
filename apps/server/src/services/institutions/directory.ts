import {BATCHES} from '@college-advisor/contract/enums';
import {
    BADGE_NAMES,
    LEVEL_NAMES,
    OWNERSHIP_NAMES,
    REGIONS,
} from '@college-advisor/contract/institution-traits';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {groupBy} from '@college-advisor/contract/collections';
import {foldForSearch, type Searchable} from '@college-advisor/core/institution-filter';
import {listDoubleHighGroups, listFirstClassNames} from '../../repositories/institution-facts';
import {loadCatalogue, textList, type CatalogueInstitution} from '../catalogue';
import {cachedWithCatalogue, cachedWithInstitutions} from '../data-cache';
import {loadPrestigeOrder} from '../ratings/orders';
import {perObject} from '../per-object';
import {byChineseName, sortByProminence} from './prominence';
import {SHORT_NAMES} from './short-names';
import {isUnverified} from './unverified';

export interface OtherName {
    folded: string;
    /** How a row explains a match on this name. */
    reason: string;
}

/** An institution with everything that a search can ask about it. */
export interface DirectoryEntry extends Searchable {
    unverified: boolean;
    foldedName: string;
    otherNames: OtherName[];
    /** Folded place, type, level and badges, for the refinement. */
    traitText: string;
    alumni: string[];
    firstClassDisciplines: string[];
    doubleHighTier: string | null;
    doubleHighGroups: string[];
}

const otherNamesOf = ({row, formerNames}: CatalogueInstitution): OtherName[] => {
    const named = (kind: string) => (name: string) => ({
        folded: foldForSearch(name),
        reason: `${kind} ${name}`,
    });
    return [
        ...[...formerNames].sort(byChineseName).map(named('原名')),
        ...(SHORT_NAMES[row.name] ?? []).map(named('简称')),
        ...(row.nameEn ? [row.nameEn] : []).map(named('英文名')),
    ];
};

const traitTextOf = ({summary}: CatalogueInstitution): string =>
    foldForSearch(
        [
            summary.province && PROVINCES[summary.province].name,
            summary.city && `${summary.city}市`,
            summary.type && `${summary.type}类`,
            summary.level && LEVEL_NAMES[summary.level],
            summary.ownership && OWNERSHIP_NAMES[summary.ownership],
            ...summary.badges.map(badge => BADGE_NAMES[badge]),
            ...summary.regionTags.map(region => REGIONS[region].name),
        ].join('\n'),
    );

/** Makes each institution's entry once, so that a few newcomers cost little. */
const loadEntryMaker = cachedWithCatalogue(async context => {
    const firstClass = groupBy(await listFirstClassNames(context.db), row => row.institutionId);
    const doubleHigh = groupBy(await listDoubleHighGroups(context.db), row => row.institutionId);
    return perObject((institution: CatalogueInstitution): DirectoryEntry => {
        const {id, name, alumni, doubleHighTier} = institution.row;
        const otherNames = otherNamesOf(institution);
        const groups = doubleHigh.get(id) ?? [];
        // No spread: V8 would give each entry a shape of its own, and every search would crawl.
        return {
            summary: institution.summary,
            searchText: [foldForSearch(name), ...otherNames.map(({folded}) => folded)].join('\n'),
            unverified: isUnverified(institution.row),
            foldedName: foldForSearch(name),
            otherNames,
            traitText: traitTextOf(institution),
            alumni: textList(alumni),
            firstClassDisciplines: (firstClass.get(id) ?? []).flatMap(row => row.discipline ?? []),
            doubleHighTier: doubleHighTier ?? groups[0]?.tier ?? null,
            doubleHighGroups: groups.map(row => row.programGroup).sort(byChineseName),
        };
    });
});

/** Every institution by id, in the default order of lists. */
export const loadDirectory = cachedWithInstitutions(async context => {
    const {institutions} = await loadCatalogue(context);
    const entries = [...institutions.values()].map(await loadEntryMaker(context));
    const orders = await Promise.all(BATCHES.map(batch => loadPrestigeOrder(context, batch)));
    const sorted = sortByProminence(
        entries,
        ({id, level}) => orders[BATCHES.indexOf(level ?? 'bachelor')]?.ranks.get(id)?.rank,
    );
    return new Map(sorted.map(entry => [entry.summary.id, entry]));
});
