import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/theme';
import {Chip} from '../Chip';
import {countFilters, InstitutionFilterSheet} from '../InstitutionFilterSheet';
import {SearchBox} from '../SearchBox';

interface ButtonProps {
    count: number;
    /** Leaves out the icon, for a crowded row. */
    narrow?: boolean;
    onPress: () => void;
}

export const FilterButton = ({count, narrow, onPress}: ButtonProps) => (
    <Chip
        role="button"
        surface="page"
        icon={narrow ? undefined : 'filter'}
        label={count > 0 ? `筛选 ${count}` : '筛选'}
        selected={count > 0}
        onPress={onPress}
    />
);

interface Props {
    value: InstitutionFilters;
    onChange: (filters: InstitutionFilters) => void;
    hideLevels?: boolean;
}

/** Opens the sheet of regions, badges, levels and types. */
export const FilterChip = ({value, onChange, hideLevels}: Props) => {
    const [open, setOpen] = useState(false);
    return (
        <>
            <FilterButton count={countFilters(value)} onPress={() => setOpen(true)} />
            <InstitutionFilterSheet
                visible={open}
                value={value}
                hideLevels={hideLevels}
                onApply={onChange}
                onClose={() => setOpen(false)}
            />
        </>
    );
};

/** Narrows a list of institutions by name and by the sheet's filters. */
export const SearchAndFilter = ({value, onChange, hideLevels}: Props) => (
    <View style={styles.row}>
        <SearchBox
            placeholder="搜索院校"
            value={value.keyword ?? ''}
            onChange={keyword => onChange({...value, keyword: keyword || undefined})}
            style={styles.search}
        />
        <FilterChip value={value} onChange={onChange} hideLevels={hideLevels} />
    </View>
);

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    search: {flex: 1},
});
