import {useEffect, useState, type ComponentType} from 'react';
import {EmptyState} from '../components/shared/EmptyState';
import {Screen} from '../components/shared/Screen';
import {Skeleton} from '../components/shared/Skeleton';

const Loading = () => (
    <Screen title="加载中">
        <Skeleton />
    </Screen>
);

/** A browser remembers a module that failed to load, so only a reload can try again. */
const Unloaded = () => (
    <Screen title="加载失败">
        <EmptyState
            title="这个页面没能加载"
            message="请确认网络已连接。已保存的内容不受影响。"
            action={{label: '重新加载', onPress: () => window.location.reload()}}
        />
    </Screen>
);

/**
 * A screen whose code a browser fetches when it is opened. React's `lazy` would hold it behind its
 * fallback for 300 ms, however soon the code came.
 */
export const onDemand = <Props extends object>(fetchCode: () => Promise<ComponentType<Props>>) => {
    let fetched: ComponentType<Props> | undefined;
    const load = async () => (fetched ??= await fetchCode());
    const StandIn = (props: Props) => {
        const [{Shown}, show] = useState<{Shown: ComponentType<Props>}>({
            Shown: fetched ?? Loading,
        });
        useEffect(() => {
            load().then(
                screen => show({Shown: screen}),
                () => show({Shown: Unloaded}),
            );
        }, []);
        return <Shown {...props} />;
    };
    return () => StandIn;
};
