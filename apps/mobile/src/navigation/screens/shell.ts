import {ArticlesScreen} from '../../components/articles/ArticlesScreen';
import {HomeScreen} from '../../components/home/HomeScreen';
import {OnboardingScreen} from '../../components/onboarding/OnboardingScreen';
import {ProfileEditScreen} from '../../components/onboarding/ProfileEditScreen';
import type {Screens} from '../../config/routes/root';
import {heavyScreens} from './heavy';

export const onboardingScreen = () => OnboardingScreen;

export const shellScreens: Screens = {
    Home: () => HomeScreen,
    ProfileEdit: () => ProfileEditScreen,
    Articles: () => ArticlesScreen,
    ...heavyScreens,
};
