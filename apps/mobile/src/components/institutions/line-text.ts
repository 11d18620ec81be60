import type {LatestLine} from '@college-advisor/contract/institution-search';

/** A line's year, and whether it was worked out from programs' lines. */
export const lineCaption = ({year, derived}: LatestLine): string =>
    derived ? `${year} 推算` : `${year} 年`;
