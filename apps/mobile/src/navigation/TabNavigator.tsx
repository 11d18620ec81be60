import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {TAB_NAMES, type TabRoutes} from '../config/routes/root';
import {SCREENS} from './all-screens';
import {screenFrame} from './ScreenFrame';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator = () => (
    <Tabs.Navigator screenOptions={{headerShown: false}} screenLayout={screenFrame} tabBar={tabBar}>
        {TAB_NAMES.filter(name => name in SCREENS).map(name => (
            <Tabs.Screen key={name} name={name} getComponent={SCREENS[name]} />
        ))}
    </Tabs.Navigator>
);
