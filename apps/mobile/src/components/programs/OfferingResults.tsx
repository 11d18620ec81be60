import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {
    OFFER_BASIS_NAMES,
    type OfferBasis,
    type OfferingList,
    type OfferingRow,
} from '@college-advisor/contract/offerings';
import {useState} from 'react';
import {useOfferingsInfiniteQuery} from '../../api/programs';
import {useAppNavigation} from '../../app/hooks';
import {formatNumber} from '../../utils/format';
import {filterWords} from '../shared/catalogue/filter-words';
import {SearchAndFilter} from '../shared/catalogue/FilterChip';
import {offerText} from '../shared/catalogue/offer-text';
import {OfferingSource} from '../shared/catalogue/OfferingSource';
import {ResultCount} from '../shared/catalogue/ResultCount';
import {ChipChoice} from '../shared/ChipGroup';
import {EmptyState} from '../shared/EmptyState';
import {InstitutionRow} from '../shared/InstitutionRow';
import {optionsOf} from '../shared/options';
import {PagedList} from '../shared/PagedList';
import {Text} from '../shared/Text';

const basisOptions = (counts: OfferingList['counts']) =>
    optionsOf(OFFER_BASIS_NAMES).map(({value, label}) => ({
        value,
        label: `${label} ${formatNumber(counts[value])}`,
    }));

const Row = ({row}: {row: OfferingRow}) => {
    const navigation = useAppNavigation();
    return (
        <InstitutionRow
            testID="offering-row"
            institution={row}
            onPress={() => navigation.push('Institution', {id: row.id})}>
            {row.reasons.map(reason => (
                <Text key={reason} variant="caption" color="accent">
                    {reason}
                </Text>
            ))}
            {row.offers.map(offer => (
                <Text
                    key={offer.code}
                    variant="caption"
                    color={offer.viaCategory ? 'amber' : 'secondary'}>
                    {offer.name}：{offerText(offer)}
                </Text>
            ))}
        </InstitutionRow>
    );
};

export const OfferingResults = ({codes}: {codes: string[]}) => {
    const [filters, setFilters] = useState<InstitutionFilters>({});

    const [basis, setBasis] = useState<OfferBasis>();
    const query = useOfferingsInfiniteQuery({...filters, codes, basis});
    const found = query.currentData?.pages[0];
    const counts = query.data?.pages[0]?.counts;
    const words = filterWords(filters);
    const clear = () => {
        setFilters({});

        setBasis(undefined);
    };
    const header = (
        <>
            <SearchAndFilter value={filters} onChange={setFilters} />
            {counts && (counts.category > 0 || basis) && (
                <ChipChoice
                    scroll
                    hideLabel
                    label="招生方式"
                    surface="page"
                    options={[{value: 'any' as const, label: '全部'}, ...basisOptions(counts)]}
                    value={basis ?? 'any'}
                    onChange={chosen => setBasis(chosen === 'any' ? undefined : chosen)}
                />
            )}
            {found && found.total > 0 && (
                <>
                    <OfferingSource sample={found.sample} />
                    <ResultCount
                        count={`共 ${formatNumber(found.total)} 所`}
                        words={words}
                        onClear={clear}
                    />
                </>
            )}
        </>
    );
    const empty =
        filters.keyword || basis || words.length > 0 ? (
            <EmptyState title="没有符合条件的院校" action={{label: '清除筛选', onPress: clear}} />
        ) : (
            <EmptyState
                title={codes.length > 1 ? '没有查到同时开设这些专业的院校' : '没有查到招生记录'}
                message={
                    codes.length > 1
                        ? '去掉一个专业再试试。'
                        : '新专业可能还没有往年记录，请查阅本省招生计划。'
                }
            />
        );
    return (
        <PagedList
            query={query}
            header={header}
            keyOf={row => row.id}
            renderItem={row => <Row row={row} />}
            empty={empty}
        />
    );
};
