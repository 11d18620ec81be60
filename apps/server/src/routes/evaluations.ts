import type {Routes} from './api';

export const evaluationRoutes: Routes = () => {};
