import type {PropsWithChildren} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useAccountQuery} from '../api/account';
import {AccountContext, useAppSelector} from '../app/hooks';
import {selectAccount} from '../app/slices/account';
import {ErrorState} from '../components/shared/ErrorState';
import {colors} from '../config/theme';

/** Draws the app from the stored account at once; only a first launch waits for the server. */
export const AccountGate = ({children}: PropsWithChildren) => {
    const {error, refetch} = useAccountQuery(undefined, {refetchOnFocus: true});
    const account = useAppSelector(selectAccount);
    if (account) {
        return <AccountContext value={account}>{children}</AccountContext>;
    }
    return (
        <View style={styles.centre}>
            {error ? (
                <ErrorState error={error} onRetry={refetch} />
            ) : (
                <ActivityIndicator size="large" color={colors.accent} aria-label="正在启动" />
            )}
        </View>
    );
};

const styles = StyleSheet.create({centre: {flex: 1, justifyContent: 'center'}});
