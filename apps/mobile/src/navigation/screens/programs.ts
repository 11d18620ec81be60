import {OfferingsScreen} from '../../components/programs/OfferingsScreen';
import {ProgramScreen} from '../../components/programs/ProgramScreen';
import {ProgramsScreen} from '../../components/programs/ProgramsScreen';
import type {Screens} from '../../config/routes/root';

export const programScreens: Screens = {
    Programs: () => ProgramsScreen,
    Program: () => ProgramScreen,
    Offerings: () => OfferingsScreen,
};
