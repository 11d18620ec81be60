import {TRACK_NAMES} from '@college-advisor/contract/enums';
import type {LatestLine} from '@college-advisor/contract/institution-search';
import type {Profile} from '@college-advisor/contract/profile';
import {PROVINCES} from '@college-advisor/contract/provinces';

/** Whose lines are shown, such as 河南物理类. */
export const cohortName = ({province, track}: Profile): string =>
    PROVINCES[province].name + (track === 'comprehensive' ? '' : TRACK_NAMES[track]);

/** A line's year, and whether it was worked out from programs' lines. */
export const lineCaption = ({year, derived}: LatestLine): string =>
    derived ? `${year} 推算` : `${year} 年`;
