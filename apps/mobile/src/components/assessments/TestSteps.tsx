import {TEST_NAMES, type TestAnswer} from '@college-advisor/contract/assessment';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TestDraft} from '../../app/slices/testDrafts';
import {colors, spacing} from '../../config/theme';
import {Bar} from '../shared/Bar';
import {Button} from '../shared/Button';
import {Card} from '../shared/Card';
import {Screen} from '../shared/Screen';
import {Text} from '../shared/Text';
import {QuestionCard} from './QuestionCard';

interface Props {
    draft: TestDraft;
    onAnswer: (answer: TestAnswer) => void;
    /** Shown in place of a question after the last one. */
    ending: ReactNode;
    notice: ReactNode;
}

const progressText = ({items, selfRatingItems, answers}: TestDraft, step: number) => {
    if (step < items.length) {
        return `第 ${step + 1} / ${items.length} 题`;
    }
    return step < answers.length
        ? `能力自评 ${step - items.length + 1} / ${selfRatingItems.length}`
        : '答题结束';
};

export const TestSteps = ({draft, onAnswer, ending, notice}: Props) => {
    const {items, selfRatingItems, selfRatingsRequired, answers} = draft;
    const end = answers.length;
    const firstOpen = answers.includes(null) ? answers.indexOf(null) : end;
    const [step, setStep] = useState(firstOpen);
    const item = [...items, ...selfRatingItems][step];
    const skippable = item && step >= items.length && !selfRatingsRequired && firstOpen < end;

    const progress = (
        <Card>
            <Text bold>{progressText(draft, step)}</Text>
            <Bar value={step / end} color={colors.accent} trackColor={colors.accentTint} />
        </Card>
    );
    const footer = (
        <View style={styles.moves}>
            <Button
                variant="secondary"
                label="上一题"
                disabled={step === 0}
                onPress={() => setStep(Math.min(step - 1, firstOpen))}
                style={styles.move}
            />
            <Button
                variant="secondary"
                label="下一题"
                disabled={step >= firstOpen}
                onPress={() => setStep(step + 1)}
                style={styles.move}
            />
        </View>
    );
    const choose = (answer: number) => {
        onAnswer({index: step, answer});
        setStep(step + 1);
    };

    return (
        <Screen title={TEST_NAMES[draft.test]} summary={progress} footer={footer}>
            {item ? <QuestionCard item={item} chosen={answers[step]} onChoose={choose} /> : ending}
            {skippable && (
                <Button
                    variant="text"
                    label="跳过自评，只按兴趣题计分"
                    onPress={() => setStep(end)}
                />
            )}
            {step === 0 && (
                <Text variant="caption" color="secondary" align="center">
                    没有对错，按平时的样子选。中途退出，下次可以接着答。
                </Text>
            )}
            {notice}
        </Screen>
    );
};

const styles = StyleSheet.create({
    moves: {flexDirection: 'row', gap: spacing.md},
    move: {flex: 1},
});
