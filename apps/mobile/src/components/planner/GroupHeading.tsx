import type {ResultView} from '@college-advisor/contract/prediction';
import {StyleSheet, View} from 'react-native';
import {colors, spacing, tierColors} from '../../config/theme';
import {Text} from '../shared/Text';
import {countText, GROUP_NAMES, GROUP_RANGES, hitRateText, type Group} from './groups';

/** The grey tier's own fill would vanish into the page. */
const PLAIN = {...tierColors.unlikely, fill: colors.card};

export const GroupHeading = ({group, total, hitRate, view}: Group & {view: ResultView}) => {
    const {marker, fill, text} =
        group === 'unrated' || group === 'unlikely' ? PLAIN : tierColors[group];
    const ink = {color: text};
    return (
        <View style={[styles.heading, {backgroundColor: fill}]}>
            <View style={styles.line}>
                <View style={[styles.marker, {backgroundColor: marker}]} />
                <Text role="heading" aria-level={2} variant="section" style={ink}>
                    {GROUP_NAMES[group]}
                </Text>
                <Text variant="caption" style={[styles.range, ink]}>
                    {GROUP_RANGES[group]}
                </Text>
                <Text bold style={ink}>
                    {countText(total, view)}
                </Text>
            </View>
            {hitRate && <Text variant="caption">{hitRateText(hitRate)}</Text>}
        </View>
    );
};

const styles = StyleSheet.create({
    heading: {gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    marker: {width: 4, height: 18, borderRadius: 2},
    range: {flex: 1},
});
