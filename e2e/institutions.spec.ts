import {expect, test} from './fixtures';

const searchFor = (page, name) =>
    page.getByRole('searchbox', {name: '搜索校名、简称或原名'}).fill(name);
const press = (page, name) => page.getByRole('button', {name}).first().click();
const openFromList = async (page, name) => {
    await searchFor(page, name);
    await expect(page.getByTestId('institution-row')).toHaveCount(1);
    await press(page, name);
};

test('acceptance 2: Yangtze Delta and 985, then a refinement', async ({app, page}) => {
    await app.open({screen: 'Institutions'});
    await press(page, '筛选');
    await page.getByRole('checkbox', {name: '长三角'}).click();
    await page.getByRole('checkbox', {name: '985'}).click();
    await press(page, '确定');

    const rows = page.getByTestId('institution-row');
    await expect(app.text(/共 8 所 · 长三角 · 985/)).toBeVisible();
    await expect(rows.filter({hasText: /长三角.*985/})).toHaveCount(8);
    await app.expectAccessible();

    await page.getByRole('searchbox', {name: '在结果中再找'}).fill('南京');
    await expect(rows).toHaveText([/南京大学/, /东南大学/]);
});

test('acceptance 3: a fourth institution is refused, and three are favorites', async ({
    app,
    page,
}) => {
    await app.open({vip: true, screen: 'Institutions'});
    for (const name of ['郑州大学', '武汉大学', '厦门大学']) {
        await openFromList(page, name);
        await press(page, '加入对比');
        await expect(page.getByRole('button', {name: '移出对比'})).toBeVisible();
        await press(page, '返回');
    }
    await openFromList(page, '南京大学');
    await press(page, '加入对比');
    await expect(app.text('请先移除一所')).toBeVisible();

    await press(page, '对比 3/3');
    await expect(
        page.getByRole('group', {name: '城市：郑州大学 郑州，武汉大学 武汉，厦门大学 厦门'}),
    ).toBeVisible();
    await app.expectAccessible();
    await press(page, '从收藏选');
    await expect(page.getByTestId('favorite-row')).toHaveText([/厦门大学/, /武汉大学/, /郑州大学/]);
});

test("each of an institution's six tabs shows its part", async ({app, page}) => {
    await app.open({vip: true, profile: {estScore: 620}, screen: 'Institutions'});
    await openFromList(page, '清华大学');
    for (const [name, text] of Object.entries({
        概况: '基本信息',
        实力: '学科评估',
        专业: '2026 年招生',
        分数: '各专业录取分',
        照片: '暂未收录校园照片',
        能否考上: '你的位次',
    })) {
        await page.getByRole('tab', {name, exact: true}).click();
        await expect(app.text(text).first()).toBeVisible();
        await app.expectAccessible();
    }
});

test('acceptance 11: a visited institution opens offline', async ({app, page}) => {
    await app.open({screen: 'Institutions'});
    await openFromList(page, '郑州大学');
    await expect(app.text(/最低 \d+ 分/)).toBeVisible();
    await app.setOffline(true);
    await page.reload();

    await expect(app.text(/离线内容，保存于 2027年1月6日/)).toBeVisible();
    await expect(app.text('基本信息')).toBeVisible();
    await page.getByRole('tab', {name: '分数'}).click();
    await expect(page.getByRole('img', {name: /历年最低分/})).toBeVisible();
});

test('a program search leads to the institutions that offer it', async ({app, page}) => {
    await app.open({screen: 'Programs'});
    await expect(page.getByRole('tab', {name: '工学'})).toBeVisible();
    await app.expectAccessible();
    await page.getByRole('searchbox', {name: '搜索专业名称'}).fill('计算机');
    await press(page, '计算机科学与技术');
    await press(page, '查看开设院校');
    await press(page, '筛选');
    await page.getByRole('checkbox', {name: '京津冀'}).click();
    await press(page, '确定');

    const rows = page.getByTestId('offering-row');
    await expect(app.text(/共 \d+ 所 · 京津冀/)).toBeVisible();
    await expect(rows.first()).toContainText('计算机科学与技术：');
    await expect(rows.filter({hasNotText: /北京|天津|河北/})).toHaveCount(0);
    await app.expectAccessible();
});
