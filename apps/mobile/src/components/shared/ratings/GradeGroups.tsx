import {StyleSheet, View} from 'react-native';
import {spacing, TOUCH_TARGET} from '../../../config/theme';
import {Chip} from '../Chip';
import {ChipRow} from '../ChipGroup';
import {GradeMark} from './GradeTag';

interface Item {
    grade: string;
    label: string;
    onPress: () => void;
}

/** Disciplines or institutions beside their grade. They wrap, since a grade has no order inside. */
export const GradeGroups = ({items}: {items: readonly Item[]}) => (
    <View style={styles.groups}>
        {[...new Set(items.map(({grade}) => grade))].map(grade => (
            <View key={grade} style={styles.group}>
                <View style={styles.mark}>
                    <GradeMark grade={grade} />
                </View>
                <View style={styles.members}>
                    <ChipRow>
                        {items
                            .filter(item => item.grade === grade)
                            .map(({label, onPress}, index) => (
                                <Chip
                                    key={index}
                                    label={label}
                                    accessibilityLabel={`${label} ${grade}`}
                                    onPress={onPress}
                                />
                            ))}
                    </ChipRow>
                </View>
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    groups: {gap: spacing.sm},
    group: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
    mark: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
    members: {flex: 1},
});
