import type {ExtraFilters} from '@college-advisor/contract/institution-search';
import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {useState} from 'react';
import {useInstitutionsInfiniteQuery} from '../../../api/institutions';
import {useProfile} from '../../../app/hooks';
import {cohortName} from '../../../utils/cohort-name';
import {formatNumber} from '../../../utils/format';
import {filterWords} from '../../shared/catalogue/filter-words';
import {ResultCount} from '../../shared/catalogue/ResultCount';
import {EmptyState} from '../../shared/EmptyState';
import {SampleNotice} from '../../shared/Notice';
import {PagedList} from '../../shared/PagedList';
import {Screen} from '../../shared/Screen';
import {SearchBox} from '../../shared/SearchBox';
import {extraWords} from './extra-words';
import {FilterBar} from './FilterBar';
import {SearchResultRow} from './SearchResultRow';
import {Shortcuts} from './Shortcuts';
import {usePageLines} from './use-page-lines';

export const InstitutionsScreen = () => {
    const cohort = cohortName(useProfile());
    const [keyword, setKeyword] = useState('');
    const [filters, setFilters] = useState<InstitutionFilters>({});
    const [extra, setExtra] = useState<ExtraFilters>({});
    const [refine, setRefine] = useState('');
    const words = [...filterWords(filters), ...extraWords(extra)];
    const searching = keyword !== '' || words.length > 0 || refine !== '';
    const query = useInstitutionsInfiniteQuery({...filters, ...extra, keyword, refine});
    const pages = query.currentData?.pages ?? [];
    const [found] = pages;
    const lines = usePageLines(found);

    const clearFilters = () => {
        setFilters({});
        setExtra({});
        setRefine('');
    };
    const clearAll = () => {
        clearFilters();
        setKeyword('');
    };

    const header = (
        <>
            {searching ? (
                <SearchBox
                    placeholder="在结果中再找：校名、城市、类型"
                    value={refine}
                    onChange={setRefine}
                />
            ) : (
                <Shortcuts />
            )}
            <SampleNotice sample={lines?.sample} />
            <ResultCount
                count={found && `共 ${formatNumber(found.total)} 所`}
                words={found?.total === 0 ? [] : words}
                note={lines?.total ? `右侧为${cohort}最低分` : undefined}
                onClear={clearFilters}
            />
        </>
    );

    return (
        <Screen
            title="院校"
            scroll={false}
            headerContent={
                <>
                    <SearchBox
                        placeholder="搜索校名、简称或原名"
                        value={keyword}
                        onChange={setKeyword}
                    />
                    <FilterBar
                        filters={filters}
                        onFilters={setFilters}
                        extra={extra}
                        onExtra={setExtra}
                    />
                </>
            }>
            <PagedList
                query={query}
                header={header}
                keyOf={row => row.id}
                renderItem={row => (
                    <SearchResultRow
                        row={row}
                        page={pages.find(({items}) => items.includes(row))}
                    />
                )}
                empty={
                    <EmptyState
                        title="没有符合条件的院校"
                        message={
                            words.length > 0 ? `当前条件：${words.join(' · ')}` : '换个关键词试试。'
                        }
                        action={{label: '清除筛选', onPress: clearAll}}
                    />
                }
            />
        </Screen>
    );
};
