import type {TestKind} from '@college-advisor/contract/assessment';
import {sum} from 'simple-statistics';
import {groupBy} from '@college-advisor/contract/collections';
import type {KeyedItem} from './forms';

interface Questionnaire {
    items: KeyedItem[];
    selfRatingItems: KeyedItem[];
}

/** The chosen option of each item, then of each self-rating. */
export type Answers = readonly (number | null)[];

export interface Outcome {
    /** The scales that make up the type, in the order that they are written. */
    leading: string[];
    scores: {scale: string; percent: number}[];
    /** Groups of scales whose equal scores left the type to the tie rule. */
    ties: string[][];
}

const SELF_RATING_WEIGHT = 0.2;
const HOLLAND_CODE_LENGTH = 3;

/** Each scale's points as a percentage of the most that it could have had. */
const percentages = (items: KeyedItem[], answers: Answers): Map<string, number> => {
    const marks = items.map(({scale, points}, index) => {
        const earned = points[answers[index] ?? -1];
        if (earned === undefined) {
            throw new RangeError(`Item ${index} has no valid answer`);
        }
        return {scale, earned, possible: Math.max(...points)};
    });
    return new Map(
        [...groupBy(marks, mark => mark.scale)].map(([scale, own]) => [
            scale,
            (100 * sum(own.map(mark => mark.earned))) / sum(own.map(mark => mark.possible)),
        ]),
    );
};

/** A dimension is named by its two poles, such as `JP`. A tie goes to the second. */
const choosePoles = (dimensions: Map<string, number>): Outcome => {
    const pairs = [...dimensions].map(([poles, exact]) => ({
        first: poles.charAt(0),
        second: poles.charAt(1),
        percent: Math.round(exact),
    }));
    return {
        leading: pairs.map(({first, second, percent}) => (percent > 50 ? first : second)),
        scores: pairs.flatMap(({first, second, percent}) => [
            {scale: first, percent},
            {scale: second, percent: 100 - percent},
        ]),
        ties: pairs.filter(pair => pair.percent === 50).map(({first, second}) => [first, second]),
    };
};

/** Compares the rounded scores that the report shows. A tie goes to the scale listed earlier. */
const chooseHighest = (scales: Map<string, number>, count: number): Outcome => {
    const scores = [...scales].map(([scale, exact]) => ({scale, percent: Math.round(exact)}));
    const ranked = [...scores].sort((a, b) => b.percent - a.percent);
    const leading = ranked.slice(0, count).map(({scale}) => scale);
    const ties = [...groupBy(ranked, score => score.percent).values()]
        .map(equals => equals.map(({scale}) => scale))
        .filter(equals => equals.length > 1 && equals.some(scale => leading.includes(scale)));
    return {leading, scores, ties};
};

/** Self-ratings count only as a whole set. */
const withSelfRatings = (interests: Map<string, number>, items: KeyedItem[], ratings: Answers) => {
    if (items.some((_, index) => typeof ratings[index] !== 'number')) {
        return interests;
    }
    const abilities = percentages(items, ratings);
    return new Map(
        [...interests].map(([scale, interest]) => [
            scale,
            interest + SELF_RATING_WEIGHT * ((abilities.get(scale) ?? interest) - interest),
        ]),
    );
};

/** Throws unless every item is answered. */
export const scoreTest = (
    test: TestKind,
    {items, selfRatingItems}: Questionnaire,
    answers: Answers,
): Outcome => {
    const scales = percentages(items, answers);
    switch (test) {
        case 'mbti':
            return choosePoles(scales);
        case 'holland':
            return chooseHighest(
                withSelfRatings(scales, selfRatingItems, answers.slice(items.length)),
                HOLLAND_CODE_LENGTH,
            );
        case 'enneagram':
            return chooseHighest(scales, 1);
    }
};
