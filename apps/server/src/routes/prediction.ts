import type {Routes} from './api';

export const predictionRoutes: Routes = () => {};
