import {ArticleScreen} from '../components/articles/ArticleScreen';
import {CalendarScreen} from '../components/calendar/CalendarScreen';
import type {Screens} from '../config/routes/root';
import {assessmentScreens} from './screens/assessments';
import {evaluationScreens} from './screens/evaluation';
import {institutionScreens} from './screens/institutions';
import {meScreens} from './screens/me';
import {plannerScreens} from './screens/planner';
import {programScreens} from './screens/programs';
import {rankingScreens} from './screens/rankings';
import {shellScreens} from './screens/shell';

/** Every screen that a launch does not show. The web twin names them too, and loads them later. */
export const laterScreens: Screens = {
    ...shellScreens,
    ...plannerScreens,
    ...evaluationScreens,
    ...rankingScreens,
    ...institutionScreens,
    ...programScreens,
    ...assessmentScreens,
    ...meScreens,
    Article: ArticleScreen,
    Calendar: CalendarScreen,
};

/** A phone's bundle already holds them. */
export const preloadScreens = (): void => {};
