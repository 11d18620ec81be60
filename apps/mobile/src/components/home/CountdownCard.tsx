import {StyleSheet, View} from 'react-native';
import {useAccount, useAppNavigation, useProfile} from '../../app/hooks';
import {useToday} from '../../app/use-today';
import {colors, radii, spacing} from '../../config/theme';
import {describeDay} from '../../utils/china-day';
import {countdownOn, type Countdown} from '../../utils/exam-countdown';
import {Icon} from '../shared/Icon';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';

const wordsFor = (countdown: Countdown, year: number) => {
    switch (countdown.phase) {
        case 'before':
            return {lead: `距 ${year} 年高考还有`, figure: countdown.daysLeft, tail: '天'};
        case 'during':
            return {lead: `${year} 年高考进行中`, figure: `第 ${countdown.dayNumber}`, tail: '天'};
        case 'after':
            return {lead: `${year} 年高考已结束`, tail: '出分后，记得填写实际位次'};
    }
};

export const CountdownCard = () => {
    const navigation = useAppNavigation();
    const today = useToday();
    const {examYear} = useAccount();
    const {lead, figure, tail} = wordsFor(
        countdownOn(today, examYear, useProfile().province),
        examYear,
    );

    return (
        <Touchable
            aria-label={`${[lead, figure, tail].filter(Boolean).join(' ')}，打开日历`}
            onPress={() => navigation.navigate('Calendar')}
            style={styles.card}>
            <View style={styles.words}>
                <Text color="secondary">{lead}</Text>
                <View style={styles.figure}>
                    {figure !== undefined && (
                        <Text variant="display" color="accent" maxFontSizeMultiplier={1.3}>
                            {figure}
                        </Text>
                    )}
                    <Text variant="rowTitle" style={styles.tail}>
                        {tail}
                    </Text>
                </View>
            </View>
            <View style={styles.calendar}>
                <Icon name="calendar" size={28} color={colors.accent} fill={colors.accentTint} />
                <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
                    {describeDay(today)}
                </Text>
                <Text variant="caption" color="accent" bold>
                    查看日历
                </Text>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    words: {flex: 1, paddingLeft: spacing.xs},
    figure: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs},
    tail: {flexShrink: 1},
    calendar: {
        alignItems: 'center',
        paddingLeft: spacing.lg,
        borderLeftWidth: 1,
        borderLeftColor: colors.divider,
    },
});
