import type {NamedSlot} from '@college-advisor/contract/evaluation-report';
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
    onEdit: () => void;
    onMove: (step: -1 | 1) => void;
    onRemove: () => void;
}

export const DraftSlotRow = ({slot, index, lowest, problem, onEdit, onMove, onRemove}: Props) => {
    const place = `第 ${index + 1} 志愿`;
    const filing = describeFiling(slot);
    return (
        <SwipeRow
            subject={place}
            actions={[{label: '删除', icon: 'trash', tone: 'danger', onPress: onRemove}]}>
            <ListRow
                testID={`draft-slot-${index + 1}`}
                title={slot.institutionName}
                detail={programNames(slot) || '还没选专业，点此选择'}
                left={<SlotNumber index={index} />}
                onPress={onEdit}
                accessory={
                    <>
                        <IconButton
                            icon="arrowUp"
                            label={`上移${place}`}
                            disabled={index === 0}
                            onPress={() => onMove(-1)}
                        />
                        <IconButton
                            icon="arrowDown"
                            label={`下移${place}`}
                            disabled={lowest}
                            onPress={() => onMove(1)}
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
};
