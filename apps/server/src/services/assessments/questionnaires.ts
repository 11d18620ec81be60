import {ITEM_COUNTS, type TestChoice} from '@college-advisor/contract/assessment';
import {
    assembleForm,
    keyChoices,
    keySelfRatings,
    keyStatements,
} from '@college-advisor/core/assessments/forms';
import {STATEMENTS} from '../../../starter/assessments/enneagram/statements';
import {PEOPLE_AND_ORDER} from '../../../starter/assessments/holland/people-and-order';
import {SELF_RATINGS} from '../../../starter/assessments/holland/self-ratings';
import {THINGS_AND_IDEAS} from '../../../starter/assessments/holland/things-and-ideas';
import {ATTENTION_ITEMS} from '../../../starter/assessments/mbti/attention';
import {DECIDING_ITEMS} from '../../../starter/assessments/mbti/deciding';
import {ENERGY_ITEMS} from '../../../starter/assessments/mbti/energy';
import {PLANNING_ITEMS} from '../../../starter/assessments/mbti/planning';

const SCALES = {
    mbti: keyChoices({
        EI: ENERGY_ITEMS,
        SN: ATTENTION_ITEMS,
        TF: DECIDING_ITEMS,
        JP: PLANNING_ITEMS,
    }),
    holland: keyStatements({...THINGS_AND_IDEAS, ...PEOPLE_AND_ORDER}),
    enneagram: keyStatements(STATEMENTS),
};

/** Unfinished sessions hold answers by position, so an item may be reworded but not moved. */
export const questionnaireFor = ({test, form}: TestChoice) => ({
    items: assembleForm(SCALES[test], ITEM_COUNTS[test][form]),
    selfRatingItems: test === 'holland' ? keySelfRatings(SELF_RATINGS) : [],
    selfRatingsRequired: test === 'holland' && form === 'full',
});
