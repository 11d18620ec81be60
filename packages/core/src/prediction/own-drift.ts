import {mean} from 'simple-statistics';
import {groupBy} from '@college-advisor/contract/collections';
import {clamp} from './clamp';
import type {Cut} from './cut';
import {valueAt} from './drift-curve';
import {beyond, shrunkMedians, type Observation} from './effects';
import {MIN_MATCHED_LINES, movesBetween, type Joined, type Step} from './market-drift';

// Chosen on the back-test of 2024. A subject's trend tends to go on; an institution's jump tends
// to swing back.
const SUBJECT = {doubt: 5, share: 1.5};
const INSTITUTION = {doubt: 3, share: 0.75, limit: 0.1};
const MIN_SCATTER = 0.01;

/** Log ranks move far more at the top of a market, so changes are compared in units of scatter. */
const unitAt = ({scatter}: Step, logRank: number) =>
    Math.max(MIN_SCATTER, valueAt(scatter, logRank));

/** Each ordinary program's change over a step, beyond what the whole market did. */
const changesOver = (programs: Joined, step: Step): Observation[] => {
    const moves = movesBetween(programs, step.from.year, step.to.year);
    return (moves.length < MIN_MATCHED_LINES ? [] : moves).map(({head, from, change}) => ({
        head,
        value: (change - valueAt(step.drift, from)) / unitAt(step, from),
    }));
};

/** An institution's or a group's line has no subject, so it follows its programs' on average. */
const subjectMixes = (changes: readonly Observation[], subjects: Map<unknown, number>) =>
    new Map(
        [...groupBy(changes, ({head}) => head.institutionId)].map(([id, own]) => [
            id,
            mean(own.map(({head}) => subjects.get(head.baseName)!)),
        ]),
    );

/**
 * Subjects and institutions rise and fall within a market. Gives how far a line's subject and
 * institution have moved since a year, as a change of log rank.
 */
export const measureOwnDrift = (programs: Joined, steps: readonly Step[]) => {
    const measured = steps.map(step => {
        const changes = changesOver(programs, step);
        const rest = beyond(changes, 'baseName', SUBJECT.doubt);
        const subjects = shrunkMedians(changes, 'baseName', SUBJECT.doubt);
        return {
            step,
            subjects,
            mixes: subjectMixes(changes, subjects),
            institutions: shrunkMedians(rest, 'institutionId', INSTITUTION.doubt),
        };
    });
    return ({baseName, institutionId}: Cut, since: number, logRank: number): number => {
        let shift = 0;
        let year = since;
        for (const {step, subjects, mixes, institutions} of measured) {
            if (step.from.year === year) {
                const unit = unitAt(step, logRank);
                const own = unit * (institutions.get(institutionId) ?? 0);
                const subject = baseName ? subjects.get(baseName) : mixes.get(institutionId);
                shift += SUBJECT.share * unit * (subject ?? 0);
                shift += INSTITUTION.share * clamp(own, -INSTITUTION.limit, INSTITUTION.limit);
                year = step.to.year;
            }
        }
        return shift;
    };
};
