import type {Evaluation} from '@college-advisor/contract/evaluation-report';
import type {Profile} from '@college-advisor/contract/profile';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {scoreOf} from '../shared/analysis/wording';

/** Whether the profile now says something other than what a report was made for. */
export const studentChanged = ({student, batch}: Evaluation, profile: Profile): boolean => {
    const ownScale = batch === 'junior' && PROVINCES[student.province].separateJuniorScale;
    const rank = ownScale ? profile.juniorRank : profile.rank;
    // An entered rank wins over a score, so the score matters only without one.
    const moved = rank === null ? scoreOf(profile) !== student.score : rank !== student.rank;
    return (
        moved ||
        profile.scoreMode !== student.scoreMode ||
        profile.track !== student.track ||
        [...profile.electives].sort().join() !== [...student.electives].sort().join()
    );
};
