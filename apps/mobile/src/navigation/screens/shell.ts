import {ArticlesScreen} from '../../components/articles/ArticlesScreen';
import {ProfileEditScreen} from '../../components/onboarding/ProfileEditScreen';
import type {Screens} from '../../config/routes/root';

export const shellScreens: Screens = {ProfileEdit: ProfileEditScreen, Articles: ArticlesScreen};
