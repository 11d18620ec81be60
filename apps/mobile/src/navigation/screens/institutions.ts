import {CompareScreen} from '../../components/institutions/compare/CompareScreen';
import {InstitutionScreen} from '../../components/institutions/detail/InstitutionScreen';
import {FavoritesScreen} from '../../components/institutions/FavoritesScreen';
import {InstitutionsScreen} from '../../components/institutions/search/InstitutionsScreen';
import type {Screens} from '../../config/routes/root';

export const institutionScreens: Screens = {
    Institutions: () => InstitutionsScreen,
    Institution: () => InstitutionScreen,
    Compare: () => CompareScreen,
    Favorites: () => FavoritesScreen,
};
