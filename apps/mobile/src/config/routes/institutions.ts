export type InstitutionTab = 'overview' | 'strength' | 'programs' | 'scores' | 'photos' | 'chance';

export type InstitutionRoutes = {
    Institution: {id: string; tab?: InstitutionTab};
    Compare: undefined;
    Favorites: undefined;
};
