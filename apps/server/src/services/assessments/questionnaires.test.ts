import {FORMS, TESTS} from '@college-advisor/contract/assessment';
import {scoreTest} from '@college-advisor/core/assessments/scoring';
import {groupBy} from '@college-advisor/contract/collections';
import {distance} from 'fastest-levenshtein';
import {describe, expect, it} from 'vitest';
import {ENNEAGRAM_PORTRAITS} from '../../../starter/assessments/enneagram/portraits';
import {HOLLAND_PORTRAITS} from '../../../starter/assessments/holland/portraits';
import {MBTI_PORTRAITS} from '../../../starter/assessments/mbti/portraits';
import {words} from '../../../starter/words';
import {describeResult} from './describe-result';
import {questionnaireFor} from './questionnaires';

const resultOf = (choice, answerTo) => {
    const questionnaire = questionnaireFor(choice);
    const answers = [...questionnaire.items, ...questionnaire.selfRatingItems].map(answerTo);
    return describeResult(choice, scoreTest(choice.test, questionnaire, answers));
};

const extreme = ({points}, high) => points.indexOf(high ? Math.max(...points) : 0);

const MBTI_TYPES = ['EI', 'SN', 'TF', 'JP'].reduce(
    (types, poles) => types.flatMap(type => [...poles].map(pole => type + pole)),
    [''],
);
const TYPES = {mbti: MBTI_TYPES, holland: [...'RIASEC'], enneagram: [...'123456789']};
const PORTRAITS = {
    mbti: MBTI_PORTRAITS,
    holland: HOLLAND_PORTRAITS,
    enneagram: ENNEAGRAM_PORTRAITS,
};

it('has the stated numbers of items and self-ratings', () => {
    const counts = TESTS.flatMap(test => FORMS.map(form => questionnaireFor({test, form}))).map(
        ({items, selfRatingItems}) => `${items.length}+${selfRatingItems.length}`,
    );
    expect(counts).toEqual(['12+0', '93+0', '30+10', '180+10', '36+0', '144+0']);
});

it('has no two items that are nearly the same', () => {
    const texts = TESTS.flatMap(test => questionnaireFor({test, form: 'full'}).items).map(
        item => item.text,
    );
    const alike = texts.flatMap((text, index) =>
        texts
            .slice(0, index)
            .filter(other => distance(text, other) < 0.4 * Math.max(text.length, other.length))
            .map(other => [text, other]),
    );
    expect(alike).toEqual([]);
});

describe.each(TESTS.flatMap(test => FORMS.map(form => ({test, form}))))('$test, $form', choice => {
    it.each(TYPES[choice.test])('gives %s to someone who answers as one throughout', type => {
        const result = resultOf(choice, item => extreme(item, type.includes(item.scale[0])));
        const portrait = PORTRAITS[choice.test][type];
        expect(result.resultType.slice(0, type.length)).toBe(type);
        expect(result.portraits[0].summary).toBe(portrait.summary);
        expect(result.programs.map(({name}) => name)).toEqual(
            expect.arrayContaining(words(portrait.programs)),
        );
    });

    it('keys each scale both ways, as evenly as its length allows', () => {
        const scales = [...groupBy(questionnaireFor(choice).items, item => item.scale).values()];
        const lengths = scales.map(items => items.length);
        expect(Math.max(...lengths) - Math.min(...lengths)).toBeLessThanOrEqual(1);
        for (const items of scales) {
            const rising = items.filter(({points}) => points[0] === 0).length;
            expect(Math.abs(2 * rising - items.length)).toBe(items.length % 2);
        }
    });
});

it.each([
    ['holland', 'quick'],
    ['holland', 'full'],
    ['enneagram', 'quick'],
    ['enneagram', 'full'],
])('tells someone who agrees with everything in %s (%s) that no type showed', (test, form) => {
    expect(resultOf({test, form}, () => 4).tieNote).toContain('没有显示出倾向');
});
