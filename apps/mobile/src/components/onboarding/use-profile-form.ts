import {profileRulesFor} from '@college-advisor/contract/profile';
import {useMemo} from 'react';
import {useSaveProfileMutation} from '../../api/account';
import {useAccount} from '../../app/hooks';
import {useForm} from '../shared/use-form';
import {inputOf, valuesOf} from './profile-values';

export const useProfileForm = (onSaved?: () => void) => {
    const {profile, examYear} = useAccount();
    const [save] = useSaveProfileMutation();
    return useForm({
        initialValues: valuesOf(profile, examYear),
        schema: useMemo(() => profileRulesFor(examYear), [examYear]),
        toInput: values => inputOf(values, profile),
        onSubmit: async input => {
            await save(input).unwrap();
            onSaved?.();
        },
    });
};

export type ProfileForm = ReturnType<typeof useProfileForm>;
