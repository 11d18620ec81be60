import {z} from 'zod';
import {listOf, typedCodeSchema} from './inputs';

export const TESTS = ['mbti', 'holland', 'enneagram'] as const;
const testSchema = z.enum(TESTS, {error: '请选择测评'});
export type TestKind = z.infer<typeof testSchema>;
export const TEST_NAMES: Record<TestKind, string> = {
    mbti: 'MBTI 性格测评',
    holland: '霍兰德职业兴趣测评',
    enneagram: '九型人格测评',
};

export const FORMS = ['quick', 'full'] as const;
const formSchema = z.enum(FORMS, {error: '请选择快速版或完整版'});
export type TestForm = z.infer<typeof formSchema>;
export const FORM_NAMES: Record<TestForm, string> = {quick: '快速版', full: '完整版'};

/** Holland's ten self-ratings come on top of these. */
export const ITEM_COUNTS: Record<TestKind, Record<TestForm, number>> = {
    mbti: {quick: 12, full: 93},
    holland: {quick: 30, full: 180},
    enneagram: {quick: 36, full: 144},
};

export const SHARE_CODE_LENGTH = 12;

export const testChoiceSchema = z.object({test: testSchema, form: formSchema});
export type TestChoice = z.infer<typeof testChoiceSchema>;

const testItemSchema = z.object({text: z.string(), options: z.array(z.string())});
export type TestItem = z.infer<typeof testItemSchema>;

export const testSessionSchema = testChoiceSchema.extend({
    id: z.string(),
    items: z.array(testItemSchema),
    selfRatingItems: z.array(testItemSchema),
    selfRatingsRequired: z.boolean(),
    /** The chosen option of each item and then of each self-rating; null where there is none yet. */
    answers: z.array(z.number().int().nullable()),
});
export type TestSession = z.infer<typeof testSessionSchema>;

/** Both count from 0, and the self-ratings are numbered on from the last item. */
export const testAnswerSchema = z.object({
    index: z.number({error: '请给出题号'}).int('题号应为整数').min(0, '没有这道题'),
    answer: z.number({error: '请选择一个选项'}).int('选项应为整数').min(0, '没有这个选项'),
});
export type TestAnswer = z.infer<typeof testAnswerSchema>;

export const answerReceiptSchema = z.object({answered: z.number().int()});

export const testStatusListSchema = listOf(
    z.object({
        test: testSchema,
        /** Another attempt needs VIP. */
        locked: z.boolean(),
        unfinished: z.array(z.object({form: formSchema, answered: z.number().int()})),
    }),
);
export type TestStatus = z.infer<typeof testStatusListSchema>['items'][number];

/** All that a share code reveals. */
export const testResultSchema = testChoiceSchema.extend({
    resultType: z.string(),
    title: z.string(),
    /** MBTI's come as four pairs, each adding up to 100. `leading` ones make up the type. */
    scores: z.array(z.object({label: z.string(), percent: z.number(), leading: z.boolean()})),
    /** Says which scores were equal and how the type was then chosen. */
    tieNote: z.string().nullable(),
    portraits: z.array(z.object({name: z.string(), summary: z.string(), advice: z.string()})),
    programs: z.array(z.object({code: z.string(), name: z.string()})),
});
export type TestResult = z.infer<typeof testResultSchema>;

export const testReportSchema = testResultSchema.extend({
    id: z.string(),
    finishedAt: z.string(),
    shareCode: z.string().nullable(),
});
export type TestReport = z.infer<typeof testReportSchema>;

const testReportRowSchema = testReportSchema.pick({
    id: true,
    test: true,
    form: true,
    resultType: true,
    title: true,
    finishedAt: true,
});
export type TestReportRow = z.infer<typeof testReportRowSchema>;
export const testReportListSchema = listOf(testReportRowSchema);

export const shareCodeSchema = z.object({
    code: typedCodeSchema.length(SHARE_CODE_LENGTH, `分享码是 ${SHARE_CODE_LENGTH} 位字母和数字`),
});
