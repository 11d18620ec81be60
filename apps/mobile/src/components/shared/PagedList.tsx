import type {List} from '@college-advisor/contract/inputs';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {toApiError} from '../../api/errors';
import {colors, spacing} from '../../config/theme';
import {formatNumber} from '../../utils/format';
import {Button} from './Button';
import {CardSlice} from './CardSlice';
import {ErrorState} from './ErrorState';
import {OfflineCopyNotice} from './Notice';
import type {QueryResult} from './QueryState';
import {Skeleton} from './Skeleton';
import {Text} from './Text';
import {usePullToRefresh} from './use-pull-to-refresh';
import {VirtualList} from './VirtualList';

/** The result of an infinite query whose pages are lists. */
interface PagedQuery<Item> extends QueryResult<{pages: List<Item>[]}> {
    hasNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => unknown;
}

interface Props<Item> {
    query: PagedQuery<Item>;
    renderItem: (item: Item, index: number) => ReactElement;
    keyOf: (item: Item, index: number) => string;
    /** Scrolls with the rows, and stays while they load. */
    header?: ReactNode;
    /** Shown when the list has no rows. */
    empty: ReactElement;
}

const ListEnd = <Item,>({query, count}: {query: PagedQuery<Item>; count: number}) => {
    if (query.isFetchNextPageError) {
        const label = `${toApiError(query.error).message}，点此继续加载`;
        return <Button variant="text" compact label={label} onPress={query.fetchNextPage} />;
    }
    const total = query.currentData?.pages.at(-1)?.total ?? count;
    return query.hasNextPage ? (
        <ActivityIndicator
            aria-label="正在加载更多"
            animating={query.isFetching}
            color={colors.accent}
        />
    ) : (
        <Text variant="caption" color="secondary" align="center">
            {count < total
                ? `已显示 ${formatNumber(count)} 条，共 ${formatNumber(total)} 条`
                : `已显示全部 ${formatNumber(count)} 条`}
        </Text>
    );
};

/** A virtualised card of rows that loads the next page as its end comes near. */
export const PagedList = <Item,>({query, renderItem, keyOf, header, empty}: Props<Item>) => {
    const {currentData, error, isFetching, isFetchNextPageError} = query;
    const refresh = usePullToRefresh(query.refetch);
    const failed = Boolean(error) && !isFetching && !isFetchNextPageError;
    const pages = failed ? undefined : currentData?.pages;
    const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
    const waiting = failed ? (
        <ErrorState error={error} onRetry={query.refetch} />
    ) : (
        <View style={styles.inset}>
            <Skeleton rows={6} />
        </View>
    );

    return (
        <VirtualList
            {...refresh}
            data={items}
            keyExtractor={keyOf}
            renderItem={({item, index}) => (
                <CardSlice first={index === 0} last={index === items.length - 1}>
                    {renderItem(item, index)}
                </CardSlice>
            )}
            onEndReachedThreshold={1.5}
            onEndReached={() => query.hasNextPage && !isFetching && !error && query.fetchNextPage()}
            ListHeaderComponent={
                <View style={styles.header}>
                    {header}
                    <OfflineCopyNotice data={pages?.[0]} />
                </View>
            }
            ListEmptyComponent={pages ? empty : waiting}
            ListFooterComponent={
                <View style={styles.end}>
                    {items.length > 0 && <ListEnd query={query} count={items.length} />}
                </View>
            }
        />
    );
};

const styles = StyleSheet.create({
    header: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
    inset: {marginHorizontal: spacing.lg},
    end: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
