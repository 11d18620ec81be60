import type {ProfileInput} from '@college-advisor/contract/profile';
import {SPREAD} from '@college-advisor/core/prediction/formula';
import {writeFigures, type MadeUpFigures, type MadeUpLine} from './figures';
import type {TestServer} from './test-server';

const LIST_RANK = 12_000;

/** The cut-off that a student at `LIST_RANK` clears with this probability. */
export const cutOffFor = (probability: number): number =>
    Math.round(LIST_RANK / (1 - SPREAD.real * Math.log(probability / (1 - probability))));

/** Institutions 甲1大学, 甲2大学 and so on, each with one program and the given chance. */
export const linesWithChances = (prefix: string, chances: number[]): MadeUpLine[] =>
    chances.flatMap((chance, index) => {
        const line = {institution: `${prefix}${index + 1}大学`, minRank: cutOffFor(chance)};
        return [line, {...line, programName: '法学'}];
    });

/** Writes the figures and signs in a VIP at `LIST_RANK` who can name slots by institution. */
export const listWorkbench = async (
    server: TestServer,
    figures: MadeUpFigures,
    profile: Partial<ProfileInput> = {},
) => {
    const ids = await writeFigures(server, figures);
    const {province = '41', track = 'physics'} = figures;
    const student = {province, track, scoreMode: 'real', rank: LIST_RANK, ...profile} as const;
    const user = await server.newUser({vip: true, profile: student});

    const slot = async (institution: string, programs: string[] = [], extras = {}) => {
        const institutionId = ids[institution] as string;
        const {body} = await user.get(
            `/evaluations/options?batch=bachelor&institutionId=${institutionId}`,
        );
        const codes = new Map<string, string>(
            body.programs.map(({name, code}: {name: string; code: string}) => [name, code]),
        );
        return {
            institutionId,
            programCodes: programs.map(name => codes.get(name) ?? name),
            ...extras,
        };
    };
    const evaluate = async (slots: unknown[], extras = {}) =>
        user.post('/evaluations', {batch: 'bachelor', slots: await Promise.all(slots), ...extras});
    const numbered = (prefix: string, count: number) =>
        Array.from({length: count}, (_, index) => slot(`${prefix}${index + 1}大学`));

    return {ids, user, student, slot, numbered, evaluate};
};

/** For screen and browser tests: 半1大学 to 半4大学 at one half, and one safety. */
export const writeListFigures = (server: TestServer, cohort: MadeUpFigures = {}) =>
    writeFigures(server, {
        ...cohort,
        lines: [
            ...linesWithChances('半', [0.5, 0.5, 0.5, 0.5]),
            {institution: '半1大学', programName: '金融学', minRank: 8_000},
            {institution: '保底大学', minRank: 40_000},
            {institution: '保底大学', programName: '法学', minRank: 38_000},
        ],
    });
