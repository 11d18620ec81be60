import {subSeconds} from 'date-fns';
import {STARTER_ARTICLES} from '../../../starter/articles/reading-order';
import {allArticles, insertMissingArticles} from '../../repositories/articles';
import type {Context} from '../context';

/** Adds each built-in article once; one that was replaced or withdrawn stays that way. */
export const installStarterArticles = async ({db, now}: Context): Promise<void> => {
    const known = new Set((await allArticles(db)).map(({id}) => id));
    const missing = STARTER_ARTICLES.filter(({id}) => !known.has(id)).map((article, index) => ({
        ...article,
        // A second apart, so that newest first is the reading order.
        publishedAt: subSeconds(now(), index).toISOString(),
    }));
    if (missing.length > 0) {
        await insertMissingArticles(db, missing);
    }
};
