import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View, type LayoutRectangle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colors, motion, spacing} from '../../config/theme';
import type {ChoiceProps} from './options';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useEased} from './use-eased';

const BAR_WIDTH = 32;
const SCROLL_MARGIN = 120;

const Underline = ({centre}: {centre: number}) => {
    const left = useEased(centre - BAR_WIDTH / 2, motion.underline);
    const slide = useAnimatedStyle(() => ({transform: [{translateX: left.value}]}));
    return <Animated.View style={[styles.bar, slide]} />;
};

/** Tabs share the width, and scroll sideways when they do not fit. */
export const UnderlineTabs = <Value extends string | number>({
    options,
    value,
    onChange,
    label,
}: ChoiceProps<Value>) => {
    const scroller = useRef<ScrollView>(null);
    const [layouts, setLayouts] = useState<Record<string, LayoutRectangle>>({});
    const active = layouts[String(value)];

    useEffect(() => {
        if (active) {
            scroller.current?.scrollTo({x: Math.max(0, active.x - SCROLL_MARGIN)});
        }
    }, [active]);

    return (
        <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.grow}>
            <View role="tablist" aria-label={label} style={styles.tabs}>
                {options.map(option => {
                    const selected = option.value === value;
                    return (
                        <Touchable
                            key={option.value}
                            role="tab"
                            aria-selected={selected}
                            onPress={() => onChange(option.value)}
                            onLayout={({nativeEvent: {layout}}) =>
                                layout.width > 0 &&
                                setLayouts(known => ({...known, [option.value]: layout}))
                            }
                            style={styles.tab}>
                            <Text
                                bold={selected}
                                color={selected ? 'heading' : 'secondary'}
                                style={styles.label}>
                                {option.label}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
            {active && <Underline centre={active.x + active.width / 2} />}
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    scroller: {flexGrow: 0, flexShrink: 0},
    grow: {flexGrow: 1},
    tabs: {flexGrow: 1, flexDirection: 'row'},
    tab: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
    },
    label: {fontSize: 15},
    bar: {
        position: 'absolute',
        left: 0,
        bottom: 3,
        width: BAR_WIDTH,
        height: 4,
        borderRadius: 2,
        backgroundColor: colors.band,
    },
});
