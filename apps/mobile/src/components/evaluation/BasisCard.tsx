import {SUBJECT_NAMES} from '@college-advisor/contract/enums';
import type {Evaluation} from '@college-advisor/contract/evaluation-report';
import {formatDateTime} from '../../utils/format';
import {Card} from '../shared/Card';
import {Footnote} from '../shared/Footnote';

/** What the report froze. */
export const BasisCard = ({report}: {report: Evaluation}) => {
    const {student, yearsUsed, officialChoices, slotCount} = report;
    const notes = [
        `评估于 ${formatDateTime(report.createdAt)}，之后修改成绩或更新数据都不会改变这份报告。`,
        student.electives.length > 0 &&
            `选考科目：${student.electives.map(subject => SUBJECT_NAMES[subject]).join('、')}。`,
        yearsUsed.length > 0 &&
            !report.notices.some(({code}) => code === 'missingYears') &&
            `用到 ${yearsUsed.join('、')} 年的录取记录。`,
        officialChoices > slotCount &&
            `正式志愿表可填 ${officialChoices} 个志愿，这里只评估了其中 ${slotCount} 个。`,
        report.backtestEstimated &&
            report.overall !== null &&
            '本省数据较少，校正时借用了全国的往年结果，所以只是估计。',
        ...report.notices.filter(({level}) => level === 'info').map(({message}) => message),
    ];
    return (
        <Card title="评估依据">
            {notes.map(note => note && <Footnote key={note}>{note}</Footnote>)}
        </Card>
    );
};
