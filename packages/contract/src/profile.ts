import {z} from 'zod';
import {scoreModeSchema, subjectSchema, SUBJECT_NAMES, TRACK_NAMES, trackSchema} from './enums';
import type {Subject} from './enums';
import {lineOfText} from './inputs';
import {PROVINCES, provinceSchema, tracksFor} from './provinces';

/** Above the largest cohort that any province has had. */
const MAX_RANK = 2_000_000;
export const FREE_ESTIMATE_EDITS = 1;
export const ELECTIVE_COUNT = 3;
export const JUNIOR_SCALE_FULL_MARK = 450;

const score = z.number({error: '请输入数字'}).int('分数须为整数').min(0, '分数不能小于 0');
const rank = z
    .number({error: '请输入数字'})
    .int('位次须为整数')
    .min(1, '位次不能小于 1')
    .max(MAX_RANK, '位次过大，请核对');

export const profileInputSchema = z.object({
    name: lineOfText(20).min(1, '请输入称呼'),
    province: provinceSchema,
    track: trackSchema,
    scoreMode: scoreModeSchema,
    estScore: score.nullish(),
    realScore: score.nullish(),
    /** Belongs to `scoreMode`: an estimated rank in estimate mode, the published one otherwise. */
    rank: rank.nullish(),
    /** The rank on the junior batch's own scale, where a province has one. */
    juniorRank: rank.nullish(),
    electives: z.array(subjectSchema).max(ELECTIVE_COUNT, '请选择 3 门选考科目').nullish(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

const electivesProblem = ({province, track}: ProfileInput, chosen: Subject[]): string | null => {
    if (track === 'science' || track === 'arts') {
        return '文理分科不需要填写选考科目';
    }
    if (new Set(chosen).size !== ELECTIVE_COUNT) {
        return '请选择 3 门选考科目，或全部留空';
    }
    if (chosen.includes('technology') && province !== '33') {
        return '只有浙江设有技术科目';
    }
    if (track === 'comprehensive') {
        return null;
    }
    const other = track === 'physics' ? 'history' : 'physics';
    return chosen.includes(track) && !chosen.includes(other)
        ? null
        : `${TRACK_NAMES[track]}须选${SUBJECT_NAMES[track]}，且不能同时选${SUBJECT_NAMES[other]}`;
};

/** The whole rule for a profile, shared by the form and the server. */
export const profileRulesFor = (examYear: number) =>
    profileInputSchema.superRefine((input, context) => {
        const refuse = (field: keyof ProfileInput, message: string) =>
            context.addIssue({code: 'custom', path: [field], message});
        const {name, fullMark} = PROVINCES[input.province];
        const tracks = tracksFor(input.province, examYear);
        if (!tracks.includes(input.track)) {
            const offered = tracks.map(track => TRACK_NAMES[track]).join('、');
            refuse('track', `${name} ${examYear} 年的科类为：${offered}`);
        }
        for (const field of ['estScore', 'realScore'] as const) {
            if ((input[field] ?? 0) > fullMark) {
                refuse(field, `${name}满分为 ${fullMark} 分`);
            }
        }
        const problem = input.electives?.length ? electivesProblem(input, input.electives) : null;
        if (problem) {
            refuse('electives', problem);
        }
    });

export const profileSchema = z.object({
    name: z.string(),
    province: provinceSchema,
    track: trackSchema,
    scoreMode: scoreModeSchema,
    estScore: z.number().nullable(),
    realScore: z.number().nullable(),
    rank: z.number().nullable(),
    juniorRank: z.number().nullable(),
    electives: z.array(subjectSchema),
    estEditsUsed: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;
