import type {RankingRow} from '@college-advisor/contract/rankings';
import {StyleSheet, View} from 'react-native';
import {Footnote} from '../shared/Footnote';
import {Text} from '../shared/Text';

const Change = ({change}: {change: number}) => {
    const places = Math.abs(change);
    return change === 0 ? (
        <Footnote>持平</Footnote>
    ) : (
        <Text variant="caption" color={change > 0 ? 'green' : 'amber'}>
            {`${change > 0 ? '升' : '降'} ${places}`}
        </Text>
    );
};

/** The rank as published. A range breaks after its dash, so that the column stays narrow. */
export const RankMark = ({row: {rank, change}}: {row: RankingRow}) => (
    <View style={styles.mark}>
        <Text variant={rank.length > 4 ? 'body' : 'section'} bold color="accent" align="center">
            {rank.replace('-', '-\n')}
        </Text>
        {change !== null && <Change change={change} />}
    </View>
);

const styles = StyleSheet.create({mark: {minWidth: 44, alignItems: 'center'}});
