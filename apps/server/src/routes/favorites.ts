import type {Routes} from './api';

export const favoriteRoutes: Routes = () => {};
