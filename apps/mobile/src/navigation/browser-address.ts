import {
    findFocusedRoute,
    type LinkingOptions,
    type PartialRoute,
    type Route,
} from '@react-navigation/native';
import {Platform} from 'react-native';
import type {StackRoutes} from '../config/routes/root';
import {isTab, SCREENS} from './all-screens';
import {navigationRef} from './navigation-ref';

const parseParams = (text: string | null): object | undefined => {
    try {
        return JSON.parse(text ?? '') ?? undefined;
    } catch {
        return undefined;
    }
};

/** The tabs that are open already. New ones would have lost whatever was typed or scrolled to. */
const openTabs = () => {
    const first = navigationRef.current?.getRootState()?.routes[0];
    return (first?.name === 'Tabs' ? first : {name: 'Tabs'}) as PartialRoute<Route<'Tabs'>>;
};

/**
 * Mirrors the open screen in the browser's address, so that Back and Reload work. The screen is a
 * query parameter, which any static server can serve, and JSON keeps its parameters' types.
 */
export const browserAddress: LinkingOptions<StackRoutes> = {
    enabled: Platform.OS === 'web',
    prefixes: [],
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
            ? {routes: [{...openTabs(), params: {screen: name}}]}
            : {routes: [openTabs(), {name, params: parseParams(query.get('params'))}]};
    },
};
