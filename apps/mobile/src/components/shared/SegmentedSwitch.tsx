import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colors, motion, spacing, TOUCH_TARGET} from '../../config/theme';
import type {ChoiceProps} from './options';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useEased} from './use-eased';

/** Two or three short choices side by side, with a thumb that slides to the chosen one. */
export const SegmentedSwitch = <Value extends string | number>({
    options,
    value,
    onChange,
    label,
}: ChoiceProps<Value>) => {
    const share = 100 / options.length;
    const left = useEased(
        share * options.findIndex(option => option.value === value),
        motion.thumb,
    );
    const slide = useAnimatedStyle(() => ({left: `${left.value}%`}));

    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            <Animated.View style={[styles.thumb, {width: `${share}%`}, slide]} />
            {options.map(option => (
                <Touchable
                    key={option.value}
                    role="radio"
                    aria-checked={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={styles.segment}>
                    <Text bold align="center" color={option.value === value ? 'card' : 'text'}>
                        {option.label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    track: {flexDirection: 'row', borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.skeleton},
    thumb: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        borderRadius: TOUCH_TARGET / 2,
        backgroundColor: colors.accent,
    },
    segment: {flex: 1, justifyContent: 'center', paddingHorizontal: spacing.sm},
});
