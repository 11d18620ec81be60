import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colors, motion, spacing} from '../../config/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useEased} from './use-eased';

const KNOB = 22;
const TRAVEL = 18;

interface Props {
    label: string;
    hint?: string;
    value: boolean;
    onChange: (value: boolean) => void;
}

/** An on-off switch whose whole row can be pressed. */
export const ToggleRow = ({label, hint, value, onChange}: Props) => {
    const offset = useEased(value ? TRAVEL : 0, motion.underline);
    const slide = useAnimatedStyle(() => ({transform: [{translateX: offset.value}]}));
    return (
        <Touchable
            role="switch"
            aria-label={label}
            accessibilityHint={hint}
            aria-checked={value}
            onPress={() => onChange(!value)}
            style={styles.row}>
            <View style={styles.words}>
                <Text bold>{label}</Text>
                {hint ? (
                    <Text variant="caption" color="secondary">
                        {hint}
                    </Text>
                ) : null}
            </View>
            <View style={[styles.track, value && styles.on]}>
                <Animated.View style={[styles.knob, slide]} />
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    words: {flex: 1},
    track: {
        width: KNOB + TRAVEL + 6,
        padding: 3,
        borderRadius: KNOB,
        backgroundColor: colors.outline,
    },
    on: {backgroundColor: colors.accent},
    knob: {width: KNOB, height: KNOB, borderRadius: KNOB / 2, backgroundColor: colors.card},
});
