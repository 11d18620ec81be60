import {
    DefaultTheme,
    NavigationContainer,
    createNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {addListener} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {vipRefused} from '../api/base-api';
import {useAccount, useAppDispatch} from '../app/hooks';
import {savingFailed} from '../app/store';
import {OnboardingScreen} from '../components/onboarding/OnboardingScreen';
import {showToast} from '../components/shared/toast';
import type {StackRoutes} from '../config/routes/root';
import {colors} from '../config/theme';
import {PUSHED_NAMES, SCREENS} from './all-screens';
import {browserAddress} from './browser-address';
import {screenFrame} from './ScreenFrame';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export const navigationRef = createNavigationContainerRef<StackRoutes>();

const theme = {
    ...DefaultTheme,
    colors: {...DefaultTheme.colors, primary: colors.accent, background: colors.page},
};

export const RootNavigator = () => {
    const {profile} = useAccount();
    const dispatch = useAppDispatch();

    useEffect(() => {
        const stopPaywall = dispatch(
            addListener({
                actionCreator: vipRefused,
                effect: ({payload: {paywall, reason}}) => {
                    if (paywall) {
                        navigationRef.navigate('Paywall', {reason});
                    }
                },
            }),
        );
        const stopWarning = dispatch(
            addListener({
                actionCreator: savingFailed,
                effect: () => showToast('没能保存到手机，请清理存储空间'),
            }),
        );
        return () => {
            stopPaywall();
            stopWarning();
        };
    }, [dispatch]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            linking={browserAddress}
            documentTitle={{enabled: false}}>
            <Stack.Navigator screenOptions={{headerShown: false}} screenLayout={screenFrame}>
                {profile ? (
                    <>
                        <Stack.Screen name="Tabs" component={TabNavigator} />
                        {PUSHED_NAMES.map(name => (
                            <Stack.Screen key={name} name={name} component={SCREENS[name]} />
                        ))}
                    </>
                ) : (
                    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
};
