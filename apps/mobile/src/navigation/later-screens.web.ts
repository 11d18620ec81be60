import type {Screens} from '../config/routes/root';
import {onDemand} from './on-demand';

const FEATURES = [
    onDemand(
        ['Planner', 'Tier', 'Analysis', 'BatchLines', 'ScoreRanks'],
        async () => (await import('./screens/planner')).plannerScreens,
    ),
    onDemand(
        ['Institutions', 'Institution', 'Compare', 'Favorites'],
        async () => (await import('./screens/institutions')).institutionScreens,
    ),
    onDemand(
        ['EvaluationEditor', 'EvaluationReport', 'EvaluationHistory'],
        async () => (await import('./screens/evaluation')).evaluationScreens,
    ),
    onDemand(
        ['Rankings', 'Disciplines', 'Discipline'],
        async () => (await import('./screens/rankings')).rankingScreens,
    ),
    onDemand(
        ['Programs', 'Program', 'Offerings'],
        async () => (await import('./screens/programs')).programScreens,
    ),
    onDemand(
        ['Assessments', 'TestRun', 'TestReport', 'MyReports', 'SharedReport'],
        async () => (await import('./screens/assessments')).assessmentScreens,
    ),
    onDemand(
        ['Me', 'Paywall', 'Family', 'FamilyJoin', 'Referrer', 'Privacy'],
        async () => (await import('./screens/me')).meScreens,
    ),
    onDemand(
        ['ProfileEdit', 'Articles'],
        async () => (await import('./screens/shell')).shellScreens,
    ),
];

/** These bring large libraries, so they are loaded only when opened. */
const HEAVY = [
    onDemand(['Article'], async () => ({
        Article: (await import('../components/articles/ArticleScreen')).ArticleScreen,
    })),
    onDemand(['Calendar'], async () => ({
        Calendar: (await import('../components/calendar/CalendarScreen')).CalendarScreen,
    })),
];

/** Long enough for the first screen's replies to be drawn. */
const PRELOAD_AFTER_MS = 500;

/** Fetches the features one by one, so that they open at once, and offline. */
export const preloadScreens = (): void => {
    setTimeout(async () => {
        for (const {load} of FEATURES) {
            // The screen that needs the code reports the failure.
            await load().catch(() => {});
        }
    }, PRELOAD_AFTER_MS);
};

export const laterScreens: Screens = Object.fromEntries(
    [...FEATURES, ...HEAVY].flatMap(({screens}) => screens),
);
