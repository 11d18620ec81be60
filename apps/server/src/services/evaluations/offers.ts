import type {
    SlotOption,
    SlotOptions,
    SlotOptionsQuery,
} from '@college-advisor/contract/evaluation-editor';
import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import type {Stage} from '@college-advisor/contract/line-traits';
import {
    easiestOf,
    isPlainChoice,
    type Line,
    type Offer,
} from '@college-advisor/core/evaluation/offer';
import type {Caller} from '../accounts/caller';
import {loadCatalogue, requireInstitution} from '../catalogue';
import type {Context} from '../context';
import {byChineseName} from '../institutions/prominence';
import {openForecast, type Forecast} from '../prediction/forecast';
import {tableOf} from '../prediction/line-keys';

/** An institution in both 一批 and 二批 has a line for one; a program stands in for the other. */
const lineInStage = (line: Line | null, programs: Line[], stage: Stage | null): Line | null =>
    stage && line?.stage && line.stage !== stage
        ? (easiestOf(programs.filter(each => each.stage === stage && isPlainChoice(each))) ?? line)
        : line;

export const offerOf = (
    forecast: Forecast,
    {id, name}: Pick<InstitutionSummary, 'id' | 'name'>,
    stage: Stage | null = null,
): Offer => {
    const groups = forecast
        .groupsAt(id)
        .map(line => Object.assign(line, {code: line.groupCode ?? line.lineKey}));
    // Group numbers are reassigned every year, so one from an older record links to nothing.
    const groupYear = Math.max(0, ...groups.map(({latest}) => latest.year));
    // Assigned, not spread: a list can bring several hundred lines, and copying them is slow.
    const programs = forecast.programsAt(id).map(line =>
        Object.assign(line, {
            code: line.lineKey,
            name: line.programName ?? line.lineKey,
            groupCode: line.latest.year === groupYear ? line.groupCode : undefined,
        }),
    );
    const line = lineInStage(
        forecast.institution(id) ?? forecast.linesAt(id)[0] ?? null,
        programs,
        stage,
    );
    const latestYear = tableOf(forecast.open, 'institutions').years[0] ?? 0;
    return {institutionId: id, institutionName: name, line, groups, programs, latestYear};
};

/** Anyone may draft a list, so the names are free; the chances are not. */
export const readSlotOptions = async (
    context: Context,
    caller: Caller,
    {batch, institutionId}: SlotOptionsQuery,
): Promise<SlotOptions> => {
    const {summary} = requireInstitution(await loadCatalogue(context), institutionId);
    const forecast = await openForecast(context, caller, batch);
    const {groups, programs} = offerOf(forecast, summary);
    const toOption = (line: Line, code: string, name: string): SlotOption => ({
        code,
        name,
        label: line.label,
        stage: line.stage,
        eligibility: line.eligibility,
        lastYear: line.latest.year,
        probability: caller.vip ? line.probability : null,
        tier: caller.vip ? line.tier : null,
    });
    const byName = (a: SlotOption, b: SlotOption) =>
        b.lastYear - a.lastYear || byChineseName(a.name, b.name);
    return {
        sample: forecast.sample,
        groups: groups.map(group => toOption(group, group.code, group.code)).sort(byName),
        programs: programs
            .map(line => ({
                ...toOption(line, line.code, line.name),
                groupCode: line.groupCode ?? null,
            }))
            .sort(byName),
    };
};
