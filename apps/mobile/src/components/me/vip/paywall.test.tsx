import {screen} from '@testing-library/react-native';
import {press, setUpApp, typeInto} from '../../../testing/app';

const DAY = 86_400_000;
const app = setUpApp();

const redeem = async code => {
    await press('购买或兑换');
    await typeInto('兑换码', code);
    await press('兑换');
};

test('acceptance 9: a voucher gives its days once', async () => {
    const code = await app.server.run('operator', 'newVoucher', 365);
    await app.open({screen: 'Me'});
    await redeem(` ${code.toLowerCase()} `);
    expect(await screen.findByText('VIP 有效期至 2028年1月6日')).toBeOnTheScreen();

    await redeem(code);
    expect(await screen.findByText('该兑换码已被使用')).toBeOnTheScreen();

    await app.advanceClock(366 * DAY);
    await app.reopen();
    await app.navigate('Me');
    expect(await screen.findByText('VIP 已于 2028年1月6日到期')).toBeOnTheScreen();
});

test('a purchase grants VIP only when it succeeds, and restoring it adds nothing', async () => {
    const user = await app.open({screen: 'Paywall'});
    const expiry = async () => (await user.get('/account')).body.vipExpiresAt;
    for (const [outcome, message] of [
        ['取消', '已取消支付'],
        ['失败', '支付没有成功，未扣款，请重试'],
    ]) {
        await press(outcome);
        await press('支付 ¥30');
        expect(await screen.findByText(message)).toBeOnTheScreen();
        expect(await expiry()).toBeNull();
    }
    await press('成功');
    await press('支付 ¥30');
    await screen.findByText('VIP 已到账');
    expect(await expiry()).toMatch('2027-02-05');

    await app.navigate('Paywall');
    await press('恢复购买');
    await screen.findByText('购买已恢复');
    expect(await expiry()).toMatch('2027-02-05');
});

test("an approved referrer's code lowers the price, and the use is recorded", async () => {
    const referrer = await app.server.newUser();
    await referrer.post('/referrers', {name: '申请人', phone: '13800000000'});
    const code = await app.server.run('operator', 'approveReferrer', referrer.userId);
    await app.open({screen: 'Paywall'});
    await press('有推荐码？可享优惠');
    await typeInto('推荐码', code);
    await press('使用推荐码');
    await press('支付 ¥27');
    await screen.findByText('VIP 已到账');
    expect((await referrer.get('/referrers/usage')).body.total).toBe(1);
});

test('a purchase needs a connection, and works again when it returns', async () => {
    await app.open({screen: 'Paywall'});
    await screen.findByText('支付 ¥30');
    await app.setOffline(true);
    await press('支付 ¥30');
    expect(await screen.findByText('需要联网')).toBeOnTheScreen();
    await app.setOffline(false);
    await press('支付 ¥30');
    expect(await screen.findByText('VIP 已到账')).toBeOnTheScreen();
});

test('without store billing it offers the voucher instead', async () => {
    app.serverUrl = await app.server.restart({demo: false});
    await app.open({screen: 'Paywall'});
    expect(await screen.findByText('应用商店支付尚未开通，请使用兑换码')).toBeOnTheScreen();
    expect(screen.queryByText('支付 ¥30')).toBeNull();
});
