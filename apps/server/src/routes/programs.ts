import type {Routes} from './api';

export const programRoutes: Routes = () => {};
