import {EditorScreen} from '../../components/evaluation/EditorScreen';
import {HistoryScreen} from '../../components/evaluation/HistoryScreen';
import {ReportScreen} from '../../components/evaluation/ReportScreen';
import type {Screens} from '../../config/routes/root';

export const evaluationScreens: Screens = {
    EvaluationEditor: () => EditorScreen,
    EvaluationReport: () => ReportScreen,
    EvaluationHistory: () => HistoryScreen,
};
