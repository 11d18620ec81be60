import {randomUUID} from 'node:crypto';
import {BATCH_NAMES} from '@college-advisor/contract/enums';
import type {EvaluationRequest} from '@college-advisor/contract/evaluation';
import {
    REPORT_FORMAT,
    type Evaluation,
    type ReportStudent,
} from '@college-advisor/contract/evaluation-report';
import {STAGE_NAMES} from '@college-advisor/contract/line-traits';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {comparedWith} from '@college-advisor/core/evaluation/compare';
import {evaluateList} from '@college-advisor/core/evaluation/evaluate-list';
import {requireVip, type Caller} from '../accounts/caller';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';
import {openForecast, type Forecast} from '../prediction/forecast';
import {invalidFields} from '../refusal';
import {slotFinder} from './find-slot';
import {alreadySaved, findReport, saveEvaluation} from './history';
import {readList, viewFor, type ScoredList} from './read-list';

/** The student's name is left out: a report is made to be passed round the family. */
const studentOf = ({profile, standing, examYear}: Forecast): ReportStudent => ({
    province: profile.province,
    track: profile.track,
    electives: profile.electives,
    examYear,
    scoreMode: standing.mode,
    score: standing.score,
    rank: standing.rank,
    topBand: standing.rankSource === 'topBand',
    rankYear: standing.rankYear,
});

const defaultTitle = ({forecast, stage, slots}: ScoredList): string => {
    const batch = stage ? STAGE_NAMES[stage] : BATCH_NAMES[forecast.batch];
    const first = slots[0]?.offer.institutionName.slice(0, 14);
    return `${batch} · ${first}${slots.length > 1 ? '等' : ''}`;
};

const judge = (list: ScoredList, student: ReportStudent) => {
    const {batchLine, belowBatchLine} = list.forecast.standing;
    const under = batchLine !== null && (student.score ?? Infinity) < batchLine.score;
    return evaluateList(list.slots, {
        student,
        rule: list.rule,
        drift: list.forecast.drift,
        barred: belowBatchLine,
        missedBatchLine: belowBatchLine || under ? batchLine : null,
        findSafety: () => slotFinder(list, 'balanced', {})('safety', list.slots),
    });
};

const makeReport = (context: Context, list: ScoredList, title = defaultTitle(list)): Evaluation => {
    const {batch, dataVersion, basisOf} = list.forecast;
    const {sample, yearsUsed, notices} = basisOf(viewFor(list.rule));
    const student = studentOf(list.forecast);
    return {
        ...judge(list, student),
        formatVersion: REPORT_FORMAT,
        id: randomUUID(),
        title,
        createdAt: context.now().toISOString(),
        batch,
        student,
        sample,
        dataVersion,
        yearsUsed,
        notices,
        officialChoices: list.rule.choices,
        slotCount: list.slots.length,
        previous: null,
    };
};

export const evaluate = async (
    context: Context,
    caller: Caller,
    request: EvaluationRequest,
): Promise<Evaluation> => {
    // A retry only reads what was saved, so it is answered even if VIP lapsed in between.
    const saved = await alreadySaved(context.db, caller, request);
    if (saved) {
        return saved;
    }
    requireVip(caller, '志愿评估');
    const forecast = await openForecast(context, caller, request.batch);
    if (request.province && request.province !== forecast.profile.province) {
        const [made, now] = [request.province, forecast.profile.province].map(
            code => PROVINCES[code].name,
        );
        throw invalidFields({province: `这份志愿表是按${made}填的，而考生信息现在是${now}`});
    }
    const list = readList(forecast, await loadCatalogue(context), request.slots);
    const earlier = request.basedOn && (await findReport(context, caller, request.basedOn));
    const report = makeReport(context, list, request.title);
    return saveEvaluation(
        context,
        caller,
        request,
        earlier ? comparedWith(report, earlier) : report,
    );
};
