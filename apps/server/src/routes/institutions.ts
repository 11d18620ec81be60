import type {Routes} from './api';

export const institutionRoutes: Routes = () => {};
