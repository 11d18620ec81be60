import type {InstitutionList} from '@college-advisor/contract/institution-search';
import {skipToken} from '@reduxjs/toolkit/query';
import {useLatestLinesQuery} from '../../../api/institutions';

/** The lines of one page of results. Its rows share the one request, and show without waiting. */
export const usePageLines = (page: InstitutionList | undefined) =>
    useLatestLinesQuery(page?.items.length ? page.items.map(({id}) => id) : skipToken).currentData;
