import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {press, setUpApp, typeInto} from '../../testing/app';

const app = setUpApp();

test('an applicant is approved, buys a batch and shares a code', async () => {
    const user = await app.open({screen: 'Me'});
    await press('成为推荐人');
    await typeInto('姓名', '申请人');
    await typeInto('手机号', '138');
    await press('提交申请');
    await screen.findByText('请输入 11 位手机号');
    await typeInto('手机号', '138 0000 0000');
    await press('提交申请');
    await screen.findByText('正在审核');

    await app.server.run('operator', 'approveReferrer', user.userId);
    await app.reopen();
    await app.navigate('Me');
    await press('推荐人专区');
    await press('购买兑换码');
    await press('支付 ¥270');
    await screen.findByText('已显示全部 10 条');
    await press(`分享 ${(await user.get('/referrers/codes')).body.items[0].code}`);
    await press('分享记录');
    expect(await screen.findByText('已显示全部 1 条')).toBeOnTheScreen();
});

test('deleting the account clears the server and the phone', async () => {
    const user = await app.open({profile: {name: '要注销的'}, screen: 'Privacy'});
    const stored = async () =>
        JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
    await waitFor(async () => expect(await stored()).toContain('要注销的'));
    await press('注销账号');
    await press('确定注销');
    await screen.findByLabelText(/称呼/);
    expect((await user.get('/account')).status).toBe(401);
    expect(await stored()).not.toMatch(new RegExp(`要注销的|${user.userId}|${user.deviceSecret}`));
});
