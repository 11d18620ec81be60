import type {InstitutionTable} from '../../repositories/tables/catalogue';

/** Known only as a name in a table of figures, where it may be a misprint or an abbreviation. */
export const isUnverified = ({moeCode, parentId, city, province}: InstitutionTable): boolean =>
    !moeCode && !(parentId ? city : province);
