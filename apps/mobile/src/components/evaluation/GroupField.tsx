import type {SlotOption} from '@college-advisor/contract/evaluation-editor';
import type {ComponentProps} from 'react';
import {joinDetails} from '../../utils/format';
import {chanceText, ELIGIBILITY_WARNINGS} from '../shared/analysis/wording';
import {Chip} from '../shared/Chip';
import {ChipRow} from '../shared/ChipGroup';
import {TextField} from '../shared/TextField';

interface Props {
    groups: SlotOption[];
    field: Pick<ComponentProps<typeof TextField>, 'error' | 'onBlur'> & {
        value: string;
        onChangeText: (text: string) => void;
    };
}

const describeGroup = ({code, label, eligibility, probability}: SlotOption): string =>
    joinDetails(
        `${code} 组`,
        label,
        ELIGIBILITY_WARNINGS[eligibility] ?? (probability !== null && chanceText(probability)),
    );

/** The number can be typed, because the data holds few institutions' groups. */
export const GroupField = ({groups, field}: Props) => (
    <>
        <TextField
            label="专业组（选填）"
            placeholder="招生计划上的组号"
            maxLength={20}
            hint={groups[0] && `下面是 ${groups[0].lastYear} 年的组号，每年重编，请对照今年的计划`}
            {...field}
        />
        {groups.length > 0 && (
            <ChipRow scroll>
                {groups.map(group => (
                    <Chip
                        key={group.code}
                        label={describeGroup(group)}
                        selected={group.code === field.value}
                        onPress={() =>
                            field.onChangeText(group.code === field.value ? '' : group.code)
                        }
                    />
                ))}
            </ChipRow>
        )}
    </>
);
