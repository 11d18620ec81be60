import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {z} from 'zod';
import {createClient} from './api/client';
import {createStore, type AppStore} from './app/store';
import {watchConnection} from './app/watch-connection';
import {ToastHost} from './components/shared/toast';
import {colors} from './config/theme';
import {AccountGate} from './navigation/AccountGate';
import {RootNavigator} from './navigation/RootNavigator';
import {loadSlices} from './storage/saved-slices';

z.config(z.locales.zhCN());

const useLaunchedStore = (serverUrl: string) => {
    const [store, setStore] = useState<AppStore>();
    useEffect(() => {
        const client = createClient(serverUrl);
        const launch = loadSlices()
            .catch(() => ({}))
            .then(saved => {
                const created = createStore(client, saved);
                setStore(created);
                return watchConnection(created, client);
            });
        return () => {
            void launch.then(stopWatching => stopWatching());
        };
    }, [serverUrl]);
    return store;
};

export const App = ({serverUrl}: {serverUrl: string}) => {
    const store = useLaunchedStore(serverUrl);
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                {store && (
                    <Provider store={store}>
                        <AccountGate>
                            <RootNavigator />
                        </AccountGate>
                    </Provider>
                )}
                <ToastHost />
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({root: {flex: 1, backgroundColor: colors.page}});
