import type {Prediction, ResultRow} from '@college-advisor/contract/prediction';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/hooks';
import {useListCount} from '../../app/useAddToList';
import {spacing} from '../../config/theme';
import {CardSlice} from '../shared/CardSlice';
import {EmptyState} from '../shared/EmptyState';
import {QueryState} from '../shared/QueryState';
import {Screen} from '../shared/Screen';
import {usePullToRefresh} from '../shared/use-pull-to-refresh';
import {VirtualList} from '../shared/VirtualList';
import {GroupFooter} from './GroupFooter';
import {GroupHeading} from './GroupHeading';
import {groupsOf, type Group} from './groups';
import {NoResults} from './NoResults';
import {PlannerHeader} from './PlannerHeader';
import {ResultRowView, rowKey} from './ResultRowView';
import {usePlanner} from './use-planner';
import {usePrediction} from './use-prediction';

type Item = {key: string; last?: boolean} & (
    {kind: 'heading' | 'footer'; group: Group} | {kind: 'row'; row: ResultRow}
);

const NOTHING = {title: '这个批次暂时没有可推荐的志愿', message: '可以换一个批次看看。'};

const itemsOf = (prediction: Prediction): Item[] =>
    groupsOf(prediction)
        .filter(({total}) => total > 0)
        .flatMap((group): Item[] => {
            const {items, total} = group;
            const footer: Item = {kind: 'footer', key: `${group.group} end`, group, last: true};
            return [
                {kind: 'heading', key: group.group, group},
                ...items.map((row, at): Item => ({
                    kind: 'row',
                    key: rowKey(row),
                    row,
                    last: at === total - 1,
                })),
                ...(total > items.length ? [footer] : []),
            ];
        });

/** Smart Application: the student's standing, then the first rows of each tier. */
export const PlannerScreen = () => {
    const navigation = useAppNavigation();
    const {request} = usePlanner();
    const {batch, view} = request;
    const {query, latest, blank, rankRequest} = usePrediction();
    const refresh = usePullToRefresh(blank ? undefined : query.refetch);
    const listed = useListCount(batch);
    const current = query.currentData;
    const items = useMemo(() => (current ? itemsOf(current) : []), [current]);
    const openList = () => navigation.navigate('EvaluationEditor', {batch});

    return (
        <Screen
            title="智能填报"
            scroll={false}
            overlapped
            action={{label: listed ? `志愿表 ${listed}` : '志愿表', onPress: openList}}>
            <VirtualList
                {...refresh}
                data={items}
                keyExtractor={item => item.key}
                getItemType={item => item.kind}
                ListHeaderComponent={
                    <PlannerHeader
                        prediction={latest}
                        loading={query.isFetching}
                        blank={blank}
                        rankRequest={rankRequest}
                    />
                }
                ListEmptyComponent={
                    blank || rankRequest ? (
                        <EmptyState
                            icon="target"
                            title="看看能上哪些大学"
                            message="填好成绩后，院校和专业会按把握大小分成七档。"
                        />
                    ) : (
                        <View style={styles.state}>
                            <QueryState query={query}>
                                {() => <NoResults otherwise={NOTHING} />}
                            </QueryState>
                        </View>
                    )
                }
                renderItem={({item}) => (
                    <CardSlice first={item.kind === 'heading'} last={item.last}>
                        {item.kind === 'heading' && <GroupHeading {...item.group} view={view} />}
                        {item.kind === 'row' && (
                            <ResultRowView row={item.row} batch={batch} last={item.last} />
                        )}
                        {item.kind === 'footer' && <GroupFooter {...item.group} view={view} />}
                    </CardSlice>
                )}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({state: {paddingHorizontal: spacing.lg}});
