import type {Account} from '@college-advisor/contract/account';
import type {Profile} from '@college-advisor/contract/profile';
import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {createContext, useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {StackRoutes, TabName} from '../config/routes/root';
import type {AppStore, RootState} from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Screens are drawn only once there is an account. */
export const AccountContext = createContext<Account | null>(null);

export const useAccount = (): Account => useContext(AccountContext)!;

/** Every screen but onboarding has a profile. */
export const useProfile = (): Profile => useAccount().profile!;

export const useIsOnline = (): boolean => useAppSelector(state => state.api.config.online);

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();

/** Returns to the tabs from any screen, and shows one of them. */
export const useOpenTab = () => {
    const navigation = useAppNavigation();
    return (screen: TabName) => navigation.navigate('Tabs', {screen}, {pop: true});
};
