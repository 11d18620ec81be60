import {StyleSheet, View} from 'react-native';
import {useAccount, useProfile} from '../../app/hooks';
import {spacing} from '../../config/theme';
import {describeDay, shiftDay, type Day} from '../../utils/china-day';
import {countdownOn} from '../../utils/exam-countdown';
import {Card} from '../shared/Card';
import {Tag, TagRow} from '../shared/Tag';
import {Text} from '../shared/Text';
import {almanacOf} from './almanac';
import {Stepper} from './Stepper';

const Facts = ({facts}: {facts: [label: string, value: string][]}) => (
    <View style={styles.facts}>
        {facts.map(([label, value]) => (
            <View key={label} accessible style={styles.fact}>
                <Text variant="rowTitle" align="center">
                    {value}
                </Text>
                <Text variant="caption" color="secondary" align="center">
                    {label}
                </Text>
            </View>
        ))}
    </View>
);

export const DayView = ({day, onChange}: {day: Day; onChange: (day: Day) => void}) => {
    const {examYear} = useAccount();
    const countdown = countdownOn(day, examYear, useProfile().province);
    const {lunarDate, occasions, animal, starSign, season, elements} = almanacOf(day);

    return (
        <Card style={styles.card}>
            <View style={styles.head}>
                <Stepper
                    title={describeDay(day)}
                    labels={['前一天', '后一天']}
                    onStep={step => onChange(shiftDay(day, step))}
                />
                <Text variant="figure" color="accent" align="center">
                    农历{lunarDate}
                </Text>
                <View style={styles.tags}>
                    <TagRow>
                        {occasions.map(name => (
                            <Tag key={name} label={name} tone="accent" />
                        ))}
                        {countdown.phase === 'before' && (
                            <Tag
                                label={`距 ${examYear} 年高考 ${countdown.daysLeft} 天`}
                                tone="blue"
                            />
                        )}
                        {countdown.phase === 'during' && (
                            <Tag label={`高考第 ${countdown.dayNumber} 天`} tone="blue" />
                        )}
                    </TagRow>
                </View>
            </View>
            <Facts
                facts={[
                    ['生肖', animal],
                    ['星座', starSign],
                    ['季节', season],
                ]}
            />
            <Facts facts={elements.map(({pillar, element}) => [`${pillar}五行`, element])} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
    head: {gap: spacing.xs},
    tags: {alignItems: 'center'},
    facts: {flexDirection: 'row'},
    fact: {flex: 1},
});
