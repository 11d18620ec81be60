import type {TestChoice, TestKind, TestResult} from '@college-advisor/contract/assessment';
import type {Outcome} from '@college-advisor/core/assessments/scoring';
import {ENNEAGRAM_PORTRAITS} from '../../../starter/assessments/enneagram/portraits';
import {HOLLAND_PORTRAITS} from '../../../starter/assessments/holland/portraits';
import {MBTI_PORTRAITS} from '../../../starter/assessments/mbti/portraits';
import type {Portrait} from '../../../starter/assessments/portrait';
import {STARTER_PROGRAMS} from '../../../starter/programs/all';
import {pairs, words} from '../../../starter/words';

interface Wording {
    label: (scale: string) => string;
    portraits: (leading: string[]) => (Portrait | undefined)[];
    tieRule: string;
}

const POLE_NAMES = new Map(pairs('E 外向 I 内向 S 实感 N 直觉 T 思考 F 情感 J 计划 P 随性'));

const WORDING: Record<TestKind, Wording> = {
    mbti: {
        label: pole => `${POLE_NAMES.get(pole)} ${pole}`,
        portraits: poles => [MBTI_PORTRAITS[poles.join('')]],
        tieRule: '按规则取后一个字母',
    },
    holland: {
        label: type => `${HOLLAND_PORTRAITS[type]?.name} ${type}`,
        portraits: types => types.map(type => HOLLAND_PORTRAITS[type]),
        tieRule: '按 R、I、A、S、E、C 的固定顺序排列',
    },
    enneagram: {
        label: type => `${type} 号${ENNEAGRAM_PORTRAITS[type]?.name}`,
        portraits: types => types.map(type => ENNEAGRAM_PORTRAITS[type]),
        tieRule: '按规则取编号最小的一个',
    },
};

/** The leading type suggests all of its programs, and each further type its first two. */
const suggestPrograms = (portraits: Portrait[]) => {
    const names = portraits.flatMap(({programs}, index) =>
        words(programs).slice(0, index === 0 ? undefined : 2),
    );
    return [...new Set(names)].flatMap(name =>
        STARTER_PROGRAMS.filter(
            program => program.level === 'bachelor' && program.name === name,
        ).map(({code}) => ({code, name})),
    );
};

const tieNote = ({label, tieRule}: Wording, {ties, scores}: Outcome): string | null => {
    if (ties[0]?.length === scores.length) {
        return `各项得分完全相同，这次作答没有显示出倾向。结果只是${tieRule}，请不要据此选专业。`;
    }
    const tied = ties.map(scales => `${scales.map(label).join('、')} 得分相同`).join('；');
    return tied ? `${tied}，${tieRule}。得分相同的几项对你同样值得参考。` : null;
};

export const describeResult = ({test, form}: TestChoice, outcome: Outcome): TestResult => {
    const wording = WORDING[test];
    const portraits = wording.portraits(outcome.leading).filter(portrait => portrait !== undefined);
    return {
        test,
        form,
        resultType: outcome.leading.join(''),
        title: portraits.map(({name}) => name).join(' · '),
        scores: outcome.scores.map(({scale, percent}) => ({
            label: wording.label(scale),
            percent,
            leading: outcome.leading.includes(scale),
        })),
        tieNote: tieNote(wording, outcome),
        portraits: portraits.map(({name, summary, advice}) => ({name, summary, advice})),
        programs: suggestPrograms(portraits),
    };
};
