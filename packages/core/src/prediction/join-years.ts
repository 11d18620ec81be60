import {groupBy} from '@college-advisor/contract/collections';
import type {YearCuts} from './archive';
import {compareText, type Cut, type Kind} from './cut';

/** One line followed through the years. */
export interface Series {
    /** The newest cut, which names and describes the line. */
    head: Cut;
    /** One entry for each year joined, newest first. */
    cuts: (Cut | undefined)[];
}

const MIN_SHARED_PROGRAMS = 0.5;

/** Group numbers are reassigned every year, so a group is known by its programs. */
const sharesPrograms = (a: Cut, b: Cut): boolean => {
    const either = new Set([...a.members, ...b.members]).size;
    return a.members.length + b.members.length - either > MIN_SHARED_PROGRAMS * either;
};

/**
 * For each of an institution's known lines, the same line among another year's cuts. A name spelt
 * differently still matches when it is the only one of its family on both sides.
 */
export const matchCuts = (
    kind: Kind,
    known: readonly Cut[],
    others: readonly Cut[],
): (Cut | undefined)[] => {
    const byKey = new Map(others.map(cut => [cut.key, cut]));
    const linked = others.filter(cut => cut.members.length > 0);
    let families: Map<string, Cut[]>[] | undefined;
    const onlyRelative = (cut: Cut): Cut | undefined => {
        families ??= [known, others].map(cuts => groupBy(cuts, ({family}) => family));
        const [ours, theirs] = families.map(side => side.get(cut.family));
        return ours?.length === 1 && theirs?.length === 1 ? theirs[0] : undefined;
    };
    return known.map(cut => {
        if (kind !== 'groups') {
            return byKey.get(cut.key) ?? onlyRelative(cut);
        }
        return cut.members.length > 0 && linked.length > 0
            ? linked.find(other => sharesPrograms(cut, other))
            : onlyRelative(cut);
    });
};

const joinInstitution = (kind: Kind, years: readonly (readonly Cut[])[]): Series[] => {
    const series: Series[] = [];
    years.forEach((cuts, age) => {
        const heads = series.map(({head}) => head);
        const matches = matchCuts(kind, heads, cuts);
        matches.forEach((match, index) => series[index]!.cuts.push(match));
        // An old group number means nothing today, so only the newest groups start a series.
        if (kind !== 'groups' || series.length === 0) {
            const taken = new Set(matches);
            for (const head of cuts.filter(cut => !taken.has(cut))) {
                series.push({head, cuts: [...Array<undefined>(age), head]});
            }
        }
    });
    return series.sort((a, b) => compareText(a.head.key, b.head.key));
};

/** Every line of the given years (newest first), ordered by institution and key. */
export const joinYears = (kind: Kind, years: readonly YearCuts[]): Series[] =>
    [...new Set(years.flatMap(({cuts}) => [...cuts.keys()]))].sort().flatMap(id =>
        joinInstitution(
            kind,
            years.map(({cuts}) => cuts.get(id) ?? []),
        ),
    );
