import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../config/theme';
import {Text} from './Text';

interface Props {
    head: string[];
    /** Each begins with its name. */
    rows: string[][];
}

/** Laid out by column, so that each is as wide as its text needs at any size. */
export const FigureTable = ({head, rows}: Props) => {
    const spoken = rows.map(([name, ...cells]) =>
        [name, ...cells.map((cell, at) => `${head[at + 1]} ${cell}`)].join('，'),
    );
    return (
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
            <View accessible role="group" aria-label={spoken.join('。')} style={styles.table}>
                {head.map((title, column) => (
                    <View key={column} style={styles.grow}>
                        {[title, ...rows.map(row => row[column])].map((cell, line) => (
                            <View key={line} style={[styles.cell, line > 0 && styles.ruled]}>
                                <Text
                                    variant="caption"
                                    color={line === 0 ? 'secondary' : 'text'}
                                    align={column > 0 ? 'right' : undefined}>
                                    {cell}
                                </Text>
                            </View>
                        ))}
                    </View>
                ))}
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    grow: {flexGrow: 1},
    table: {flexGrow: 1, flexDirection: 'row'},
    cell: {paddingVertical: 6, paddingHorizontal: spacing.xs},
    ruled: {borderTopWidth: 1, borderTopColor: colors.divider},
});
