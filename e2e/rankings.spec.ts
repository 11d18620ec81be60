import {expect, test} from './fixtures';

test('picks a year, a list and a subject', async ({app, page}) => {
    await app.server.run('ratings', 'writeRatings');
    await app.open({screen: 'Rankings'});
    const rows = page.getByTestId('table-row');
    await page.getByRole('button', {name: /更换年份/}).click();
    await page.getByRole('radio', {name: '2025'}).click();
    await expect(app.text('2025 年')).toBeVisible();
    await page.getByRole('button', {name: /更换榜单/}).click();
    await page.getByRole('button', {name: /^总榜/}).click();
    await expect(rows.filter({hasText: '己财经大学'})).toContainText(/财1.*参考名次 6/);
    await app.expectAccessible();

    await page.getByRole('radio', {name: '软科专业'}).click();
    await page.getByRole('button', {name: '更换榜单，当前为计算机科学与技术'}).click();
    await page.getByRole('searchbox', {name: '搜索名称或门类'}).fill('法');
    await expect(page.getByRole('button', {name: /^计算机科学与技术/})).toBeHidden();
    await page.getByRole('button', {name: /^法学/}).click();
    await expect(rows).toHaveText([/甲大学/]);
});

test('finds the best computer science within reach and lists it', async ({app, page}) => {
    await app.server.run('ratings', 'writeRatings');
    await app.open({vip: true, profile: {scoreMode: 'real', rank: 12000}, screen: 'Disciplines'});
    await page.getByRole('button', {name: /^计算机科学与技术/}).click();
    await page.getByRole('switch', {name: '看我能不能上'}).click();
    await page.getByRole('switch', {name: '隐藏希望很小的'}).click();
    await expect(page.getByTestId('table-row')).toHaveCount(4);
    await expect(page.getByTestId('table-row').filter({hasText: '丙大学'})).toContainText(
        '可冲50%计算机类',
    );
    await app.expectAccessible();

    await page.getByRole('button', {name: '将丙大学 计算机类加入志愿表'}).click();
    await page.getByRole('button', {name: '志愿表 1'}).click();
    await expect(app.text('丙大学')).toBeVisible();
});
