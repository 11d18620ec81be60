import {SUBJECT_NAMES, TRACK_NAMES} from '@college-advisor/contract/enums';
import {ELECTIVE_COUNT} from '@college-advisor/contract/profile';
import {PROVINCES, tracksFor} from '@college-advisor/contract/provinces';
import {useAccount} from '../../app/hooks';
import {Card} from '../shared/Card';
import {ChipChoice, ChipMultiChoice} from '../shared/ChipGroup';
import {Notice} from '../shared/Notice';
import {optionsOf} from '../shared/options';
import {TextField} from '../shared/TextField';
import {electiveChoices, reconciled, type ProfileValues} from './profile-values';
import {ProvinceField} from './ProvinceField';
import type {ProfileForm} from './use-profile-form';

export const StudentFields = ({form}: {form: ProfileForm}) => {
    const {examYear} = useAccount();
    const {province, track, electives} = form.values;
    const change = (changes: Partial<ProfileValues>) =>
        form.setValues(reconciled({...form.values, ...changes}, examYear));
    const subjects = electiveChoices(form.values);
    const [electivesLabel, count] =
        track === 'comprehensive' ? ['选考科目', ELECTIVE_COUNT] : ['再选科目', ELECTIVE_COUNT - 1];

    return (
        <Card title={`${examYear} 年考生`}>
            <TextField label="称呼" placeholder="昵称即可，不必用真名" {...form.field('name')} />
            <ProvinceField
                value={province}
                error={form.errorOf('province')}
                onChange={code => change({province: code})}
            />
            {province && (
                <ChipChoice
                    label="科类"
                    options={optionsOf(TRACK_NAMES, tracksFor(province, examYear))}
                    value={track}
                    error={form.errorOf('track')}
                    onChange={chosen => change({track: chosen})}
                />
            )}
            {province && PROVINCES[province].lessReliable && (
                <Notice
                    kind="warning"
                    message={`${PROVINCES[province].name}的录取数据不全，预测的可靠性较低。科类请按报名表选择。`}
                />
            )}
            {subjects.length > 0 && (
                <ChipMultiChoice
                    label={`${electivesLabel}（选填）`}
                    hint={`选 ${count} 门，用来排除不能报考的专业`}
                    error={form.errorOf('electives') && `请选 ${count} 门，或者都不选`}
                    options={optionsOf(SUBJECT_NAMES, subjects)}
                    value={electives}
                    onChange={chosen => change({electives: chosen})}
                />
            )}
        </Card>
    );
};
