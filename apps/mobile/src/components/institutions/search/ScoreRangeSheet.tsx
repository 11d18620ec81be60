import {extraFiltersSchema, orderedScoreRange} from '@college-advisor/contract/institution-search';
import {StyleSheet, View} from 'react-native';
import {useProfile} from '../../../app/hooks';
import {spacing} from '../../../config/theme';
import {cohortName} from '../../../utils/cohort-name';
import {numberText, parseNumber} from '../../../utils/typed-number';
import {Button} from '../../shared/Button';
import {Sheet} from '../../shared/Sheet';
import {Text} from '../../shared/Text';
import {NumberField} from '../../shared/TextField';
import {useForm} from '../../shared/use-form';
import type {ExtraSheetProps} from './OptionSheets';

const schema = extraFiltersSchema.check(orderedScoreRange);

export const ScoreRangeSheet = ({value, onApply, onClose}: ExtraSheetProps) => {
    const cohort = cohortName(useProfile());
    const form = useForm({
        initialValues: {minScore: numberText(value.minScore), maxScore: numberText(value.maxScore)},
        schema,
        toInput: typed => ({
            minScore: parseNumber(typed.minScore) ?? undefined,
            maxScore: parseNumber(typed.maxScore) ?? undefined,
        }),
        onSubmit: ({minScore, maxScore}) => onApply({minScore, maxScore}),
    });
    return (
        <Sheet
            visible
            title="按分数段找"
            onClose={onClose}
            footer={<Button label="确定" onPress={form.submitForm} />}>
            <View style={styles.fields}>
                <NumberField
                    label="最低分"
                    placeholder="不限"
                    style={styles.field}
                    {...form.field('minScore')}
                />
                <NumberField
                    label="最高分"
                    placeholder="不限"
                    style={styles.field}
                    {...form.field('maxScore')}
                />
            </View>
            <Text color="secondary">
                按院校最近一年在{cohort}
                的最低分查找，没有录取记录的院校不会列出。每年试题难度不同，判断能否考上请用“智能填报”。
            </Text>
        </Sheet>
    );
};

const styles = StyleSheet.create({
    fields: {flexDirection: 'row', gap: spacing.md},
    field: {flex: 1},
});
