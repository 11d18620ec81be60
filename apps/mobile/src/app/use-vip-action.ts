import {useAccount, useAppNavigation} from './hooks';

/** Runs an action for a VIP, and opens the paywall for anyone else. */
export const useVipAction = () => {
    const {vip} = useAccount();
    const navigation = useAppNavigation();
    return (feature: string, action: () => void) =>
        vip ? action() : navigation.navigate('Paywall', {reason: `${feature}是 VIP 功能`});
};
