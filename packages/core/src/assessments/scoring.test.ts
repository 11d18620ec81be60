import {describe, expect, it} from 'vitest';
import {assembleForm, keyChoices, keySelfRatings, keyStatements} from './forms';
import {scoreTest} from './scoring';

const statementsFor = types =>
    keyStatements(
        Object.fromEntries([...types].map(type => [type, {typical: [type], opposite: []}])),
    ).flat();

describe('scoreTest', () => {
    it('gives an evenly split dimension to its second pole, and says so', () => {
        const items = assembleForm(
            keyChoices({
                JP: [
                    ['one', 'J', 'P'],
                    ['two', 'J', 'P'],
                ],
            }),
            2,
        );
        expect(items.map(item => item.options)).toEqual([
            ['J', 'P'],
            ['P', 'J'],
        ]);
        expect(scoreTest('mbti', {items, selfRatingItems: []}, [0, 0])).toEqual({
            leading: ['P'],
            scores: [
                {scale: 'J', percent: 50},
                {scale: 'P', percent: 50},
            ],
            ties: [['J', 'P']],
        });
    });

    it('breaks ties by the order of the types, and reports only those that touch the result', () => {
        const questionnaire = {items: statementsFor('RIASEC'), selfRatingItems: []};
        const outcome = scoreTest('holland', questionnaire, [0, 3, 0, 4, 2, 3]);
        expect(outcome).toMatchObject({leading: ['S', 'I', 'C'], ties: [['I', 'C']]});
        const nine = {items: statementsFor('123'), selfRatingItems: []};
        expect(scoreTest('enneagram', nine, [1, 4, 4])).toMatchObject({
            leading: ['2'],
            ties: [['2', '3']],
        });
    });

    it('gives self-ratings a fifth of the score, and only when all are given', () => {
        const questionnaire = {
            items: statementsFor('RI'),
            selfRatingItems: keySelfRatings([
                ['R', 'tools'],
                ['I', 'logic'],
            ]),
        };
        const percents = answers =>
            scoreTest('holland', questionnaire, answers).scores.map(score => score.percent);
        expect(percents([2, 2, 0, 4])).toEqual([40, 60]);
        expect(percents([2, 2, 0, null])).toEqual([50, 50]);
    });

    it.each([[[1]], [[1, null]], [[1, 5]]])('refuses the answers %j', answers => {
        const questionnaire = {items: statementsFor('12'), selfRatingItems: []};
        expect(() => scoreTest('enneagram', questionnaire, answers)).toThrow('Item 1');
    });
});
