import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../app/hooks';
import type {ListChoice} from '../../app/slices/listDraft';
import {useAddToList} from '../../app/useAddToList';
import {colors} from '../../config/theme';
import {Button} from './Button';
import {Icon} from './Icon';
import {showToast} from './toast';
import {Touchable} from './Touchable';

interface Props {
    choice: ListChoice;
    variant?: 'icon' | 'wide';
}

/** Puts an institution or a program on the draft list. It goes beside a row, not inside it. */
export const AddToListButton = ({choice, variant = 'icon'}: Props) => {
    const {add, listed} = useAddToList(choice);
    const name = [choice.institutionName, choice.program?.name].filter(Boolean).join(' ');
    const label = listed ? `${name}已在志愿表` : `将${name}加入志愿表`;
    const icon = listed ? 'check' : 'plus';
    const navigation = useAppNavigation();
    const openList = () =>
        navigation.navigate('EvaluationEditor', {batch: choice.batch}, {pop: true});
    const onPress = () => showToast(add());

    return variant === 'wide' ? (
        <Button
            variant={listed ? 'secondary' : 'primary'}
            icon={icon}
            label={listed ? '已加入，查看志愿表' : '加入志愿表'}
            accessibilityLabel={listed ? undefined : label}
            onPress={listed ? openList : onPress}
        />
    ) : (
        <Touchable aria-label={label} onPress={onPress} style={styles.target}>
            <View style={[styles.disc, listed && styles.listed]}>
                <Icon name={icon} size={18} color={listed ? colors.card : colors.accent} />
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: {alignItems: 'center', justifyContent: 'center'},
    disc: {padding: 6, borderRadius: 15, backgroundColor: colors.accentTint},
    listed: {backgroundColor: colors.accent},
});
