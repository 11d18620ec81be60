import {useRef} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import type {PagerProps} from './Pager';

const SWIPE_DISTANCE = 60;

const pointOf = ({nativeEvent}: GestureResponderEvent) => {
    const {pageX = 0, pageY = 0} = nativeEvent.changedTouches[0] ?? {};
    return {x: pageX, y: pageY};
};

/** Draws the open page alone, and turns it on a sideways swipe. */
export const Pager = ({count, index, onIndexChange, renderPage, style}: PagerProps) => {
    const start = useRef({x: 0, y: 0});

    const finishSwipe = (event: GestureResponderEvent) => {
        const {x, y} = pointOf(event);
        const [across, down] = [x - start.current.x, y - start.current.y];
        const next = index - Math.sign(across);
        const swiped = Math.abs(across) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(down));
        if (swiped && next >= 0 && next < count) {
            onIndexChange(next);
        }
    };

    return (
        <View
            key={index}
            style={style ?? styles.fill}
            onTouchStart={event => {
                start.current = pointOf(event);
            }}
            onTouchEnd={finishSwipe}>
            {renderPage(index)}
        </View>
    );
};

const styles = StyleSheet.create({fill: {flex: 1}});
