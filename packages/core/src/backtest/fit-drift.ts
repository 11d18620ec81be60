import {mean, sum} from 'simple-statistics';
import {groupBy} from '@college-advisor/contract/collections';
import {lastPassing} from '../prediction/search';
import {listChances, type SharedDrift} from '../prediction/shared-drift';
import type {DrawnList} from './lists';

const MIN_LISTS = 300;
/** One year is a single draw of the drift, and says little about the next. */
const OWN_WEIGHT = 0.25;
const STEP = 0.05;
const MAX_STEPS = 70;

/**
 * Finds the market drift under which a past year's lists would have been expected to land as often
 * as they did, and moves the published figure part of the way toward it.
 */
export const fitDrift = (lists: readonly DrawnList[], published: SharedDrift): SharedDrift => {
    if (lists.length < MIN_LISTS) {
        return published;
    }
    const typical = [...groupBy(lists, list => list.tier).values()].map(ofTier => {
        const probability = mean(ofTier.flatMap(({slots}) => slots.map(slot => slot.probability)));
        const slots = ofTier[0]!.slots.map((_, at) => ({probability, institutionId: `${at}`}));
        return {slots, count: ofTier.length};
    });
    const expectedHits = (market: number) =>
        sum(typical.map(one => one.count * listChances(one.slots, {...published, market}).overall));
    const hits = lists.filter(list => list.hit).length;
    const own = STEP * lastPassing(1, MAX_STEPS, steps => expectedHits(steps * STEP) >= hits);
    const market = published.market + OWN_WEIGHT * (own - published.market);
    return {...published, market, estimated: false};
};
