import {expect, test} from './fixtures';

const RANKED_VIP = {
    vip: true,
    profile: {scoreMode: 'real', rank: 12000},
    screen: 'Planner',
} as const;

test.beforeEach(({app}) => app.server.run('planner-figures', 'writePlannerFigures'));

/** From the top of the screen down: a virtualised list keeps its rows in any order. */
const universitiesIn = (page, tier) =>
    page
        .getByTestId(`chance-${tier}`)
        .getByText(/^..大学$/)
        .evaluateAll(titles =>
            titles
                .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
                .map(title => title.textContent),
        );

test('acceptance 4: the second edit of a free estimate meets the paywall', async ({app, page}) => {
    const estimate = async score => {
        await page.getByRole('textbox', {name: '预估分数'}).fill(score);
        await page.getByRole('button', {name: '开始预测'}).click();
    };
    const user = await app.open({profile: {}, screen: 'Planner'});
    await estimate('580');
    await expect(app.text('14,000', {exact: true})).toBeVisible();
    await app.expectAccessible();

    await page.getByRole('button', {name: '修改成绩'}).click();
    await estimate('590');
    await expect(app.text('13,000', {exact: true})).toBeVisible();

    await page.getByRole('button', {name: '修改成绩'}).click();
    await estimate('600');
    await expect(app.text(/是 VIP 功能/)).toBeVisible();
    expect((await user.get('/account')).body.profile.estScore).toBe(590);
});

test('acceptance 5: prestige first reorders rows within their tiers only', async ({app, page}) => {
    await page.setViewportSize({width: 390, height: 2400});
    await app.open(RANKED_VIP);
    const tiers = async () =>
        Promise.all(['safety', 'fairlySafe', 'optional'].map(tier => universitiesIn(page, tier)));
    await expect
        .poll(tiers)
        .toEqual([['南京大学', '浙江大学'], ['武汉大学', '复旦大学'], ['四川大学']]);
    await page.getByRole('tab', {name: '名校优先'}).click();
    await expect
        .poll(tiers)
        .toEqual([['浙江大学', '南京大学'], ['复旦大学', '武汉大学'], ['四川大学']]);
    await expect(app.text('清华大学')).toHaveCount(0);
    await app.expectAccessible();
});

test('a tier loads to its end while it scrolls', async ({app, page}) => {
    await app.open(RANKED_VIP);
    await page.getByRole('button', {name: '保底 62 所'}).click();
    await app.text('浙江大学').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(app.text('第60学院')).toBeInViewport({timeout: 300});
    }).toPass();
    await page.getByRole('tab', {name: '希望很小'}).click();
    await expect(app.text('清华大学')).toBeVisible();
    await app.expectAccessible();
});

test('a row opens its analysis, and goes on the list from there', async ({app, page}) => {
    await app.open(RANKED_VIP);
    await page.getByRole('radio', {name: '按专业'}).click();
    await app.text('法学', {exact: true}).click();
    await expect(page.getByRole('img', {name: '过线概率 92%'})).toBeVisible();
    await expect(page.getByRole('img', {name: /历年位次对比.*2025 15,000/})).toBeVisible();
    await app.expectAccessible();
    await page.getByRole('button', {name: '将复旦大学 法学加入志愿表'}).click();
    await page.getByRole('button', {name: '返回'}).click();
    await expect(page.getByRole('button', {name: '志愿表 1'})).toBeVisible();
});

test('a slow prediction does not leave the earlier score on screen', async ({app, page}) => {
    await app.open(RANKED_VIP);
    await expect(app.text('南京大学')).toBeVisible();
    await page.route('**/predict', () => {});
    await page.getByRole('button', {name: '修改成绩'}).click();
    await page.getByRole('textbox', {name: '全省位次'}).fill('30000');
    await page.getByRole('button', {name: '开始预测'}).click();
    await expect(app.text('30,000', {exact: true})).toBeVisible();
    await expect(app.text('南京大学')).toHaveCount(0);
});

test("the batch lines lead to a year's score table", async ({app, page}) => {
    await app.open({screen: 'BatchLines'});
    await page.getByRole('button', {name: '2026 年一分一段表'}).click();
    await page.getByRole('searchbox', {name: '输入分数，查位次'}).fill('580');
    await expect(app.text('14,000', {exact: true})).toBeVisible();
    await app.expectAccessible();
});
