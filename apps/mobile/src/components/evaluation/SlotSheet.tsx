import type {NamedSlot} from '@college-advisor/contract/evaluation-report';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ruleOf, slotFor} from '../../app/place-choice';
import type {Draft} from '../../app/slices/listDraft';
import {spacing} from '../../config/theme';
import {Button} from '../shared/Button';
import {Sheet} from '../shared/Sheet';
import {InstitutionPicker} from './InstitutionPicker';
import {SlotForm} from './SlotForm';
import {slotValues, useSlotForm} from './use-slot-form';

interface Props {
    draft: Draft;
    /** One past the last slot adds a new one. */
    index: number;
    /** Null removes the slot. */
    onChange: (slot: NamedSlot | null) => void;
    onClose: () => void;
}

/**
 * First the institution, then what to ask of it. Both steps share one sheet, because iOS cannot
 * open a modal while another closes. However the sheet is closed, what was chosen is kept.
 */
export const SlotSheet = ({draft, index, onChange, onClose}: Props) => {
    const slot = draft.slots[index];
    const [picking, setPicking] = useState(!slot);
    const finish = (finished: NamedSlot | null) => {
        onClose();
        onChange(finished);
    };
    const form = useSlotForm(slot, finish);
    const pick = (institutionId: string, institutionName: string) => {
        setPicking(false);
        if (institutionId !== slot?.institutionId) {
            const picked = slotFor(
                {batch: draft.batch, institutionId, institutionName},
                ruleOf(draft),
            );
            form.resetForm({values: slotValues(picked)});
            onChange(picked);
        }
    };
    const leavePicker = slot ? () => setPicking(false) : onClose;
    const footer = (
        <View style={styles.buttons}>
            <Button variant="danger" label="删除" onPress={() => finish(null)} />
            <Button label="完成" onPress={form.submitForm} style={styles.fill} />
        </View>
    );

    return (
        <Sheet
            visible
            scroll={false}
            title={`第 ${index + 1} 志愿${picking ? '：选择院校' : ''}`}
            footer={!picking && footer}
            onClose={picking ? leavePicker : form.submitForm}>
            {picking ? (
                <InstitutionPicker onPick={({id, name}) => pick(id, name)} />
            ) : (
                <SlotForm draft={draft} form={form} onReplace={() => setPicking(true)} />
            )}
        </Sheet>
    );
};

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: spacing.sm},
    fill: {flex: 1},
});
