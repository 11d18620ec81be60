import {ARTICLE_CATEGORY_NAMES, type ArticleSummary} from '@college-advisor/contract/articles';
import {useAppNavigation} from '../../app/hooks';
import {formatDate, joinDetails} from '../../utils/format';
import {ListRow} from './ListRow';
import {Text} from './Text';

export const ArticleRow = ({article, last}: {article: ArticleSummary; last?: boolean}) => {
    const navigation = useAppNavigation();
    const {id, title, summary, category, publishedAt} = article;
    return (
        <ListRow title={title} last={last} onPress={() => navigation.navigate('Article', {id})}>
            {summary ? <Text numberOfLines={2}>{summary}</Text> : null}
            <Text variant="caption" color="secondary">
                {joinDetails(ARTICLE_CATEGORY_NAMES[category], formatDate(publishedAt))}
            </Text>
        </ListRow>
    );
};
