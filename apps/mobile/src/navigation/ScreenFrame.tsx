import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {EmptyState} from '../components/shared/EmptyState';
import {Screen} from '../components/shared/Screen';

const Crashed = ({resetErrorBoundary}: FallbackProps) => (
    <Screen title="出错了">
        <EmptyState
            title="这个页面没能打开"
            message="已保存的内容不受影响。"
            action={{label: '重试', onPress: () => resetErrorBoundary()}}
        />
    </Screen>
);

const ScreenFrame = ({children}: PropsWithChildren) => {
    const focused = useIsFocused();
    return (
        <View style={[styles.frame, !focused && styles.covered]}>
            <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
        </View>
    );
};

/** Contains a screen's crash. */
export const screenFrame = ({children}: {children: ReactElement}) => (
    <ScreenFrame>{children}</ScreenFrame>
);

const styles = StyleSheet.create({
    frame: {flex: 1},
    // In a browser, a covered tab would otherwise still take the keyboard's focus.
    covered: (Platform.OS === 'web' ? {visibility: 'hidden'} : {}) as ViewStyle,
});
