import {
    testSessionSchema,
    type TestAnswer,
    type TestChoice,
} from '@college-advisor/contract/assessment';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {assessmentsApi} from '../../api/assessments';
import {registerSlice} from '../slice-registry';

/** An unfinished test as the phone knows it. `onServer` trails `answers` until each is saved. */
const draftSchema = testSessionSchema.extend({onServer: testSessionSchema.shape.answers});
export type TestDraft = z.infer<typeof draftSchema>;

const {openTest, saveTestAnswer, finishTest} = assessmentsApi.endpoints;

const sameForm = (a: TestChoice) => (b: TestChoice) => a.test === b.test && a.form === b.form;

const slice = createSlice({
    name: 'testDrafts',
    initialState: [] as TestDraft[],
    reducers: {
        answerChosen: (drafts, {payload}: PayloadAction<TestAnswer & {id: string}>) => {
            const draft = drafts.find(({id}) => id === payload.id);
            draft?.answers.splice(payload.index, 1, payload.answer);
        },
    },
    extraReducers: builder =>
        builder
            .addMatcher(openTest.matchFulfilled, (drafts, {payload: session}) => {
                const known = drafts.find(({id}) => id === session.id);
                const answers = session.answers.map(
                    (saved, index) => known?.answers[index] ?? saved,
                );
                const others = drafts.filter(draft => !sameForm(session)(draft));
                return [...others, {...session, answers, onServer: session.answers}];
            })
            .addMatcher(saveTestAnswer.matchFulfilled, (drafts, {meta}) => {
                const {id, index, answer} = meta.arg.originalArgs;
                drafts.find(draft => draft.id === id)?.onServer.splice(index, 1, answer);
            })
            .addMatcher(finishTest.matchFulfilled, (drafts, {payload}) =>
                drafts.filter(({id}) => id !== payload.id),
            ),
});

export const {answerChosen} = slice.actions;
export const selectTestDrafts = registerSlice(slice, {schema: z.array(draftSchema)});

export const draftOf = (drafts: TestDraft[], choice: TestChoice) => drafts.find(sameForm(choice));

export const firstUnsavedAnswer = ({answers, onServer}: TestDraft): TestAnswer | undefined => {
    const index = answers.findIndex((answer, at) => answer !== null && answer !== onServer[at]);
    const answer = answers[index];
    return typeof answer === 'number' ? {index, answer} : undefined;
};
