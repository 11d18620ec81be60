import {useIsFocused} from '@react-navigation/native';
import {Suspense, type PropsWithChildren, type ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {Platform, StyleSheet, View, type ViewStyle} from 'react-native';
import {EmptyState} from '../components/shared/EmptyState';
import {Screen} from '../components/shared/Screen';
import {Skeleton} from '../components/shared/Skeleton';

const Crashed = ({resetErrorBoundary}: FallbackProps) => (
    <Screen title="出错了">
        <EmptyState
            title="这个页面没能打开"
            message="已保存的内容不受影响。"
            action={{label: '重试', onPress: () => resetErrorBoundary()}}
        />
    </Screen>
);

const loading = (
    <Screen title="加载中">
        <Skeleton />
    </Screen>
);

const ScreenFrame = ({children}: PropsWithChildren) => {
    const focused = useIsFocused();
    return (
        <View style={[styles.frame, !focused && styles.covered]}>
            <ErrorBoundary FallbackComponent={Crashed}>
                <Suspense fallback={loading}>{children}</Suspense>
            </ErrorBoundary>
        </View>
    );
};

/** Contains a screen's crash, and waits for a screen whose code is loaded on demand. */
export const screenFrame = ({children}: {children: ReactElement}) => (
    <ScreenFrame>{children}</ScreenFrame>
);

const styles = StyleSheet.create({
    frame: {flex: 1},
    // In a browser, a covered tab would otherwise still take the keyboard's focus.
    covered: (Platform.OS === 'web' ? {visibility: 'hidden'} : {}) as ViewStyle,
});
