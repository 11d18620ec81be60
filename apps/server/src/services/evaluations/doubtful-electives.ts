import type {Line} from '@college-advisor/core/evaluation/offer';
import type {Forecast} from '../prediction/forecast';

/**
 * Whether a program may need a subject that the student lacks, where its line states no requirement
 * and the catalogue does not know it. That is too little to warn on, but enough not to propose it.
 */
export const hasDoubtfulElectives = (
    {profile: {electives}, batch}: Forecast,
    line: Line,
): boolean =>
    batch === 'bachelor' &&
    electives.length > 0 &&
    !(electives.includes('physics') && electives.includes('chemistry')) &&
    line.eligibility !== 'eligible' &&
    line.catalogueCode === null;
