import type {Evaluation} from '@college-advisor/contract/evaluation-report';
import {formatDateTime} from '../../utils/format';
import {Card} from '../shared/Card';
import {Facts} from '../shared/catalogue/Facts';
import {Footnote} from '../shared/Footnote';
import {describeStanding, overallText} from './wording';

const change = (before: string, after: string) =>
    before === after ? '没有变化' : `${before} → ${after}`;

export const ChangesCard = ({report}: {report: Evaluation}) => {
    const {previous} = report;
    if (!previous) {
        return null;
    }
    const facts = {
        校正后概率: change(
            overallText(previous.backtestedOverall),
            overallText(report.backtestedOverall),
        ),
        整体概率: change(overallText(previous.overall), overallText(report.overall)),
        结论: change(previous.headline, report.headline),
        成绩: change(describeStanding(previous.student), describeStanding(report.student)),
    };
    return (
        <Card title="和上次相比">
            <Facts facts={facts} />
            <Footnote>
                {`上次评估于 ${formatDateTime(previous.createdAt)}，此后数据${previous.dataChanged ? '有更新' : '没有更新'}。`}
            </Footnote>
        </Card>
    );
};
