import {TIER_NAMES, type Tier} from '@college-advisor/contract/enums';
import {BADGE_NAMES, BADGES, type Badge} from '@college-advisor/contract/institution-traits';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, tierColors, tones, type Tone} from '../../config/theme';
import {Text} from './Text';

const Pill = ({label, text, fill}: {label: string; text: string; fill: string}) => (
    <Text variant="caption" bold style={[styles.tag, {color: text, backgroundColor: fill}]}>
        {label}
    </Text>
);

export const Tag = ({label, tone = 'grey'}: {label: string; tone?: Tone}) => (
    <Pill label={label} {...tones[tone]} />
);

export const TierTag = ({tier}: {tier: Tier}) => (
    <Pill label={TIER_NAMES[tier]} {...tierColors[tier]} />
);

export const TagRow = ({children}: PropsWithChildren) => <View style={styles.row}>{children}</View>;

/** These two usually mean much higher fees, so they stand out and are never cut off. */
const COSTLY: readonly Badge[] = ['private', 'jointVenture'];

/** An institution's badges in their usual order, followed by any further tags. */
export const BadgeTags = ({
    badges,
    max = BADGES.length,
    children,
}: PropsWithChildren<{badges: readonly Badge[]; max?: number}>) => {
    const shown = BADGES.filter(badge => badges.includes(badge)).filter(
        (badge, index) => index < max || COSTLY.includes(badge),
    );
    return shown.length > 0 || children ? (
        <TagRow>
            {shown.map(badge => (
                <Tag
                    key={badge}
                    label={BADGE_NAMES[badge]}
                    tone={COSTLY.includes(badge) ? 'amber' : 'blue'}
                />
            ))}
            {children}
        </TagRow>
    ) : null;
};

const styles = StyleSheet.create({
    tag: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        overflow: 'hidden',
        paddingHorizontal: 7,
        paddingVertical: 1,
        borderRadius: 10,
        borderBottomLeftRadius: 0,
    },
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
