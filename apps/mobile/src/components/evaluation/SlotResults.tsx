import type {Evaluation, SlotReport} from '@college-advisor/contract/evaluation-report';
import {Card} from '../shared/Card';
import {Footnote} from '../shared/Footnote';
import {Notice} from '../shared/Notice';
import {TopFirst} from '../shared/TopFirst';
import {landingPercents} from './landing-percents';
import {SlotResult} from './SlotResult';
import {overallText} from './wording';

/** With the verdict above them, this many fill a screen. */
export const SLOTS_IN_VIEW = 3;

/** A smaller gap between a program's chance and its slot's raises no question. */
const PUZZLING_GAP = 0.15;

const programsLookEasier = ({probability, programs}: SlotReport): boolean =>
    probability !== null &&
    programs.some(program => (program.probability ?? 0) > probability + PUZZLING_GAP);

export const SlotResults = ({report}: {report: Evaluation}) => {
    const {slots, advice, missChance} = report;
    const percents = landingPercents(slots);
    const rejected = advice.flatMap(({code, positions}) =>
        code === 'rejectionRisk' ? positions : [],
    );
    return (
        <Card title="可能落在哪里">
            <Footnote>
                过线概率只看这一个志愿，蓝条是各专业的过线概率。红条是最终投进这里的机会：前面的都没投上，才轮得到它。
                {slots.some(programsLookEasier) &&
                    '专业比志愿本身的概率高时，它可能在别的专业组或校区，请按低的打算。'}
                {rejected.length > 0 && '这些机会都没有扣除退档的风险。'}
            </Footnote>
            <TopFirst count={SLOTS_IN_VIEW}>
                {slots.map((slot, index) => (
                    <SlotResult
                        key={index}
                        slot={slot}
                        index={index}
                        landingPercent={percents[index] ?? 0}
                        rejectionRisk={rejected.includes(index + 1)}
                        compared={report.previous !== null}
                    />
                ))}
            </TopFirst>
            {missChance !== null && (
                <Notice
                    kind={slots.some(({realSafety}) => realSafety) ? 'info' : 'danger'}
                    message={`以上都没投上（滑档）：${overallText(missChance)}`}
                />
            )}
        </Card>
    );
};
