import type {AdmissionRecord} from '@college-advisor/contract/figures';
import {formatNumber, joinDetails} from '../../../utils/format';
import {groupBy} from '@college-advisor/contract/collections';
import type {Section} from '../../shared/catalogue/SectionedList';

export interface RecordGroup {
    title: string;
    /** Every published row, newest first. A year can have several. */
    lines: {figures: string; terms: string}[];
}

const ORDINARY_BACHELOR_BATCH = /^本科[一二]?批$/u;
const ORDINARY_TYPE = /^(普通类?|普通录取\/普通类?|非定向)?$/u;

const termsOf = ({groupCode, electives, planCount, tuition}: AdmissionRecord): string =>
    joinDetails(
        groupCode && `专业组 ${groupCode}`,
        electives && `选科 ${electives}`,
        planCount !== undefined && `计划 ${planCount} 人`,
        tuition !== undefined && `学费 ${formatNumber(tuition)} 元/年`,
    );

/** A program's earlier terms no longer apply, but a group's line is known only by its terms. */
const lineOf = (record: AdmissionRecord, latestYear: number | undefined) => ({
    figures: joinDetails(
        `${record.year} 年`,
        `最低 ${formatNumber(record.minScore)} 分`,
        `位次 ${formatNumber(record.minRank)}`,
    ),
    terms: joinDetails(
        record.avgScore !== undefined && `平均 ${record.avgScore} 分`,
        (record.year === latestYear || !record.programName) && termsOf(record),
        record.notes,
    ),
});

/** 一批 and 二批 continue into the merged batch; special types keep histories of their own. */
const titleOf = ({programName, batchName, admissionType = ''}: AdmissionRecord): string =>
    joinDetails(
        programName,
        !(programName && ORDINARY_BACHELOR_BATCH.test(batchName)) && batchName,
        !ORDINARY_TYPE.test(admissionType) && admissionType,
    );

const grouped = (records: AdmissionRecord[]): RecordGroup[] =>
    [...groupBy(records, titleOf)].map(([title, rows]) => ({
        title,
        lines: rows.map(row => lineOf(row, rows[0]?.year)),
    }));

/** Keeps the records' order: the latest year's programs first, the hardest at the top. */
export const recordSections = (
    records: AdmissionRecord[],
    keyword: string,
): Section<RecordGroup>[] => [
    {
        title: '各专业录取分',
        items: grouped(records.filter(row => row.programName?.includes(keyword))),
    },
    {
        title: '院校和专业组投档线',
        note: '专业组的编号每年都可能变，同一编号不一定是同一组专业。',
        items: keyword ? [] : grouped(records.filter(row => !row.programName)),
    },
];
