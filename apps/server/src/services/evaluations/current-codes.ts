import type {SlotInput} from '@college-advisor/contract/evaluation';
import {foldForSearch} from '@college-advisor/core/institution-filter';
import type {Forecast} from '../prediction/forecast';

/** 8, ０８ and 第08组 are one group. */
const foldGroupCode = (code = ''): string =>
    foldForSearch(code)
        .replace(/\s|第|专业组|组/gu, '')
        .replace(/^0+(?=.)/u, '');

/**
 * Spells a slot's codes as the figures do today. A group's is typed by hand, and a draft can hold a
 * program's from before the catalogue listed it.
 */
export const withCurrentCodes = (forecast: Forecast, input: SlotInput): SlotInput => {
    const {institutionId, groupCode: typed, programCodes} = input;
    const groups = typed
        ? forecast.chancesAt(institutionId, 'groups').map(group => group.groupCode)
        : [];
    return {
        ...input,
        groupCode:
            typed && !groups.includes(typed)
                ? (groups.find(code => foldGroupCode(code) === foldGroupCode(typed)) ?? typed)
                : typed,
        programCodes: programCodes.map(
            code => forecast.line(institutionId, code)?.programCode ?? code,
        ),
    };
};
