import type {Level} from '@college-advisor/contract/institution-traits';
import type {ProgramText} from '../facts';
import {AGRICULTURE_AND_MEDICINE} from './agriculture-and-medicine';
import {COMPUTING} from './computing';
import {ECONOMICS_AND_LAW} from './economics-and-law';
import {ENGINEERING} from './engineering';
import {HUMANITIES} from './humanities';
import {JUNIOR_TEXTS} from './junior';
import {MANAGEMENT} from './management';
import {SCIENCES} from './sciences';

/** By level and then name, since several names exist at both levels. */
export const PROGRAM_TEXTS: Record<Level, Record<string, ProgramText>> = {
    bachelor: {
        ...AGRICULTURE_AND_MEDICINE,
        ...COMPUTING,
        ...ECONOMICS_AND_LAW,
        ...ENGINEERING,
        ...HUMANITIES,
        ...MANAGEMENT,
        ...SCIENCES,
    },
    junior: JUNIOR_TEXTS,
};
