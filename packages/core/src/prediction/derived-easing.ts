import {quantile} from 'simple-statistics';
import type {YearCuts} from './archive';
import {clamp} from './clamp';
import type {Cut} from './cut';

/** Short of the very easiest program, which is the likeliest to be an unmarked special line. */
const EASY_END = 0.9;
/** On 2024 the lowest error came at 0.45, but with more false safeties. */
const PULL = 0.3;
/** A program further off than this, in log rank, says no more about the ordinary line. */
const LIMIT = 0.3;

/**
 * A derived institution line rests on one program, and takes no account of the easier ones that
 * it set aside. Gives the correction to its log rank, toward the easy end of that year's programs.
 */
export const derivedEasing = (line: Cut, programs: YearCuts | undefined): number => {
    if (!line.derived || line.label !== null || !line.rank) {
        return 0;
    }
    const gaps = (programs?.cuts.get(line.institutionId) ?? []).flatMap(({rank, label}) =>
        rank && label === null ? Math.log(rank / line.rank!) : [],
    );
    return gaps.length > 0 ? PULL * clamp(quantile(gaps, EASY_END), -LIMIT, LIMIT) : 0;
};
