import {STRATEGY_NAMES} from '@college-advisor/contract/enums';
import type {Prediction} from '@college-advisor/contract/prediction';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../app/hooks';
import {useVipAction} from '../../app/use-vip-action';
import {spacing} from '../../config/theme';
import {FilterButton} from '../shared/catalogue/FilterChip';
import {Footnote} from '../shared/Footnote';
import {countFilters} from '../shared/InstitutionFilterSheet';
import {optionsOf} from '../shared/options';
import {SearchBox} from '../shared/SearchBox';
import {UnderlineTabs} from '../shared/UnderlineTabs';
import {ResultFilterSheet} from './ResultFilterSheet';
import {usePlanner} from './use-planner';

const STRATEGIES = optionsOf(STRATEGY_NAMES);

const orderText = ({sortedBy}: Prediction): string =>
    sortedBy
        ? `同一档内按${/^\d/.test(sortedBy) ? ' ' : ''}${sortedBy}排序，没有名次的在最后`
        : '还没有收录这项排名，暂按综合均衡排序';

/** Strategy, filters and search: what orders and narrows the rows of every tier. */
export const ResultControls = ({prediction}: {prediction?: Prediction}) => {
    const {request, change} = usePlanner();
    const {filters, strategy} = request;
    const {vip} = useAccount();
    const asVip = useVipAction();
    const [filtering, setFiltering] = useState(false);
    const {program, ...inSheet} = filters;

    return (
        <View style={styles.controls}>
            <View style={styles.row}>
                <View style={styles.fill}>
                    <UnderlineTabs
                        label="排序策略"
                        options={STRATEGIES}
                        value={strategy}
                        onChange={chosen => change({strategy: chosen})}
                    />
                </View>
                <FilterButton
                    narrow
                    count={countFilters(inSheet)}
                    onPress={() => asVip('筛选推荐结果', () => setFiltering(true))}
                />
            </View>
            {vip && (
                <View style={styles.row}>
                    <SearchBox
                        placeholder="搜院校"
                        value={filters.keyword ?? ''}
                        onChange={keyword => change({filters: {...filters, keyword}})}
                        style={styles.fill}
                    />
                    <SearchBox
                        placeholder="搜专业"
                        value={program ?? ''}
                        onChange={words => change({filters: {...filters, program: words}})}
                        style={styles.fill}
                    />
                </View>
            )}
            {prediction && strategy !== 'balanced' && <Footnote>{orderText(prediction)}</Footnote>}
            <ResultFilterSheet
                visible={filtering}
                stages={prediction?.stages ?? []}
                onClose={() => setFiltering(false)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    controls: {gap: spacing.sm},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    fill: {flex: 1},
});
