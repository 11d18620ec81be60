import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../../config/theme';
import {OfflineCopyNotice} from '../Notice';
import {QueryState, type QueryResult} from '../QueryState';

interface Props<Data> {
    query: QueryResult<Data>;
    children: (data: Data) => ReactNode;
}

/** `QueryState` for content that fills the page and scrolls by itself. */
export const PageState = <Data,>({query, children}: Props<Data>) =>
    query.currentData !== undefined && !query.error ? (
        <>
            <OfflineCopyNotice data={query.currentData} style={styles.notice} />
            {children(query.currentData)}
        </>
    ) : (
        <ScrollView contentContainerStyle={styles.waiting}>
            <QueryState query={query}>{() => null}</QueryState>
        </ScrollView>
    );

const styles = StyleSheet.create({
    notice: {marginHorizontal: spacing.lg, marginTop: spacing.sm},
    waiting: {padding: spacing.lg},
});
