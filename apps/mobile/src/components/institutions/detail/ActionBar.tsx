import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../../assets/icons';
import {colors, spacing} from '../../../config/theme';
import {AddToListButton} from '../../shared/AddToListButton';
import type {Action} from '../../shared/Button';
import {Icon} from '../../shared/Icon';
import {Text} from '../../shared/Text';
import {Touchable} from '../../shared/Touchable';
import {useMemberships} from '../use-memberships';
import type {TabProps} from './TabPage';

const Toggle = ({icon, label, on, onPress}: Action & {icon: IconName; on: boolean}) => (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.toggle}>
        <Icon
            name={icon}
            color={on ? colors.accent : colors.text}
            fill={on ? colors.accent : 'none'}
        />
        <Text variant="caption" color={on ? 'accent' : 'text'}>
            {label}
        </Text>
    </Touchable>
);

/** `canAdd` is off where the analysis has an add button of its own. */
export const ActionBar = ({
    institution: {id, name, level},
    canAdd,
}: TabProps & {canAdd: boolean}) => {
    const {favorites, setMember} = useMemberships();
    const favorite = favorites.find(row => row.id === id);
    const compared = favorite?.compared ?? false;
    return (
        <View style={styles.bar}>
            <Toggle
                icon="star"
                label={favorite ? '已收藏' : '收藏'}
                on={Boolean(favorite)}
                onPress={() => setMember('favorites', id, !favorite)}
            />
            <Toggle
                icon="compare"
                label={compared ? '移出对比' : '加入对比'}
                on={compared}
                onPress={() => setMember('comparison', id, !compared)}
            />
            {canAdd && (
                <View style={styles.main}>
                    <AddToListButton
                        variant="wide"
                        choice={{
                            batch: level ?? 'bachelor',
                            institutionId: id,
                            institutionName: name,
                        }}
                    />
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        justifyContent: 'space-evenly',
        alignItems: 'center',
        gap: spacing.md,
    },
    toggle: {alignItems: 'center', justifyContent: 'center', minWidth: 52},
    main: {flex: 1},
});
