import type {ProgramTerms} from '@college-advisor/contract/evaluation-report';
import {termsOf} from '../restriction';
import {assignable} from '../score-slot';
import {findingFor, type Finding, type PlacedSlot, type Rule} from './rule';

const NAMED_IN_A_MESSAGE = 5;
/** Twice the dearest chosen program is a bill that the family has not planned for. */
const DEARER_BY = 2;

const describe = ({name, restriction, tuition}: ProgramTerms): string => {
    const unsaid = restriction && !name.includes(restriction) ? restriction : null;
    const terms = [unsaid, tuition && `学费每年 ${tuition} 元`].filter(Boolean).join('，');
    return terms ? `${name}（${terms}）` : name;
};

const listTerms = (programs: ProgramTerms[]): string =>
    programs.slice(0, NAMED_IN_A_MESSAGE).map(describe).join('、') +
    (programs.length > NAMED_IN_A_MESSAGE ? `等 ${programs.length} 个专业` : '');

const surprisesIn = (slot: PlacedSlot): ProgramTerms[] => {
    const planned = Math.max(0, ...slot.chosen.map(({tuition}) => tuition ?? 0)) || Infinity;
    return assignable(slot)
        .map(termsOf)
        .filter(({restriction, tuition}) => restriction || (tuition ?? 0) >= planned * DEARER_BY);
};

const surpriseFinding = (slot: PlacedSlot): Finding[] =>
    findingFor([slot], name => ({
        code: 'reassignmentScope',
        severity: 'warning',
        title: `第 ${slot.position} 志愿调剂前请核对条件`,
        message: `${name}服从调剂，可能被分到没有选的${listTerms(surprisesIn(slot))}。请确认符合条件、也能接受；不符合条件可能被退档。`,
    }));

export const reassignmentScope: Rule = ({slots}) => {
    const exposed = slots.filter(slot => slot.status === 'scored' && assignable(slot).length > 0);
    const surprising = exposed.filter(slot => surprisesIn(slot).length > 0);
    const plain = exposed.filter(slot => !surprising.includes(slot));
    return [
        ...surprising.flatMap(surpriseFinding),
        ...findingFor(plain, names => ({
            code: 'reassignmentScope',
            severity: 'info',
            title: '调剂可能分到没选的专业',
            message: `${names}服从调剂，可以避免因专业没录上而退档，但可能被分到没有选的专业。体检要求和学费以招生章程为准。`,
        })),
    ];
};

export const programRestriction: Rule = ({slots}) =>
    slots.flatMap(slot => {
        const restricted = slot.chosen.map(termsOf).filter(({restriction}) => restriction);
        return findingFor(restricted.length > 0 ? [slot] : [], name => ({
            code: 'programRestriction',
            severity: 'warning',
            title: `第 ${slot.position} 志愿的专业有报考条件`,
            message: `${name}：${listTerms(restricted)}。不符合条件会被退档，请先核对。`,
        }));
    });

export const specialAdmission: Rule = ({slots}) =>
    slots.flatMap(slot => {
        const types = new Set([slot.line, ...slot.chosen].flatMap(line => line?.label ?? []));
        const named = [...types].join('、');
        return findingFor(types.size > 0 ? [slot] : [], name => ({
            code: 'specialAdmission',
            severity: 'warning',
            title: `第 ${slot.position} 志愿含${named}`,
            message: `${name}含${named}招生，单独划线，通常另有报考资格、培养方式或更高的学费。填报前请读招生章程。`,
        }));
    });

/** A slot that is sure of a program does not depend on its institution's or group's line. */
const leansOnSuspectLine = ({line, chosen, realSafety}: PlacedSlot): boolean =>
    [...chosen, realSafety ? null : line].some(each => each?.flags.includes('farBelow'));

export const suspectLine: Rule = ({slots}) =>
    findingFor(slots.filter(leansOnSuspectLine), names => ({
        code: 'suspectLine',
        severity: 'warning',
        title: '有分数线低得反常',
        message: `${names}用到的分数线比该校热门专业低很多，可能是未注明的中外合作或异地校区。请核对招生计划和学费，先不要靠它保底。`,
    }));
