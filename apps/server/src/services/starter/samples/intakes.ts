import type {Level} from '@college-advisor/contract/institution-traits';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import type {StarterInstitution} from '../../../../starter/institutions/all';
import type {StarterProgram} from '../../../../starter/programs/all';
import {JUNIOR_SHARE} from './batches';
import {STREAMS, type Stream} from './cohort';
import {diceFor, type Dice} from './dice';
import {sampleOfferings} from './offerings';

/** What an institution keeps from year to year in one province and stream. */
export interface Intake {
    institutionId: string;
    level: Level;
    /** The share of the cohort that usually clears its easiest program. */
    share: number;
    /** How far that share moves between years, on a log scale. */
    swing: number;
    /** How many of the latest years it admitted in. */
    years: number;
    places: Place[];
}

export interface Place {
    program: StarterProgram;
    /** The program's share as a part of the institution's. */
    part: number;
    planCount: number;
    tuition: number;
    jointVenture: boolean;
}

const TUITION = {public: 5500, private: 22_000, jointVenture: 95_000};
const JOINT_PROGRAM_TUITION = 48_000;
const SCIENCE_DISCIPLINES = ['理学', '工学', '农学', '医学'];

/** Art and sport programs admit in batches of their own, which are not predicted. */
const admitsFrom = (stream: Stream) => (program: StarterProgram) =>
    program.discipline !== '艺术学' &&
    program.category !== '体育学类' &&
    (stream !== 'humanities' ||
        !(
            SCIENCE_DISCIPLINES.includes(program.discipline) || program.electives?.includes('物理')
        ) ||
        program.electives === '不限' ||
        program.category === '中医学类');

/** Lower is better known. The groups overlap, as their real cut-offs do. */
const standingOf = ({badges, ownership, level, position}: StarterInstitution): number => {
    if (badges.includes('985')) {
        return position * 40;
    }
    if (badges.includes('211')) {
        return 22 + position * 100;
    }
    if (badges.includes('doubleFirstClass')) {
        return position < 0.15 ? 8 + position * 120 : 55 + position * 95;
    }
    const start = {public: level === 'junior' ? 0 : 75, jointVenture: 110, private: 200}[ownership];
    return start + position * 120;
};

const logStep = (from: number, to: number, fraction: number) => from * (to / from) ** fraction;
const [ELITE_COUNT, ELITE_SHARE, TOP_SHARE] = [8, 0.003, 0.0002];

/** Even steps on a log scale leave no probability tier empty at an ordinary rank. */
const shareAt = (level: Level, stream: Stream, index: number, count: number): number => {
    const {bachelorShare} = STREAMS[stream];
    if (level === 'junior') {
        return logStep(bachelorShare * 0.7, JUNIOR_SHARE * 0.98, index / (count - 1));
    }
    return index < ELITE_COUNT
        ? logStep(TOP_SHARE, ELITE_SHARE, index / ELITE_COUNT)
        : logStep(ELITE_SHARE, bachelorShare, (index - ELITE_COUNT) / (count - 1 - ELITE_COUNT));
};

const placesOf = (school: StarterInstitution, programs: StarterProgram[], dice: Dice): Place[] => {
    const step = school.level === 'junior' ? 0.96 : 0.92;
    const places = programs.map((program, index) => ({
        program,
        part: step ** (programs.length - 1 - index),
        planCount: Math.round(dice.between(2, 30)),
        tuition: TUITION[school.ownership] + 500 * Math.round(dice.between(-2, 2)),
        jointVenture: false,
    }));
    const twins = school.ownership === 'public' && dice.chance(0.08) ? places.slice(0, 1) : [];
    const jointTerms = {part: 1.6, tuition: JOINT_PROGRAM_TUITION, jointVenture: true};
    return [...places, ...twins.map(place => ({...place, ...jointTerms}))];
};

export const sampleIntakes = (province: ProvinceCode, stream: Stream, level: Level): Intake[] => {
    const dice = diceFor(province, stream, level);
    const schools = sampleOfferings()
        .filter(({school}) => school.level === level)
        .map(({school, institutionId, programs}) => ({
            school,
            institutionId,
            programs: programs.filter(admitsFrom(stream)),
            standing: standingOf(school) * dice.wobble(0.06),
        }))
        .filter(({programs}) => programs.length > 0)
        .sort((a, b) => a.standing - b.standing);
    return schools.map(({school, institutionId, programs}, index) => ({
        institutionId,
        level,
        share: shareAt(level, stream, index, schools.length),
        swing: dice.chance(0.05) ? 0.3 : 0.025,
        years: index >= ELITE_COUNT && dice.chance(0.04) ? 1 : Infinity,
        places: placesOf(school, programs, dice),
    }));
};
