import {pageOf} from '@college-advisor/contract/inputs';
import type {RowReach, TableQuery, TableRow} from '@college-advisor/contract/reach';
import {institutionMatcher} from '@college-advisor/core/institution-filter';
import type {KinshipOf} from '@college-advisor/core/ratings/subject-line';
import type {Caller} from '../accounts/caller';
import type {CatalogueInstitution} from '../catalogue';
import type {Context} from '../context';
import {openReach} from './reach';

export interface Listed<Cells> {
    institution: CatalogueInstitution;
    cells: Cells;
}

interface Table<Cells> {
    rows: readonly Listed<Cells>[];
    /** Set on a table of one subject. */
    kinshipOf?: KinshipOf;
}

const toRow = <Cells>(
    {institution, cells}: Listed<Cells>,
    reach: RowReach | null,
): TableRow & Cells => {
    const {id, name, province, city, type, badges} = institution.summary;
    return {
        institutionId: id,
        institutionName: name,
        province,
        city,
        type,
        badges,
        ...cells,
        reach,
    };
};

/** Filters and pages a ranking or discipline table, adding the student's chances on request. */
export const readTable = async <Cells>(
    context: Context,
    caller: Caller,
    query: TableQuery,
    {rows, kinshipOf}: Table<Cells>,
) => {
    const matches = institutionMatcher(query);
    const found = rows.filter(row => matches(row.institution));
    const institutions = rows.map(row => row.institution);
    const reach = query.reach && (await openReach(context, caller, institutions, kinshipOf));
    const kept =
        query.reach === 'likely'
            ? found.filter(row => !reach?.excludes(row.institution.row.id))
            : found;
    const {items, total} = pageOf(kept, query);
    return {
        items: items.map(row => toRow(row, reach?.at(row.institution.row.id) ?? null)),
        total,
        reach: reach ? {...reach.summary, hidden: found.length - total} : null,
    };
};
