import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import type {OfferingList, OfferingRow} from '@college-advisor/contract/offerings';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOfferingsInfiniteQuery} from '../../api/programs';
import {useAppNavigation} from '../../app/hooks';
import {spacing} from '../../config/theme';
import {formatNumber} from '../../utils/format';
import {filterWords} from '../shared/catalogue/filter-words';
import {FilterChip} from '../shared/catalogue/FilterChip';
import {offerText} from '../shared/catalogue/offer-text';
import {ResultCount} from '../shared/catalogue/ResultCount';
import {EmptyState} from '../shared/EmptyState';
import {InstitutionRow} from '../shared/InstitutionRow';
import {PagedList} from '../shared/PagedList';
import {SearchBox} from '../shared/SearchBox';
import {Text} from '../shared/Text';
import {OfferingSource} from '../shared/catalogue/OfferingSource';

const countText = ({total, confirmed}: OfferingList): string =>
    `${formatNumber(confirmed)} 所开设` +
    (total > confirmed ? `，另有 ${formatNumber(total - confirmed)} 所按大类招生，排在后面` : '');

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
    const [keyword, setKeyword] = useState('');
    const query = useOfferingsInfiniteQuery({...filters, keyword, codes});
    const found = query.currentData?.pages[0];
    const words = filterWords(filters);
    const clear = () => {
        setFilters({});
        setKeyword('');
    };
    const header = (
        <>
            <View style={styles.controls}>
                <SearchBox
                    placeholder="搜索院校"
                    value={keyword}
                    onChange={setKeyword}
                    style={styles.search}
                />
                <FilterChip value={filters} onChange={setFilters} />
            </View>
            {found && found.total > 0 && (
                <>
                    <OfferingSource sample={found.sample} />
                    <ResultCount count={countText(found)} words={words} onClear={clear} />
                </>
            )}
        </>
    );
    const empty =
        keyword || words.length > 0 ? (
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

const styles = StyleSheet.create({
    controls: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs},
    search: {flex: 1},
});
