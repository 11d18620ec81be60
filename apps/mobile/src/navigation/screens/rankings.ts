import {DisciplineScreen} from '../../components/rankings/DisciplineScreen';
import {DisciplinesScreen} from '../../components/rankings/DisciplinesScreen';
import {RankingsScreen} from '../../components/rankings/RankingsScreen';
import type {Screens} from '../../config/routes/root';

export const rankingScreens: Screens = {
    Rankings: () => RankingsScreen,
    Disciplines: () => DisciplinesScreen,
    Discipline: () => DisciplineScreen,
};
