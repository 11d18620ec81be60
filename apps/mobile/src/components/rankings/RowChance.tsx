import {formatProbability} from '@college-advisor/contract/probability-text';
import {PROVINCES} from '@college-advisor/contract/provinces';
import type {RowReach} from '@college-advisor/contract/reach';
import {StyleSheet, View} from 'react-native';
import {useProfile} from '../../app/hooks';
import {spacing} from '../../config/theme';
import {ChanceTags} from '../shared/analysis/ChanceTags';
import {describeCutOff, lineName} from '../shared/analysis/wording';
import {Footnote} from '../shared/Footnote';
import {TierTag} from '../shared/Tag';
import {Text} from '../shared/Text';

/** The student's chance at one row, always with the line that it is for. */
export const RowChance = ({reach}: {reach: RowReach | null}) => {
    const {province} = useProfile();
    if (!reach) {
        return <Footnote>{`没有该校在${PROVINCES[province].name}本批次的录取数据`}</Footnote>;
    }
    const {basis, chance} = reach;
    const suspect = chance.flags.includes('farBelow') && chance.tier !== 'unlikely';
    const barred = chance.eligibility === 'ineligible';
    const percent =
        chance.probability === null || barred ? null : formatProbability(chance.probability);
    if (basis === 'ceiling') {
        const ceiling = percent && `院校线的概率为 ${percent}，专业线通常更高。`;
        return <Footnote>没查到相关专业的分数线。{ceiling}</Footnote>;
    }
    return (
        <View style={styles.chance}>
            <View style={styles.line}>
                {percent && chance.tier && !suspect && <TierTag tier={chance.tier} />}
                {percent && (
                    <Text bold color="heading">
                        {percent}
                    </Text>
                )}
                <Text variant="caption" numberOfLines={2}>
                    {lineName(chance)}
                </Text>
            </View>
            <Footnote>{describeCutOff(chance.latest)}</Footnote>
            <ChanceTags chance={{...chance, grade: undefined}} />
        </View>
    );
};

const styles = StyleSheet.create({
    chance: {gap: 2},
    line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs + 2},
});
