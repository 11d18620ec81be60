import type {Account} from '@college-advisor/contract/account';
import {StyleSheet, View} from 'react-native';
import {useAccount, useProfile} from '../../app/hooks';
import {colors, spacing} from '../../config/theme';
import {Card} from '../shared/Card';
import {Icon} from '../shared/Icon';
import {Tag} from '../shared/Tag';
import {Text} from '../shared/Text';
import {describeVip} from './wording';

const LEVEL_NAMES: Record<Account['level'], string> = {
    free: '免费用户',
    vip: 'VIP 会员',
    referrer: '推荐人',
};
const AVATAR = 88;

export const Avatar = () => (
    <View style={styles.avatar}>
        <Icon name="user" size={44} color={colors.accent} />
    </View>
);

export const IdentityCard = () => {
    const account = useAccount();
    return (
        <Card style={styles.card}>
            <Text variant="title" align="center">
                {useProfile().name}
            </Text>
            <Text selectable variant="caption" color="secondary">
                用户 ID {account.userId}
            </Text>
            <View style={styles.level}>
                <Tag label={LEVEL_NAMES[account.level]} tone={account.vip ? 'amber' : 'grey'} />
                <Text>{describeVip(account)}</Text>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    avatar: {
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        width: AVATAR,
        height: AVATAR,
        borderRadius: AVATAR / 2,
        borderWidth: 3,
        borderColor: colors.card,
        backgroundColor: colors.accentTint,
    },
    card: {alignItems: 'center', gap: spacing.xs},
    level: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
    },
});
