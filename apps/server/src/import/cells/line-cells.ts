import {readInstitutionLabel} from '@college-advisor/core/names/institution-label';
import {memoise} from '@college-advisor/core/names/memoise';
import {BadCell} from '../problem';
import {asDecimal, asRank, asScore, lowerBound} from './numbers';
import {asName, cellText, squeezed} from './text';

/** Words that stand in for the figures of a line that admitted nobody. */
const UNFILLED = /^(缺额|未满|未录满|未投档|无人投档|无生源|无考生|生源不足)$/u;

const unlessUnfilled =
    (parse: (text: string) => number | null) =>
    (text: string): number | null =>
        UNFILLED.test(text) ? null : parse(text) || null;

/** `580分及以上` hides the real line, and storing 580 would make it look easy. */
export const asLineScore = unlessUnfilled(text =>
    lowerBound(text) === null ? asScore(text) : null,
);
export const asLineRank = unlessUnfilled(asRank);
export const asAverage = unlessUnfilled(asDecimal);

export const asScoreAndRank = (text: string) => {
    const [score, rank, ...extra] = squeezed(text).split('/').map(cellText);
    if (extra.length > 0 || rank === undefined) {
        throw new BadCell('is not a score and a rank, such as 638/8865');
    }
    return {score: score ? asLineScore(score) : null, rank: rank ? asLineRank(rank) : null};
};

/** `201`, `第04组`, `001专业组（不限）` or `北京大学(01)(中外合作)`. */
export const asGroup = memoise(text => {
    const cell = squeezed(text);
    const plain = /^([A-Z]*\d+)(?:[.,]0+)?$/u.exec(cell)?.[1];
    const {groupCode, electives, parts} = readInstitutionLabel(
        `校名${cell.replace(/^([A-Z]?\d+)(?=\()/u, '$1组')}`,
    );
    return {code: plain ?? groupCode ?? cell, electives, admissionType: parts.join('/') || null};
});

/** A bare run of digits may be a code anywhere; letters only where the table has codes (3D打印). */
export const asProgram = (text: string) =>
    asName(text).replace(/^\d{2,6}[-_.、]?(?=\p{Script=Han})/u, '');
export const asCodedProgram = (text: string) =>
    asName(text).replace(/^[\dA-Z]{1,7}[-_.、]?(?=[^ -~])/u, '');
