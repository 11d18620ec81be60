import type {NamedSlot} from '@college-advisor/contract/evaluation-report';
import {useState} from 'react';
import {colors} from '../../config/theme';
import {Button} from '../shared/Button';
import {Card} from '../shared/Card';
import {Dialog} from '../shared/Dialog';
import {Icon} from '../shared/Icon';
import {ListRow} from '../shared/ListRow';
import {DraftSlotRow} from './DraftSlotRow';
import {SlotSheet} from './SlotSheet';
import type {ListEditor} from './use-list-editor';

/** Replaces `length` slots from `index` on. */
const spliced = (slots: NamedSlot[], index: number, length: number, added: NamedSlot[]) => [
    ...slots.slice(0, index),
    ...added,
    ...slots.slice(index + length),
];

export const DraftList = ({editor: {draft, save, problemAt}}: {editor: ListEditor}) => {
    const {slots, count} = draft;
    const [editing, setEditing] = useState<number | null>(null);
    const [clearing, setClearing] = useState(false);

    const replace = (index: number, slot: NamedSlot | null = null) =>
        save(({slots: all}) => ({slots: spliced(all, index, 1, slot ? [slot] : [])}));
    const swapDown = (index: number) =>
        save(({slots: all}) => ({
            slots: spliced(all, index, 2, all.slice(index, index + 2).reverse()),
        }));
    const clear = () => {
        setClearing(false);
        save(() => ({slots: []}));
    };

    return (
        <Card
            flush
            title={`已填 ${slots.length}/${count}`}
            right={
                slots.length > 0 && (
                    <Button variant="text" compact label="清空" onPress={() => setClearing(true)} />
                )
            }>
            {slots.map((slot, index) => (
                <DraftSlotRow
                    key={index}
                    slot={slot}
                    index={index}
                    lowest={index === slots.length - 1}
                    problem={problemAt(index)}
                    onEdit={setEditing}
                    onSwapDown={swapDown}
                    onRemove={replace}
                />
            ))}
            {slots.length < count && (
                <ListRow
                    last
                    title={`添加第 ${slots.length + 1} 志愿`}
                    detail="搜索院校，或从收藏里选"
                    left={<Icon name="plus" color={colors.accent} />}
                    onPress={() => setEditing(slots.length)}
                />
            )}
            {editing !== null && (
                <SlotSheet
                    draft={draft}
                    index={editing}
                    onClose={() => setEditing(null)}
                    onChange={slot => replace(editing, slot)}
                />
            )}
            <Dialog
                visible={clearing}
                title="清空志愿表？"
                message="已保存的评估报告不受影响。"
                confirm={{label: '全部清空', destructive: true, onPress: clear}}
                onClose={() => setClearing(false)}
            />
        </Card>
    );
};
