import type {Batch, ScoreMode} from '@college-advisor/contract/enums';
import {FREE_ESTIMATE_EDITS, profileRulesFor} from '@college-advisor/contract/profile';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSaveProfileMutation} from '../../../api/account';
import {useAccount, useProfile} from '../../../app/hooks';
import {spacing} from '../../../config/theme';
import {numberText, parseNumber} from '../../../utils/typed-number';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Footnote} from '../Footnote';
import {ErrorNotice} from '../Notice';
import {NumberField} from '../TextField';
import {useForm} from '../use-form';

const FIELDS = {
    estimate: {score: 'estScore', scoreLabel: '预估分数', rankLabel: '预估位次'},
    real: {score: 'realScore', scoreLabel: '高考分数', rankLabel: '全省位次'},
} as const;

const useHint = (mode: ScoreMode): string => {
    const {vip} = useAccount();
    const left = FREE_ESTIMATE_EDITS - useProfile().estEditsUsed;
    if (mode === 'real') {
        return '位次在成绩单上可以查到，比分数更准；两项都填时以位次为准。';
    }
    const limit = left > 0 ? `填写后可免费修改 ${left} 次。` : '免费修改次数已用完，再改需要 VIP。';
    return `分数和位次填一项即可。${vip ? '两项都填时以位次为准。' : limit}`;
};

interface Props {
    mode: ScoreMode;
    batch: Batch;
    /** Called once the score is saved. With it, the form can also be cancelled. */
    onDone?: () => void;
}

/** Saves a score and rank into the profile. Key it by `mode`: a rank belongs to one mode. */
export const ScoreForm = ({mode, batch, onDone}: Props) => {
    const profile = useProfile();
    const [save] = useSaveProfileMutation();
    const {score, scoreLabel, rankLabel} = FIELDS[mode];
    const {fullMark, separateJuniorScale} = PROVINCES[profile.province];
    const ranks = mode === profile.scoreMode ? profile : null;
    const ownScale = separateJuniorScale && batch === 'junior';
    const hint = useHint(mode);
    const form = useForm({
        initialValues: {
            estScore: numberText(profile.estScore),
            realScore: numberText(profile.realScore),
            rank: numberText(ranks?.rank),
            juniorRank: numberText(ranks?.juniorRank),
        },
        enableReinitialize: true,
        schema: profileRulesFor(useAccount().examYear).refine(
            input =>
                typeof (ownScale ? input.juniorRank : (input[score] ?? input.rank)) === 'number',
            ownScale
                ? {path: ['juniorRank'], error: '请填写专科位次'}
                : {path: [score], error: '请填写分数或位次'},
        ),
        toInput: values => ({
            ...profile,
            scoreMode: mode,
            [score]: parseNumber(values[score]),
            rank: parseNumber(values.rank),
            juniorRank: parseNumber(values.juniorRank),
        }),
        onSubmit: async input => {
            Keyboard.dismiss();
            await save(input).unwrap();
            onDone?.();
        },
    });
    const field = (name: keyof typeof form.values) => ({
        ...form.field(name),
        onSubmitEditing: form.submitForm,
    });
    // The rest of the profile can fall out of date, as when a province changes its tracks.
    const outdated = Object.entries(form.errors).find(([name]) => !(name in form.values))?.[1];

    return (
        <View style={styles.form}>
            {ownScale ? (
                <NumberField
                    label="专科位次"
                    hint="按语数外三科成绩排定的位次"
                    {...field('juniorRank')}
                />
            ) : (
                <>
                    <View style={styles.row}>
                        <NumberField
                            label={scoreLabel}
                            placeholder={`满分 ${fullMark}`}
                            style={styles.half}
                            {...field(score)}
                        />
                        <NumberField label={rankLabel} style={styles.half} {...field('rank')} />
                    </View>
                    <Footnote>{hint}</Footnote>
                </>
            )}
            <ErrorNotice
                error={
                    outdated
                        ? {code: 'invalid', message: `${outdated}。请先修改考生信息。`}
                        : form.failure
                }
            />
            <ButtonRow>
                {onDone && <Button variant="secondary" label="取消" onPress={onDone} />}
                <Button label="开始预测" loading={form.isSubmitting} onPress={form.submitForm} />
            </ButtonRow>
        </View>
    );
};

const styles = StyleSheet.create({
    form: {gap: spacing.md},
    row: {flexDirection: 'row', gap: spacing.md},
    half: {flex: 1},
});
