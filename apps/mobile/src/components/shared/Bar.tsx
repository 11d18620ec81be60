import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../../config/theme';

interface Props {
    /** From 0 to 1. Print the figure beside the bar, which screen readers skip. */
    value: number;
    color?: string;
    trackColor?: string;
    style?: StyleProp<ViewStyle>;
}

export const Bar = ({value, color = colors.blue, trackColor = colors.blueTint, style}: Props) => (
    <View aria-hidden style={[styles.track, {backgroundColor: trackColor}, style]}>
        <View style={[styles.fill, {width: `${100 * value}%`, backgroundColor: color}]} />
    </View>
);

const styles = StyleSheet.create({
    track: {height: 8, borderRadius: 4, overflow: 'hidden'},
    fill: {height: 8, borderRadius: 4},
});
