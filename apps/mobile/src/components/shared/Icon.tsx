import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {ICONS, type IconName} from '../../assets/icons';
import {colors} from '../../config/theme';

interface Props {
    name: IconName;
    size?: number;
    color?: string;
    fill?: string;
}

/** Decoration only: whatever holds it carries the label. */
export const Icon = ({name, size = 22, color = colors.outline, fill = 'none'}: Props) => {
    const [shape, strokes] = ICONS[name];
    return (
        <Svg
            aria-hidden
            style={styles.icon}
            width={size}
            height={size}
            viewBox="0 0 24 24"
            stroke={color}
            strokeWidth={1.7}
            strokeLinecap="round"
            strokeLinejoin="round">
            {shape !== '' && <Path d={shape} fill={fill} />}
            {strokes !== '' && <Path d={strokes} fill="none" />}
        </Svg>
    );
};

const styles = StyleSheet.create({icon: {flexShrink: 0}});
