import type {ScoreMode} from '@college-advisor/contract/enums';
import {FREE_ESTIMATE_EDITS} from '@college-advisor/contract/profile';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../app/hooks';
import {spacing} from '../../config/theme';
import {Card} from '../shared/Card';
import {Notice} from '../shared/Notice';
import {optionsOf} from '../shared/options';
import {SegmentedSwitch} from '../shared/SegmentedSwitch';
import {NumberField} from '../shared/TextField';
import type {ProfileForm} from './use-profile-form';

const MODE_OPTIONS = optionsOf({estimate: '预估成绩', real: '实际成绩'});

const freeLimit = (mode: ScoreMode, editsUsed: number): string => {
    if (mode === 'real') {
        return '按实际成绩推荐院校是 VIP 功能。';
    }
    const left = FREE_ESTIMATE_EDITS - editsUsed;
    return left > 0
        ? `首次填写不计次数，之后还可以免费修改 ${left} 次；VIP 不限。`
        : '免费修改次数已用完，再改预估成绩需要开通 VIP。';
};

export const ScoreFields = ({form}: {form: ProfileForm}) => {
    const {vip, profile} = useAccount();
    const {province, scoreMode, rank} = form.values;
    const estimating = scoreMode === 'estimate';
    // A rank belongs to its mode: a guess must never pass for the published one.
    const otherRank = useRef('');
    const switchMode = (mode: ScoreMode) => {
        if (mode !== scoreMode) {
            void form.setValues({...form.values, scoreMode: mode, rank: otherRank.current});
            otherRank.current = rank;
        }
    };

    return (
        <Card title="成绩（选填）">
            <SegmentedSwitch
                label="成绩类型"
                options={MODE_OPTIONS}
                value={scoreMode}
                onChange={switchMode}
            />
            <View style={styles.pair}>
                <NumberField
                    label={estimating ? '预估分数' : '高考分数'}
                    hint={province && `满分 ${PROVINCES[province].fullMark}`}
                    style={styles.half}
                    {...form.field(estimating ? 'estScore' : 'realScore')}
                />
                <NumberField
                    label={estimating ? '预估位次' : '全省位次'}
                    hint="填了位次，就以位次为准"
                    style={styles.half}
                    {...form.field('rank')}
                />
            </View>
            {!vip && <Notice message={freeLimit(scoreMode, profile?.estEditsUsed ?? 0)} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    pair: {flexDirection: 'row', gap: spacing.md},
    half: {flex: 1},
});
