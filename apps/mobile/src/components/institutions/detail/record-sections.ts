import type {AdmissionRecord} from '@college-advisor/contract/figures';
import {formatNumber, joinDetails} from '../../../utils/format';
import {groupBy} from '../../../utils/group-by';
import type {Section} from '../../shared/catalogue/SectionedList';

export interface RecordGroup {
    title: string;
    /** Every published row, newest first. A year can have several. */
    lines: {figures: string; terms: string}[];
}

const lineOf = (record: AdmissionRecord) => ({
    figures: joinDetails(
        `${record.year} 年`,
        `最低 ${formatNumber(record.minScore)} 分`,
        `位次 ${formatNumber(record.minRank)}`,
    ),
    terms: joinDetails(
        record.avgScore !== undefined && `平均 ${record.avgScore} 分`,
        record.groupCode && `专业组 ${record.groupCode}`,
        record.electives && `选科 ${record.electives}`,
        record.planCount !== undefined && `计划 ${record.planCount} 人`,
        record.tuition !== undefined && `学费 ${formatNumber(record.tuition)} 元/年`,
        record.notes,
    ),
});

/** Special admission types and other batches keep histories of their own. */
const titleOf = ({programName, batchName, admissionType}: AdmissionRecord): string =>
    joinDetails(
        programName,
        (!programName || batchName !== '本科批') && batchName,
        !/^普通类?$/u.test(admissionType ?? '') && admissionType,
    );

const grouped = (records: AdmissionRecord[]): RecordGroup[] =>
    [...groupBy(records, titleOf)].map(([title, rows]) => ({title, lines: rows.map(lineOf)}));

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
