import {MAX_COMPARED, MIN_COMPARED} from '@college-advisor/contract/favorites';
import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import {StyleSheet, View} from 'react-native';
import {useComparisonQuery} from '../../../api/favorites';
import {useAppNavigation, useOpenTab} from '../../../app/hooks';
import type {ScreenProps} from '../../../config/routes/root';
import {colors, radii} from '../../../config/theme';
import {EmptyState} from '../../shared/EmptyState';

import {PageState} from '../../shared/catalogue/PageState';
import {Screen} from '../../shared/Screen';
import {Text} from '../../shared/Text';
import {Touchable} from '../../shared/Touchable';
import {useMemberships} from '../use-memberships';
import {columnStyles, ComparisonView} from './ComparisonView';

const Heads = ({columns}: {columns: InstitutionSummary[]}) => {
    const navigation = useAppNavigation();
    const {setMember} = useMemberships();
    return (
        <View style={[columnStyles.row, styles.heads]}>
            <Text color="secondary" style={columnStyles.label}>
                已选 {columns.length}/{MAX_COMPARED}
            </Text>
            {columns.map(({id, name}) => (
                <View key={id} style={[columnStyles.cell, styles.head]}>
                    <Touchable
                        onPress={() => navigation.push('Institution', {id})}
                        style={styles.name}>
                        <Text bold align="center" color="heading">
                            {name}
                        </Text>
                    </Touchable>
                    <Touchable
                        aria-label={`移除${name}`}
                        onPress={() => setMember('comparison', id, false)}
                        style={styles.remove}>
                        <Text variant="caption" color="accent" align="center">
                            移除
                        </Text>
                    </Touchable>
                </View>
            ))}
        </View>
    );
};

export const CompareScreen = ({navigation}: ScreenProps<'Compare'>) => {
    const {query, compared} = useMemberships();
    const openTab = useOpenTab();
    const ready = compared.length >= MIN_COMPARED;
    const comparison = useComparisonQuery(undefined, {skip: !ready});
    // The heads follow the table, which can be a moment behind the list after a removal.
    const columns = (ready && comparison.isSuccess && comparison.data.items) || compared;

    return (
        <Screen
            title="院校对比"
            scroll={false}
            action={{
                label: '从收藏选',
                onPress: () => navigation.navigate('Favorites', undefined, {pop: true}),
            }}
            summary={columns.length > 0 && <Heads columns={columns} />}>
            {ready ? (
                <PageState query={comparison}>
                    {loaded => <ComparisonView comparison={loaded} />}
                </PageState>
            ) : (
                <PageState query={query}>
                    {() => (
                        <EmptyState
                            icon="compare"
                            title={
                                compared.length > 0 ? '再选一所就能对比' : '还没有选要对比的院校'
                            }
                            message={`在院校页点“加入对比”，最多 ${MAX_COMPARED} 所。并排对比是 VIP 功能。`}
                            action={{label: '去找院校', onPress: () => openTab('Institutions')}}
                        />
                    )}
                </PageState>
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    heads: {paddingBottom: 0, borderRadius: radii.menu, backgroundColor: colors.card},
    head: {alignSelf: 'stretch', alignItems: 'center'},
    remove: {justifyContent: 'center'},
    name: {flexGrow: 1, justifyContent: 'center', maxWidth: '100%'},
});
