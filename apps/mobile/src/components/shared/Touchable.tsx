import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../../config/theme';

interface Props extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed: large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({style, disabled, ...props}: Props) => (
    <Pressable
        role="button"
        disabled={disabled}
        {...props}
        style={({pressed}) => [
            styles.target,
            style,
            pressed && styles.pressed,
            disabled && styles.disabled,
        ]}
    />
);

const styles = StyleSheet.create({
    target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
    pressed: {opacity: 0.6},
    disabled: {opacity: 0.45},
});
