import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {useState, type PropsWithChildren} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {IconName} from '../../assets/icons';
import {TAB_LABELS} from '../../config/routes/root';
import {colors, radii, spacing, TOUCH_TARGET} from '../../config/theme';
import type {Action} from './Button';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface HeaderProps {
    title: string;
    /** `reading` is a white bar, for long text. */
    variant?: 'coral' | 'reading';
    /** At the right: an icon button where there is an icon, else a pill with the label. */
    action?: Action & {icon?: IconName};
}

export const useIsTab = () => useRoute().name in TAB_LABELS;

const HeaderAction = ({
    icon,
    ink,
    ...action
}: NonNullable<HeaderProps['action']> & {ink: string}) =>
    icon ? (
        <IconButton {...action} icon={icon} color={ink} />
    ) : (
        <Touchable onPress={() => action.onPress()} style={styles.pillTarget}>
            <Text bold color="card" maxFontSizeMultiplier={1.4} style={styles.pill}>
                {action.label}
            </Text>
        </Touchable>
    );

/** The title bar, and under it whatever else belongs in the band. */
export const Header = ({
    title,
    variant = 'coral',
    action,
    rounded,
    children,
}: PropsWithChildren<HeaderProps & {rounded: boolean}>) => {
    const navigation = useNavigation();
    const focused = useIsFocused();
    const canGoBack = !useIsTab() && navigation.canGoBack();
    const {top} = useSafeAreaInsets();
    // Both sides are as wide as the action, which keeps the title in the middle.
    const [sideWidth, setSideWidth] = useState(TOUCH_TARGET);
    const coral = variant === 'coral';
    const ink = coral ? 'card' : 'heading';

    return (
        <View style={[styles[variant], coral && rounded && styles.rounded, {paddingTop: top}]}>
            {focused && <StatusBar barStyle={coral ? 'light-content' : 'dark-content'} />}
            <View style={styles.bar}>
                <View style={[styles.start, {minWidth: TOUCH_TARGET, width: sideWidth}]}>
                    {canGoBack && (
                        <IconButton
                            icon="back"
                            label="返回"
                            color={colors[ink]}
                            onPress={navigation.goBack}
                        />
                    )}
                </View>
                <Text
                    role="heading"
                    variant="title"
                    color={ink}
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.4}
                    style={styles.title}>
                    {title}
                </Text>
                <View
                    style={styles.end}
                    onLayout={({nativeEvent}) => setSideWidth(nativeEvent.layout.width)}>
                    {action && <HeaderAction {...action} ink={colors[ink]} />}
                </View>
            </View>
            {children ? <View style={styles.extra}>{children}</View> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    coral: {backgroundColor: colors.band},
    reading: {
        backgroundColor: colors.card,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomColor: colors.divider,
    },
    rounded: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: TOUCH_TARGET + spacing.md,
        paddingHorizontal: spacing.sm,
    },
    start: {alignItems: 'flex-start'},
    end: {minWidth: TOUCH_TARGET, alignItems: 'flex-end'},
    title: {flex: 1, textAlign: 'center', fontSize: 19, lineHeight: 25, fontWeight: '700'},
    extra: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.sm},
    pillTarget: {justifyContent: 'center', marginRight: spacing.sm},
    pill: {
        overflow: 'hidden',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.chip,
        backgroundColor: colors.accent,
    },
});
