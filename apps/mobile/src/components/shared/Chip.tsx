import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/icons';
import {colors, radii, spacing} from '../../config/theme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props extends Action {
    /** Leave it out for a chip that is a plain button. */
    selected?: boolean;
    role?: 'button' | 'radio' | 'checkbox';
    icon?: IconName;
    /** On the grey page or the coral band an idle chip is white. */
    surface?: 'card' | 'page';
    accessibilityLabel?: string;
}

export const Chip = ({label, onPress, selected, icon, surface = 'card', ...props}: Props) => {
    const role = props.role ?? (selected === undefined ? 'button' : 'checkbox');
    const ink = selected ? 'card' : 'text';
    return (
        <Touchable
            role={role}
            aria-label={props.accessibilityLabel ?? label}
            aria-checked={role === 'button' ? undefined : Boolean(selected)}
            onPress={() => onPress()}
            style={styles.target}>
            <View style={[styles.chip, styles[surface], selected && styles.selected]}>
                <Text color={ink} bold={selected} style={styles.label}>
                    {label}
                </Text>
                {icon && <Icon name={icon} size={15} color={colors[ink]} />}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: {justifyContent: 'center', paddingVertical: spacing.xs, maxWidth: '100%'},
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md + 1,
        paddingVertical: 6,
        borderRadius: radii.chip,
    },
    label: {flexShrink: 1},
    card: {backgroundColor: colors.page},
    page: {backgroundColor: colors.card},
    selected: {backgroundColor: colors.accent},
});
