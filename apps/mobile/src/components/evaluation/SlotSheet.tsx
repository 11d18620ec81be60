import type {NamedSlot} from '@college-advisor/contract/evaluation-report';
import {useState} from 'react';
import {ruleOf, slotFor} from '../../app/place-choice';
import type {Draft} from '../../app/slices/listDraft';
import {Sheet} from '../shared/Sheet';
import {InstitutionPicker} from './InstitutionPicker';
import {SlotForm} from './SlotForm';

interface Props {
    draft: Draft;
    /** One past the last slot adds a new one. */
    index: number;
    /** Null removes the slot. */
    onChange: (slot: NamedSlot | null) => void;
    onClose: () => void;
}

/** First the institution, then what to ask of it. */
export const SlotSheet = ({draft, index, onChange, onClose}: Props) => {
    const slot = draft.slots[index];
    const [replacing, setReplacing] = useState(false);
    const title = `第 ${index + 1} 志愿`;

    const pick = (institutionId: string, institutionName: string) => {
        setReplacing(false);
        if (institutionId !== slot?.institutionId) {
            onChange(slotFor({batch: draft.batch, institutionId, institutionName}, ruleOf(draft)));
        }
    };
    const finish = (finished: NamedSlot | null) => {
        onClose();
        onChange(finished);
    };

    return slot && !replacing ? (
        <SlotForm
            title={title}
            draft={draft}
            slot={slot}
            onReplace={() => setReplacing(true)}
            onFinish={finish}
        />
    ) : (
        <Sheet visible scroll={false} title={`${title}：选择院校`} onClose={onClose}>
            <InstitutionPicker onPick={({id, name}) => pick(id, name)} />
        </Sheet>
    );
};
