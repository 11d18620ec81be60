import type {Batch} from '@college-advisor/contract/enums';

export type EvaluationRoutes = {
    EvaluationEditor: {batch?: Batch} | undefined;
    EvaluationReport: {id: string};
    EvaluationHistory: undefined;
};
