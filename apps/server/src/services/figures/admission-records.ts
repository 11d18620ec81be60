import type {
    AdmissionRecord,
    AdmissionRecords,
    AdmissionRecordsQuery,
} from '@college-advisor/contract/figures';
import {listRecords} from '../../repositories/admission-records';
import type {Caller} from '../accounts/caller';
import {loadCatalogue, requireInstitution} from '../catalogue';
import type {Context} from '../context';
import {figureSource} from '../figure-source';
import {cohortsFor} from './published';

const withoutNulls = (row: object) =>
    Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));

export const showAdmissionRecords = async (
    context: Context,
    caller: Caller,
    query: AdmissionRecordsQuery,
): Promise<AdmissionRecords> => {
    const {institutionId} = query;
    const catalogue = await loadCatalogue(context);
    if (institutionId !== undefined) {
        requireInstitution(catalogue, institutionId);
    }
    const {db, sample} = await figureSource(context, query.province);
    const selection = {...cohortsFor(query), institutionId, withPrograms: caller.vip};
    const page = await listRecords(db, selection, query);
    const items = page.items.map(row => ({
        ...withoutNulls(row),
        institutionName: requireInstitution(catalogue, row.institutionId).summary.name,
    })) as AdmissionRecord[];
    return {items, total: page.total, sample, programsNeedVip: !caller.vip};
};
