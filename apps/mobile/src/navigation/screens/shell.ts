import {ArticlesScreen} from '../../components/articles/ArticlesScreen';
import {HomeScreen} from '../../components/home/HomeScreen';
import {ProfileEditScreen} from '../../components/onboarding/ProfileEditScreen';
import type {Screens} from '../../config/routes/root';
import {heavyScreens} from './heavy';

export const shellScreens: Screens = {
    Home: HomeScreen,
    ProfileEdit: ProfileEditScreen,
    Articles: ArticlesScreen,
    ...heavyScreens,
};
