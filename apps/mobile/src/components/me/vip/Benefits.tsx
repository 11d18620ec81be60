import {MAX_FAMILY_MEMBERS} from '@college-advisor/contract/family';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../../config/theme';
import {Card} from '../../shared/Card';
import {Icon} from '../../shared/Icon';
import {Text} from '../../shared/Text';

const BENEFITS = [
    '按实际分数或位次推荐，查看每一档的全部结果',
    '评估志愿表，查看每所院校的录取分析',
    '各专业历年分数，院校对比',
    '不限次数修改预估成绩、做测评',
    `可与 ${MAX_FAMILY_MEMBERS} 位家人共享`,
];

export const Benefits = () => (
    <Card title="VIP 可以做什么">
        {BENEFITS.map(benefit => (
            <View key={benefit} style={styles.row}>
                <Icon name="check" size={20} color={colors.green} />
                <Text style={styles.words}>{benefit}</Text>
            </View>
        ))}
    </Card>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    words: {flex: 1},
});
