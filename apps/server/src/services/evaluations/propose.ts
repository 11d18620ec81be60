import type {Strategy, Tier} from '@college-advisor/contract/enums';
import type {Proposal, ProposalRequest} from '@college-advisor/contract/evaluation-editor';
import type {ResultFilters, ResultRow} from '@college-advisor/contract/prediction';
import {isPlainChoice, type Offer} from '@college-advisor/core/evaluation/offer';
import {restrictionOf} from '@college-advisor/core/evaluation/restriction';
import {scoreSlot, type ScoredSlot} from '@college-advisor/core/evaluation/score-slot';
import {nameSlot} from '@college-advisor/core/evaluation/slot-report';
import {
    insertByDifficulty,
    missingTiers,
    tiersToTry,
} from '@college-advisor/core/evaluation/spread';
import {keywordMatcher, foldForSearch} from '@college-advisor/core/institution-filter';
import {TIER_FLOORS} from '@college-advisor/core/prediction/tiers';
import {requireVip, type Caller} from '../accounts/caller';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';
import {openForecast} from '../prediction/forecast';
import {Refusal} from '../refusal';
import {offerOf} from './offers';
import {readList, viewFor, type ScoredList} from './read-list';

/** How far down a tier to look before settling for the next one. */
const ROWS_SEARCHED = 40;
const PROGRAMS_PROPOSED = 3;

/** The most sought-after programs that are no bolder than the tier. */
const programsWithin = (offer: Offer, tier: Tier, filters: ResultFilters) => {
    const wanted = keywordMatcher(filters.program);
    const programs = offer.programs
        .filter(program => isPlainChoice(program) && !restrictionOf(program))
        .filter(({stage, name}) => stage === offer.line?.stage && wanted(foldForSearch(name)))
        .filter(({probability}) => (probability ?? -1) >= TIER_FLOORS[tier])
        .sort(
            (a, b) => b.latest.year - a.latest.year || (a.probability ?? 0) - (b.probability ?? 0),
        );
    return programs
        .filter(({groupCode}) => groupCode === programs[0]?.groupCode)
        .slice(0, PROGRAMS_PROPOSED);
};

const slotFromRow = (list: ScoredList, row: ResultRow, tier: Tier, filters: ResultFilters) => {
    const {institutionId, institutionName, programCode} = row;
    const offer = offerOf(list.forecast, {id: institutionId, name: institutionName}, row.stage);
    const programCodes = programCode
        ? [programCode]
        : programsWithin(offer, tier, filters).map(({code}) => code);
    return scoreSlot({institutionId, programCodes}, offer, list.rule);
};

const suits = (slot: ScoredSlot, tier: Tier): boolean =>
    slot.line?.tier === tier &&
    slot.status === 'scored' &&
    (slot.chosen.length > 0 || slot.offer.programs.length === 0) &&
    !slot.chosen.some(restrictionOf) &&
    (tier !== 'safety' || slot.realSafety);

/** A thin or interrupted history is used only when the tier has nothing better. */
const doubts = (row: ResultRow): number =>
    Number(row.flags.includes('absentLatestYear')) * 2 +
    Number(row.insufficientData || row.flags.includes('swings'));

/** Finds a tier's first choice, in the strategy's order, at an institution not yet on the list. */
export const slotFinder = (list: ScoredList, strategy: Strategy, filters: ResultFilters) => {
    const results = list.forecast.results({
        view: viewFor(list.rule),
        strategy,
        filters: {...filters, stage: list.stage ?? filters.stage},
    });
    return (tier: Tier, taken: readonly ScoredSlot[]): ScoredSlot | null => {
        const stage = taken.find(({line}) => line?.stage)?.line?.stage;
        const rows = results
            .rows(tier, 0, ROWS_SEARCHED)
            .filter(row => row.label === null && row.eligibility !== 'likelyMismatch')
            .filter(row => !stage || !row.stage || row.stage === stage)
            .filter(row => !taken.some(({offer}) => offer.institutionId === row.institutionId))
            .sort((a, b) => doubts(a) - doubts(b));
        for (const row of rows) {
            const slot = slotFromRow(list, row, tier, filters);
            if (suits(slot, tier)) {
                return slot;
            }
        }
        return null;
    };
};

/** "Fill for me": keeps the student's own slots and spreads the rest from reach to safety. */
export const proposeList = async (
    context: Context,
    caller: Caller,
    {batch, count, slots: kept, strategy, filters}: ProposalRequest,
): Promise<Proposal> => {
    requireVip(caller, '帮我填');
    const forecast = await openForecast(context, caller, batch);
    if (forecast.standing.belowBatchLine) {
        throw new Refusal('conflict', '分数未到这一批次的控制线，请改填下一批次');
    }
    const list = readList(forecast, await loadCatalogue(context), kept);
    const find = slotFinder(list, strategy, filters);
    const held = list.slots.map(({line, realSafety}) =>
        line?.tier === 'safety' && !realSafety ? 'fairlySafe' : (line?.tier ?? null),
    );
    let {slots} = list;
    for (const wanted of missingTiers(held, count)) {
        const addition = tiersToTry(wanted).reduce<ScoredSlot | null>(
            (found, tier) => found ?? find(tier, slots),
            null,
        );
        slots = addition ? insertByDifficulty(slots, addition) : slots;
    }
    return {sample: forecast.sample, slots: slots.map(nameSlot)};
};
