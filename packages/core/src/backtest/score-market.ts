import {BATCHES, type Batch} from '@college-advisor/contract/enums';
import {recordOf} from './record-of';
import {readArchives, type Archive} from '../prediction/archive';
import type {Figures} from '../prediction/figures';
import {forecast} from '../prediction/forecast';
import {overallProbability} from '../prediction/formula';
import {listChances, type SharedDrift, type Slot} from '../prediction/shared-drift';
import {drawLists, LIST_TIERS, type ListTier} from './lists';
import {METHODS, predictorsFor, product, type Method} from './methods';
import {bandEdges, scoreTrials} from './score-trials';
import {addTallies, type Score, type Tally} from './scores';
import {trackRecord} from './track-record';
import {hasTwoYears, trialsOf, VIEWS, type Trial, type View} from './trials';

/** The results for one kind of row in one batch of one province and track. */
export interface MarketScore {
    batch: Batch;
    view: View;
    /** The scored year's ranked lines, and those of them that had earlier years to go by. */
    coverage: {lines: number; predicted: number; twoYears: number};
    methods: Record<Method, Score>;
    /** The product on lines with a single earlier year, which are scored apart. */
    oneYear: Score;
    lists: Record<ListTier, {backtested: Tally; formula: Tally}>;
}

const scoreLists = (trials: readonly Trial[], drift: SharedDrift): MarketScore['lists'] => {
    const lists = drawLists(trials);
    return recordOf(LIST_TIERS, tier => {
        const tally = (chanceOf: (slots: Slot[]) => number) =>
            addTallies(
                lists
                    .filter(list => list.tier === tier)
                    .map(({slots, hit}) => ({
                        cases: 1,
                        hits: Number(hit),
                        expected: chanceOf(slots),
                    })),
            );
        return {
            backtested: tally(slots => listChances(slots, drift).overall),
            formula: tally(slots => overallProbability(slots.map(slot => slot.probability))),
        };
    });
};

const scoreBatch = (archive: Archive, year: number): MarketScore[] => {
    const predicted = forecast(archive, year);
    const {drift} = trackRecord(archive, year);
    const edges = bandEdges(archive, year);
    return VIEWS.map(view => {
        const {trials, lines} = trialsOf(archive, predicted, view, year);
        const scored = trials.filter(hasTwoYears);
        const thin = trials.filter(trial => !hasTwoYears(trial));
        const predictors = predictorsFor(scored);
        return {
            batch: archive.batch,
            view,
            coverage: {lines, predicted: trials.length, twoYears: scored.length},
            methods: recordOf(METHODS, method => scoreTrials(scored, predictors[method], edges)),
            oneYear: scoreTrials(thin, product, edges),
            lists: scoreLists(trials, drift),
        };
    }).filter(({coverage}) => coverage.lines > 0);
};

/** Predicts a year from the admission lines before it, as the app would have, and scores that. */
export const scoreMarket = (figures: Figures, year: number): MarketScore[] => {
    const archives = readArchives(figures, year);
    return BATCHES.flatMap(batch => scoreBatch(archives[batch], year));
};
