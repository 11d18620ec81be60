import {TIERS, type ScoreMode} from '@college-advisor/contract/enums';
import {cutsInsideBand, tierIndexAt} from '../prediction/histories';
import type {Histories} from '../prediction/market';
import type {Selection} from './selection';

/** A row's group is the index of its tier in `TIERS`, or this where it has no probability. */
export const UNRATED = TIERS.length;
const LEFT_OUT = UNRATED + 1;

export interface Position {
    /** Null where no ranks are published; infinite for a student who may not file at all. */
    rank: number | null;
    mode: ScoreMode;
    /** The student is somewhere among the first `rank`. */
    inTopBand: boolean;
}

export const groupAt = (histories: Histories, row: number, position: Position): number => {
    const {rank, mode, inTopBand} = position;
    if (rank === null) {
        return UNRATED;
    }
    const tier = tierIndexAt(histories, row, rank, mode);
    const undecided = inTopBand && tier > 0 && cutsInsideBand(histories, row, rank);
    return tier < 0 || undecided ? UNRATED : tier;
};

/** The group of each selected row. */
export const assignGroups = (histories: Histories, selection: Selection, position: Position) => {
    const groups = new Uint8Array(histories.count);
    for (let row = 0; row < groups.length; row++) {
        groups[row] = selection[row] ? groupAt(histories, row, position) : LEFT_OUT;
    }
    return groups;
};

/** How many rows each group holds, by group. */
export const countGroups = (groups: Uint8Array): number[] => {
    const totals = new Uint32Array(LEFT_OUT + 1);
    for (let row = 0; row < groups.length; row++) {
        totals[groups[row]!]!++;
    }
    return [...totals.subarray(0, LEFT_OUT)];
};

/** The first `count` rows of one group, in a strategy's order. */
export const firstRows = (groups: Uint8Array, order: Uint32Array, group: number, count: number) => {
    const rows: number[] = [];
    for (let at = 0; at < order.length && rows.length < count; at++) {
        if (groups[order[at]!] === group) {
            rows.push(order[at]!);
        }
    }
    return rows;
};
