import {createNavigationContainerRef} from '@react-navigation/native';
import type {StackRoutes} from '../config/routes/root';

export const navigationRef = createNavigationContainerRef<StackRoutes>();
