import type {Strategy, Tier} from '@college-advisor/contract/enums';
import type {ResultFilters, ResultRow} from '@college-advisor/contract/prediction';
import {
    hasLapsed,
    isPlainChoice,
    type Offer,
    type ProgramLine,
} from '@college-advisor/core/evaluation/offer';
import {restrictionOf} from '@college-advisor/core/evaluation/restriction';
import {scoreSlot, type ScoredSlot} from '@college-advisor/core/evaluation/score-slot';
import {foldForSearch, keywordMatcher} from '@college-advisor/core/institution-filter';
import {TIER_FLOORS} from '@college-advisor/core/prediction/tiers';
import {isUnverified} from '../institutions/unverified';
import {hasDoubtfulElectives} from './doubtful-electives';
import {offerOf} from './offers';
import {viewFor, type ScoredList} from './read-list';

/** How far down a tier to look before settling for the next one. */
const ROWS_SEARCHED = 40;
const PROGRAMS_PROPOSED = 3;

const isProposable = ({forecast}: ScoredList, offer: Offer, program: ProgramLine): boolean =>
    isPlainChoice(program) &&
    !hasLapsed(offer, program) &&
    !restrictionOf(program) &&
    !hasDoubtfulElectives(forecast, program);

/** The most sought-after programs that are no bolder than the tier. */
const programsWithin = (list: ScoredList, offer: Offer, tier: Tier, filters: ResultFilters) => {
    const wanted = keywordMatcher(filters.program);
    const programs = offer.programs
        .filter(program => isProposable(list, offer, program))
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
        : programsWithin(list, offer, tier, filters).map(({code}) => code);
    return scoreSlot({institutionId, programCodes}, offer, list.rule);
};

const suits = (list: ScoredList, slot: ScoredSlot, tier: Tier): boolean =>
    slot.line?.tier === tier &&
    slot.status === 'scored' &&
    (slot.chosen.length > 0 || slot.offer.programs.length === 0) &&
    slot.chosen.every(program => isProposable(list, slot.offer, program)) &&
    (tier !== 'safety' || slot.realSafety);

/**
 * A thin or interrupted history is used only when the tier has nothing better. So is an unverified
 * name, which may be a second spelling of an institution that is on the list already.
 */
const doubts = ({forecast}: ScoredList, row: ResultRow): number => {
    const institution = forecast.open.catalogue.institutions.get(row.institutionId);
    return (
        Number(!institution || isUnverified(institution.row)) * 4 +
        Number(row.flags.includes('absentLatestYear')) * 2 +
        Number(row.insufficientData || row.flags.includes('swings'))
    );
};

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
            .filter(isPlainChoice)
            .filter(row => !stage || !row.stage || row.stage === stage)
            .filter(row => !taken.some(({offer}) => offer.institutionId === row.institutionId))
            .sort((a, b) => doubts(list, a) - doubts(list, b));
        for (const row of rows) {
            const slot = slotFromRow(list, row, tier, filters);
            if (suits(list, slot, tier)) {
                return slot;
            }
        }
        return null;
    };
};
