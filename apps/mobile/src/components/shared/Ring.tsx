import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {colors, motion} from '../../config/theme';
import {Text} from './Text';
import {useEased} from './use-eased';

const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;
const CIRCLE = {cx: 50, cy: 50, r: RADIUS, strokeWidth: 8, fill: 'none'};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 84;

interface Props {
    /** From 0 to 1. */
    value: number;
    /** The figure inside. */
    text: string;
    /** What the figure is, for screen readers. */
    label: string;
    color?: string;
}

export const Ring = ({value, text, label, color = colors.accent}: Props) => {
    const side = SIZE * Math.max(1, useWindowDimensions().fontScale);
    const filled = useEased(value, motion.ring, 0);
    const arc = useAnimatedProps(() => ({strokeDashoffset: LENGTH * (1 - filled.value)}));
    return (
        <View
            accessible
            role="img"
            aria-label={`${label} ${text}`}
            style={[styles.ring, {width: side, height: side}]}>
            <Svg width={side} height={side} viewBox="0 0 100 100" style={styles.drawing}>
                <Circle {...CIRCLE} stroke={colors.page} />
                <AnimatedCircle
                    {...CIRCLE}
                    stroke={color}
                    strokeLinecap="round"
                    strokeDasharray={LENGTH}
                    animatedProps={arc}
                />
            </Svg>
            <Text variant="figure" style={{color}}>
                {text}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    ring: {alignItems: 'center', justifyContent: 'center'},
    drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
