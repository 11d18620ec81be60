import {isTransient, toApiError} from '../../api/errors';
import {useAppNavigation} from '../../app/hooks';
import {EmptyState} from './EmptyState';

/** Stands where a VIP feature would be. `reason` reads like 院校对比是 VIP 功能. */
export const VipGate = ({reason, message}: {reason: string; message?: string}) => {
    const navigation = useAppNavigation();
    return (
        <EmptyState
            icon="crown"
            title={reason}
            message={message}
            action={{label: '开通 VIP', onPress: () => navigation.navigate('Paywall', {reason})}}
        />
    );
};

/** Stands where content failed to load, and offers the way forward. */
export const ErrorState = ({error, onRetry}: {error: unknown; onRetry: () => unknown}) => {
    const failure = toApiError(error);
    const retry = {label: '重试', onPress: onRetry};
    if (failure.code === 'vipRequired') {
        return <VipGate reason={failure.message} />;
    }
    if (failure.code === 'offline') {
        return (
            <EmptyState
                icon="offline"
                title={failure.message}
                message="网络恢复后会自动加载。"
                action={retry}
            />
        );
    }
    return (
        <EmptyState
            icon="warning"
            title={failure.message}
            action={isTransient(failure) ? retry : undefined}
        />
    );
};
