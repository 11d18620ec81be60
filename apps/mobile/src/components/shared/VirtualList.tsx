import {FlashList, type FlashListProps} from '@shopify/flash-list';

/** The phones' default. A browser's is twice that, which holds up the first rows. */
const DRAW_DISTANCE = 250;
const KEEP_OFFSET = {disabled: true};

/** A list that draws only the rows in and near view. It stays where it is when its rows change. */
export const VirtualList = <Item,>(props: FlashListProps<Item>) => (
    <FlashList
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={KEEP_OFFSET}
        {...props}
    />
);
