import type {TestItem} from '@college-advisor/contract/assessment';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../config/theme';
import {Card} from '../shared/Card';
import {Icon} from '../shared/Icon';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';

interface Props {
    item: TestItem;
    chosen: number | null | undefined;
    onChoose: (option: number) => void;
}

export const QuestionCard = ({item, chosen, onChoose}: Props) => {
    useEffect(() => AccessibilityInfo.announceForAccessibility(item.text), [item.text]);
    return (
        <Card>
            <Text role="heading" aria-level={2} variant="section" style={styles.question}>
                {item.text}
            </Text>
            <View role="radiogroup" aria-label="选项" style={styles.options}>
                {item.options.map((label, option) => (
                    <Touchable
                        key={option}
                        role="radio"
                        aria-checked={option === chosen}
                        onPress={() => onChoose(option)}
                        style={[styles.option, option === chosen && styles.chosen]}>
                        <Text
                            variant="reading"
                            color={option === chosen ? 'accent' : 'text'}
                            style={styles.label}>
                            {label}
                        </Text>
                        {option === chosen && <Icon name="check" size={20} color={colors.accent} />}
                    </Touchable>
                ))}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    // Room for three lines, so that the options stay under the thumb from item to item.
    question: {minHeight: 78},
    options: {gap: spacing.sm},
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.button,
        backgroundColor: colors.page,
    },
    chosen: {backgroundColor: colors.accentTint},
    label: {flex: 1},
});
