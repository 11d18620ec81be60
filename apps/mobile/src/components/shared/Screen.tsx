import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../config/theme';
import {Header, useIsTab, type HeaderProps} from './Header';
import {usePullToRefresh} from './use-pull-to-refresh';

interface Props extends HeaderProps {
    /** Fixed inside the band, under the title: a search box or a row of chips. */
    headerContent?: ReactNode;
    /** A card that overlaps the band's lower edge, and scrolls with the content. */
    summary?: ReactNode;
    /** Continues the band above the summary, and scrolls away with it. */
    aboveSummary?: ReactNode;
    /** Set when a list of the screen's own begins with `BandOverlap`. */
    overlapped?: boolean;
    /** False when the content scrolls by itself; it then fills the page without padding. */
    scroll?: boolean;
    /** Fixed at the bottom, above the keyboard: the main action. */
    footer?: ReactNode;
    onRefresh?: () => unknown;
}

/** The band's lower edge with a card across it. A list puts this first in its own header. */
export const BandOverlap = ({children}: PropsWithChildren) => (
    <View style={styles.overlap}>
        <View style={styles.bandEdge} />
        {children}
    </View>
);

export const Screen = ({
    headerContent,
    summary,
    aboveSummary,
    scroll = true,
    footer,
    onRefresh,
    overlapped = Boolean(summary),
    children,
    ...header
}: PropsWithChildren<Props>) => {
    const insets = useSafeAreaInsets();
    const bottom = useIsTab() ? 0 : insets.bottom;
    const clearOfHomeBar = {marginBottom: footer ? 0 : bottom};
    const refresh = usePullToRefresh(onRefresh);
    const top = summary ? <BandOverlap>{summary}</BandOverlap> : null;

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={header.variant === 'reading' ? styles.readingPage : styles.page}>
            <Header {...header} rounded={!overlapped}>
                {headerContent}
            </Header>
            {scroll ? (
                <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    refreshControl={refresh && <RefreshControl {...refresh} />}>
                    {aboveSummary}
                    {top}
                    <View
                        style={[
                            styles.content,
                            Boolean(summary) && styles.underSummary,
                            clearOfHomeBar,
                        ]}>
                        {children}
                    </View>
                </ScrollView>
            ) : (
                <View style={[styles.fill, clearOfHomeBar]}>
                    {top}
                    {children}
                </View>
            )}
            {footer ? (
                <View style={[styles.footer, {paddingBottom: spacing.md + bottom}]}>{footer}</View>
            ) : null}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    page: {flex: 1, backgroundColor: colors.page},
    readingPage: {flex: 1, backgroundColor: colors.card},
    fill: {flex: 1},
    content: {padding: spacing.lg, gap: spacing.md},
    underSummary: {paddingTop: spacing.md},
    overlap: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
    bandEdge: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: 2 * radii.card,
        backgroundColor: colors.band,
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
    footer: {
        gap: spacing.sm,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.card,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
    },
});
