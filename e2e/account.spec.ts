import {expect, test} from './fixtures';

test('acceptance 9: a voucher gives its days once', async ({app, page}) => {
    const code = await app.server.run('operator', 'newVoucher', 365);
    const redeem = async () => {
        await page.getByRole('button', {name: '购买或兑换'}).click();
        await page.getByRole('textbox', {name: '兑换码'}).fill(code);
        await page.getByRole('button', {name: '兑换', exact: true}).click();
    };
    await app.open({screen: 'Me'});
    await redeem();
    await expect(app.text('VIP 有效期至 2028年1月6日')).toBeVisible();
    await redeem();
    await expect(app.text('该兑换码已被使用')).toBeVisible();
});

test('acceptance 10: without the camera, a family code is typed', async ({app, page}) => {
    const owner = await app.server.newUser({vip: true});
    const joinWith = async ({body}) => {
        await page.getByRole('textbox', {name: '邀请码'}).fill(body.code);
        await page.getByRole('button', {name: '加入', exact: true}).click();
    };
    await app.open({screen: 'Family'});
    await page.getByRole('button', {name: '扫码加入'}).click();

    const stale = await owner.post('/family/qr');
    await app.advanceClock(600_000);
    await joinWith(stale);
    await expect(app.text('邀请码已过期')).toBeVisible();
    await joinWith(await owner.post('/family/qr'));
    await expect(app.text('你已加入家人的共享')).toBeVisible();
});

test('deleting the account returns to onboarding', async ({app, page}) => {
    const user = await app.open({vip: true, screen: 'Privacy'});
    await page.getByRole('button', {name: '注销账号'}).click();
    await page.getByRole('button', {name: '确定注销'}).click();
    await expect(page.getByRole('textbox', {name: '称呼'})).toBeVisible();
    expect((await user.get('/account')).status).toBe(401);
});
