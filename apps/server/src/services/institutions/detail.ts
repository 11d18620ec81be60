import {
    metricsSchema,
    type Comparison,
    type InstitutionDetail,
} from '@college-advisor/contract/institution-detail';
import {requireVip, type Caller} from '../accounts/caller';
import {readProfile} from '../accounts/profile';
import {loadCatalogue, requireInstitution, textList} from '../catalogue';
import type {Context} from '../context';
import {readFavorites} from '../favorites/favorites';
import {readInstitutionPrograms} from '../programs/institution-programs';
import {institutionRatings} from '../ratings/institution-ratings';
import {loadDirectory} from './directory';
import {loadLatestLines} from './latest-lines';

const isHttps = (address: string): boolean =>
    URL.canParse(address) && new URL(address).protocol === 'https:';

/** The response schema drops the row's columns that are not a part of the profile. */
export const readInstitution = async (context: Context, id: string): Promise<InstitutionDetail> => {
    const directory = await loadDirectory(context);
    const {row, summary, formerNames} = requireInstitution(await loadCatalogue(context), id);
    const entry = directory.get(id);
    return {
        ...row,
        ...summary,
        ...(await institutionRatings(context, id)),
        formerNames,
        alumni: textList(row.alumni),
        doubleHighTier: entry?.doubleHighTier ?? null,
        doubleHighGroups: entry?.doubleHighGroups ?? [],
        departments: textList(row.departments),
        photos: textList(row.photos).filter(isHttps),
        metrics: metricsSchema.parse(row),
        parent: directory.get(row.parentId ?? '')?.summary ?? null,
        campuses: [...directory.values()]
            .map(other => other.summary)
            .filter(({parentId}) => parentId === id),
        offered: await readInstitutionPrograms(context, summary),
    };
};

export const readComparison = async (context: Context, caller: Caller): Promise<Comparison> => {
    requireVip(caller, '院校对比');
    const chosen = (await readFavorites(context, caller)).items.filter(({compared}) => compared);
    const lines = await loadLatestLines(context, await readProfile(context, caller.userId));
    const items = await Promise.all(
        chosen.reverse().map(async favorite => ({
            ...(await readInstitution(context, favorite.id)),
            line: lines.lineOf(favorite),
        })),
    );
    return {items, total: items.length, sample: lines.sample};
};
