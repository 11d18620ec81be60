import type {NamedProgram} from '@college-advisor/contract/evaluation-report';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../config/theme';
import {Chip} from '../shared/Chip';
import {ChipRow} from '../shared/ChipGroup';
import {Field} from '../shared/Field';
import {Text} from '../shared/Text';

interface Props {
    programs: NamedProgram[];
    limit: number;
    onRemove: (program: NamedProgram) => void;
}

/** Always one line high, so that the list below does not move under a finger. */
export const ChosenPrograms = ({programs, limit, onRemove}: Props) => (
    <Field
        role="group"
        label={
            limit === 1 ? '专业（选 1 个）' : `专业（已选 ${programs.length} 个，最多 ${limit} 个）`
        }>
        <View style={styles.line}>
            {programs.length === 0 ? (
                <Text color="secondary">还没有选，请在下面勾选</Text>
            ) : (
                <ChipRow scroll>
                    {programs.map(program => (
                        <Chip
                            key={program.code}
                            icon="close"
                            label={program.name}
                            accessibilityLabel={`去掉${program.name}`}
                            onPress={() => onRemove(program)}
                        />
                    ))}
                </ChipRow>
            )}
        </View>
    </Field>
);

const styles = StyleSheet.create({line: {minHeight: TOUCH_TARGET, justifyContent: 'center'}});
