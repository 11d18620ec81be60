import {severitySchema, type Advice} from '@college-advisor/contract/evaluation-report';
import {belowBatchLine} from './batch-line';
import {institutionLineOnly} from './borrowed-line';
import {ineligibleElectives, likelyElectiveMismatch} from './electives';
import {
    exactRankNeeded,
    groupRenumbered,
    noHistory,
    staleHistory,
    thinHistory,
    volatileHistory,
} from './evidence';
import {noSafety} from './no-safety';
import {bunched, outOfOrder} from './order';
import {rejectionRisk} from './rejection';
import type {Finding, ListFacts, Rule} from './rule';
import {programRestriction, reassignmentScope, specialAdmission, suspectLine} from './terms';

/** Findings of one severity and risk keep this order. */
const RULES: Rule[] = [
    belowBatchLine,
    rejectionRisk,
    noSafety,
    ineligibleElectives,
    exactRankNeeded,
    noHistory,
    likelyElectiveMismatch,
    programRestriction,
    outOfOrder,
    institutionLineOnly,
    groupRenumbered,
    reassignmentScope,
    specialAdmission,
    suspectLine,
    bunched,
    staleHistory,
    volatileHistory,
    thinHistory,
];

const gravity = ({severity}: Finding) => severitySchema.options.indexOf(severity);

/** The biggest risk first. */
export const advise = (list: ListFacts): Advice[] =>
    RULES.flatMap(rule => rule(list))
        .sort((a, b) => gravity(a) - gravity(b) || (b.risk ?? 0) - (a.risk ?? 0))
        .map(({risk, ...advice}) => advice);
