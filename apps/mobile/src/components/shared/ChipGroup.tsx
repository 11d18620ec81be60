import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {Chip} from './Chip';
import {Field, type FieldProps} from './Field';
import type {Option} from './options';

interface RowProps {
    /** One line that scrolls sideways, instead of wrapping. */
    scroll?: boolean;
}

export const ChipRow = ({scroll, children}: PropsWithChildren<RowProps>) =>
    scroll ? (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.line}>
            {children}
        </ScrollView>
    ) : (
        <View style={styles.wrapped}>{children}</View>
    );

interface GroupProps<Value> extends FieldProps, RowProps {
    options: readonly Option<Value>[];
    surface?: 'card' | 'page';
}

/** Chips of which one is chosen. */
export const ChipChoice = <Value extends string | number>({
    options,
    value,
    onChange,
    scroll,
    surface,
    ...field
}: GroupProps<Value> & {value: Value | null | undefined; onChange: (value: Value) => void}) => (
    <Field {...field} role="radiogroup">
        <ChipRow scroll={scroll}>
            {options.map(option => (
                <Chip
                    key={option.value}
                    role="radio"
                    label={option.label}
                    surface={surface}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ChipRow>
    </Field>
);

/** Chips of which any number are chosen. */
export const ChipMultiChoice = <Value extends string | number>({
    options,
    value: chosen = [],
    onChange,
    scroll,
    surface,
    ...field
}: GroupProps<Value> & {
    value: readonly Value[] | undefined;
    onChange: (value: Value[]) => void;
}) => (
    <Field {...field} role="group">
        <ChipRow scroll={scroll}>
            {options.map(({value, label}) => {
                const selected = chosen.includes(value);
                const toggled = selected
                    ? chosen.filter(other => other !== value)
                    : [...chosen, value];
                return (
                    <Chip
                        key={value}
                        label={label}
                        surface={surface}
                        selected={selected}
                        onPress={() => onChange(toggled)}
                    />
                );
            })}
        </ChipRow>
    </Field>
);

const styles = StyleSheet.create({
    scroller: {flexGrow: 0, flexShrink: 0},
    line: {gap: spacing.sm},
    wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
