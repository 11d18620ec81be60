import {BATCH_NAMES, type Batch} from '@college-advisor/contract/enums';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {StyleSheet, View} from 'react-native';
import {ruleOf} from '../../app/place-choice';
import {slotLimit, type Draft} from '../../app/slices/listDraft';
import {colors} from '../../config/theme';
import {Card} from '../shared/Card';
import {Footnote} from '../shared/Footnote';
import {IconButton} from '../shared/IconButton';
import {optionsOf} from '../shared/options';
import {SegmentedSwitch} from '../shared/SegmentedSwitch';
import {Text} from '../shared/Text';

const BATCH_OPTIONS = optionsOf(BATCH_NAMES);

interface Props {
    draft: Draft;
    onBatch: (batch: Batch) => void;
    onCount: (count: number) => void;
}

export const DraftSettings = ({draft, onBatch, onCount}: Props) => {
    const {province, batch, count, slots} = draft;
    const {choices} = ruleOf(draft);
    return (
        <Card>
            <SegmentedSwitch
                label="批次"
                options={BATCH_OPTIONS}
                value={batch}
                onChange={onBatch}
            />
            <View style={styles.row}>
                <View style={styles.words}>
                    <Text variant="rowTitle">志愿个数</Text>
                    <Footnote>
                        {`${PROVINCES[province].name}可填 ${choices} 个`}
                        {choices > count && `，这里评估 ${count} 个`}
                    </Footnote>
                </View>
                <IconButton
                    icon="minus"
                    label="减少志愿个数"
                    color={colors.accent}
                    disabled={count <= Math.max(1, slots.length)}
                    onPress={() => onCount(count - 1)}
                />
                <Text variant="figure" aria-live="polite">
                    {count}
                </Text>
                <IconButton
                    icon="plus"
                    label="增加志愿个数"
                    color={colors.accent}
                    disabled={count >= slotLimit(province, batch)}
                    onPress={() => onCount(count + 1)}
                />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    words: {flex: 1},
});
