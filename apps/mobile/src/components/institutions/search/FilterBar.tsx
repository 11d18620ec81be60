import type {ExtraFilters} from '@college-advisor/contract/institution-search';
import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {useState, type ComponentType} from 'react';
import {FilterChip} from '../../shared/catalogue/FilterChip';
import {Chip} from '../../shared/Chip';
import {ChipRow} from '../../shared/ChipGroup';
import {AlumnusSheet, DoubleHighSheet, FirstClassSheet, type ExtraSheetProps} from './OptionSheets';
import {ScoreRangeSheet} from './ScoreRangeSheet';

interface ExtraChip {
    label: string;
    fields: (keyof ExtraFilters)[];
    Editor: ComponentType<ExtraSheetProps>;
}

const EXTRA_CHIPS: ExtraChip[] = [
    {label: '分数段', fields: ['minScore', 'maxScore'], Editor: ScoreRangeSheet},
    {label: '一流学科', fields: ['firstClassDiscipline'], Editor: FirstClassSheet},
    {label: '双高', fields: ['doubleHighTier', 'doubleHighGroup'], Editor: DoubleHighSheet},
    {label: '校友', fields: ['alumnus'], Editor: AlumnusSheet},
];

interface Props {
    filters: InstitutionFilters;
    onFilters: (filters: InstitutionFilters) => void;
    extra: ExtraFilters;
    onExtra: (extra: ExtraFilters) => void;
}

export const FilterBar = ({filters, onFilters, extra, onExtra}: Props) => {
    const [open, setOpen] = useState<ExtraChip>();
    const close = () => setOpen(undefined);
    const apply = (changes: ExtraFilters) => {
        onExtra({...extra, ...changes});
        close();
    };
    return (
        <>
            <ChipRow scroll>
                <FilterChip value={filters} onChange={onFilters} />
                {EXTRA_CHIPS.map(chip => (
                    <Chip
                        key={chip.label}
                        role="button"
                        surface="page"
                        label={chip.label}
                        selected={chip.fields.some(field => extra[field] !== undefined)}
                        onPress={() => setOpen(chip)}
                    />
                ))}
            </ChipRow>
            {open && <open.Editor value={extra} onApply={apply} onClose={close} />}
        </>
    );
};
