import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/hooks';
import {colors, radii, spacing} from '../../config/theme';
import {Icon} from '../shared/Icon';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';

const SHORTCUTS = [
    {label: '志愿表', icon: 'checklist', route: 'EvaluationEditor'},
    {label: '大学排名', icon: 'trophy', route: 'Rankings'},
    {label: '学科评估', icon: 'medal', route: 'Disciplines'},
    {label: '批次线', icon: 'chart', route: 'BatchLines'},
] as const;

/** Drawn on the coral band, where small white text needs a darker pill behind it. */
export const Shortcuts = () => {
    const navigation = useAppNavigation();
    return (
        <View style={styles.row}>
            {SHORTCUTS.map(({label, icon, route}) => (
                <Touchable
                    key={route}
                    onPress={() => navigation.navigate(route)}
                    style={styles.shortcut}>
                    <Icon name={icon} size={36} color={colors.card} />
                    <Text
                        variant="caption"
                        bold
                        color="card"
                        align="center"
                        maxFontSizeMultiplier={1.2}
                        style={styles.label}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        paddingHorizontal: spacing.sm,
        paddingBottom: spacing.md,
        backgroundColor: colors.band,
    },
    shortcut: {flex: 1, alignItems: 'center', gap: spacing.xs},
    label: {
        overflow: 'hidden',
        paddingHorizontal: spacing.sm,
        paddingVertical: 2,
        borderRadius: radii.menu,
        backgroundColor: colors.accent,
        fontSize: 13,
    },
});
