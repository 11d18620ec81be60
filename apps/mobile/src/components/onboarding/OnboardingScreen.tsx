import {Screen} from '../shared/Screen';

export const OnboardingScreen = () => <Screen title="欢迎" />;
