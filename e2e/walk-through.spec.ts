import {addressOf, everyScreen, nameOf} from '../checks/support/screen-tour';
import {expect, test} from './fixtures';

const STUDENT_SCREENS =
    /^(Home|ProfileEdit|Planner|BatchLines|Tier|Analysis|Evaluation|Institution-(scores|chance))/;
const LARGE_TEXT = 1.5;

const WALKS = {
    'Henan VIP, large text': {
        width: 360,
        vip: true,
        largeText: true,
        profile: {scoreMode: 'real', rank: 12000},
    },
    'Shandong free': {width: 430, profile: {province: '37', track: 'comprehensive', estScore: 580}},
    'Xinjiang VIP': {
        width: 360,
        vip: true,
        only: STUDENT_SCREENS,
        profile: {province: '65', estScore: 480},
    },
    'Henan junior VIP': {
        width: 430,
        vip: true,
        batch: 'junior',
        only: STUDENT_SCREENS,
        profile: {scoreMode: 'real', rank: 420000},
    },
};

/** A browser has no system text size, so each text is scaled as a phone would scale it. */
const enlargeText = scale => {
    const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input')];
    const sizes = texts
        .map(text => getComputedStyle(text))
        .map(({fontSize, lineHeight}) => ({fontSize, lineHeight}));
    texts.forEach((text, index) => {
        for (const [property, size] of Object.entries(sizes[index])) {
            text.style[property] = `${parseFloat(size) * scale}px`;
        }
    });
};

/** Text that crosses the screen's edge, outside anything that scrolls sideways. */
const textOffScreen = () => {
    const scrolls = node =>
        node &&
        (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrolls(node.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
        .filter(
            text =>
                text.checkVisibility({visibilityProperty: true}) &&
                text.getBoundingClientRect().right > innerWidth + 1 &&
                !scrolls(text),
        )
        .map(text => text.textContent);
};

for (const [who, {width, batch, only = /./, largeText, ...account}] of Object.entries(WALKS)) {
    test(`every screen is whole and accessible: ${who}, ${width} wide`, async ({
        app,
        page,
    }, info) => {
        test.setTimeout(600_000);
        await page.setViewportSize({width, height: 800});
        const user = await app.open({...account, screen: 'Planner'});
        if (batch) {
            await page
                .getByRole('radio', {name: '专科批'})
                .or(page.getByRole('tab', {name: '专科批'}))
                .click();
        }
        const call = (method, url, body) => user[method.toLowerCase()](url, body);
        const stops = await everyScreen({userId: user.userId, call}, batch);

        for (const stop of stops.filter(each => only.test(nameOf(each)))) {
            await test.step(nameOf(stop), async () => {
                await page.goto(app.serverUrl + addressOf(stop), {waitUntil: 'networkidle'});
                await expect(page.getByRole('heading').first()).toBeVisible();
                await expect(page.getByRole('progressbar', {name: '加载中'})).toHaveCount(0);
                await expect(app.text(/重试|undefined|NaN/)).toHaveCount(0);
                await app.expectAccessible();
                if (largeText) {
                    await page.evaluate(enlargeText, LARGE_TEXT);
                }
                expect(await page.evaluate(textOffScreen)).toEqual([]);
                await page.screenshot({
                    path: info.outputPath(`${nameOf(stop)}.png`),
                    animations: 'disabled',
                });
            });
        }
    });
}
