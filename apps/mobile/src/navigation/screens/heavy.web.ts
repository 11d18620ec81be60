import {lazy} from 'react';
import type {heavyScreens as nativeScreens} from './heavy';

export const heavyScreens: typeof nativeScreens = {
    Article: lazy(async () => ({
        default: (await import('../../components/articles/ArticleScreen')).ArticleScreen,
    })),
    Calendar: lazy(async () => ({
        default: (await import('../../components/calendar/CalendarScreen')).CalendarScreen,
    })),
};
