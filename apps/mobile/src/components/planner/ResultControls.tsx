import {STRATEGY_NAMES} from '@college-advisor/contract/enums';
import type {Prediction} from '@college-advisor/contract/prediction';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/theme';
import {Chip} from '../shared/Chip';
import {countFilters} from '../shared/InstitutionFilterSheet';
import {optionsOf} from '../shared/options';
import {SearchBox} from '../shared/SearchBox';
import {Text} from '../shared/Text';
import {UnderlineTabs} from '../shared/UnderlineTabs';
import {ResultFilterSheet} from './ResultFilterSheet';
import {usePlanner, useVipAction} from './use-planner';

const STRATEGIES = optionsOf(STRATEGY_NAMES);

const orderText = ({sortedBy}: Prediction): string =>
    sortedBy
        ? `同一档内按${/^\d/.test(sortedBy) ? ' ' : ''}${sortedBy}排序，没有名次的在最后`
        : '还没有收录这项排名，暂按综合均衡排序';

/** Strategy, filters and search: what orders and narrows the rows of every tier. */
export const ResultControls = ({prediction}: {prediction?: Prediction}) => {
    const {request, change} = usePlanner();
    const {filters, strategy} = request;
    const asVip = useVipAction();
    const [filtering, setFiltering] = useState(false);
    const {program, ...inSheet} = filters;
    const count = countFilters(inSheet);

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
                <Chip
                    role="button"
                    surface="page"
                    label={count > 0 ? `筛选 ${count}` : '筛选'}
                    selected={count > 0}
                    onPress={() => asVip('筛选推荐结果', () => setFiltering(true))}
                />
            </View>
            {prediction?.limited === false && (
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
            {prediction && strategy !== 'balanced' && (
                <Text variant="caption" color="secondary">
                    {orderText(prediction)}
                </Text>
            )}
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
