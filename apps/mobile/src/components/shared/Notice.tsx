import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {offlineCopyTime} from '../../api/base-api';
import {toApiError} from '../../api/errors';
import {useIsOnline} from '../../app/hooks';
import type {IconName} from '../../assets/icons';
import {radii, spacing, tones} from '../../config/theme';
import {formatDateTime} from '../../utils/format';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const KINDS = {
    info: {...tones.blue, icon: 'info'},
    success: {...tones.green, icon: 'checkCircle'},
    warning: {...tones.amber, icon: 'warning'},
    danger: {...tones.danger, icon: 'warning'},
} as const;

interface Props {
    message: string;
    title?: string;
    kind?: keyof typeof KINDS;
    icon?: IconName;
    action?: Action;
    /** Read out as soon as it appears. */
    live?: boolean;
    style?: StyleProp<ViewStyle>;
}

export const Notice = ({message, title, kind = 'info', icon, action, live, style}: Props) => {
    const look = KINDS[kind];
    const ink = {color: look.text};
    return (
        <View
            role={live ? 'alert' : undefined}
            aria-live={live ? 'polite' : undefined}
            style={[styles.notice, {backgroundColor: look.fill}, style]}>
            <Icon name={icon ?? look.icon} size={20} color={look.text} />
            <View style={styles.words}>
                {title ? (
                    <Text bold style={ink}>
                        {title}
                    </Text>
                ) : null}
                <Text style={ink}>{message}</Text>
                {action && (
                    <Touchable onPress={() => action.onPress()} style={styles.action}>
                        <Text bold style={[ink, styles.link]}>
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </View>
        </View>
    );
};

/** Goes with every figure that comes from the generated sample. */
export const SampleNotice = ({sample}: {sample: boolean | undefined}) =>
    sample ? (
        <Notice
            kind="warning"
            title="示例数据"
            message="分数线和位次是演示用的，不能作为填报依据。"
        />
    ) : null;

/** Says how old an answer is, when it is an offline copy. */
export const OfflineCopyNotice = ({data, style}: Pick<Props, 'style'> & {data: unknown}) => {
    const savedAt = offlineCopyTime(data);
    return savedAt ? (
        <Notice
            icon="offline"
            message={`离线内容，保存于 ${formatDateTime(savedAt)}`}
            style={style}
        />
    ) : null;
};

/** Why an action failed. A 402 has opened the paywall instead, and 需要联网 goes by itself. */
export const ErrorNotice = ({error}: {error: unknown}) => {
    const online = useIsOnline();
    const failure = error ? toApiError(error) : undefined;
    if (!failure || failure.code === 'vipRequired' || (failure.code === 'offline' && online)) {
        return null;
    }
    const icon = failure.code === 'offline' ? 'offline' : undefined;
    return <Notice live kind="danger" icon={icon} message={failure.message} />;
};

const styles = StyleSheet.create({
    notice: {flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.menu},
    words: {flex: 1},
    action: {alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -spacing.md},
    link: {textDecorationLine: 'underline'},
});
