import type {Archive} from '../prediction/archive';
import {bachelorCount, latestSeason} from '../prediction/seasons';
import type {Predictor} from './methods';
import {scoreCases, type Case, type Score} from './scores';
import {studentRanks, type Trial} from './trials';

/** Rank bands end at these multiples of the count above the bachelor line. */
const BAND_EDGES = [0.1, 0.3, 0.6, 1];

/** Last year's count, or the latest before it, or failing those the scored year's own. */
export const bandEdges = ({seasons}: Archive, year: number): number[] => {
    const earlier = latestSeason(seasons, year - 1, season => bachelorCount(season) !== null);
    const count = bachelorCount(seasons.get(earlier ?? year));
    return count === null ? [] : BAND_EDGES.map(edge => edge * count);
};

function* casesOf(trials: readonly Trial[], predictor: Predictor, edges: readonly number[]) {
    for (const [index, trial] of trials.entries()) {
        const predict = predictor(trial);
        for (const rank of studentRanks(trial, index)) {
            const band = edges.findIndex(edge => rank < edge);
            yield {probability: predict(rank), hit: rank <= trial.actual, band} satisfies Case;
        }
    }
}

export const scoreTrials = (
    trials: readonly Trial[],
    predictor: Predictor,
    edges: readonly number[],
): Score => scoreCases(casesOf(trials, predictor, edges));
