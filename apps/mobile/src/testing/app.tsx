import {startRemoteServer} from '@college-advisor/server/testing/remote-server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../App';
import {isTab} from '../navigation/all-screens';
import {navigationRef} from '../navigation/navigation-ref';
import {saveCredentials} from '../storage/credentials';
import {offlineCopiesSettled} from '../storage/offline-copies';

const REAL_TIMERS = [
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'cancelAnimationFrame',
    'requestIdleCallback',
    'cancelIdleCallback',
    'setImmediate',
    'clearImmediate',
    'setInterval',
    'clearInterval',
    'setTimeout',
    'clearTimeout',
];

const getControl = name => {
    const found = [...screen.queryAllByLabelText(name), ...screen.queryAllByText(name)];
    // A sheet or dialog covers the rest of the screen.
    const inOverlay = element => element && (element.type === 'Modal' || inOverlay(element.parent));
    const control =
        found.find(inOverlay) ?? found.find(element => element.props.role !== 'heading');
    expect(control ?? screen.getByText(name)).toBeEnabled();
    return control;
};

/** Presses the first control with this label or text, once it is there and enabled. */
export const press = async name => {
    await waitFor(() => getControl(name));
    await act(async () => fireEvent.press(getControl(name)));
};

export const typeInto = async (label, text) => {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
};

/** Gives each test of a file an empty phone and a fresh server, whose clocks agree. */
export const setUpApp = (settings = {}) => {
    const app = {
        server: undefined,
        serverUrl: '',
        /** Launches the app with whatever the phone holds. */
        launch: async () => {
            render(<App serverUrl={app.serverUrl} />);
            await act(async () => {});
        },
        /** Launches the app as a new user, or the given one, and goes to a screen. */
        open: async ({user: given, screen: name, params, ...options} = {}) => {
            const user = given ?? (await app.server.newUser(options));
            await app.close();
            await AsyncStorage.clear();
            await saveCredentials({deviceSecret: user.deviceSecret, token: user.token});
            await app.launch();
            await app.navigate(name, params);
            return user;
        },
        navigate: async (name, params) => {
            await waitFor(() => expect(navigationRef.isReady()).toBe(true));
            if (name) {
                const target = isTab(name) ? ['Tabs', {screen: name}, {pop: true}] : [name, params];
                await act(async () => navigationRef.navigate(...target));
            }
        },
        close: async () => {
            if (!screen.isUnmounted && navigationRef.isReady()) {
                screen.unmount();
            }
            await offlineCopiesSettled();
        },
        /** Closes the app and opens it again, on Home. */
        reopen: async () => {
            await app.close();
            await app.launch();
            await app.navigate();
        },
        setOffline: offline => app.server.setReachable(!offline),
        advanceClock: async milliseconds => {
            await app.server.advanceClock(milliseconds);
            jest.setSystemTime(Date.now() + milliseconds);
        },
    };

    beforeAll(async () => {
        app.server = await startRemoteServer();
    });
    beforeEach(async () => {
        app.serverUrl = await app.server.restart(settings);
        jest.useFakeTimers({
            now: await app.server.now(),
            advanceTimers: true,
            doNotFake: REAL_TIMERS,
        });
        await offlineCopiesSettled();
        await AsyncStorage.clear();
    });
    afterEach(() => jest.useRealTimers());
    afterAll(() => app.server?.stop());
    return app;
};
