import {median} from 'simple-statistics';
import {groupBy} from '../collections';
import type {Cut} from './cut';
import {carryForward, MIN_MATCHED_LINES, type Joined, type Step} from './market-drift';

/** A median of n changes counts for n / (n + doubt), so a few lines move little. */
const PROGRAM_DOUBT = 10;
const INSTITUTION_DOUBT = 3;
/** An institution's big jumps tend to swing back, so only part of its change is followed. */
const INSTITUTION_SHARE = 0.75;
const INSTITUTION_LIMIT = 0.1;

interface Change {
    head: Cut;
    change: number;
}

const shrunkMedians = (changes: readonly Change[], field: keyof Cut, doubt: number) =>
    new Map(
        [...groupBy(changes, ({head}) => head[field])].map(([key, group]) => [
            key,
            (median(group.map(({change}) => change)) * group.length) / (group.length + doubt),
        ]),
    );

/** Each ordinary line's change into the year at `age`, beyond what the whole market did. */
const changesInto = ({years, series}: Joined, steps: readonly Step[], age: number): Change[] => {
    const carried = (at: number, rank: number) =>
        carryForward(steps, years[at]!.year, Math.log(rank)).logRank;
    const changes: Change[] = [];
    for (const {head, cuts} of series) {
        const after = cuts[age]?.rank;
        const before = cuts[age + 1]?.rank;
        if (after && before && head.label === null) {
            changes.push({head, change: carried(age, after) - carried(age + 1, before)});
        }
    }
    return changes.length >= MIN_MATCHED_LINES ? changes : [];
};

/**
 * Subjects and institutions rise and fall within a market. Gives how far a line's subject and
 * institution have moved since a year, as a change of log rank.
 */
export const measureOwnDrift = (programs: Joined, steps: readonly Step[]) => {
    const yearly = programs.years.slice(0, -1).map(({year}, age) => {
        const changes = changesInto(programs, steps, age);
        const subjects = shrunkMedians(changes, 'baseName', PROGRAM_DOUBT);
        const beyondSubject = changes.map(({head, change}) => ({
            head,
            change: change - subjects.get(head.baseName)!,
        }));
        const institutions = shrunkMedians(beyondSubject, 'institutionId', INSTITUTION_DOUBT);
        return {year, subjects, institutions};
    });
    return ({baseName, institutionId}: Cut, since: number): number => {
        let shift = 0;
        for (const {year, subjects, institutions} of yearly) {
            if (year > since) {
                const own = institutions.get(institutionId) ?? 0;
                const followed = Math.max(-INSTITUTION_LIMIT, Math.min(INSTITUTION_LIMIT, own));
                shift += (subjects.get(baseName) ?? 0) + INSTITUTION_SHARE * followed;
            }
        }
        return shift;
    };
};
