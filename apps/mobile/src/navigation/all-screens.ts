import type {ComponentType} from 'react';
import {HomeScreen} from '../components/home/HomeScreen';
import {TAB_LABELS, type Screens, type TabName} from '../config/routes/root';
import {laterScreens} from './later-screens';

export const SCREENS = {Home: HomeScreen, ...laterScreens} as Record<keyof Screens, ComponentType>;

export const isTab = (name: string): name is TabName => name in TAB_LABELS;

export const PUSHED_NAMES = Object.keys(SCREENS).filter(name => !isTab(name)) as Exclude<
    keyof Screens,
    TabName
>[];
