import type {List, Paging} from '@college-advisor/contract/inputs';
import type {SelectQueryBuilder} from 'kysely';
import type {Database} from './database';

/** One page of an ordered query, with the count of all its rows. */
export const selectPage = async <Schema, From extends keyof Schema, Row>(
    db: Database,
    query: SelectQueryBuilder<Schema, From, Row>,
    {page, pageSize}: Paging,
): Promise<List<Row>> => {
    const items = await query
        .limit(pageSize)
        .offset((page - 1) * pageSize)
        .execute();
    const {total} = await db
        .selectFrom(query.clearOrderBy().as('matches'))
        .select(db.fn.countAll<number>().as('total'))
        .executeTakeFirstOrThrow();
    return {items: items as Row[], total};
};
