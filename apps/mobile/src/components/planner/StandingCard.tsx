import type {Standing} from '@college-advisor/contract/chance';
import {type Batch, type ScoreMode} from '@college-advisor/contract/enums';
import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useProfile} from '../../app/hooks';
import {useVipAction} from '../../app/use-vip-action';
import {spacing} from '../../config/theme';
import {cohortName} from '../../utils/cohort-name';
import {joinDetails} from '../../utils/format';
import {ScoreForm} from '../shared/analysis/ScoreForm';
import {Button} from '../shared/Button';
import {Footnote} from '../shared/Footnote';
import {Notice} from '../shared/Notice';
import {optionsOf} from '../shared/options';
import {SegmentedSwitch} from '../shared/SegmentedSwitch';
import {SummaryCard} from '../shared/SummaryCard';
import {Text} from '../shared/Text';
import {standingFigures} from './standing-figures';

const MODES = optionsOf<ScoreMode>({estimate: '预估成绩', real: '实际成绩'});

interface Props {
    batch: Batch;
    /** Unknown until the server has answered. */
    standing?: Standing;
    /** Nothing has been entered yet, so the form is open. */
    blank: boolean;
    /** Why the server could not place the student; the form then stays open. */
    request?: string;
}

/** The student's score, rank and batch line, and the form that changes them. */
export const StandingCard = ({
    batch,
    standing,
    blank,
    request,
    children,
}: PropsWithChildren<Props>) => {
    const profile = useProfile();
    const {scoreMode} = profile;
    const asVip = useVipAction();
    const [editing, setEditing] = useState<ScoreMode | null>(null);
    const mode = editing ?? scoreMode;
    const formOpen = blank || editing !== null || request !== undefined;
    const choose = (chosen: ScoreMode) => {
        const edit = () => setEditing(chosen === scoreMode ? null : chosen);
        return chosen === 'real' && scoreMode !== 'real' ? asVip('按实际成绩推荐', edit) : edit();
    };
    const lines = standing?.controlLines ?? [];

    return (
        <SummaryCard figures={standingFigures(profile, standing)}>
            {blank && (
                <Text role="heading" aria-level={2} variant="section">
                    {cohortName(profile)}：先填一下成绩
                </Text>
            )}
            {lines.length > 1 && (
                <Footnote>
                    {joinDetails(...lines.map(({batchName, score}) => `${batchName} ${score}`))}
                </Footnote>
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
