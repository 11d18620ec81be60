import {groupCodeSchema} from '@college-advisor/contract/evaluation';
import {namedSlotSchema, type NamedSlot} from '@college-advisor/contract/evaluation-report';
import {useForm} from '../shared/use-form';

const schema = namedSlotSchema.extend({groupCode: groupCodeSchema.nullable()});

const UNFILLED: NamedSlot = {
    institutionId: '',
    institutionName: '',
    groupCode: null,
    acceptsReassignment: null,
    programs: [],
};

export const slotValues = (slot = UNFILLED) => ({...slot, groupCode: slot.groupCode ?? ''});

export const useSlotForm = (slot: NamedSlot | undefined, onSubmit: (slot: NamedSlot) => void) =>
    useForm({
        initialValues: slotValues(slot),
        schema,
        toInput: values => ({...values, groupCode: values.groupCode.trim() || null}),
        onSubmit,
    });

export type SlotFormState = ReturnType<typeof useSlotForm>;
