import type {Advice, Severity} from '@college-advisor/contract/evaluation-report';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../config/theme';
import {Card} from '../shared/Card';
import {Icon} from '../shared/Icon';
import {Text} from '../shared/Text';

const INKS: Record<Severity, keyof typeof colors> = {
    danger: 'danger',
    warning: 'amber',
    info: 'blue',
};

interface Props {
    title: string;
    advice: Advice[];
    renderFix: (advice: Advice) => ReactNode;
}

export const AdviceCard = ({title, advice, renderFix}: Props) =>
    advice.length > 0 && (
        <Card title={title}>
            {advice.map(item => (
                <View key={`${item.code}${item.positions}`} style={styles.item}>
                    <Icon
                        name={item.severity === 'info' ? 'info' : 'warning'}
                        size={20}
                        color={colors[INKS[item.severity]]}
                    />
                    <View style={styles.words}>
                        <Text bold color={INKS[item.severity]}>
                            {item.title}
                        </Text>
                        <Text>{item.message}</Text>
                        {renderFix(item)}
                    </View>
                </View>
            ))}
        </Card>
    );

const styles = StyleSheet.create({
    item: {flexDirection: 'row', gap: spacing.sm},
    words: {flex: 1, gap: spacing.xs},
});
