import {toApiError} from '../../api/errors';
import {useAppNavigation} from '../../app/hooks';
import {ErrorNotice, Notice} from '../shared/Notice';

/** Why a list could not be evaluated, with the way to put it right. */
export const ListFailure = ({error}: {error: unknown}) => {
    const navigation = useAppNavigation();
    const failure = error ? toApiError(error) : undefined;
    if (failure?.code === 'rankRequired') {
        const action = {label: '去填写', onPress: () => navigation.navigate('ProfileEdit')};
        return <Notice live kind="warning" message={failure.message} action={action} />;
    }
    const index = Object.keys(failure?.fields ?? {})[0]?.match(/^slots\.(\d+)/)?.[1];
    const place = index ? `第 ${Number(index) + 1} 志愿：` : '';
    return <ErrorNotice error={failure && {...failure, message: place + failure.message}} />;
};
