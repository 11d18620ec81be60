import type {Proposal, ProposalRequest} from '@college-advisor/contract/evaluation-editor';
import type {ScoredSlot} from '@college-advisor/core/evaluation/score-slot';
import {nameSlot} from '@college-advisor/core/evaluation/slot-report';
import {
    insertByDifficulty,
    missingTiers,
    tiersToTry,
} from '@college-advisor/core/evaluation/spread';
import {requireVip, type Caller} from '../accounts/caller';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';
import {openForecast} from '../prediction/forecast';
import {Refusal} from '../refusal';
import {slotFinder} from './find-slot';
import {readList} from './read-list';

/** "Fill for me": keeps the student's own slots and spreads the rest from reach to safety. */
export const proposeList = async (
    context: Context,
    caller: Caller,
    {batch, count, slots: kept, strategy, filters}: ProposalRequest,
): Promise<Proposal> => {
    requireVip(caller, '帮我填');
    const forecast = await openForecast(context, caller, batch);
    if (forecast.standing.belowBatchLine) {
        throw new Refusal('conflict', '成绩未到批次线，请改填下一批次');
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
