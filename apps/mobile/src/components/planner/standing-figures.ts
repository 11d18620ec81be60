import type {Standing} from '@college-advisor/contract/chance';
import type {Profile} from '@college-advisor/contract/profile';
import {cohortName} from '../../utils/cohort-name';
import {rankText, scoreOf} from '../shared/analysis/wording';

/** The student's score, rank and batch line, as far as they are known. */
export const standingFigures = (profile: Profile, standing: Standing | undefined) => {
    const cohort = cohortName(profile);
    const score = standing ? standing.score : scoreOf(profile);
    const rank = standing ? standing.rank !== null && rankText(standing) : profile.rank;
    const year = standing?.rankYear ? `${standing.rankYear} 年` : '';
    const line = standing?.batchLine;
    const lowest = standing && standing.controlLines.length > 1 ? '最低' : '';
    return [
        score !== null && {label: `${cohort}分数`, value: score},
        rank && {label: `${year}${score === null ? cohort : ''}位次`, value: rank},
        line && {label: `${line.year} 年${lowest}批次线`, value: line.score},
    ].flatMap(figure => figure || []);
};
