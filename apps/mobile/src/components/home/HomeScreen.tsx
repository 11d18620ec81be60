import {StyleSheet} from 'react-native';
import {useLatestArticlesQuery} from '../../api/articles';
import {useFavoritesQuery} from '../../api/favorites';
import {useAppNavigation, useOpenTab} from '../../app/hooks';
import {spacing} from '../../config/theme';
import {ArticleRow} from '../shared/ArticleRow';
import {FadeIn} from '../shared/FadeIn';
import {InstitutionRow} from '../shared/InstitutionRow';
import {ListRow} from '../shared/ListRow';
import {Screen} from '../shared/Screen';
import {CountdownCard} from './CountdownCard';
import {PlannerCard} from './PlannerCard';
import {PreviewCard} from './PreviewCard';
import {Shortcuts} from './Shortcuts';

export const HomeScreen = () => {
    const navigation = useAppNavigation();
    const openTab = useOpenTab();
    const favorites = useFavoritesQuery();
    const articles = useLatestArticlesQuery(undefined, {refetchOnFocus: true});

    return (
        <Screen
            title="志愿参谋"
            aboveSummary={<Shortcuts />}
            summary={<CountdownCard />}
            onRefresh={() => Promise.all([favorites.refetch(), articles.refetch()])}>
            <FadeIn style={styles.cards}>
                <PlannerCard />
                <PreviewCard
                    title="我的收藏"
                    query={favorites}
                    onOpenAll={() => navigation.navigate('Favorites')}
                    renderRow={(institution, last) => (
                        <InstitutionRow
                            key={institution.id}
                            institution={institution}
                            last={last}
                            onPress={() => navigation.navigate('Institution', {id: institution.id})}
                        />
                    )}
                    empty={
                        <ListRow
                            last
                            title="收藏夹还是空的"
                            detail="去找找感兴趣的院校"
                            onPress={() => openTab('Institutions')}
                        />
                    }
                />
                <PreviewCard
                    title="最新文章"
                    query={articles}
                    onOpenAll={() => navigation.navigate('Articles')}
                    renderRow={(article, last) => (
                        <ArticleRow key={article.id} article={article} last={last} />
                    )}
                    empty={<ListRow last title="还没有文章" />}
                />
            </FadeIn>
        </Screen>
    );
};

const styles = StyleSheet.create({cards: {gap: spacing.md}});
