import type {DisciplineGrade} from '@college-advisor/contract/grades';
import {StyleSheet} from 'react-native';
import {radii, spacing, tones, type Tone} from '../../../config/theme';
import {Tag} from '../Tag';
import {Text} from '../Text';

const LETTER_TONES: Partial<Record<string, Tone>> = {A: 'accent', B: 'blue'};

export const gradeTone = (grade: string): Tone => LETTER_TONES[grade.charAt(0)] ?? 'grey';

/** The discipline is named, because it is often not the program beside it. */
export const GradeTag = ({grade}: {grade: Pick<DisciplineGrade, 'discipline' | 'grade'>}) => (
    <Tag label={`${grade.discipline} ${grade.grade}`} tone={gradeTone(grade.grade)} />
);

/** A grade alone, at the head of a row. */
export const GradeMark = ({grade}: {grade: string}) => {
    const {text, fill} = tones[gradeTone(grade)];
    return (
        <Text
            variant="rowTitle"
            align="center"
            style={[styles.mark, {color: text, backgroundColor: fill}]}>
            {grade}
        </Text>
    );
};

const styles = StyleSheet.create({
    mark: {minWidth: 38, padding: spacing.xs, borderRadius: radii.cell, overflow: 'hidden'},
});
