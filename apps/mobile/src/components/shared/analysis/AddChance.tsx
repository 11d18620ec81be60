import type {Chance} from '@college-advisor/contract/chance';
import type {Batch} from '@college-advisor/contract/enums';
import {AddToListButton} from '../AddToListButton';

/** A labelled institution line, such as 中外合作, is filed through its programs or its group. */
export const canBeListed = ({label, programCode, groupCode, eligibility}: Chance): boolean =>
    eligibility !== 'ineligible' && (label === null || Boolean(programCode ?? groupCode));

interface Props {
    chance: Chance;
    batch: Batch;
    variant?: 'icon' | 'wide';
}

export const AddChance = ({chance, batch, variant}: Props) => {
    const {institutionId, institutionName, programCode: code, programName: name} = chance;
    const program = code && name ? {code, name} : undefined;
    // Groups are renumbered every year, so a program's old group number would mislead.
    const outdated = program && chance.flags.includes('absentLatestYear');
    const groupCode = outdated ? undefined : chance.groupCode;
    const choice = {batch, institutionId, institutionName, program, groupCode};
    return <AddToListButton choice={choice} variant={variant} />;
};
