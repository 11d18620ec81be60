import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {addListener} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {vipRefused} from '../api/base-api';
import {useAccount, useAppDispatch} from '../app/hooks';
import {savingFailed} from '../app/store';
import {showToast} from '../components/shared/toast';
import type {StackRoutes} from '../config/routes/root';
import {colors} from '../config/theme';
import {PUSHED_NAMES, SCREENS} from './all-screens';
import {browserAddress} from './browser-address';
import {navigationRef} from './navigation-ref';
import {prepareScreens} from './prepare-screens';
import {screenFrame} from './ScreenFrame';
import {onboardingScreen} from './screens/shell';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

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
            onReady={prepareScreens}
            linking={browserAddress}
            documentTitle={{enabled: false}}>
            <Stack.Navigator screenOptions={{headerShown: false}} screenLayout={screenFrame}>
                {profile ? (
                    <>
                        <Stack.Screen name="Tabs" component={TabNavigator} />
                        {PUSHED_NAMES.map(name => (
                            <Stack.Screen key={name} name={name} getComponent={SCREENS[name]} />
                        ))}
                    </>
                ) : (
                    <Stack.Screen name="Onboarding" getComponent={onboardingScreen} />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
};
