import type {SlotReport} from '@college-advisor/contract/evaluation-report';
import {formatOverall} from '@college-advisor/contract/probability-text';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../config/theme';
import {formatNumber, joinDetails} from '../../utils/format';
import {chanceText, ELIGIBILITY_WARNINGS} from '../shared/analysis/wording';
import {Footnote} from '../shared/Footnote';
import {Icon} from '../shared/Icon';
import {Tag, TagRow, TierTag} from '../shared/Tag';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';
import {ChanceBar} from './ChanceBar';
import {SlotDetails} from './SlotDetails';
import {SlotNumber} from './SlotNumber';
import {describeFiling, STATUS_NAMES} from './wording';

interface Props {
    slot: SlotReport;
    index: number;
    landingPercent: number;
    rejectionRisk: boolean;
    /** Whether the report is compared with an earlier one. */
    compared: boolean;
}

const changeText = ({previous, probability}: SlotReport): string | false =>
    previous
        ? chanceText(previous.probability) !== chanceText(probability) &&
          `上次 ${chanceText(previous.probability)}`
        : '新加入';

const Tags = ({slot, rejectionRisk, compared}: Props) => {
    const status = STATUS_NAMES[slot.status];
    const filing = describeFiling(slot);
    const change = compared && changeText(slot);
    return (
        <TagRow>
            {rejectionRisk && <Tag label="退档风险" tone="danger" />}
            {slot.tier && <TierTag tier={slot.tier} />}
            {slot.tier === 'safety' && !slot.realSafety && (
                <Tag label="不算真正保底" tone="amber" />
            )}
            {status && <Tag label={status} tone={slot.status === 'unknown' ? 'grey' : 'danger'} />}
            {slot.label && <Tag label={slot.label} tone="amber" />}
            {slot.insufficientData && <Tag label="数据不足" />}
            {change && <Tag label={change} tone="accent" />}
            {filing !== '' && <Footnote>{filing}</Footnote>}
        </TagRow>
    );
};

export const SlotResult = (props: Props) => {
    const {slot, index, landingPercent} = props;
    const [open, setOpen] = useState(false);
    const [latest] = slot.history;

    return (
        <View testID={`slot-result-${index + 1}`} style={styles.row}>
            <SlotNumber index={index} />
            <View style={styles.body}>
                <View style={styles.head}>
                    <View style={styles.words}>
                        <Text variant="rowTitle">{slot.institutionName}</Text>

                        <Tags {...props} />
                    </View>
                    <View>
                        <Text variant="section" align="right">
                            {chanceText(slot.probability)}
                        </Text>
                        <Text variant="caption" color="secondary" align="right">
                            过线概率
                        </Text>
                    </View>
                </View>
                {slot.programs.map(({code, name, probability, eligibility}) => (
                    <ChanceBar
                        key={code}
                        label={joinDetails(name, ELIGIBILITY_WARNINGS[eligibility])}
                        value={probability}
                        text={chanceText(probability)}
                    />
                ))}
                {slot.landingChance !== null && (
                    <ChanceBar
                        landing
                        label="最终投进这里"
                        value={slot.landingChance}
                        text={formatOverall(landingPercent / 100)}
                    />
                )}
                {latest && (
                    <Touchable
                        aria-expanded={open}
                        onPress={() => setOpen(!open)}
                        style={styles.more}>
                        <Text variant="caption" color="secondary" style={styles.words}>
                            {`${latest.year} 年最低 ${formatNumber(latest.minScore)} 分 · 位次 ${formatNumber(latest.minRank)}`}
                        </Text>
                        <Footnote>{open ? '收起' : '详情'}</Footnote>
                        <Icon name={open ? 'chevronUp' : 'chevronDown'} size={16} />
                    </Touchable>
                )}
                {open && <SlotDetails slot={slot} />}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: spacing.md,
        paddingTop: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    body: {flex: 1, gap: spacing.xs},
    head: {flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs},
    words: {flex: 1, gap: 2},
    more: {flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -spacing.sm},
});
