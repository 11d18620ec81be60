import type {PropsWithChildren} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {motion} from '../../config/theme';
import {useEased} from './use-eased';

const RISE = 30;

export const FadeIn = ({style, children}: PropsWithChildren<{style?: StyleProp<ViewStyle>}>) => {
    const progress = useEased(1, motion.enter, 0);
    const entrance = useAnimatedStyle(() => ({
        opacity: progress.value,
        transform: [{translateY: RISE * (1 - progress.value)}],
    }));
    return <Animated.View style={[style, entrance]}>{children}</Animated.View>;
};
