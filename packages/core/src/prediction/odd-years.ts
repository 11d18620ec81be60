import {median} from 'simple-statistics';
import type {Cut} from './cut';
import {beyond, shrunkMedians} from './effects';
import {MIN_MATCHED_LINES, type Joined} from './market-drift';

/** How much of an odd year's distance is taken back. Chosen on the back-test of 2024. */
const PULL = 0.4;
/** A strict year really happened. Eased by more than this, safeties held under 95% in 2024. */
const MAX_EASING = 0.15;
const SUBJECT_DOUBT = 5;

/** How far each ordinary program cut from where its institution and subject would put it. */
const positionsIn = ({series}: Joined, age: number): Map<Cut, number> => {
    const ranks = series.flatMap(({head, cuts}) => {
        const rank = cuts[age]?.rank;
        return rank && head.label === null ? {head, value: Math.log(rank)} : [];
    });
    if (ranks.length < MIN_MATCHED_LINES) {
        return new Map();
    }
    const subjects = shrunkMedians(beyond(ranks, 'institutionId', 0), 'baseName', SUBJECT_DOUBT);
    const levels = ranks.map(({head, value}) => ({
        head,
        value: value - subjects.get(head.baseName)!,
    }));
    return new Map(beyond(levels, 'institutionId', 0).map(({head, value}) => [head, value]));
};

/**
 * A year in which a program sat far from its usual place within its institution is often an
 * unmarked special line or a year that did not fill, and seldom repeats. Gives the correction to
 * that year's log rank. A program that keeps its place, however unusual, is left alone.
 */
export const measureOddYears = (programs: Joined) => {
    const positions = programs.years.map((_, age) => positionsIn(programs, age));
    return (head: Cut, age: number): number => {
        const position = positions[age]?.get(head);
        if (position === undefined) {
            return 0;
        }
        const known = positions.flatMap(ofYear => ofYear.get(head) ?? []);
        // Zero breaks a tie between two years, and lets a lone year be only half believed.
        return Math.min(MAX_EASING, PULL * (median([0, ...known]) - position));
    };
};
