import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';

/** Buttons side by side, each as wide as the next. */
export const ButtonRow = ({children}: PropsWithChildren) => (
    <View style={styles.row}>
        {Children.map(children, button => button && <View style={styles.share}>{button}</View>)}
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    share: {flex: 1},
});
