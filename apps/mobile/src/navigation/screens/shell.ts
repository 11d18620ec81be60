import {HomeScreen} from '../../components/home/HomeScreen';
import type {Screens} from '../../config/routes/root';

export const shellScreens: Screens = {Home: HomeScreen};
