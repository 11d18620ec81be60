import {SCREENS} from './all-screens';

/** Only a thread that is drawing no frames offers an idle spell this long. */
const QUIET_MS = 20;

/** Runs each screen's code while the app is at rest, so that opening it later is quicker. */
export const prepareScreens = (): void => {
    const waiting = Object.values(SCREENS);
    const whileIdle = (idle: IdleDeadline) => {
        while (waiting.length > 0 && idle.timeRemaining() > QUIET_MS) {
            waiting.shift()?.();
        }
        if (waiting.length > 0) {
            requestIdleCallback(whileIdle);
        }
    };
    // Safari has no idle callbacks; there a screen's code runs when it is opened.
    globalThis.requestIdleCallback?.(whileIdle);
};
