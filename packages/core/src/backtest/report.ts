import {BATCHES, type Batch, type Track} from '@college-advisor/contract/enums';
import {PROVINCES, type ProvinceCode} from '@college-advisor/contract/provinces';
import {sum} from 'simple-statistics';
import {groupBy} from '@college-advisor/contract/collections';
import {LIST_TIERS} from './lists';
import {METHODS, PEERS} from './methods';
import {recordOf} from './record-of';
import type {MarketScore} from './score-market';
import {accuracyOf, addTallies, rateOf, reliabilityOf} from './scores';
import {VIEWS} from './trials';

export interface PlacedScore extends MarketScore {
    province: ProvinceCode;
    track: Track;
}

const summarise = (scores: readonly MarketScore[]) => {
    const methods = recordOf(METHODS, name => accuracyOf(scores.map(one => one.methods[name])));
    const toBestPeer = (measure: 'brier' | 'localCalibrationError') => {
        const best = Math.min(...PEERS.map(peer => methods[peer][measure] ?? 0));
        return best > 0 ? methods.product[measure]! / best : null;
    };
    return {
        coverage: recordOf(['lines', 'predicted', 'twoYears'], count =>
            sum(scores.map(({coverage}) => coverage[count])),
        ),
        methods,
        ratioToBestPeer: recordOf(['brier', 'localCalibrationError'], toBestPeer),
        oneYear: accuracyOf(scores.map(one => one.oneYear)),
        lists: recordOf(LIST_TIERS, tier => {
            const rate = (figure: 'backtested' | 'formula') =>
                rateOf(addTallies(scores.map(({lists}) => lists[tier][figure])));
            const {cases, hitRate, predicted} = rate('backtested');
            return {cases, hitRate, backtested: predicted, formula: rate('formula').predicted};
        }),
    };
};
export type Summary = ReturnType<typeof summarise>;

const byView = (scores: readonly MarketScore[]) =>
    recordOf(VIEWS, view => summarise(scores.filter(score => score.view === view)));

/** Both batches together, and then each by itself. */
const breakdown = (scores: readonly MarketScore[]) => ({
    ...byView(scores),
    batches: recordOf<Batch, ReturnType<typeof byView>>(BATCHES, batch =>
        byView(scores.filter(score => score.batch === batch)),
    ),
});

/** Adds up the markets' scores, for the country and for each province and track. */
export const backtestReport = (year: number, scores: readonly PlacedScore[]) => {
    const programs = scores.filter(score => score.view === 'programs');
    const markets = groupBy(scores, ({province, track}) => `${province}|${track}`);
    return {
        year,
        mode: 'real',
        overall: breakdown(scores),
        reliability: recordOf(METHODS, name =>
            reliabilityOf(programs.map(score => score.methods[name])),
        ),
        provinces: [...markets.values()].map(ofMarket => {
            const {province, track} = ofMarket[0]!;
            return {province, name: PROVINCES[province].name, track, ...breakdown(ofMarket)};
        }),
    };
};
export type BacktestReport = ReturnType<typeof backtestReport>;
