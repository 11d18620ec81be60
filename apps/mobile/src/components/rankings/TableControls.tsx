import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppNavigation} from '../../app/hooks';
import {reachChosen} from '../../app/slices/reach';
import {spacing} from '../../config/theme';
import {Explanations, Warnings} from '../shared/analysis/NoticeList';
import {Chip} from '../shared/Chip';
import {EmptyState} from '../shared/EmptyState';
import {countFilters, InstitutionFilterSheet} from '../shared/InstitutionFilterSheet';
import {Notice} from '../shared/Notice';
import {SearchBox} from '../shared/SearchBox';
import type {ReachState} from './use-reach';

interface Props {
    filters: InstitutionFilters;
    onChange: (filters: InstitutionFilters) => void;
    reach: ReachState;
}

/** Between a table's first card and its rows: what qualifies the chances, then search and filters. */
export const TableControls = ({filters, onChange, reach: {basis, needsScore}}: Props) => {
    const navigation = useAppNavigation();
    const [filtering, setFiltering] = useState(false);
    const notices = basis?.notices ?? [];
    const count = countFilters(filters);
    return (
        <>
            {needsScore && (
                <Notice
                    live
                    message={needsScore}
                    action={{label: '去填写', onPress: () => navigation.navigate('ProfileEdit')}}
                />
            )}
            <Warnings notices={notices} />
            <Explanations notices={notices} />
            <View style={styles.line}>
                <SearchBox
                    placeholder="搜索院校"
                    value={filters.keyword ?? ''}
                    onChange={keyword => onChange({...filters, keyword: keyword || undefined})}
                    style={styles.search}
                />
                <Chip
                    role="button"
                    surface="page"
                    icon="filter"
                    label={count ? `筛选 ${count}` : '筛选'}
                    selected={count > 0}
                    onPress={() => setFiltering(true)}
                />
            </View>
            <InstitutionFilterSheet
                visible={filtering}
                value={filters}
                hide={['levels']}
                onApply={onChange}
                onClose={() => setFiltering(false)}
            />
        </>
    );
};

/** `hint` says where else a missing institution may be. */
export const NoRows = ({onChange, reach, hint}: Omit<Props, 'filters'> & {hint: string}) => {
    const dispatch = useAppDispatch();
    return reach.basis?.hidden ? (
        <EmptyState
            title={`这 ${reach.basis.hidden} 所院校都很难考上`}
            message="可以换一张表，或放宽筛选条件。"
            action={{label: '仍然显示', onPress: () => dispatch(reachChosen('show'))}}
        />
    ) : (
        <EmptyState
            title="没有符合条件的院校"
            message={hint}
            action={{label: '清除筛选', onPress: () => onChange({})}}
        />
    );
};

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    search: {flex: 1},
});
