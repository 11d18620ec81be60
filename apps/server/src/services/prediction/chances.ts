import type {Chance, ChanceDetail, LineFlag, YearChance} from '@college-advisor/contract/chance';
import {TIERS, type Subject} from '@college-advisor/contract/enums';
import {yearProbability} from '@college-advisor/core/prediction/formula';
import {
    historyAt,
    probabilityAt,
    type History,
    type HistoryYear,
} from '@college-advisor/core/prediction/histories';
import {cutsFarBelow} from '@college-advisor/core/results/far-below';
import {groupAt, type Position} from '@college-advisor/core/results/groups';
import {eligibilityOf, usualElectives} from './electives';
import {lineKeyOf, tableOf, type LineRef} from './line-keys';
import type {OpenMarket} from './markets';

/** One student before one market. */
export interface Applicant {
    open: OpenMarket;
    position: Position;
    subjects: Subject[];
}

export const cutOffOf = ({year, score, rank, margin}: HistoryYear) => ({
    year,
    minScore: score,
    minRank: rank,
    margin,
});

const flagsOf = (history: History, others: Record<'farBelow' | 'needsExactRank', boolean>) => {
    const raised: Record<LineFlag, boolean> = {
        derived: history.derived,
        absentLatestYear: history.absentFromLatest,
        swings: history.volatile,
        onBatchLine: history.onTheLine,
        farBelow: others.farBelow,
        needsExactRank: others.needsExactRank,
    };
    return (Object.keys(raised) as LineFlag[]).filter(flag => raised[flag]);
};

const gradeOf = ({batch, grades}: OpenMarket, {institutionId, name}: History) =>
    (batch === 'bachelor' && name && grades.gradeFor(institutionId, {name})) || undefined;

const chanceFrom = (applicant: Applicant, line: LineRef, history: History): Chance => {
    const {open, position, subjects} = applicant;
    const {rank, mode, inTopBand} = position;
    const table = tableOf(open, line.kind);
    const tier = TIERS[groupAt(table, line.row, position)] ?? null;
    const lineKey = lineKeyOf(open, line);
    const {institutionId} = history;
    return {
        institutionId,
        institutionName: open.catalogue.institutions.get(institutionId)?.summary.name ?? '未知院校',
        lineKey,
        programCode: line.kind === 'programs' ? lineKey : undefined,
        programName: history.name ?? undefined,
        groupCode: history.groupCode ?? undefined,
        admissionType: history.type,
        label: history.label,
        stage: history.stage,
        grade: gradeOf(open, history),
        eligibility: eligibilityOf(open, line, subjects),
        probability: tier && rank !== null ? probabilityAt(table, line.row, rank, mode) : null,
        tier,
        insufficientData: history.insufficientData,
        flags: flagsOf(history, {
            farBelow: cutsFarBelow(tableOf(open, 'programs'), history),
            needsExactRank: inTopBand && !tier && history.averageRank !== null,
        }),
        latest: cutOffOf(history.years[0]!),
    };
};

export const chanceOf = (applicant: Applicant, line: LineRef): Chance =>
    chanceFrom(applicant, line, historyAt(tableOf(applicant.open, line.kind), line.row));

const yearChance = (year: HistoryYear, {rank, mode}: Position, rated: boolean): YearChance => {
    const {equivalentRank} = year;
    const counts = rated && equivalentRank !== null && rank !== null;
    return Object.assign(cutOffOf(year), {
        equivalentRank,
        weight: year.weight || null,
        probability: counts ? yearProbability(equivalentRank, rank, mode) : null,
    });
};

/** Spreading the chance into a new object would take several times as long on Node 20. */
export const detailOf = (applicant: Applicant, line: LineRef): ChanceDetail => {
    const {open, position} = applicant;
    const history = historyAt(tableOf(open, line.kind), line.row);
    const chance = chanceFrom(applicant, line, history);
    const mismatch = chance.eligibility === 'likelyMismatch';
    return Object.assign(chance, {
        catalogueCode: open.programs.codeOf(history.baseName) ?? null,
        electives: mismatch ? usualElectives(open, line) : history.electives,
        planCount: history.planCount,
        tuition: history.tuition,
        notes: history.notes,
        years: history.years.map(year => yearChance(year, position, chance.tier !== null)),
    });
};
