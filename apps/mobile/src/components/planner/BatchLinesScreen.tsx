import {TRACK_NAMES} from '@college-advisor/contract/enums';
import type {BatchLines} from '@college-advisor/contract/figures';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {useBatchLinesQuery} from '../../api/figures';
import {useProfile} from '../../app/hooks';
import {formatNumber} from '../../utils/format';
import {Card} from '../shared/Card';
import {EmptyState} from '../shared/EmptyState';
import {ListRow} from '../shared/ListRow';
import {SampleNotice} from '../shared/Notice';
import {QueryState} from '../shared/QueryState';
import {Screen} from '../shared/Screen';
import {Text} from '../shared/Text';

const Years = ({items, sample}: BatchLines) => {
    const heading = ({year, track}: BatchLines['items'][number]) =>
        `${year} 年 · ${TRACK_NAMES[track]}`;
    if (items.length === 0) {
        return (
            <EmptyState
                icon="chart"
                title="还没有收录批次线"
                message="请查看本省教育考试院的公告。"
            />
        );
    }
    return (
        <>
            <SampleNotice sample={sample} />
            <Text variant="caption" color="secondary">
                批次线是填报一个批次的最低分数。特殊类型招生控制线用于强基计划、高校专项等，常被当作原来的一本线。
            </Text>
            {[...new Set(items.map(heading))].map(title => (
                <Card key={title} title={title} flush>
                    {items
                        .filter(line => heading(line) === title)
                        .map(({batchName, score, rank}, at, lines) => (
                            <ListRow
                                key={at}
                                title={batchName}
                                detail={rank === null ? undefined : `${formatNumber(rank)} 人过线`}
                                figure={{value: `${score} 分`}}
                                last={at === lines.length - 1}
                            />
                        ))}
                </Card>
            ))}
        </>
    );
};

export const BatchLinesScreen = () => {
    const {province, track} = useProfile();
    const query = useBatchLinesQuery({province, track});
    return (
        <Screen title={`${PROVINCES[province].name}历年批次线`} onRefresh={query.refetch}>
            <QueryState query={query}>{lines => <Years {...lines} />}</QueryState>
        </Screen>
    );
};
