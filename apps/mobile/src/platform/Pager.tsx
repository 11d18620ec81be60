import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
    count: number;
    index: number;
    onIndexChange: (index: number) => void;
    /** Called for the open page and, on a phone, its two neighbours. */
    renderPage: (index: number) => ReactNode;
    /** The pager fills its parent unless this gives it a height. */
    style?: StyleProp<ViewStyle>;
}

/** Pages that are swiped sideways. */
export const Pager = ({count, index, onIndexChange, renderPage, style}: PagerProps) => {
    const pager = useRef<PagerView>(null);
    const shown = useRef(index);

    useEffect(() => {
        if (shown.current !== index) {
            shown.current = index;
            pager.current?.setPageWithoutAnimation(index);
        }
    }, [index]);

    return (
        <PagerView
            ref={pager}
            initialPage={index}
            style={style ?? styles.fill}
            onPageSelected={({nativeEvent: {position}}) => {
                if (position !== shown.current) {
                    shown.current = position;
                    onIndexChange(position);
                }
            }}>
            {Array.from({length: count}, (_, page) => (
                <View key={page} collapsable={false} aria-hidden={page !== index}>
                    {Math.abs(page - index) <= 1 && renderPage(page)}
                </View>
            ))}
        </PagerView>
    );
};

const styles = StyleSheet.create({fill: {flex: 1}});
