import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {colors, typography} from '../../config/theme';

interface Props extends TextProps {
    variant?: keyof typeof typography;
    color?: keyof typeof colors;
    bold?: boolean;
    align?: 'center' | 'right';
}

const HEADINGS = ['title', 'section', 'rowTitle'];

export const Text = ({variant = 'body', color, bold, align, style, ...props}: Props) => (
    <NativeText
        {...props}
        style={[
            variants[variant],
            inks[color ?? (HEADINGS.includes(variant) ? 'heading' : 'text')],
            bold && styles.bold,
            align && styles[align],
            style,
        ]}
    />
);

const variants = StyleSheet.create({...typography});

const inks = StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, {color}])),
);

const styles = StyleSheet.create({
    bold: {fontWeight: '600'},
    center: {textAlign: 'center'},
    right: {textAlign: 'right'},
});
