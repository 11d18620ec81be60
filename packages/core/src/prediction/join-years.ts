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

const sharedPrograms = (a: Cut, b: Cut): number =>
    a.members.filter(key => b.members.includes(key)).length /
    Math.max(1, new Set([...a.members, ...b.members]).size);

/** Group numbers are reassigned every year, so a group is known by its programs. */
const isSameLine = (kind: Kind, a: Cut, b: Cut): boolean =>
    kind === 'groups' ? sharedPrograms(a, b) > MIN_SHARED_PROGRAMS : a.key === b.key;

const onlyOfFamily = (cuts: readonly Cut[], {family}: Cut): Cut | undefined => {
    const relatives = cuts.filter(cut => cut.family === family);
    return relatives.length === 1 ? relatives[0] : undefined;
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
    return known.map(cut => {
        const candidates = kind === 'groups' ? others : [byKey.get(cut.key)];
        const same = candidates.find(other => other && isSameLine(kind, cut, other));
        if (same) {
            return same;
        }
        const relative = onlyOfFamily(others, cut);
        const disjoint = relative && cut.members.length > 0 && relative.members.length > 0;
        return relative && !disjoint && onlyOfFamily(known, cut) ? relative : undefined;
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
