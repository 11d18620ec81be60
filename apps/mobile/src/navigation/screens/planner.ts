import {AnalysisScreen} from '../../components/planner/AnalysisScreen';
import {BatchLinesScreen} from '../../components/planner/BatchLinesScreen';
import {PlannerScreen} from '../../components/planner/PlannerScreen';
import {ScoreRanksScreen} from '../../components/planner/ScoreRanksScreen';
import {TierScreen} from '../../components/planner/TierScreen';
import type {Screens} from '../../config/routes/root';

export const plannerScreens: Screens = {
    Planner: () => PlannerScreen,
    Tier: () => TierScreen,
    Analysis: () => AnalysisScreen,
    BatchLines: () => BatchLinesScreen,
    ScoreRanks: () => ScoreRanksScreen,
};
