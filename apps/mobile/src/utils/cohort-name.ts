import {TRACK_NAMES} from '@college-advisor/contract/enums';
import type {Profile} from '@college-advisor/contract/profile';
import {PROVINCES} from '@college-advisor/contract/provinces';

/** Whose lines and ranks are shown, such as 河南物理类. */
export const cohortName = ({province, track}: Pick<Profile, 'province' | 'track'>): string =>
    PROVINCES[province].name + (track === 'comprehensive' ? '' : TRACK_NAMES[track]);
