import {findFocusedRoute, type LinkingOptions} from '@react-navigation/native';
import {Platform} from 'react-native';
import type {StackRoutes} from '../config/routes/root';
import {isTab, SCREENS} from './all-screens';

const parseParams = (text: string | null): object | undefined => {
    try {
        return JSON.parse(text ?? '') ?? undefined;
    } catch {
        return undefined;
    }
};

/**
 * Mirrors the open screen in the browser's address, so that Back and Reload work. The screen is a
 * query parameter, which any static server can serve, and JSON keeps its parameters' types.
 */
export const browserAddress: LinkingOptions<StackRoutes> = {
    enabled: Platform.OS === 'web',
    prefixes: [],
    // Following an address then opens its screen over the tabs, and does not make them anew.
    config: {initialRouteName: 'Tabs', screens: {}},
    getPathFromState: state => {
        const {name = 'Home', params} = findFocusedRoute(state) ?? {};
        if (['Home', 'Tabs', 'Onboarding'].includes(name)) {
            return '/app/';
        }
        const query = {screen: name, ...(params && {params: JSON.stringify(params)})};
        return `/app/?${new URLSearchParams(query)}`;
    },
    getStateFromPath: path => {
        const query = new URLSearchParams(path.split('?')[1]);
        const asked = query.get('screen') ?? '';
        const name = Object.keys(SCREENS).includes(asked) ? asked : 'Home';
        return isTab(name)
            ? {routes: [{name: 'Tabs', state: {routes: [{name}]}}]}
            : {routes: [{name: 'Tabs'}, {name, params: parseParams(query.get('params'))}]};
    },
};
