import {format, parseISO} from 'date-fns';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useToday} from '../../app/use-today';
import {spacing} from '../../config/theme';
import {Pager} from '../../platform/Pager';
import {WEEKDAY_NAMES, type Day} from '../../utils/china-day';
import {Card} from '../shared/Card';
import {Screen} from '../shared/Screen';
import {Text} from '../shared/Text';
import {monthsBetween, shiftMonth, WEEKS_IN_GRID} from './almanac';
import {DayView} from './DayView';
import {GRID_FONT_SCALE, MonthGrid} from './MonthGrid';
import {Stepper} from './Stepper';

const MONTHS_EACH_WAY = 60;
const MONTH_COUNT = 2 * MONTHS_EACH_WAY + 1;
const WEEK_HEIGHT = 48;
const FROM_MONDAY = [...WEEKDAY_NAMES.slice(1), WEEKDAY_NAMES[0]];

export const CalendarScreen = () => {
    const today = useToday();
    const [selected, setSelected] = useState(today);
    const [firstMonth] = useState(() => shiftMonth(`${today.slice(0, 7)}-01`, -MONTHS_EACH_WAY));
    const page = monthsBetween(firstMonth, selected);
    const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), GRID_FONT_SCALE);

    const select = (day: Day) => {
        const target = monthsBetween(firstMonth, day);
        if (target >= 0 && target < MONTH_COUNT) {
            setSelected(day);
        }
    };
    const turnMonths = (months: number) => select(shiftMonth(selected, months));

    const monthCard = (
        <Card flush style={styles.month}>
            <Stepper
                title={format(parseISO(selected), 'yyyy年M月')}
                labels={['上个月', '下个月']}
                onStep={turnMonths}
            />
            <View aria-hidden style={styles.weekdays}>
                {FROM_MONDAY.map(name => (
                    <Text
                        key={name}
                        variant="caption"
                        color="secondary"
                        align="center"
                        style={styles.weekday}>
                        {name}
                    </Text>
                ))}
            </View>
            <Pager
                count={MONTH_COUNT}
                index={page}
                onIndexChange={next => turnMonths(next - page)}
                style={{height: WEEKS_IN_GRID * WEEK_HEIGHT * scale}}
                renderPage={index => (
                    <MonthGrid
                        month={shiftMonth(firstMonth, index)}
                        today={today}
                        selected={selected}
                        onSelect={select}
                    />
                )}
            />
        </Card>
    );

    return (
        <Screen
            title="日历"
            action={selected === today ? undefined : {label: '今天', onPress: () => select(today)}}
            summary={monthCard}>
            <DayView day={selected} onChange={select} />
            <Text variant="caption" color="secondary" align="center">
                高考日期按往年惯例标注，以本省考试院的通知为准。
            </Text>
        </Screen>
    );
};

const styles = StyleSheet.create({
    month: {padding: spacing.xs, paddingBottom: spacing.sm},
    weekdays: {flexDirection: 'row', paddingBottom: spacing.xs},
    weekday: {flex: 1},
});
