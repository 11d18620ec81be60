import type {Routes} from './api';

export const disciplineRoutes: Routes = () => {};
