import {useEffect, useState, type ComponentType} from 'react';
import {EmptyState} from '../components/shared/EmptyState';
import {Screen} from '../components/shared/Screen';
import {Skeleton} from '../components/shared/Skeleton';
import type {Screens} from '../config/routes/root';

interface Code {
    loaded: () => Screens | undefined;
    load: () => Promise<Screens>;
}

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

const Loading = () => (
    <Screen title="加载中">
        <Skeleton />
    </Screen>
);

const WhenLoaded = ({code, name, props}: {code: Code; name: keyof Screens; props: object}) => {
    const [screens, setScreens] = useState(code.loaded);
    useEffect(() => {
        code.load().then(setScreens, () => setScreens({}));
    }, [code]);
    const Shown = (screens ? (screens[name] ?? Unloaded) : Loading) as ComponentType;
    return <Shown {...props} />;
};

/**
 * Stand-ins for screens whose code a browser fetches later. React's `lazy` would hold each behind its
 * fallback for 300 ms, even with the code at hand.
 */
export const onDemand = (names: (keyof Screens)[], fetchCode: () => Promise<Screens>) => {
    let loaded: Screens | undefined;
    const code: Code = {loaded: () => loaded, load: async () => (loaded ??= await fetchCode())};
    const standIn = (name: keyof Screens) => (props: object) => (
        <WhenLoaded code={code} name={name} props={props} />
    );
    return {load: code.load, screens: names.map(name => [name, standIn(name)] as const)};
};
