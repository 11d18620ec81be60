import {MAX_SAVED_EVALUATIONS, type EvaluationRequest} from '@college-advisor/contract/evaluation';
import {
    evaluationDigestSchema,
    evaluationSchema,
    type Evaluation,
    type EvaluationDigest,
} from '@college-advisor/contract/evaluation-report';
import type {List, Paging} from '@college-advisor/contract/inputs';
import type {Database} from '../../repositories/database';
import * as evaluations from '../../repositories/evaluations';
import {lockUser} from '../../repositories/users';
import type {Caller} from '../accounts/caller';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import {hashSecret} from '../secrets';

const openReport = ({title, report}: {title: string; report: string}): Evaluation =>
    evaluationSchema.parse({...JSON.parse(report), title});

const found = <Row>(row: Row | undefined): Row => {
    if (!row) {
        throw new Refusal('notFound', '没有找到这份评估，它可能已被删除');
    }
    return row;
};

const hashOf = (request: EvaluationRequest): string => hashSecret(JSON.stringify(request));

/** The report that an earlier try of this request saved, if one got through. */
export const alreadySaved = async (db: Database, {userId}: Caller, request: EvaluationRequest) => {
    const row = request.requestId
        ? await evaluations.findByRequestId(db, userId, request.requestId)
        : undefined;
    if (row && row.requestHash !== hashOf(request)) {
        throw new Refusal('conflict', '这个请求编号已用于另一份志愿表');
    }
    return row && openReport(row);
};

export const saveEvaluation = (
    {db}: Context,
    caller: Caller,
    request: EvaluationRequest,
    report: Evaluation,
): Promise<Evaluation> =>
    db.transaction().execute(async trx => {
        await lockUser(trx, caller.userId);
        const raced = await alreadySaved(trx, caller, request);
        if (raced) {
            return raced;
        }
        const {count, lastSequence} = await evaluations.tallyEvaluations(trx, caller.userId);
        if (count >= MAX_SAVED_EVALUATIONS) {
            const message = `最多保存 ${MAX_SAVED_EVALUATIONS} 份评估，请先删除一些历史记录`;
            throw new Refusal('conflict', message);
        }
        await evaluations.insertEvaluation(trx, {
            id: report.id,
            userId: caller.userId,
            sequence: (lastSequence ?? 0) + 1,
            requestId: request.requestId ?? null,
            requestHash: request.requestId ? hashOf(request) : null,
            title: report.title,
            digest: JSON.stringify(evaluationDigestSchema.parse(report)),
            report: JSON.stringify(report),
        });
        return report;
    });

export const findReport = async ({db}: Context, {userId}: Caller, id: string) => {
    const row = await evaluations.findEvaluation(db, userId, id);
    return row && openReport(row);
};

export const readEvaluation = async (context: Context, caller: Caller, id: string) =>
    found(await findReport(context, caller, id));

export const listEvaluations = async (
    {db}: Context,
    {userId}: Caller,
    paging: Paging,
): Promise<List<EvaluationDigest>> => {
    const {items, total} = await evaluations.listEvaluationDigests(db, userId, paging);
    return {
        items: items.map(({title, digest}) =>
            evaluationDigestSchema.parse({...JSON.parse(digest), title}),
        ),
        total,
    };
};

export const renameEvaluation = async ({db}: Context, caller: Caller, id: string, title: string) =>
    openReport(found(await evaluations.retitleEvaluation(db, caller.userId, id, title)));

export const removeEvaluation = async ({db}: Context, {userId}: Caller, id: string) =>
    found(await evaluations.deleteEvaluation(db, userId, id));
