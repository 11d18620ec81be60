import {BATCH_NAMES, type Batch} from '@college-advisor/contract/enums';
import type {StyleProp, ViewStyle} from 'react-native';
import {ChipChoice} from '../../shared/ChipGroup';
import {optionsOf} from '../../shared/options';
import type {TabProps} from './TabPage';

interface Props extends TabProps {
    value: Batch;
    onChange: (batch: Batch) => void;
    style?: StyleProp<ViewStyle>;
}

/** Shown only for a university that also admits to junior programs. */
export const BatchChoice = ({institution: {level, offered}, ...choice}: Props) =>
    level !== 'junior' && offered.programs.some(program => program.level === 'junior') ? (
        <ChipChoice
            hideLabel
            label="批次"
            surface="page"
            options={optionsOf(BATCH_NAMES)}
            {...choice}
        />
    ) : null;
