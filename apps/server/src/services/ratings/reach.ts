import {TIERS, type Batch} from '@college-advisor/contract/enums';
import type {RowReach} from '@college-advisor/contract/reach';
import {
    isOutOfReach,
    subjectLine,
    type KinshipOf,
} from '@college-advisor/core/ratings/subject-line';
import {groupAt} from '@college-advisor/core/results/groups';
import {requireVip, type Caller} from '../accounts/caller';
import type {CatalogueInstitution} from '../catalogue';
import type {Context} from '../context';
import {eligibilityOf, lineOpenTo} from '../prediction/electives';
import {openForecast, type Forecast} from '../prediction/forecast';
import {ordinaryRow, tableOf} from '../prediction/line-keys';
import {positionOf} from '../prediction/standing';

/** One table is read in one batch, because the two can rank students on different scales. */
const batchOf = (institutions: readonly CatalogueInstitution[]): Batch =>
    institutions.filter(({row}) => row.level === 'junior').length * 2 > institutions.length
        ? 'junior'
        : 'bachelor';

/** The verdict of `forecast.institution` without its figures, which a thousand rows cannot afford. */
const institutionVerdict = ({open, standing, profile: {electives}}: Forecast, id: string) => {
    const row = ordinaryRow(open, id);
    if (row === undefined) {
        return null;
    }
    const line = lineOpenTo(open, row, electives);
    const tier = TIERS[groupAt(tableOf(open, line.kind), line.row, positionOf(standing))] ?? null;
    return {tier, eligibility: eligibilityOf(open, line, electives)};
};

/** "Within my reach" is the "can I get in" check for a whole table, and has the same gate. */
export const openReach = async (
    context: Context,
    caller: Caller,
    institutions: readonly CatalogueInstitution[],
    kinshipOf?: KinshipOf,
) => {
    requireVip(caller, '在榜单上查看录取机会');
    const forecast = await openForecast(context, caller, batchOf(institutions));
    const programAt = (id: string) =>
        kinshipOf &&
        subjectLine(
            forecast.chancesAt(id, 'programs', name => kinshipOf(name) !== null),
            kinshipOf,
        );
    return {
        summary: {
            batch: forecast.batch,
            ...forecast.basisOf(kinshipOf ? 'programs' : 'institutions'),
        },
        excludes: (id: string) => isOutOfReach(programAt(id) ?? institutionVerdict(forecast, id)),
        at: (id: string): RowReach | null => {
            const program = programAt(id);
            if (program) {
                return {basis: 'program', chance: program};
            }
            const chance = forecast.institution(id);
            return chance && {basis: kinshipOf ? 'ceiling' : 'institution', chance};
        },
    };
};
