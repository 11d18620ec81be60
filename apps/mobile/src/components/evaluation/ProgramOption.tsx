import type {SlotOptions} from '@college-advisor/contract/evaluation-editor';
import {STAGE_NAMES} from '@college-advisor/contract/line-traits';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../config/theme';
import {joinDetails} from '../../utils/format';
import {chanceText, ELIGIBILITY_WARNINGS} from '../shared/analysis/wording';
import {Footnote} from '../shared/Footnote';
import {Icon} from '../shared/Icon';
import {Tag, TagRow, TierTag} from '../shared/Tag';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';

type ProgramChoice = SlotOptions['programs'][number];

interface Props {
    program: ProgramChoice;
    chosen: boolean;
    disabled: boolean;
    onPress: () => void;
}

export const ProgramOption = ({program, chosen, disabled, onPress}: Props) => {
    const {name, groupCode, stage, lastYear, label, tier, probability} = program;
    const warning = ELIGIBILITY_WARNINGS[program.eligibility];
    return (
        <Touchable
            role="checkbox"
            aria-checked={chosen}
            disabled={disabled}
            onPress={onPress}
            style={styles.row}>
            <View style={[styles.box, chosen && styles.ticked]}>
                {chosen && <Icon name="check" size={16} color={colors.card} />}
            </View>
            <View style={styles.words}>
                <Text bold>{name}</Text>
                <TagRow>
                    {label && <Tag label={label} tone="amber" />}
                    {warning && <Tag label={warning} tone="danger" />}
                    <Footnote>
                        {joinDetails(
                            groupCode && `专业组 ${groupCode}`,
                            stage && STAGE_NAMES[stage],
                            `最近记录 ${lastYear} 年`,
                        )}
                    </Footnote>
                </TagRow>
            </View>
            {tier && (
                <View style={styles.odds}>
                    <Text bold>{chanceText(probability)}</Text>
                    <TierTag tier={tier} />
                </View>
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        marginHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    box: {
        width: 22,
        height: 22,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 11,
        borderWidth: 1.5,
        borderColor: colors.outline,
    },
    ticked: {backgroundColor: colors.accent, borderColor: colors.accent},
    words: {flex: 1},
    odds: {alignItems: 'flex-end'},
});
