import {TIER_NAMES} from '@college-advisor/contract/enums';
import type {Prediction, ResultView} from '@college-advisor/contract/prediction';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/hooks';
import {radii, spacing, tierColors} from '../../config/theme';
import {formatNumber} from '../../utils/format';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';
import {countText} from './groups';

/** Every tier's count at a glance; each opens its tier. */
export const TierStrip = ({tiers, view}: Pick<Prediction, 'tiers'> & {view: ResultView}) => {
    const navigation = useAppNavigation();
    return (
        <View style={styles.strip}>
            {tiers
                .filter(({tier}) => tier !== 'unlikely')
                .map(({tier, total}) => {
                    const {fill, text} = tierColors[tier];
                    return (
                        <Touchable
                            key={tier}
                            aria-label={`${TIER_NAMES[tier]} ${countText(total, view)}`}
                            onPress={() => navigation.navigate('Tier', {group: tier})}
                            style={[styles.cell, {backgroundColor: fill}]}>
                            <Text bold style={{color: text}}>
                                {formatNumber(total)}
                            </Text>
                            <Text variant="caption" style={{color: text}}>
                                {TIER_NAMES[tier]}
                            </Text>
                        </Touchable>
                    );
                })}
        </View>
    );
};

const styles = StyleSheet.create({
    strip: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
    cell: {flexGrow: 1, alignItems: 'center', padding: spacing.xs, borderRadius: radii.cell},
});
