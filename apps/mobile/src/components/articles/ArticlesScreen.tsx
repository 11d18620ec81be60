import {ARTICLE_CATEGORY_NAMES, type ArticleCategory} from '@college-advisor/contract/articles';
import {useState} from 'react';
import {useArticlesInfiniteQuery} from '../../api/articles';
import {ArticleRow} from '../shared/ArticleRow';
import {EmptyState} from '../shared/EmptyState';
import {optionsOf} from '../shared/options';
import {PagedList} from '../shared/PagedList';
import {Screen} from '../shared/Screen';
import {UnderlineTabs} from '../shared/UnderlineTabs';

export const ArticlesScreen = () => {
    const [category, setCategory] = useState<ArticleCategory>('guide');
    const query = useArticlesInfiniteQuery(category);
    const toGuides = {label: '看看填报指南', onPress: () => setCategory('guide')};

    return (
        <Screen title="文章" scroll={false}>
            <UnderlineTabs
                label="文章分类"
                options={optionsOf(ARTICLE_CATEGORY_NAMES)}
                value={category}
                onChange={setCategory}
            />
            <PagedList
                query={query}
                keyOf={article => article.id}
                renderItem={article => <ArticleRow article={article} />}
                empty={
                    <EmptyState
                        icon="article"
                        title={`还没有${ARTICLE_CATEGORY_NAMES[category]}`}
                        message="最新政策和日程，请以本省教育考试院的通知为准。"
                        action={category === 'guide' ? undefined : toGuides}
                    />
                }
            />
        </Screen>
    );
};
