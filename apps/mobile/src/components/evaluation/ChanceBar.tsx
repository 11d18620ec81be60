import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../config/theme';
import {Bar} from '../shared/Bar';
import {Text} from '../shared/Text';

interface Props {
    label: string;
    value: number | null;
    text: string;
    /** Blue is a program's chance; coral is where the list lands. */
    landing?: boolean;
}

export const ChanceBar = ({label, value, text, landing}: Props) => (
    <View style={styles.row}>
        <Text variant="caption" color={landing ? 'secondary' : 'text'} style={styles.label}>
            {label}
        </Text>
        {value !== null && (
            <Bar
                value={value}
                {...(landing && {color: colors.accent, trackColor: colors.accentTint})}
                style={styles.bar}
            />
        )}
        <Text
            variant="caption"
            bold
            color={landing ? 'accent' : 'blue'}
            align="right"
            style={styles.figure}>
            {text}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    label: {flex: 1},
    bar: {width: '30%'},
    figure: {minWidth: 36},
});
