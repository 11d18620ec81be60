import type {List} from '@college-advisor/contract/inputs';
import type {ReactNode} from 'react';
import {toApiError} from '../../api/errors';
import {Card} from '../shared/Card';
import {ListRow} from '../shared/ListRow';
import type {QueryResult} from '../shared/QueryState';
import {Skeleton} from '../shared/Skeleton';
import {CardLink} from './CardLink';

const PREVIEW_ROWS = 3;

interface Props<Item> {
    title: string;
    query: QueryResult<List<Item>>;
    renderRow: (item: Item, last: boolean) => ReactNode;
    empty: ReactNode;
    onOpenAll: () => void;
}

/** The first rows of a list, with a link to the whole of it. */
export const PreviewCard = <Item,>({title, query, renderRow, empty, onOpenAll}: Props<Item>) => {
    const items = query.currentData?.items.slice(0, PREVIEW_ROWS);
    const waiting = query.error ? (
        <ListRow
            last
            title={toApiError(query.error).message}
            detail="点此重试"
            onPress={query.refetch}
        />
    ) : (
        <Skeleton rows={1} />
    );
    return (
        <Card
            flush
            title={title}
            right={
                <CardLink
                    label="全部"
                    accessibilityLabel={`${title}：查看全部`}
                    onPress={onOpenAll}
                />
            }>
            {items?.map((item, index) => renderRow(item, index === items.length - 1)) ?? waiting}
            {items?.length === 0 && empty}
        </Card>
    );
};
