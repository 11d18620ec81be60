import {mean} from 'simple-statistics';
import {groupBy} from '@college-advisor/contract/collections';
import {parseElectives} from '../names/electives';
import {byStrictness, labelled, strictest, type Cut, type Kind} from './cut';

/** Of the rules tried on 2024, this one predicted published institution lines best. */
const ORDINARY_REACH = 1.3;

/** Cuts that have a rank, strictest first; all of them where none has. */
const ordered = (cuts: readonly Cut[]): Cut[] => {
    const ranked = cuts.filter(cut => cut.rank !== null);
    return (ranked.length > 0 ? ranked : [...cuts]).sort(byStrictness);
};

const meanRank = (cuts: readonly Cut[]): number | null => {
    const ranks = cuts.flatMap(cut => cut.rank ?? []);
    return ranks.length > 0 ? Math.round(mean(ranks)) : null;
};

const fromProgram = (program: Cut): Cut => ({
    ...program,
    name: null,
    baseName: null,
    notes: null,
    planCount: null,
    tuition: null,
    averageScore: null,
    derived: true,
});

/**
 * The easiest program within reach of the institution's median. Tables leave special lines unmarked,
 * and one of those taken for the institution's line would make a false safety.
 */
const easiestOrdinary = (programs: readonly Cut[]): Cut => {
    const sorted = ordered(programs);
    const middle = sorted[Math.floor((sorted.length - 1) / 2)]!;
    return sorted.findLast(({rank}) => rank && rank <= middle.rank! * ORDINARY_REACH) ?? middle;
};

const groupsOf = (published: readonly Cut[], programs: readonly Cut[]): Cut[] => {
    const grouped = [...published, ...programs].filter(cut => cut.groupCode !== null);
    return [...groupBy(grouped, cut => cut.groupCode!)].map(([code, cuts]) => {
        const own = cuts.filter(cut => cut.name === null);
        const members = cuts.filter(cut => cut.name !== null);
        const plain = members.filter(cut => cut.label === null);
        const line =
            own.length > 0
                ? strictest(own)
                : fromProgram(ordered(plain.length > 0 ? plain : members).at(-1)!);
        const requirement = parseElectives(line.electives ?? '')?.clauses.join('+') ?? '';
        return {
            ...line,
            key: code,
            family: labelled(requirement, line.label),
            members: [...new Set(members.map(cut => cut.key))],
            averageRank: line.averageScore ? line.averageRank : (meanRank(members) ?? line.rank),
        };
    });
};

const chooseLine = (own: readonly Cut[], groups: readonly Cut[], programs: readonly Cut[]): Cut => {
    // An institution in both 一批 and 二批 usually sends only a lesser campus to the second.
    if (own.length > 0) {
        return strictest(own);
    }
    return groups.length > 0
        ? {...ordered(groups).at(-1)!, planCount: null, tuition: null, notes: null}
        : {...fromProgram(easiestOrdinary(programs)), electives: null};
};

/** The line of one admission type: published, else that of a published group, else derived. */
const institutionLine = (cuts: readonly Cut[]): Cut => {
    const programs = cuts.filter(cut => cut.name !== null);
    const groups = cuts.filter(cut => cut.name === null && cut.groupCode !== null);
    const own = cuts.filter(cut => cut.name === null && cut.groupCode === null);
    const line = chooseLine(own, groups, programs);
    const key = labelled('', line.label);
    return {
        ...line,
        key,
        family: key,
        groupCode: null,
        members: [],
        averageRank: line.averageScore
            ? line.averageRank
            : (meanRank(programs) ?? meanRank(groups) ?? line.rank),
    };
};

/** Program tables seldom name the stage. Where an institution admits in one alone, it is that. */
const withStage = (lines: readonly Cut[]): readonly Cut[] => {
    const [stage, other] = new Set(lines.flatMap(cut => cut.stage ?? []));
    return stage && !other ? lines.map(cut => ({...cut, stage})) : lines;
};

/** Sorts one institution's lines of one year into its program, group and institution cuts. */
export const deriveLines = (published: readonly Cut[], staged: boolean): Record<Kind, Cut[]> => {
    const lines = staged ? withStage(published) : published;
    const programLines = lines.filter(cut => cut.name !== null);
    const otherLines = lines.filter(cut => cut.name === null);
    // Tables repeat keys. The stricter line is the one that cannot mislead.
    const programs = [...groupBy(programLines, cut => cut.key).values()].map(strictest);
    const groups = groupsOf(otherLines, programLines);
    const sources = [
        ...otherLines.filter(cut => cut.groupCode === null),
        ...groups.filter(group => !group.derived),
        ...programs,
    ];
    const institutions = [...groupBy(sources, cut => cut.label).values()].map(institutionLine);
    const merged = (cuts: Cut[]) =>
        cuts.map(cut => (staged || !cut.stage ? cut : {...cut, stage: null}));
    return {programs: merged(programs), groups: merged(groups), institutions: merged(institutions)};
};
