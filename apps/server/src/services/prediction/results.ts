import {TIERS, type Strategy} from '@college-advisor/contract/enums';
import type {
    ResultFilters,
    ResultGroup,
    ResultRow,
    ResultView,
} from '@college-advisor/contract/prediction';
import {
    assignGroups,
    firstRows,
    groupAt,
    UNRATED,
    type Position,
} from '@college-advisor/core/results/groups';
import {keepWhere, type Selection} from '@college-advisor/core/results/selection';
import {chanceOf, type Applicant} from './chances';
import {admits, eligibilityOf, lineOpenTo} from './electives';
import {tableOf, type LineRef} from './line-keys';
import {selectRows} from './select-rows';

export interface ResultQuery {
    view: ResultView;
    strategy: Strategy;
    filters?: ResultFilters;
}

const indexOf = (group: ResultGroup) => (group === 'unrated' ? UNRATED : TIERS.indexOf(group));

/** Takes out the institutions' lines that the electives rule out, and finds groups to stand in. */
const replaceClosedLines = ({open, subjects}: Applicant, selection: Selection) => {
    const before = selection.slice();
    keepWhere(selection, tableOf(open, 'institutions'), 'electives', admits(subjects));
    const standIns = new Map<number, LineRef>();
    before.forEach((selected, row) => {
        const line = selected && !selection[row] && lineOpenTo(open, row, subjects);
        if (line && line.kind === 'groups') {
            standIns.set(row, line);
        }
    });
    return standIns;
};

/** Sorts a view's rows into tiers. Only the rows asked for are ever turned into objects. */
export const resultsFor = (applicant: Applicant, {view, strategy, filters = {}}: ResultQuery) => {
    const {open, subjects} = applicant;
    const table = tableOf(open, view);
    const selection = selectRows(applicant, view, filters);
    const standIns = view === 'institutions' ? replaceClosedLines(applicant, selection) : null;
    const order = open.ordering(table, strategy);
    const groupsAt = (position: Position) => {
        const assigned = assignGroups(table, order, selection, position);
        standIns?.forEach((line, row) => {
            const group = groupAt(tableOf(open, line.kind), line.row, position);
            assigned.groups[order.places[row]!] = group;
            assigned.totals[group]!++;
        });
        return assigned;
    };
    const {groups, totals} = groupsAt(applicant.position);
    const total = (group: ResultGroup) => totals[indexOf(group)]!;

    const lineAt = (row: number): LineRef => standIns?.get(row) ?? {kind: view, row};
    const isDoubtful = (row: number) =>
        subjects.length > 0 && eligibilityOf(open, lineAt(row), subjects) === 'likelyMismatch';

    const resultRow = (row: number): ResultRow => {
        const chance = chanceOf(applicant, lineAt(row));
        const summary = open.catalogue.institutions.get(chance.institutionId)?.summary;
        const key = order.keyAt(row);
        return Object.assign(chance, {
            city: summary?.city ?? null,
            badges: summary?.badges ?? [],
            sortValue: key?.value ?? null,
            sortText: key?.text ?? null,
        });
    };

    return {
        sortedBy: order.sortedBy,
        total,
        rows: (group: ResultGroup, start = 0, end = Infinity): ResultRow[] =>
            firstRows(groups, order, {
                group: indexOf(group),
                count: Math.min(end, total(group)),
                isDoubtful,
            })
                .slice(start)
                .map(resultRow),
        /** Each tier's total if the student stood elsewhere. */
        totalsAt: (position: Position) => [...groupsAt(position).totals.slice(0, UNRATED)],
    };
};
export type Results = ReturnType<typeof resultsFor>;
