import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../config/theme';

interface Props {
    first?: boolean;
    last?: boolean;
}

/** One item of a virtualised list whose items are drawn as parts of white cards. */
export const CardSlice = ({first, last, children}: PropsWithChildren<Props>) => (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>{children}</View>
);

const styles = StyleSheet.create({
    slice: {marginHorizontal: spacing.lg, backgroundColor: colors.card, overflow: 'hidden'},
    first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
    last: {
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
        marginBottom: spacing.md,
    },
});
