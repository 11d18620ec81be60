import {BATCH_NAMES} from '@college-advisor/contract/enums';
import type {ReachMode, TableReach} from '@college-advisor/contract/reach';
import {StyleSheet, View} from 'react-native';
import {useAccount, useAppDispatch} from '../../app/hooks';
import {reachChosen} from '../../app/slices/reach';
import {useVipAction} from '../../app/use-vip-action';
import {colors, spacing} from '../../config/theme';
import {formatNumber, joinDetails} from '../../utils/format';
import {rankText} from '../shared/analysis/wording';
import {ToggleRow} from '../shared/ToggleRow';
import type {ReachState} from './use-reach';

const describeBasis = ({batch, standing}: TableReach): string => {
    const {mode, rank, rankYear, score} = standing;
    const result =
        rank === null
            ? `分数 ${formatNumber(score)}`
            : `位次 ${rankText(standing)}${rankYear ? `（${rankYear} 年）` : ''}`;
    return joinDetails(BATCH_NAMES[batch], `${mode === 'estimate' ? '预估' : '我的'}${result}`);
};

/** The foot of a table's first card. */
export const ReachSwitch = ({reach: {mode, basis}}: {reach: ReachState}) => {
    const {vip} = useAccount();
    const asVip = useVipAction();
    const dispatch = useAppDispatch();
    const choose = (chosen?: ReachMode) =>
        asVip('在榜单上查看录取机会', () => dispatch(reachChosen(chosen)));

    return (
        <View style={styles.foot}>
            <ToggleRow
                label="看我能不能上"
                hint={
                    basis
                        ? describeBasis(basis)
                        : `在每所院校下显示我的过线概率${vip ? '' : '（VIP）'}`
                }
                value={mode !== undefined}
                onChange={on => choose(on ? 'show' : undefined)}
            />
            {mode && (
                <ToggleRow
                    label="隐藏希望很小的"
                    hint={
                        mode === 'likely' && basis
                            ? `已隐藏 ${basis.hidden} 所（含选科不符的）`
                            : undefined
                    }
                    value={mode === 'likely'}
                    onChange={on => choose(on ? 'likely' : 'show')}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    foot: {
        paddingTop: spacing.sm,
        marginBottom: -spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
});
