import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/theme';
import {Card} from '../Card';
import {Tag, TagRow} from '../Tag';
import {Text} from '../Text';

/** Labels beside values. A fact that is not known is left out. */
export const Facts = ({facts}: {facts: Record<string, string | null | undefined>}) =>
    Object.entries(facts).map(([label, value]) =>
        value ? (
            <View key={label} accessible style={styles.fact}>
                <Text color="secondary" style={styles.label}>
                    {label}
                </Text>
                <Text selectable style={styles.value}>
                    {value}
                </Text>
            </View>
        ) : null,
    );

/** A card for each paragraph or list that is known, by title, and one line that names the rest. */
export const Passages = ({passages}: {passages: Record<string, string | string[] | null>}) => {
    const missing = Object.keys(passages).filter(title => !passages[title]?.length);
    return (
        <>
            {Object.entries(passages).map(([title, content]) =>
                content?.length ? (
                    <Card key={title} title={title}>
                        {Array.isArray(content) ? (
                            <TagRow>
                                {content.map(label => (
                                    <Tag key={label} label={label} />
                                ))}
                            </TagRow>
                        ) : (
                            <Text selectable variant="reading">
                                {content}
                            </Text>
                        )}
                    </Card>
                ) : null,
            )}
            {missing.length > 0 && (
                <Text variant="caption" color="secondary" style={styles.missing}>
                    暂未收录：{missing.join('、')}。可到院校官网或教育部“阳光高考”平台查看。
                </Text>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    fact: {flexDirection: 'row', gap: spacing.md},
    label: {minWidth: 72},
    value: {flex: 1},
    missing: {paddingHorizontal: spacing.lg},
});
