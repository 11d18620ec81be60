import type {EvaluationRequest} from '@college-advisor/contract/evaluation';
import {
    proposalSchema,
    slotOptionsSchema,
    type Proposal,
    type ProposalRequest,
    type SlotOptions,
    type SlotOptionsQuery,
} from '@college-advisor/contract/evaluation-editor';
import {
    evaluationDigestSchema,
    evaluationSchema,
    type Evaluation,
    type EvaluationDigest,
} from '@college-advisor/contract/evaluation-report';
import {listOf, type List} from '@college-advisor/contract/inputs';
import type {ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import {evictOfflineCopy, saveOfflineCopy} from '../storage/offline-copies';
import {api, BY_PAGE} from './base-api';

const HISTORY_PAGE_SIZE = 50;
const addressOf = (id: string) => `/evaluations/${encodeURIComponent(id)}`;

const readsApi = api.injectEndpoints({
    endpoints: build => ({
        evaluation: build.query<Evaluation, string>({
            query: id => ({url: addressOf(id), schema: evaluationSchema, offline: true}),
        }),
        evaluationHistory: build.infiniteQuery<List<EvaluationDigest>, void, number>({
            infiniteQueryOptions: BY_PAGE,
            query: ({pageParam}) => ({
                url: '/evaluations',
                params: {page: pageParam, pageSize: HISTORY_PAGE_SIZE},
                schema: listOf(evaluationDigestSchema),
                offline: true,
            }),
        }),
        slotOptions: build.query<SlotOptions, SlotOptionsQuery>({
            query: params => ({url: '/evaluations/options', params, schema: slotOptionsSchema}),
            providesTags: ['Profile', 'Vip'],
        }),
    }),
});

type ApiState = {api: ReturnType<typeof api.reducer>};

/** Fetched even when no screen shows it, so that its offline copy is never behind. */
const refreshHistory = async (dispatch: ThunkDispatch<ApiState, unknown, UnknownAction>) => {
    // A fetch already under way may predate the change, and would swallow this one.
    await dispatch(readsApi.util.getRunningQueryThunk('evaluationHistory', undefined));
    const options = {subscribe: false, forceRefetch: true};
    await dispatch(readsApi.endpoints.evaluationHistory.initiate(undefined, options));
};

interface Lifecycle {
    dispatch: Parameters<typeof refreshHistory>[0];
    queryFulfilled: Promise<{data: Evaluation}>;
}

/** A report opens at once, and offline, from the answer that made or renamed it. */
const keepReport = async (_request: unknown, {dispatch, queryFulfilled}: Lifecycle) => {
    const report = (await queryFulfilled.catch(() => null))?.data;
    if (report) {
        void saveOfflineCopy(addressOf(report.id), report);
        dispatch(
            readsApi.util.upsertQueryEntries([
                {endpointName: 'evaluation', arg: report.id, value: report},
            ]),
        );
        await refreshHistory(dispatch);
    }
};

export const {
    useEvaluationQuery,
    useEvaluationHistoryInfiniteQuery,
    useSlotOptionsQuery,
    useEvaluateListMutation,
    useProposeListMutation,
    useRenameEvaluationMutation,
    useDeleteEvaluationMutation,
} = readsApi.injectEndpoints({
    endpoints: build => ({
        evaluateList: build.mutation<Evaluation, EvaluationRequest>({
            query: body => ({url: '/evaluations', method: 'POST', body, schema: evaluationSchema}),
            onQueryStarted: keepReport,
        }),
        proposeList: build.mutation<Proposal, ProposalRequest>({
            query: body => ({
                url: '/evaluations/proposal',
                method: 'POST',
                body,
                schema: proposalSchema,
            }),
        }),
        renameEvaluation: build.mutation<Evaluation, {id: string; title: string}>({
            query: ({id, title}) => ({
                url: addressOf(id),
                method: 'PATCH',
                body: {title},
                schema: evaluationSchema,
            }),
            onQueryStarted: keepReport,
        }),
        deleteEvaluation: build.mutation<null, string>({
            query: id => ({url: addressOf(id), method: 'DELETE'}),
            onQueryStarted: async (id, {dispatch, queryFulfilled}) => {
                if (await queryFulfilled.catch(() => null)) {
                    void evictOfflineCopy(addressOf(id));
                    await refreshHistory(dispatch);
                }
            },
        }),
    }),
});
