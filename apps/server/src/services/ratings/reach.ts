import type {Batch} from '@college-advisor/contract/enums';
import type {RowReach} from '@college-advisor/contract/reach';
import {subjectLine, type KinshipOf} from '@college-advisor/core/ratings/subject-line';
import {requireVip, type Caller} from '../accounts/caller';
import type {CatalogueInstitution} from '../catalogue';
import type {Context} from '../context';
import {openForecast} from '../prediction/forecast';

/** One table is read in one batch, because the two can rank students on different scales. */
const batchOf = (institutions: readonly CatalogueInstitution[]): Batch =>
    institutions.filter(({row}) => row.level === 'junior').length * 2 > institutions.length
        ? 'junior'
        : 'bachelor';

/** "Within my reach" is the "can I get in" check for a whole table, and has the same gate. */
export const openReach = async (
    context: Context,
    caller: Caller,
    institutions: readonly CatalogueInstitution[],
    kinshipOf?: KinshipOf,
) => {
    requireVip(caller, '在榜单上查看录取机会');
    const forecast = await openForecast(context, caller, batchOf(institutions));
    const programAt = (institutionId: string, kinship: KinshipOf) =>
        subjectLine(
            forecast.chancesAt(institutionId, 'programs', name => kinship(name) !== null),
            kinship,
        );
    const at = (institutionId: string): RowReach | null => {
        const program = kinshipOf && programAt(institutionId, kinshipOf);
        if (program) {
            return {basis: 'program', chance: program};
        }
        const chance = forecast.institution(institutionId);
        return chance && {basis: kinshipOf ? 'ceiling' : 'institution', chance};
    };
    const basis = forecast.basisOf(kinshipOf ? 'programs' : 'institutions');
    return {summary: {batch: forecast.batch, ...basis}, at};
};
