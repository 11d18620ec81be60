import {expect, test} from './fixtures';

const answer = async (page, count) => {
    for (let item = 0; item < count; item++) {
        await page
            .getByRole('radio')
            .nth(item % 2)
            .click();
    }
};

test('acceptance 7: a quick MBTI test resumes at item 7 and ends in My Reports', async ({
    app,
    page,
}) => {
    await app.open({screen: 'Assessments'});
    await page.getByRole('button', {name: /MBTI.*快速版/}).click();
    await answer(page, 6);
    await app.expectAccessible();

    await app.navigate('Assessments');
    await page.getByRole('button', {name: /MBTI.*快速版，已答 6 \/ 12 题/}).click();
    await expect(app.text('第 7 / 12 题')).toBeVisible();
    await answer(page, 6);
    await page.getByRole('button', {name: '生成报告'}).click();
    const type = await app.text(/^[EI][SN][TF][JP]$/).innerText();
    await app.expectAccessible();

    await page.getByRole('button', {name: '返回'}).click();
    await page.getByRole('button', {name: /我的报告/}).click();
    await expect(page.getByRole('button', {name: /MBTI 性格测评/})).toContainText(type);
});

test('acceptance 8: a free retake of the Holland test opens the paywall', async ({app, page}) => {
    await app.open({screen: 'Assessments'});
    await page.getByRole('button', {name: /霍兰德.*快速版/}).click();
    await answer(page, 30 + 10);
    await page.getByRole('button', {name: '生成报告'}).click();
    await expect(app.text('各项得分', {exact: true})).toBeVisible();

    await page.getByRole('button', {name: '返回'}).click();
    await app.expectAccessible();
    await page.getByRole('button', {name: /霍兰德.*快速版.*VIP 可再测/}).click();
    await expect(page.getByRole('heading', {name: '开通 VIP'})).toBeVisible();
});
