import type {Migration} from 'kysely';
import * as imports from './0001-imports';
import * as catalogue from './0002-catalogue';
import * as ratings from './0003-ratings';
import * as figures from './0004-figures';
import * as accounts from './0005-accounts';
import * as favorites from './0006-favorites';
import * as evaluations from './0007-evaluations';
import * as assessments from './0008-assessments';
import * as articles from './0009-articles';
import * as importedFile from './0010-imported-file';

/** Append only: a released migration is never edited, renamed or removed. */
export const MIGRATIONS: Record<string, Migration> = {
    '0001-imports': imports,
    '0002-catalogue': catalogue,
    '0003-ratings': ratings,
    '0004-figures': figures,
    '0005-accounts': accounts,
    '0006-favorites': favorites,
    '0007-evaluations': evaluations,
    '0008-assessments': assessments,
    '0009-articles': articles,
    '0010-imported-file': importedFile,
};
