import {findProvince} from '@college-advisor/contract/provinces';
import {parseRank} from '@college-advisor/core/ratings/published-rank';
import {BadCell} from '../problem';
import {asCount, asDecimal} from './numbers';
import {squeezed} from './text';

const MAINLAND =
    /^(china|china\(mainland\)|mainlandchina|chinamainland|cn|chn|中国|中国大陆|中国内地)$/iu;

export const isInMainland = (place: string): boolean =>
    MAINLAND.test(squeezed(place)) || findProvince(place) !== undefined;

export const asPublishedRank = (text: string): string => {
    const rank = /^[\d.,]+(e\+?\d+)?$/iu.test(text)
        ? String(asCount(text))
        : squeezed(text)
              .replace(/^#|\(tie\)$|,(?=\d{3})/gu, '')
              .replace(/[–—~]/u, '-');
    if (!parseRank(rank) && !/^(reporter|unranked|未上榜)$/iu.test(rank)) {
        throw new BadCell('is not a rank such as 12, =47, 201-250, 500+ or 财1');
    }
    return rank;
};

/** A score or a band of scores, spelled one way however the sheet had formatted it. */
export const asPoints = (text: string): string =>
    squeezed(text)
        .split(/[-–—~]/u)
        .map(end => Number(asDecimal(end).toFixed(6)))
        .join('-');

export const asExactRank = (text: string): number | null => {
    const span = parseRank(asPublishedRank(text));
    return span && span.from === span.to ? span.from : null;
};
