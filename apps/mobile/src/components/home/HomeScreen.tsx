import {Screen} from '../shared/Screen';

export const HomeScreen = () => <Screen title="首页" />;
