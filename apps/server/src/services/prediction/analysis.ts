import type {Chance} from '@college-advisor/contract/chance';
import type {Analysis, AnalysisQuery} from '@college-advisor/contract/prediction';
import {SPREAD} from '@college-advisor/core/prediction/formula';
import {requireVip, type Caller} from '../accounts/caller';
import {loadCatalogue, requireInstitution} from '../catalogue';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import {openForecast} from './forecast';

/** What is out of bounds, special or out of date comes after the ordinary, current programs. */
const remoteness = ({eligibility, admissionType, flags}: Chance): number =>
    4 * Number(eligibility === 'ineligible') +
    2 * Number(admissionType !== 'ordinary') +
    Number(flags.includes('absentLatestYear'));

const byRelevance = (a: Chance, b: Chance): number =>
    remoteness(a) - remoteness(b) || (b.probability ?? -1) - (a.probability ?? -1);

/** "Can I get in": one line worked through year by year, beside the institution's others. */
export const analyse = async (
    context: Context,
    caller: Caller,
    {institutionId: id, lineKey, ...query}: AnalysisQuery,
): Promise<Analysis> => {
    requireVip(caller, '录取分析');
    const {summary: institution} = requireInstitution(await loadCatalogue(context), id);
    const batch = query.batch ?? institution.level ?? 'bachelor';
    const forecast = await openForecast(context, caller, batch);
    const line = lineKey
        ? forecast.line(id, lineKey)
        : (forecast.institution(id) ?? forecast.linesAt(id)[0] ?? null);
    if (lineKey && !line) {
        throw new Refusal('notFound', '在你的省份、科类和这个批次中，没有找到这条录取记录');
    }
    return {
        ...forecast.basisOf(line?.programCode ? 'programs' : 'institutions'),
        institution,
        batch,
        spread: SPREAD[forecast.standing.mode],
        restatedTo: forecast.open.market.batches[batch].restatedTo,
        line,
        lines: [...forecast.chancesAt(id, 'institutions'), ...forecast.chancesAt(id, 'groups')],
        programs: forecast.chancesAt(id, 'programs').sort(byRelevance),
    };
};
