import type {Page} from '@playwright/test';
import {expect, test} from './fixtures';
import {swipe} from './swipe';

const STUDENT = {scoreMode: 'real', rank: 12000} as const;
const EDITOR = {vip: true, profile: STUDENT, screen: 'EvaluationEditor'};

const button = (page: Page, name: string | RegExp) => page.getByRole('button', {name});

const addSlots = async (page: Page, names: string[], program?: string) => {
    for (const name of names) {
        await button(page, /^添加第/).click();
        await page.getByRole('searchbox', {name: '搜索院校名称'}).fill(name);
        await page.getByRole('dialog').getByRole('button', {name}).click();
        if (program) {
            await page.getByRole('checkbox', {name: program}).click();
        }
        await button(page, '完成').click();
    }
};

/** A row takes its gestures a moment after it is drawn. */
const swipesReady = (page: Page) => expect(button(page, /^删除[「第]/).first()).toBeAttached();

const swipeLeft = async (page: Page, testId: string) => {
    await swipesReady(page);
    const {x, y} = (await page.getByTestId(testId).first().boundingBox())!;
    await swipe(
        page,
        [220, 200, 160, 120, 80].map(offset => x + offset),
        y + 20,
    );
};

test('acceptance 6: four slots at 0.5 each give an overall 94%', async ({app, page}) => {
    await app.server.run('lists', 'writeListFigures');
    await app.open(EDITOR);
    await addSlots(page, ['半1大学', '半2大学', '半3大学', '半4大学']);
    await app.expectAccessible();
    await button(page, '开始评估').click();
    await expect(page.getByRole('img', {name: '整体概率 94%'})).toBeVisible();
    await expect(page.getByRole('heading', {name: /^滑档风险/})).toBeVisible();
    await app.expectAccessible();

    await button(page, /^加入保底/).click();
    await expect(page.getByRole('img', {name: '整体概率 >99%'})).toBeVisible();
    await expect(app.text('94% → >99%')).toBeVisible();
});

test('acceptance 11: evaluating offline needs a connection, and saved reports still open', async ({
    app,
    page,
}) => {
    await app.server.run('lists', 'writeListFigures');
    await app.open(EDITOR);
    await addSlots(page, ['半1大学']);
    const historyStored = page.waitForResponse(/\/evaluations\?/);
    await button(page, '开始评估').click();
    await (await historyStored).finished();
    await expect(app.text('可能落在哪里')).toBeVisible();

    await app.setOffline(true);
    await app.navigate('EvaluationEditor');
    await button(page, '开始评估').click();
    await expect(app.text('需要联网', {exact: true})).toBeVisible();

    await button(page, '评估记录').click();
    await swipesReady(page);
    await app.text('本科批 · 半1大学').click();
    await expect(page.getByRole('img', {name: '整体概率 50%'})).toBeVisible();
});

test('a request whose answer was lost is saved once when tried again', async ({app, page}) => {
    await app.server.run('lists', 'writeListFigures');
    const user = await app.open(EDITOR);
    await addSlots(page, ['半1大学']);
    await page.route(
        '**/evaluations',
        async route => {
            await route.fetch();
            await route.fulfill({status: 502});
        },
        {times: 1},
    );
    await button(page, '开始评估').click();
    await expect(app.text('服务暂时不可用，请稍后重试')).toBeVisible();
    await button(page, '开始评估').click();
    await expect(app.text('可能落在哪里')).toBeVisible();
    expect((await user.get('/evaluations')).body.total).toBe(1);
});

test('Shandong has no 调剂 switch, and a swipe reveals delete', async ({app, page}) => {
    const cohort = {province: '37', track: 'comprehensive'} as const;
    await app.server.run('lists', 'writeListFigures', cohort);
    await app.open({...EDITOR, profile: {...STUDENT, ...cohort}});
    await addSlots(page, ['半1大学'], '金融学');
    await addSlots(page, ['半1大学'], '法学');
    await expect(app.text('调剂')).toHaveCount(0);

    await swipeLeft(page, 'draft-slot-1');
    await button(page, '删除第 1 志愿').click();
    await expect(page.getByTestId('draft-slot-1')).toContainText('法学');
});

test('a swipe deletes a saved report, and another opens with every slot', async ({app, page}) => {
    await app.server.run('lists', 'writeListFigures');
    await app.open(EDITOR);
    await addSlots(page, ['半1大学', '半2大学', '半3大学', '半4大学']);
    await button(page, '开始评估').click();
    await button(page, /^加入保底/).click();
    await expect(app.text('和上次相比')).toBeVisible();

    await app.navigate('EvaluationHistory');
    const rows = page.getByTestId('saved-evaluation');
    await swipeLeft(page, 'saved-evaluation');
    await button(page, /^删除「/)
        .first()
        .click();
    await button(page, '确认删除').click();
    await expect(rows).toHaveCount(1);
    await rows.click();
    await expect(page.getByTestId('slot-result-4')).toContainText('半4大学');
});

test('a prediction row goes onto the list with one tap, and only once', async ({app, page}) => {
    await app.server.run('lists', 'writeListFigures');
    await app.open({...EDITOR, screen: 'Planner'});
    await button(page, '将保底大学加入志愿表').click();
    await expect(app.text('已加入本科批志愿表，第 1 志愿')).toBeVisible();
    await button(page, '保底大学已在志愿表').click();
    await expect(app.text('已经在志愿表里了，是第 1 志愿')).toBeVisible();

    await app.navigate('EvaluationEditor');
    await expect(page.getByTestId('draft-slot-1')).toContainText('保底大学');
    await page.getByTestId('draft-slot-1').getByText('保底大学').click();
    await expect(page.getByRole('checkbox', {name: '法学'})).toBeVisible();
    await app.expectAccessible();
});
