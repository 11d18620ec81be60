import type {Routes} from './api';

export const assessmentRoutes: Routes = () => {};
