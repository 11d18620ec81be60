import type {Page} from '@playwright/test';

/** Draws one finger sideways through these points, and lifts it. */
export const swipe = async (page: Page, xs: number[], y: number) => {
    const touch = await page.context().newCDPSession(page);
    for (const [step, x] of xs.entries()) {
        const type = step === 0 ? 'touchStart' : 'touchMove';
        await touch.send('Input.dispatchTouchEvent', {type, touchPoints: [{x, y}]});
    }
    await touch.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
};
