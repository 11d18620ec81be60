import {MAX_COMPARED, type Favorite} from '@college-advisor/contract/favorites';
import {StyleSheet, View} from 'react-native';
import {useOpenTab} from '../../app/hooks';
import type {ScreenProps} from '../../config/routes/root';
import {colors, spacing} from '../../config/theme';
import {Button} from '../shared/Button';
import {SectionedList} from '../shared/catalogue/SectionedList';
import {Chip} from '../shared/Chip';
import {EmptyState} from '../shared/EmptyState';
import {IconButton} from '../shared/IconButton';
import {InstitutionRow} from '../shared/InstitutionRow';
import {PageState} from '../shared/catalogue/PageState';
import {Screen} from '../shared/Screen';
import {useMemberships} from './use-memberships';

export const FavoritesScreen = ({navigation}: ScreenProps<'Favorites'>) => {
    const {query, compared, setMember} = useMemberships();
    const openTab = useOpenTab();

    const renderRow = (favorite: Favorite, last: boolean) => (
        <InstitutionRow
            testID="favorite-row"
            institution={favorite}
            last={last}
            onPress={() => navigation.navigate('Institution', {id: favorite.id})}
            accessory={
                <View style={styles.actions}>
                    <Chip
                        label="对比"
                        icon={favorite.compared ? 'check' : 'plus'}
                        accessibilityLabel={`对比${favorite.name}`}
                        selected={favorite.compared}
                        onPress={() => setMember('comparison', favorite.id, !favorite.compared)}
                    />
                    <IconButton
                        icon="star"
                        label={`取消收藏${favorite.name}`}
                        color={colors.accent}
                        fill={colors.accent}
                        onPress={() => setMember('favorites', favorite.id, false)}
                    />
                </View>
            }
        />
    );
    const footer = compared.length > 0 && (
        <Button
            label={`查看对比（${compared.length}/${MAX_COMPARED}）`}
            onPress={() => navigation.navigate('Compare', undefined, {pop: true})}
        />
    );

    return (
        <Screen title="我的收藏" scroll={false} footer={footer}>
            <PageState query={query}>
                {({items}) => (
                    <SectionedList
                        sections={[{title: `${items.length} 所院校`, items}]}
                        renderItem={renderRow}
                        onRefresh={query.refetch}
                        empty={
                            <EmptyState
                                icon="star"
                                title="还没有收藏院校"
                                message="在院校页点“收藏”或“加入对比”，它就会出现在这里。"
                                action={{label: '去找院校', onPress: () => openTab('Institutions')}}
                            />
                        }
                    />
                )}
            </PageState>
        </Screen>
    );
};

const styles = StyleSheet.create({
    actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
