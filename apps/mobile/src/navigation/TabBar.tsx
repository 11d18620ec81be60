import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../assets/icons';
import {Icon} from '../components/shared/Icon';
import {Text} from '../components/shared/Text';
import {Touchable} from '../components/shared/Touchable';
import {TAB_LABELS, type TabName} from '../config/routes/root';
import {colors, spacing} from '../config/theme';

const ICONS: Record<TabName, IconName> = {
    Home: 'home',
    Institutions: 'institution',
    Programs: 'book',
    Planner: 'target',
    Assessments: 'compass',
    Me: 'user',
};

export const TabBar = ({state, navigation, insets}: BottomTabBarProps) => (
    <View role="tablist" aria-label="主导航" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map((route, index) => {
            const name = route.name as TabName;
            const active = index === state.index;
            const color = active ? 'accent' : 'secondary';
            return (
                <Touchable
                    key={route.key}
                    role="tab"
                    aria-selected={active}
                    aria-label={TAB_LABELS[name]}
                    onPress={() => navigation.navigate(name)}
                    style={styles.tab}>
                    <Icon
                        name={ICONS[name]}
                        size={26}
                        color={colors[color]}
                        fill={active ? colors.accentSoft : undefined}
                    />
                    <Text
                        variant="caption"
                        color={color}
                        bold={active}
                        numberOfLines={1}
                        maxFontSizeMultiplier={1.2}>
                        {TAB_LABELS[name]}
                    </Text>
                </Touchable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        backgroundColor: colors.card,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
    },
    tab: {flex: 1, alignItems: 'center', paddingTop: spacing.xs + 2, paddingBottom: spacing.xs},
});
