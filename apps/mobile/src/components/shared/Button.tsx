import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {IconName} from '../../assets/icons';
import {colors, radii, spacing} from '../../config/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LOOKS = {
    primary: {ink: 'card', fill: colors.accent},
    secondary: {ink: 'accent', fill: colors.accentTint},
    text: {ink: 'accent', fill: 'transparent'},
    danger: {ink: 'danger', fill: colors.dangerTint},
} as const;

export interface Action {
    label: string;
    onPress: () => void;
}

interface Props extends Action {
    variant?: keyof typeof LOOKS;
    icon?: IconName;
    /** A pill with smaller text, for use inside rows and cards. */
    compact?: boolean;
    loading?: boolean;
    disabled?: boolean;
    /** For screen readers, where the label alone is ambiguous. */
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export const Button = ({label, variant = 'primary', icon, compact, loading, ...props}: Props) => {
    const {ink, fill} = LOOKS[variant];
    return (
        <Touchable
            aria-label={props.accessibilityLabel ?? label}
            aria-busy={loading}
            disabled={props.disabled || loading}
            onPress={() => props.onPress()}
            style={[
                styles.button,
                compact && styles.compact,
                {backgroundColor: fill},
                props.style,
            ]}>
            {loading && <ActivityIndicator aria-hidden color={colors[ink]} />}
            {icon && !loading && <Icon name={icon} size={18} color={colors[ink]} />}
            <Text variant={compact ? 'body' : 'rowTitle'} bold color={ink} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs + 2,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.button,
    },
    compact: {borderRadius: 22, paddingHorizontal: spacing.md + 2},
    label: {flexShrink: 1, textAlign: 'center'},
});
