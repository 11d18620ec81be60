import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {useAppDispatch, useAppNavigation} from '../../app/hooks';
import {reachChosen} from '../../app/slices/reach';
import {Explanations, Warnings} from '../shared/analysis/NoticeList';
import {SearchAndFilter} from '../shared/catalogue/FilterChip';
import {EmptyState} from '../shared/EmptyState';
import {Notice} from '../shared/Notice';
import type {ReachState} from './use-reach';

interface Props {
    filters: InstitutionFilters;
    onChange: (filters: InstitutionFilters) => void;
    reach: ReachState;
}

/** Between a table's first card and its rows: what qualifies the chances, then search and filters. */
export const TableControls = ({filters, onChange, reach: {basis, needsScore}}: Props) => {
    const navigation = useAppNavigation();

    const notices = basis?.notices ?? [];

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
            <SearchAndFilter value={filters} onChange={onChange} hideLevels />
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
