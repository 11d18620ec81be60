import {pageOf} from '@college-advisor/contract/inputs';
import type {OfferingList, OfferingSearch} from '@college-advisor/contract/offerings';
import {groupBy} from '@college-advisor/contract/collections';
import type {Context} from '../context';
import {figureSource} from '../figure-source';
import {loadDirectory} from '../institutions/directory';
import {findInstitutions, nameReasons} from '../institutions/name-search';
import {loadOffers} from './offers';

export const searchOfferings = async (
    context: Context,
    query: OfferingSearch,
): Promise<OfferingList> => {
    const wanted = await Promise.all(
        [...new Set(query.codes)].map(code => loadOffers(context, code)),
    );
    const candidates = [...(await loadDirectory(context)).values()].filter(({summary}) =>
        wanted.every(({basisAt}) => basisAt(summary.id)),
    );
    const found = groupBy(findInstitutions(candidates, query), ({summary}) =>
        wanted.every(({basisAt}) => basisAt(summary.id) === 'program'),
    );
    const [program = [], category = []] = [found.get(true), found.get(false)];
    const listed = query.basis ? {program, category}[query.basis] : [...program, ...category];
    const items = pageOf(listed, query).items.map(entry => ({
        ...entry.summary,
        reasons: nameReasons(entry, query.keyword),
        offers: wanted.map(({offerAt}) => offerAt(entry.summary.id)),
    }));
    const {sample} = await figureSource(context, null);
    return {
        items,
        total: listed.length,
        counts: {program: program.length, category: category.length},
        sample: sample && items.some(({offers}) => offers.some(offer => offer.lastYear !== null)),
    };
};
