import type {Line} from '@college-advisor/core/evaluation/offer';
import type {Forecast} from '../prediction/forecast';

/** Most bachelor programs of these disciplines ask for both physics and chemistry. */
const SCIENCE_DISCIPLINES = ['理学', '工学', '农学', '医学'];

/**
 * Whether a program may need a subject that the student lacks, though neither its line nor the
 * catalogue says so. That is too little to warn on, but enough not to propose it.
 */
export const hasDoubtfulElectives = ({profile, batch, open}: Forecast, line: Line): boolean => {
    const {electives} = profile;
    const takesScience = electives.includes('physics') && electives.includes('chemistry');
    if (
        batch === 'junior' ||
        electives.length === 0 ||
        takesScience ||
        line.eligibility === 'eligible'
    ) {
        return false;
    }
    const program = open.catalogue.programs.get(line.catalogueCode ?? '');
    return (
        !program || (!program.electives && SCIENCE_DISCIPLINES.includes(program.discipline ?? ''))
    );
};
