import type {Routes} from './api';

export const articleRoutes: Routes = () => {};
