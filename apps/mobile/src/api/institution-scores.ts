import {
    admissionRecordsSchema,
    scoreTrendSchema,
    type AdmissionRecords,
    type ScoreTrend,
    type ScoreTrendQuery,
} from '@college-advisor/contract/figures';
import {MAX_PAGE_SIZE} from '@college-advisor/contract/inputs';
import {api} from './base-api';

export const {useInstitutionTrendQuery, useInstitutionRecordsQuery} = api.injectEndpoints({
    endpoints: build => ({
        institutionTrend: build.query<ScoreTrend, ScoreTrendQuery>({
            query: params => ({
                url: '/score-trend',
                params,
                schema: scoreTrendSchema,
                offline: true,
            }),
        }),
        /** Every page at once, because one program's years are spread over all of them. */
        institutionRecords: build.query<AdmissionRecords, Omit<ScoreTrendQuery, 'batch'>>({
            queryFn: async (query, _call, _options, send) => {
                const items: AdmissionRecords['items'] = [];
                for (let page = 1; ; page += 1) {
                    const {data, error} = await send({
                        url: '/admission-records',
                        params: {...query, page, pageSize: MAX_PAGE_SIZE},
                        schema: admissionRecordsSchema,
                    });
                    if (error) {
                        return {error};
                    }
                    const records = data as AdmissionRecords;
                    items.push(...records.items);
                    if (page * MAX_PAGE_SIZE >= records.total) {
                        return {data: {...records, items}};
                    }
                }
            },
            providesTags: ['Vip'],
        }),
    }),
});
