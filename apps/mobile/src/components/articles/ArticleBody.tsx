import cjkFriendly from 'markdown-it-cjk-friendly';
import {Platform, StyleSheet, View} from 'react-native';
import Markdown, {
    MarkdownIt,
    type RenderFunction,
    type RenderRules,
} from 'react-native-markdown-display';
import {colors, radii, spacing, typography} from '../../config/theme';
import {Text} from '../shared/Text';

// Without the plugin, bold that ends in Chinese punctuation shows its asterisks.
const parser = MarkdownIt({html: false}).use(cjkFriendly);
// Any other address, such as a script's or another app's, stays text.
parser.validateLink = (address: string) => /^https?:\/\//i.test(address);

const heading: RenderFunction = (node, children) => (
    <View key={node.key} accessible role="heading" aria-level={2} style={styles.heading}>
        {children}
    </View>
);

const rules: RenderRules = {
    heading1: heading,
    heading2: heading,
    // Fetching a picture would tell its host who is reading.
    image: node => (
        <Text key={node.key} color="secondary">
            ［图片{node.content && `：${node.content}`}］
        </Text>
    ),
};

export const ArticleBody = ({markdown}: {markdown: string}) => (
    <Markdown markdownit={parser} rules={rules} style={markdownStyles}>
        {markdown}
    </Markdown>
);

const styles = StyleSheet.create({
    heading: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        marginTop: spacing.lg,
        marginBottom: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radii.cell,
        backgroundColor: colors.accentTint,
    },
});

const title = {...typography.section, color: colors.heading};
const subtitle = {...typography.rowTitle, color: colors.heading, marginTop: spacing.md};

const markdownStyles = {
    body: {...typography.reading, color: colors.text},
    paragraph: {marginTop: spacing.sm, marginBottom: spacing.sm},
    heading1: title,
    heading2: title,
    heading3: subtitle,
    heading4: subtitle,
    heading5: subtitle,
    heading6: subtitle,
    strong: {fontWeight: '700', color: colors.heading},
    link: {color: colors.blue},
    list_item: {marginVertical: 2},
    bullet_list_icon: {marginLeft: spacing.xs, fontWeight: Platform.OS === 'ios' ? '900' : '400'},
    ordered_list_icon: {marginLeft: spacing.xs},
    blockquote: {
        marginLeft: 0,
        marginVertical: spacing.sm,
        paddingHorizontal: spacing.md,
        borderColor: colors.amberSoft,
        backgroundColor: colors.amberTint,
    },
    table: {marginVertical: spacing.sm, borderWidth: 0, ...typography.body},
    thead: {backgroundColor: colors.page},
    th: {padding: spacing.sm, fontWeight: '600'},
    td: {padding: spacing.sm},
    tr: {borderColor: colors.divider},
    hr: {marginVertical: spacing.md, backgroundColor: colors.divider},
} as const;
