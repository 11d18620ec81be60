import {StyleSheet} from 'react-native';
import {spacing} from '../../config/theme';
import type {Action} from '../shared/Button';
import {Icon} from '../shared/Icon';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';

/** A quiet link beside a card's title. */
export const CardLink = ({
    label,
    accessibilityLabel,
    onPress,
}: Action & {accessibilityLabel: string}) => (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
        <Text color="secondary">{label}</Text>
        <Icon name="chevronRight" size={18} />
    </Touchable>
);

const styles = StyleSheet.create({
    link: {flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm},
});
