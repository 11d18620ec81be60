import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {useState} from 'react';
import {Chip} from '../Chip';
import {countFilters, InstitutionFilterSheet} from '../InstitutionFilterSheet';

interface Props {
    value: InstitutionFilters;
    onChange: (filters: InstitutionFilters) => void;
}

/** Opens the sheet of regions, badges, levels and types. */
export const FilterChip = ({value, onChange}: Props) => {
    const [open, setOpen] = useState(false);
    const count = countFilters(value);
    return (
        <>
            <Chip
                role="button"
                surface="page"
                icon="filter"
                label={count > 0 ? `筛选 ${count}` : '筛选'}
                selected={count > 0}
                onPress={() => setOpen(true)}
            />
            <InstitutionFilterSheet
                visible={open}
                value={value}
                onApply={onChange}
                onClose={() => setOpen(false)}
            />
        </>
    );
};
