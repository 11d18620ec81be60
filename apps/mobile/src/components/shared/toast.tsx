import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {toApiError} from '../../api/errors';
import {colors, radii, spacing} from '../../config/theme';
import {Text} from './Text';

const ABOVE_TAB_BAR = 88;

export const showToast = (message: string): void => {
    Toast.show({type: 'plain', text1: message});
    AccessibilityInfo.announceForAccessibility(message);
};

/** Says why an action failed. A 402 has opened the paywall, and needs no more words. */
export const toastError = (error: unknown): void => {
    const {code, message} = toApiError(error);
    if (code !== 'vipRequired') {
        showToast(message);
    }
};

const config: ToastConfig = {
    plain: ({text1, isVisible}) =>
        isVisible && (
            <View role="status" style={styles.toast}>
                <Text color="card" align="center">
                    {text1}
                </Text>
            </View>
        ),
};

export const ToastHost = () => {
    const {bottom} = useSafeAreaInsets();
    return (
        <View style={styles.host}>
            <Toast
                config={config}
                type="plain"
                position="bottom"
                bottomOffset={bottom + ABOVE_TAB_BAR}
                visibilityTime={3000}
                swipeable={false}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    host: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
    toast: {
        maxWidth: '86%',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.sheet,
        backgroundColor: colors.text,
        pointerEvents: 'none',
    },
});
