import type {SlotOptions} from '@college-advisor/contract/evaluation-editor';
import {StyleSheet, View} from 'react-native';
import {toApiError} from '../../api/errors';
import {spacing} from '../../config/theme';
import {QueryState, type QueryResult} from '../shared/QueryState';
import {Text} from '../shared/Text';
import {ListFailure} from './ListFailure';

/** Stands where an institution's programs would be listed. */
export const NoPrograms = ({query}: {query: QueryResult<SlotOptions>}) => (
    <View style={styles.inset}>
        {query.error && toApiError(query.error).code === 'rankRequired' ? (
            <ListFailure error={query.error} />
        ) : (
            <QueryState query={query}>
                {({programs}) => (
                    <Text color="secondary">
                        {programs.length > 0
                            ? '没有符合的专业，换个关键词或专业组试试。'
                            : '没有这所院校在本省、本批次的专业记录。可以不选专业，直接点完成。'}
                    </Text>
                )}
            </QueryState>
        )}
    </View>
);

const styles = StyleSheet.create({inset: {paddingHorizontal: spacing.lg}});
