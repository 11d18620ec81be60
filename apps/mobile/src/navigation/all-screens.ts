import type {ComponentType} from 'react';
import {TAB_LABELS, type Screens, type TabName} from '../config/routes/root';
import {assessmentScreens} from './screens/assessments';
import {evaluationScreens} from './screens/evaluation';
import {institutionScreens} from './screens/institutions';
import {meScreens} from './screens/me';
import {plannerScreens} from './screens/planner';
import {programScreens} from './screens/programs';
import {rankingScreens} from './screens/rankings';
import {shellScreens} from './screens/shell';

export const SCREENS = {
    ...shellScreens,
    ...plannerScreens,
    ...evaluationScreens,
    ...rankingScreens,
    ...institutionScreens,
    ...programScreens,
    ...assessmentScreens,
    ...meScreens,
} as Record<keyof Screens, () => ComponentType>;

export const isTab = (name: string): name is TabName => name in TAB_LABELS;

export const PUSHED_NAMES = Object.keys(SCREENS).filter(name => !isTab(name)) as Exclude<
    keyof Screens,
    TabName
>[];
