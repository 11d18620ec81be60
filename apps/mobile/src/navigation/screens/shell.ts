import {lazy} from 'react';
import {ArticlesScreen} from '../../components/articles/ArticlesScreen';
import {HomeScreen} from '../../components/home/HomeScreen';
import {ProfileEditScreen} from '../../components/onboarding/ProfileEditScreen';
import type {Screens} from '../../config/routes/root';

export const shellScreens: Screens = {
    Home: HomeScreen,
    ProfileEdit: ProfileEditScreen,
    Articles: ArticlesScreen,
    // These two bring large libraries, which the first screen should not wait for.
    Article: lazy(async () => ({
        default: (await import('../../components/articles/ArticleScreen')).ArticleScreen,
    })),
    Calendar: lazy(async () => ({
        default: (await import('../../components/calendar/CalendarScreen')).CalendarScreen,
    })),
};
