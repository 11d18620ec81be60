import {ARTICLE_CATEGORY_NAMES} from '@college-advisor/contract/articles';
import {StyleSheet, View} from 'react-native';
import {useArticleQuery} from '../../api/articles';
import type {ScreenProps} from '../../config/routes/root';
import {colors, spacing} from '../../config/theme';
import {formatDate} from '../../utils/format';
import {FadeIn} from '../shared/FadeIn';
import {QueryState} from '../shared/QueryState';
import {Screen} from '../shared/Screen';
import {Text} from '../shared/Text';
import {ArticleBody} from './ArticleBody';

export const ArticleScreen = ({route}: ScreenProps<'Article'>) => {
    const query = useArticleQuery(route.params.id);
    const category = query.currentData?.category;
    return (
        <Screen variant="reading" title={category ? ARTICLE_CATEGORY_NAMES[category] : '文章'}>
            <QueryState query={query}>
                {({title, publishedAt, body}) => (
                    <FadeIn style={styles.page}>
                        <View style={styles.head}>
                            <Text role="heading" variant="title">
                                {title}
                            </Text>
                            <Text variant="caption" color="secondary">
                                {formatDate(publishedAt)}
                            </Text>
                        </View>
                        <ArticleBody markdown={body} />
                    </FadeIn>
                )}
            </QueryState>
        </Screen>
    );
};

const styles = StyleSheet.create({
    page: {gap: spacing.md, padding: spacing.xs},
    head: {
        gap: spacing.xs,
        paddingLeft: spacing.md,
        borderLeftWidth: 4,
        borderLeftColor: colors.band,
    },
});
