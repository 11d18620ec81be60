import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/theme';
import {CardSlice} from '../CardSlice';
import {Footnote} from '../Footnote';
import {Text} from '../Text';
import {usePullToRefresh} from '../use-pull-to-refresh';
import {VirtualList} from '../VirtualList';

export interface Section<Item> {
    title: string;
    note?: string;
    items: Item[];
}

interface Props<Item> {
    /** Those without items are left out. */
    sections: Section<Item>[];
    renderItem: (item: Item, last: boolean) => ReactElement;
    header?: ReactNode;
    empty?: ReactElement;
    onRefresh?: () => unknown;
}

type Row<Item> = {key: string} & ({section: Section<Item>} | {item: Item; last: boolean});

const rowsOf = <Item,>(section: Section<Item>): Row<Item>[] => [
    {key: section.title, section},
    ...section.items.map((item, index) => ({
        key: `${section.title}/${index}`,
        item,
        last: index === section.items.length - 1,
    })),
];

const Heading = ({title, note}: Pick<Section<unknown>, 'title' | 'note'>) => (
    <CardSlice first>
        <View style={styles.heading}>
            <Text role="heading" aria-level={2} bold color="accent">
                {title}
            </Text>
            {note ? <Footnote>{note}</Footnote> : null}
        </View>
    </CardSlice>
);

/** Titled cards of rows, virtualised as one list. */
export const SectionedList = <Item,>({
    sections,
    renderItem,
    header,
    empty,
    onRefresh,
}: Props<Item>) => {
    const refresh = usePullToRefresh(onRefresh);
    const rows = useMemo(
        () => sections.filter(({items}) => items.length > 0).flatMap(rowsOf),
        [sections],
    );
    return (
        <VirtualList
            {...refresh}
            tabIndex={0}
            data={rows}
            keyExtractor={row => row.key}
            getItemType={row => ('section' in row ? 'heading' : 'item')}
            renderItem={({item: row}) =>
                'section' in row ? (
                    <Heading {...row.section} />
                ) : (
                    <CardSlice last={row.last}>{renderItem(row.item, row.last)}</CardSlice>
                )
            }
            ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
            ListEmptyComponent={empty}
            contentContainerStyle={styles.content}
        />
    );
};

const styles = StyleSheet.create({
    content: {paddingTop: spacing.md},
    header: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
    heading: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
