import {onDemand} from '../on-demand';
import type {heavyScreens as nativeScreens} from './heavy';

export const heavyScreens: typeof nativeScreens = {
    Article: onDemand(
        async () => (await import('../../components/articles/ArticleScreen')).ArticleScreen,
    ),
    Calendar: onDemand(
        async () => (await import('../../components/calendar/CalendarScreen')).CalendarScreen,
    ),
};
