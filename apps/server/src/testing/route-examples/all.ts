import {ACCOUNT_EXAMPLES} from './accounts';
import {ASSESSMENT_EXAMPLES} from './assessments';
import {BROWSING_EXAMPLES} from './browsing';
import type {Examples} from './example';
import {PLANNING_EXAMPLES} from './planning';

/** One working request for every route. The access test, the fuzzer and the benchmark share it. */
export const ROUTE_EXAMPLES: Examples = {
    ...ACCOUNT_EXAMPLES,
    ...PLANNING_EXAMPLES,
    ...BROWSING_EXAMPLES,
    ...ASSESSMENT_EXAMPLES,
};
