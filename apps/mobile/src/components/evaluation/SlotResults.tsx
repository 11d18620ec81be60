import type {Evaluation} from '@college-advisor/contract/evaluation-report';
import {Card} from '../shared/Card';
import {Notice} from '../shared/Notice';
import {Text} from '../shared/Text';
import {landingPercents} from './landing-percents';
import {SlotResult} from './SlotResult';
import {overallText} from './wording';

export const SlotResults = ({report}: {report: Evaluation}) => {
    const {slots, advice, missChance} = report;
    const percents = landingPercents(slots);
    const rejected = advice.flatMap(({code, positions}) =>
        code === 'rejectionRisk' ? positions : [],
    );
    return (
        <Card title="可能落在哪里">
            <Text variant="caption" color="secondary">
                过线概率只看这一个志愿；前面的都没投上才轮得到它，所以最终投进去的机会更小。蓝条是各专业的概率。
                {rejected.length > 0 && '这些机会都没有扣除退档的风险。'}
            </Text>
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
            {missChance !== null && (
                <Notice
                    kind={slots.some(({realSafety}) => realSafety) ? 'info' : 'danger'}
                    message={`以上都没投上（滑档）：${overallText(missChance)}`}
                />
            )}
        </Card>
    );
};
