import {TRACK_NAMES} from '@college-advisor/contract/enums';
import type {BatchLines} from '@college-advisor/contract/figures';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {useBatchLinesQuery} from '../../api/figures';
import {useAppNavigation, useProfile} from '../../app/hooks';
import {formatNumber} from '../../utils/format';
import {groupBy} from '@college-advisor/contract/collections';
import {Button} from '../shared/Button';
import {Card} from '../shared/Card';
import {EmptyState} from '../shared/EmptyState';
import {Footnote} from '../shared/Footnote';
import {ListRow} from '../shared/ListRow';
import {SampleNotice} from '../shared/Notice';
import {QueryState} from '../shared/QueryState';
import {Screen} from '../shared/Screen';

type Line = BatchLines['items'][number];

const headingOf = ({year, track}: Line) => `${year} 年 · ${TRACK_NAMES[track]}`;

const YearCard = ({title, lines}: {title: string; lines: Line[]}) => {
    const navigation = useAppNavigation();
    // A line has a rank only where its year has a score table.
    const ranked = lines.find(({rank}) => rank !== null);
    const table = ranked && (
        <Button
            variant="text"
            compact
            label="一分一段表"
            accessibilityLabel={`${ranked.year} 年一分一段表`}
            onPress={() =>
                navigation.navigate('ScoreRanks', {year: ranked.year, track: ranked.track})
            }
        />
    );
    return (
        <Card title={title} right={table} flush>
            {lines.map(({batchName, score, rank}, at) => (
                <ListRow
                    key={at}
                    title={batchName}
                    detail={rank === null ? undefined : `${formatNumber(rank)} 人过线`}
                    figure={{value: `${score} 分`}}
                    last={at === lines.length - 1}
                />
            ))}
        </Card>
    );
};

const Years = ({items, sample}: BatchLines) => {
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
            <Footnote>
                批次线（省控线）是填报一个批次的最低分数。特殊类型招生控制线用于强基计划、高校专项等，常被当作原来的一本线。
            </Footnote>
            {[...groupBy(items, headingOf)].map(([title, lines]) => (
                <YearCard key={title} title={title} lines={lines} />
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
