import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useProfile} from '../../app/hooks';
import {colors, radii} from '../../config/theme';
import {describeDay, type Day} from '../../utils/china-day';
import {countdownOn} from '../../utils/exam-countdown';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';
import {gridNoteOf, weeksOf} from './almanac';

/** Seven columns leave no room for larger text; the day view below scales without limit. */
export const GRID_FONT_SCALE = 1.2;

const EXAM_NOTE = {text: '高考', special: true};

interface Props {
    /** The first day of the month. */
    month: Day;
    today: Day;
    selected: Day;
    onSelect: (day: Day) => void;
}

export const MonthGrid = ({month, today, selected, onSelect}: Props) => {
    const {province} = useProfile();
    const weeks = useMemo(() => {
        const isExamDay = (day: Day) =>
            countdownOn(day, Number(day.slice(0, 4)), province).phase === 'during';
        return weeksOf(month).map(week =>
            week.map(day => ({day, note: isExamDay(day) ? EXAM_NOTE : gridNoteOf(day)})),
        );
    }, [month, province]);

    return weeks.map((week, row) => (
        <View key={row} style={styles.week}>
            {week.map(({day, note}) => {
                const chosen = day === selected;
                const inMonth = day.slice(0, 7) === month.slice(0, 7);
                const noteColor = note.special && inMonth ? 'accent' : 'secondary';
                const dateColor = inMonth ? 'heading' : 'secondary';
                return (
                    <Touchable
                        key={day}
                        role="radio"
                        aria-checked={chosen}
                        aria-label={`${day === today ? '今天 ' : ''}${describeDay(day)} ${note.text}`}
                        onPress={() => onSelect(day)}
                        style={[
                            styles.cell,
                            day === today && styles.today,
                            chosen && styles.chosen,
                        ]}>
                        <Text
                            variant={inMonth ? 'rowTitle' : 'body'}
                            color={chosen ? 'card' : dateColor}
                            maxFontSizeMultiplier={GRID_FONT_SCALE}>
                            {Number(day.slice(-2))}
                        </Text>
                        <Text
                            variant="caption"
                            color={chosen ? 'card' : noteColor}
                            numberOfLines={1}
                            maxFontSizeMultiplier={GRID_FONT_SCALE}>
                            {note.text}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    ));
};

const styles = StyleSheet.create({
    week: {flex: 1, flexDirection: 'row'},
    cell: {
        flex: 1,
        minWidth: 0,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.cell,
    },
    today: {backgroundColor: colors.accentTint},
    chosen: {backgroundColor: colors.accent},
});
