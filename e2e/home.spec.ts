import {expect, test} from './fixtures';
import {swipe} from './swipe';

for (const timezoneId of ['Pacific/Honolulu', 'America/New_York', 'Pacific/Kiritimati']) {
    test.describe(`on a phone in ${timezoneId}`, () => {
        test.use({timezoneId});

        test('the countdown and the calendar keep China time', async ({app, page}) => {
            await app.open();
            await page.getByRole('button', {name: '高考还有 152 天'}).click();
            await expect(page.getByRole('radio', {name: '今天 1月6日 星期三 廿九'})).toBeChecked();
        });
    });
}

test('a launch asks only for what Home shows, and an app at rest for nothing', async ({
    app,
    page,
}) => {
    const asked = [];
    page.on('request', request => {
        if (['xhr', 'fetch'].includes(request.resourceType())) {
            asked.push(request.url().split('?')[0].replace(app.serverUrl, ''));
        }
    });
    await app.open();
    await expect(app.text('收藏夹还是空的')).toBeVisible();
    await page.clock.runFor('02:00');
    expect(asked.toSorted()).toEqual(['/account', '/articles', '/favorites']);
});

test('a swipe turns the month', async ({app, page}) => {
    await app.open({screen: 'Calendar'});
    await expect(page.getByRole('heading', {name: '2027年1月'})).toBeVisible();
    await app.expectAccessible();

    await swipe(page, [320, 220, 100], 260);
    await expect(page.getByRole('radio', {name: '2月6日 星期六 春节'})).toBeChecked();
});

test("articles open by category, and the browser's Back and Reload keep their place", async ({
    app,
    page,
}) => {
    await app.open();
    await page.getByRole('button', {name: '最新文章：查看全部'}).click();
    await page.getByRole('tab', {name: '高考资讯'}).click();
    await expect(app.text('还没有高考资讯')).toBeVisible();
    await page.getByRole('tab', {name: '专业解读'}).click();
    await page.getByRole('button', {name: '这些专业名字相近'}).click();
    await expect(page.getByRole('heading', {name: '建筑学与土木工程'})).toBeVisible();
    await app.expectAccessible();

    await page.goBack();
    await expect(page.getByRole('tab', {name: '专业解读', selected: true})).toBeVisible();
    await page.goForward();
    await page.reload();
    await expect(page.getByRole('heading', {name: '建筑学与土木工程'})).toBeVisible();
    await page.getByRole('button', {name: '返回'}).click();
    await expect(page.getByRole('tab', {name: '首页', selected: true})).toBeVisible();
});

test('after a reload, Forward and Back leave the tabs as they are', async ({app, page}) => {
    await app.open();
    await page.getByRole('tab', {name: '院校'}).click();
    await page.getByRole('button', {name: '北京大学'}).click();
    await expect(page.getByRole('tab', {name: '概况'})).toBeVisible();
    await page.goBack();
    await page.reload();
    const search = page.getByRole('searchbox', {name: '搜索校名、简称或原名'});
    await search.fill('南京');

    await page.goForward();
    await expect(page.getByRole('tab', {name: '概况'})).toBeVisible();
    await page.goBack();
    await expect(search).toHaveValue('南京');
    await page.goBack();
    await expect(page.getByRole('tab', {name: '首页', selected: true})).toBeVisible();
    await page.goForward();
    await expect(search).toHaveValue('南京');
    await page.goForward();
    await page.getByRole('button', {name: '返回'}).click();
    await expect(search).toHaveValue('南京');
});

test('every tab opens, and hides the one before it', async ({app, page}) => {
    await app.open();
    const countdown = page.getByText('距 2027 年高考还有');
    await expect(countdown).toBeVisible();
    for (const name of ['院校', '专业', '智能填报', '测评', '我的']) {
        const tab = page.getByRole('tablist', {name: '主导航'}).getByRole('tab', {name});
        await tab.click();
        await expect(tab).toHaveAttribute('aria-selected', 'true');
        await expect(page.getByRole('heading', {level: 1})).toHaveCount(1);
        await expect(countdown).toBeHidden();
    }
});

test('an address with broken parameters leads back into the app', async ({app, page}) => {
    await app.open({screen: 'Article'});
    await expect(app.text('这个页面没能打开')).toBeVisible();
    await page.getByRole('button', {name: '返回'}).click();
    await expect(app.text('距 2027 年高考还有')).toBeVisible();
});

test('a long list keeps its place, and stays virtualised, under another screen', async ({
    app,
    page,
}) => {
    await app.open({screen: 'Institutions'});
    const rows = page.getByRole('button', {name: /大学.*本科/});
    await rows.first().hover();
    await expect(async () => {
        await page.mouse.wheel(0, 600);
        await expect(page.getByRole('button', {name: '清华大学'})).toHaveCount(0, {timeout: 200});
    }).toPass();
    await rows.last().click();
    await page.getByRole('button', {name: '返回'}).click();
    await expect(rows.first()).toBeVisible();
    await expect(page.getByRole('button', {name: '清华大学'})).toHaveCount(0);
});

test('a scrolled list that is searched again fills the screen, with no gap or overlap', async ({
    app,
    page,
}) => {
    await app.open({screen: 'Institutions'});
    const rows = page.getByTestId('institution-row');
    for (const keyword of ['北京', '师范', '大学']) {
        await rows.last().hover();
        await page.mouse.wheel(0, 900);
        const answered = page.waitForResponse(reply => decodeURI(reply.url()).includes(keyword));
        await page.getByRole('searchbox', {name: '搜索校名、简称或原名'}).fill(keyword);
        await answered;
        await expect(async () => {
            const boxes = await rows.evaluateAll(all =>
                all.map(row => row.getBoundingClientRect().toJSON()).sort((a, b) => a.top - b.top),
            );
            expect(boxes[0].top).toBeGreaterThan(0);
            expect(boxes.at(-1).bottom).toBeGreaterThan(page.viewportSize()!.height);
            boxes
                .slice(1)
                .forEach(({top}, above) => expect(top).toBeCloseTo(boxes[above].bottom, 0));
        }).toPass({timeout: 10_000});
    }
});

test('a long list draws its rows while it is still being scrolled', async ({app, page}) => {
    await app.open({screen: 'Institutions'});
    const first = page.getByRole('button', {name: /大学.*本科/}).first();
    const {blankFrames, distance} = await first.evaluate(async row => {
        const scroller = [...document.querySelectorAll('div')].findLast(
            box => box.contains(row) && getComputedStyle(box).overflowY === 'auto',
        )!;
        const showsRow = (y: number) => document.elementFromPoint(150, y)?.closest('[role=button]');
        let blank = 0;
        for (let frame = 0; frame < 200; frame++) {
            scroller.scrollTop += 20;
            await new Promise(requestAnimationFrame);
            blank += [400, 420].some(showsRow) ? 0 : 1;
        }
        return {blankFrames: blank, distance: scroller.scrollTop};
    });
    expect(distance).toBeGreaterThan(2000);
    expect(blankFrames).toBeLessThan(20);
});

test('a screen whose code could not be fetched says so, and opens after a reload', async ({
    app,
    page,
}) => {
    await page.route('**/assets/CalendarScreen-*.js', route => route.abort('internetdisconnected'));
    await app.open({screen: 'Calendar'});
    await expect(app.text('这个页面没能加载')).toBeVisible();
    await app.expectAccessible();
    await page.unrouteAll();
    await page.getByRole('button', {name: '重新加载'}).click();
    await expect(page.getByRole('heading', {name: '2027年1月'})).toBeVisible();
});
