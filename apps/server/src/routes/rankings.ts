import type {Routes} from './api';

export const rankingRoutes: Routes = () => {};
