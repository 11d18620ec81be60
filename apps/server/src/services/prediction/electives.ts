import type {Subject} from '@college-advisor/contract/enums';
import type {Eligibility} from '@college-advisor/contract/line-traits';
import {checkElectives} from '@college-advisor/core/names/electives';
import {rowsOf, textAt} from '@college-advisor/core/prediction/histories';
import {tableOf, type LineRef} from './line-keys';
import type {OpenMarket} from './markets';

export const usualElectives = (open: OpenMarket, {kind, row}: LineRef): string | null =>
    open.programs.usualElectivesOf(textAt(tableOf(open, kind), 'baseName', row));

/** Whether a published requirement leaves a line open to these subjects. */
export const admits =
    (subjects: Subject[]) =>
    (requirement: string | null): boolean =>
        checkElectives(requirement, null, subjects) !== 'ineligible';

const ownEligibility = (open: OpenMarket, line: LineRef, subjects: Subject[]): Eligibility =>
    checkElectives(
        textAt(tableOf(open, line.kind), 'electives', line.row),
        usualElectives(open, line),
        subjects,
    );

/** An institution is a likely mismatch when none of its programs would take these subjects. */
export const eligibilityOf = (open: OpenMarket, line: LineRef, subjects: Subject[]) => {
    const own = ownEligibility(open, line, subjects);
    if (line.kind !== 'institutions' || own !== 'unchecked' || subjects.length === 0) {
        return own;
    }
    const id = textAt(tableOf(open, line.kind), 'institutionId', line.row);
    const programs = rowsOf(tableOf(open, 'programs'), id);
    const mayTake = (row: number) =>
        ['eligible', 'unchecked'].includes(ownEligibility(open, {kind: 'programs', row}, subjects));
    return programs.length === 0 || programs.some(mayTake) ? own : 'likelyMismatch';
};

/**
 * An institution's line is set by one of its groups. Where that group rules the student out, the
 * easiest group of the same type that does not stands in for it.
 */
export const lineOpenTo = (open: OpenMarket, row: number, subjects: Subject[]): LineRef => {
    const line: LineRef = {kind: 'institutions', row};
    if (ownEligibility(open, line, subjects) !== 'ineligible') {
        return line;
    }
    const institutions = tableOf(open, 'institutions');
    const groups = tableOf(open, 'groups');
    const [easiest] = rowsOf(groups, textAt(institutions, 'institutionId', row))
        .filter(group => textAt(groups, 'label', group) === textAt(institutions, 'label', row))
        .sort((a, b) => groups.averageRank[b]! - groups.averageRank[a]!)
        .map((group): LineRef => ({kind: 'groups', row: group}))
        .filter(group => ownEligibility(open, group, subjects) !== 'ineligible');
    return easiest ?? line;
};
