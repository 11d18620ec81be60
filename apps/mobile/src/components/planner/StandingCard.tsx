import type {Standing} from '@college-advisor/contract/chance';
import {
    BATCH_NAMES,
    TRACK_NAMES,
    type Batch,
    type ScoreMode,
} from '@college-advisor/contract/enums';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useProfile} from '../../app/hooks';
import {spacing} from '../../config/theme';
import {joinDetails} from '../../utils/format';
import {ScoreForm} from '../shared/analysis/ScoreForm';
import {rankText} from '../shared/analysis/wording';
import {Button} from '../shared/Button';
import {Notice} from '../shared/Notice';
import {optionsOf} from '../shared/options';
import {SegmentedSwitch} from '../shared/SegmentedSwitch';
import {SummaryCard} from '../shared/SummaryCard';
import {Text} from '../shared/Text';
import {useVipAction} from './use-planner';

const MODES = optionsOf<ScoreMode>({estimate: '预估成绩', real: '实际成绩'});

interface Props {
    batch: Batch;
    /** Unknown until the server has placed the student. */
    standing?: Standing;
    /** Why the server could not; the form then stays open. */
    request?: string;
}

const useFigures = ({batch, standing}: Props) => {
    const {province, track, scoreMode, estScore, realScore} = useProfile();
    const savedScore = scoreMode === 'real' ? realScore : estScore;
    const lines = standing?.controlLines ?? [];
    const lowest = lines.length > 1 ? '最低' : '';
    return [
        {
            label: `${PROVINCES[province].name}${TRACK_NAMES[track]}分数`,
            value: standing ? standing.score : savedScore,
        },
        {
            label: standing?.rankYear ? `${standing.rankYear} 年位次` : '位次',
            value: standing && rankText(standing),
        },
        {
            label: lines[0] ? `${lines[0].year} 年${lowest}批次线` : `${BATCH_NAMES[batch]}线`,
            value: standing?.batchLine?.score,
        },
    ];
};

/** The student's score, rank and batch line, and the form that changes them. */
export const StandingCard = ({children, ...props}: PropsWithChildren<Props>) => {
    const {batch, standing, request} = props;
    const {scoreMode} = useProfile();
    const asVip = useVipAction();
    const [editing, setEditing] = useState<ScoreMode | null>(null);
    const mode = editing ?? scoreMode;
    const formOpen = editing !== null || request !== undefined;
    const choose = (chosen: ScoreMode) => {
        const edit = () => setEditing(chosen === scoreMode ? null : chosen);
        return chosen === 'real' && scoreMode !== 'real' ? asVip('按实际成绩推荐', edit) : edit();
    };
    const lines = standing?.controlLines ?? [];

    return (
        <SummaryCard figures={useFigures(props)}>
            {lines.length > 1 && (
                <Text variant="caption" color="secondary">
                    {joinDetails(...lines.map(({batchName, score}) => `${batchName} ${score}`))}
                </Text>
            )}
            <View style={styles.row}>
                <View style={styles.modes}>
                    <SegmentedSwitch
                        label="成绩类型"
                        options={MODES}
                        value={mode}
                        onChange={choose}
                    />
                </View>
                {!formOpen && (
                    <Button
                        variant="secondary"
                        compact
                        label="修改"
                        accessibilityLabel="修改成绩"
                        onPress={() => setEditing(mode)}
                    />
                )}
            </View>
            {request !== undefined && mode === scoreMode && <Notice message={request} />}
            {formOpen ? (
                <ScoreForm
                    key={mode}
                    mode={mode}
                    batch={batch}
                    onDone={editing ? () => setEditing(null) : undefined}
                />
            ) : (
                children
            )}
        </SummaryCard>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    modes: {flex: 1},
});
