import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../config/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps {
    title: string;
    detail?: string;
    /** Before the words: a rank, a number or an icon. */
    left?: ReactNode;
    /** A key figure at the right, with its caption. */
    figure?: {value: string; caption?: string};
    /** At the right, and pressed with the row. It replaces the chevron. */
    right?: ReactNode;
    /** A button of its own beside the row. */
    accessory?: ReactNode;
    onPress?: () => void;
    accessibilityLabel?: string;
    /** Leaves out the hairline. */
    last?: boolean;
    testID?: string;
}

/** A white row. Its children, such as tags, go under the title and detail. */
export const ListRow = (props: PropsWithChildren<ListRowProps>) => {
    const {title, detail, left, figure, right, accessory, onPress, children} = props;
    const content = (
        <>
            {left}
            <View style={styles.words}>
                <Text variant="rowTitle">{title}</Text>
                {detail ? (
                    <Text variant="caption" color="secondary">
                        {detail}
                    </Text>
                ) : null}
                {children}
            </View>
            {figure && (
                <View style={styles.figure}>
                    <Text variant="section" color="accent">
                        {figure.value}
                    </Text>
                    {figure.caption ? (
                        <Text variant="caption" color="secondary" align="right">
                            {figure.caption}
                        </Text>
                    ) : null}
                </View>
            )}
            {right}
            {onPress && !figure && !right && !accessory && <Icon name="chevronRight" size={18} />}
        </>
    );

    return (
        <View testID={props.testID} style={styles.row}>
            {onPress ? (
                <Touchable
                    aria-label={props.accessibilityLabel}
                    onPress={() => onPress()}
                    style={styles.main}>
                    {content}
                </Touchable>
            ) : (
                <View style={styles.main}>{content}</View>
            )}
            {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
            {!props.last && <View style={styles.hairline} />}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card},
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: 52,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    words: {flex: 1, gap: spacing.xs},
    figure: {alignItems: 'flex-end', maxWidth: '40%'},
    accessory: {flexDirection: 'row', marginLeft: -spacing.sm, paddingRight: spacing.sm},
    hairline: {
        position: 'absolute',
        left: spacing.lg,
        right: spacing.lg,
        bottom: 0,
        height: 1,
        backgroundColor: colors.divider,
    },
});
