import {PROVINCE_CODES, PROVINCES} from '@college-advisor/contract/provinces';

export interface Option<Value> {
    value: Value;
    label: string;
}

/** Options from a table of names such as `BATCH_NAMES`, or from the given keys of it. */
export const optionsOf = <Value extends string>(
    names: Record<Value, string>,
    values: readonly NoInfer<Value>[] = Object.keys(names) as Value[],
): Option<Value>[] => values.map(value => ({value, label: names[value]}));

export interface ChoiceProps<Value> {
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    /** Names the group for screen readers. */
    label?: string;
}

export const PROVINCE_OPTIONS = PROVINCE_CODES.map(value => ({
    value,
    label: PROVINCES[value].name,
}));
