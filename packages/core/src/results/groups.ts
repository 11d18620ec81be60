/* eslint-disable no-bitwise -- this is the hot loop of every prediction */
import {TIERS, type ScoreMode} from '@college-advisor/contract/enums';
import {cutsInsideBand} from '../prediction/histories';
import type {Histories} from '../prediction/market';
import {BOUNDED_TIERS} from '../prediction/tiers';
import type {Selection} from './selection';
import type {Sequence} from './strategy-order';

/** A row's group is the index of its tier in `TIERS`, or this where it has no probability. */
export const UNRATED = TIERS.length;
const LEFT_OUT = UNRATED + 1;
const BOUNDS = BOUNDED_TIERS.length;

export interface Position {
    /** Null where no ranks are published; infinite for a student who may not file at all. */
    rank: number | null;
    mode: ScoreMode;
    /** The student is somewhere among the first `rank`. */
    inTopBand: boolean;
}

/** Keeps a rank, even an infinite one, a small integer, which `passed` needs. */
const bounded = (rank: number): number => Math.min(rank, 2 ** 30) | 0;

/** 1 when the rank is worse than the boundary, else 0: the sign bit of their difference. */
const passed = (boundary: number, rank: number): number => (boundary - rank) >>> 31;

/** The number of a row's six rising boundaries that the rank has passed. */
const tierAt = (boundaries: Uint32Array, row: number, rank: number): number => {
    const at = row * BOUNDS;
    // Most rows are far from the student, and in the first tier or the last.
    if (rank <= boundaries[at]!) {
        return 0;
    }
    if (rank > boundaries[at + 5]!) {
        return 6;
    }
    // Written out, the sum has no branch to mispredict.
    return (
        1 +
        passed(boundaries[at + 1]!, rank) +
        passed(boundaries[at + 2]!, rank) +
        passed(boundaries[at + 3]!, rank) +
        passed(boundaries[at + 4]!, rank)
    );
};

/** The formula's tier, found from the stored boundaries without evaluating it. */
export const groupAt = (histories: Histories, row: number, {rank, mode, inTopBand}: Position) => {
    if (rank === null || histories.averageRank[row] === 0) {
        return UNRATED;
    }
    const own = bounded(rank);
    const tier = tierAt(histories.boundaries[mode], row, own);
    return inTopBand && tier > 0 && cutsInsideBand(histories, row, own) ? UNRATED : tier;
};

/**
 * The group at each place of a strategy's order, and each group's total. This one pass over tens of
 * thousands of rows is most of a prediction's work, so it reads them as they lie in memory.
 */
export const assignGroups = (
    histories: Histories,
    {places}: Sequence,
    selection: Selection,
    position: Position,
) => {
    const {averageRank} = histories;
    const boundaries = histories.boundaries[position.mode];
    const own = bounded(position.rank ?? 0);
    const exactRank = position.rank !== null && !position.inTopBand;
    const groups = new Uint8Array(places.length);
    const totals = new Uint32Array(LEFT_OUT + 1);
    for (let row = 0; row < places.length; row++) {
        let group = LEFT_OUT;
        if (selection[row]) {
            group =
                exactRank && averageRank[row]
                    ? tierAt(boundaries, row, own)
                    : groupAt(histories, row, position);
        }
        groups[places[row]!] = group;
        totals[group]!++;
    }
    return {groups, totals};
};

/** The first `count` rows of one group, with the doubtful ones last. */
export const firstRows = (
    groups: Uint8Array,
    {rows}: Sequence,
    {
        group,
        count,
        isDoubtful,
    }: {group: number; count: number; isDoubtful: (row: number) => boolean},
): number[] => {
    const sound: number[] = [];
    const doubtful: number[] = [];
    let place = groups.indexOf(group);
    while (place >= 0 && sound.length < count) {
        const row = rows[place]!;
        (isDoubtful(row) ? doubtful : sound).push(row);
        place = groups.indexOf(group, place + 1);
    }
    return sound.concat(doubtful).slice(0, count);
};
