import type {Track} from '@college-advisor/contract/enums';
import {
    PROVINCE_CODES,
    PROVINCES,
    TRACK_LINEAGE,
    type ProvinceCode,
} from '@college-advisor/contract/provinces';
import {backtestReport, type PlacedScore} from '@college-advisor/core/backtest/report';
import {scoreMarket} from '@college-advisor/core/backtest/score-market';
import {readFigures} from '../../repositories/figures';
import {loadCatalogue} from '../catalogue';
import type {Context} from '../context';

/** Between them these lineages hold each of a province's lines once. */
const lineagesOf = (province: ProvinceCode): Track[] =>
    PROVINCES[province].scheme === '3+3' ? ['comprehensive'] : ['physics', 'history'];

/** Scores the product's predictions of a year on imported figures. Sample figures are never scored. */
export const runBacktest = async (context: Context, year: number, only?: ProvinceCode) => {
    const catalogue = await loadCatalogue(context);
    const levels = {
        programs: [...catalogue.programs.values()],
        institutions: [...catalogue.institutions.values()].map(({row}) => row),
    };
    const scores: PlacedScore[] = [];
    for (const province of only ? [only] : PROVINCE_CODES) {
        for (const lineage of lineagesOf(province)) {
            const figures = await readFigures(context.db, province, TRACK_LINEAGE[lineage]);
            const sat = (candidate: Track) =>
                figures.lines.some(line => line.year === year && line.track === candidate);
            const track = TRACK_LINEAGE[lineage].find(sat);
            if (track) {
                const ofMarket = scoreMarket({province, ...levels, ...figures}, year);
                scores.push(...ofMarket.map(score => ({...score, province, track})));
            }
        }
    }
    if (!scores.some(({coverage}) => coverage.predicted > 0)) {
        const place = only ? ` for ${PROVINCES[only].name}` : '';
        throw new Error(
            `Nothing to score${place}: import admission lines with ranks for ${year} and at least one earlier year.`,
        );
    }
    return backtestReport(year, scores);
};
