import type {NamedSlot} from '@college-advisor/contract/evaluation-report';
import {memo} from 'react';
import {IconButton} from '../shared/IconButton';
import {ListRow} from '../shared/ListRow';
import {Text} from '../shared/Text';
import {SlotNumber} from './SlotNumber';
import {SwipeRow} from './SwipeRow';
import {describeFiling, programNames} from './wording';

interface Props {
    slot: NamedSlot;
    index: number;
    lowest: boolean;
    problem: string | undefined;
    onEdit: (index: number) => void;
    onSwapDown: (index: number) => void;
    onRemove: (index: number) => void;
}

export const DraftSlotRow = memo((props: Props) => {
    const {slot, index, lowest, problem, onEdit, onSwapDown, onRemove} = props;
    const place = `第 ${index + 1} 志愿`;
    const filing = describeFiling(slot);
    return (
        <SwipeRow
            subject={place}
            actions={[
                {label: '删除', icon: 'trash', tone: 'danger', onPress: () => onRemove(index)},
            ]}>
            <ListRow
                testID={`draft-slot-${index + 1}`}
                title={slot.institutionName}
                detail={programNames(slot) || '还没选专业，点此选择'}
                left={<SlotNumber index={index} />}
                onPress={() => onEdit(index)}
                accessory={
                    <>
                        <IconButton
                            icon="arrowUp"
                            label={`上移${place}`}
                            disabled={index === 0}
                            onPress={() => onSwapDown(index - 1)}
                        />
                        <IconButton
                            icon="arrowDown"
                            label={`下移${place}`}
                            disabled={lowest}
                            onPress={() => onSwapDown(index)}
                        />
                    </>
                }>
                {filing !== '' && (
                    <Text
                        variant="caption"
                        color={slot.acceptsReassignment ? 'secondary' : 'amber'}>
                        {filing}
                    </Text>
                )}
                {problem && (
                    <Text role="alert" variant="caption" color="danger" bold>
                        {problem}
                    </Text>
                )}
            </ListRow>
        </SwipeRow>
    );
});
