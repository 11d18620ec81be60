import {accountRoutes} from './account';
import type {Routes} from './api';
import {familyRoutes} from './family';
import {healthRoutes} from './health';
import {referrerRoutes} from './referrers';
import {vipRoutes} from './vip';
import {predictionRoutes} from './prediction';
import {figureRoutes} from './figures';
import {evaluationRoutes} from './evaluations';
import {institutionRoutes} from './institutions';
import {programRoutes} from './programs';
import {favoriteRoutes} from './favorites';
import {rankingRoutes} from './rankings';
import {disciplineRoutes} from './disciplines';
import {assessmentRoutes} from './assessments';
import {articleRoutes} from './articles';

/** Reference data, which changes only with an import. */
export const CATALOGUE_ROUTES: Routes[] = [
    figureRoutes,
    institutionRoutes,
    programRoutes,
    rankingRoutes,
    disciplineRoutes,
    articleRoutes,
];

export const PERSONAL_ROUTES: Routes[] = [
    healthRoutes,
    accountRoutes,
    vipRoutes,
    familyRoutes,
    referrerRoutes,
    predictionRoutes,
    evaluationRoutes,
    favoriteRoutes,
    assessmentRoutes,
];
