import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, TextInput, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, spacing, TOUCH_TARGET} from '../../config/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const PAUSE_MS = 250;

interface Props {
    /** Also the label for screen readers. */
    placeholder: string;
    value: string;
    /** Called with the trimmed text once typing pauses. */
    onChange: (keyword: string) => void;
    /** On a white card or sheet the box is grey. */
    surface?: 'card' | 'page';
    style?: StyleProp<ViewStyle>;
}

export const SearchBox = ({placeholder, value, onChange, surface = 'page', style}: Props) => {
    const [text, setText] = useState(value);
    const [lastValue, setLastValue] = useState(value);
    if (value !== lastValue) {
        setLastValue(value);
        setText(value === text.trim() ? text : value);
    }

    const report = (typed: string) => typed.trim() !== value && onChange(typed.trim());
    const reportAfterPause = useEffectEvent(report);
    useEffect(() => {
        const timer = setTimeout(() => reportAfterPause(text), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [text]);

    const clear = () => {
        setText('');
        report('');
    };

    return (
        <View style={[styles.box, styles[surface], style]}>
            <Icon name="search" size={18} />
            <TextInput
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                placeholderTextColor={colors.secondary}
                value={text}
                onChangeText={setText}
                onSubmitEditing={() => report(text)}
                enterKeyHint="search"
                autoCorrect={false}
                maxLength={50}
                style={styles.input}
            />
            {text !== '' && (
                <IconButton icon="close" label="清除" color={colors.outline} onPress={clear} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.md + 2,
        borderRadius: TOUCH_TARGET / 2,
    },
    card: {backgroundColor: colors.page},
    page: {backgroundColor: colors.card},
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET,
        padding: 0,
        color: colors.heading,
        fontSize: 16,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});
