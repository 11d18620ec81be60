import {StyleSheet} from 'react-native';
import type {IconName} from '../../assets/icons';
import {colors} from '../../config/theme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface Props extends Action {
    icon: IconName;
    color?: string;
    fill?: string;
    disabled?: boolean;
}

export const IconButton = ({icon, label, onPress, color = colors.text, fill, disabled}: Props) => (
    <Touchable
        aria-label={label}
        onPress={() => onPress()}
        disabled={disabled}
        style={styles.button}>
        <Icon name={icon} size={24} color={color} fill={fill} />
    </Touchable>
);

const styles = StyleSheet.create({button: {alignItems: 'center', justifyContent: 'center'}});
