import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../../app/hooks';
import {colors, radii, spacing} from '../../../config/theme';
import {Icon} from '../../shared/Icon';
import {Text} from '../../shared/Text';
import {Touchable} from '../../shared/Touchable';

const SHORTCUTS = [
    {screen: 'Rankings', icon: 'trophy', label: '大学排名'},
    {screen: 'Disciplines', icon: 'medal', label: '学科评估'},
    {screen: 'Compare', icon: 'compare', label: '院校对比'},
    {screen: 'Favorites', icon: 'star', label: '我的收藏'},
] as const;

export const Shortcuts = () => {
    const navigation = useAppNavigation();
    return (
        <View style={styles.card}>
            {SHORTCUTS.map(({screen, icon, label}) => (
                <Touchable
                    key={screen}
                    onPress={() => navigation.navigate(screen)}
                    style={styles.shortcut}>
                    <Icon name={icon} size={26} color={colors.accent} />
                    <Text align="center">{label}</Text>
                </Touchable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        marginTop: spacing.xs,
        borderRadius: radii.menu,
        backgroundColor: colors.card,
    },
    shortcut: {
        flexGrow: 1,
        paddingHorizontal: spacing.sm,
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.md,
    },
});
