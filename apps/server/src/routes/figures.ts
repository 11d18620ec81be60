import type {Routes} from './api';

export const figureRoutes: Routes = () => {};
