import {beforeYouSubmit} from './before-you-submit';
import {groupsAndReassignment} from './groups-and-reassignment';
import {parallelFiling} from './parallel-filing';
import {rankAndScore} from './rank-and-score';
import {readingAProgram} from './reading-a-program';
import {readingGrades} from './reading-grades';
import {readingProbabilities} from './reading-probabilities';
import {similarPrograms} from './similar-programs';

export const STARTER_ARTICLES = [
    parallelFiling,
    rankAndScore,
    groupsAndReassignment,
    readingProbabilities,
    beforeYouSubmit,
    readingGrades,
    readingAProgram,
    similarPrograms,
];
