import {expect, test} from './fixtures';

test('acceptance 1: a new Henan physics student sees the countdown and no favorites', async ({
    app,
    page,
}) => {
    await app.launch();
    await page.getByRole('textbox', {name: '称呼'}).fill('小禾');
    await page.getByRole('button', {name: '高考省份'}).click();
    await app.expectAccessible();
    await page.getByRole('radio', {name: '河南'}).click();
    await page.getByRole('radio', {name: '物理类'}).click();
    await app.expectAccessible();
    await page.getByRole('button', {name: '开始使用'}).click();

    await expect(page.getByRole('button', {name: '距 2027 年高考还有 152 天'})).toBeVisible();
    await expect(app.text('收藏夹还是空的')).toBeVisible();
    await app.expectAccessible();
    await page.getByRole('button', {name: '我的收藏：查看全部'}).click();
    await expect(app.text('还没有收藏院校')).toBeVisible();
});

test("the browser's Back button asks before an edit is lost", async ({app, page}) => {
    await app.open();
    await page.getByRole('button', {name: '修改考生信息'}).click();
    await page.getByRole('textbox', {name: '称呼'}).fill('小禾');
    await page.evaluate('history.back()');
    await page.getByRole('button', {name: '继续编辑'}).click();
    await page.getByRole('button', {name: '保存'}).click();
    await expect(page.getByRole('heading', {name: '小禾'})).toBeVisible();
});
