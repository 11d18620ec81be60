import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {startTransition, useDeferredValue, useLayoutEffect, useRef} from 'react';
import {Platform, ScrollView, type ScrollViewProps} from 'react-native';

/** The phones' default. A browser's is twice that, which holds up the first rows. */
const DRAW_DISTANCE = 250;
const KEEP_OFFSET = {disabled: true};
/** By default the first screenful is drawn and laid out two rows at a time. */
const ALL_IN_VIEW = {initialDrawBatchSize: 20};

/**
 * A browser renders a new row and lays it out on the thread that takes touches. In a transition
 * those are several short tasks and not one long one. Without a throttle, the web's ScrollView
 * reports only the start and the end of a scroll.
 */
const YieldingScroller = ({onScroll, ...props}: ScrollViewProps) => (
    <ScrollView
        {...props}
        scrollEventThrottle={1}
        onScroll={event => startTransition(() => onScroll?.(event))}
    />
);

/** A list that draws only the rows in and near view. It stays where it is when its rows change. */
export const VirtualList = <Item,>(props: FlashListProps<Item>) => {
    const list = useRef<FlashListRef<Item>>(null);
    const empty = !props.data?.length;
    // After a change of filter, the rows in view come first, counted without the old rows' heights.
    const refilling = useDeferredValue(empty);
    useLayoutEffect(() => {
        if (empty) {
            list.current?.clearLayoutCacheOnUpdate();
        }
    }, [empty]);
    return (
        <FlashList
            ref={list}
            drawDistance={refilling ? 0 : DRAW_DISTANCE}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={KEEP_OFFSET}
            overrideProps={ALL_IN_VIEW}
            renderScrollComponent={Platform.OS === 'web' ? YieldingScroller : undefined}
            {...props}
        />
    );
};
