import {screen} from '@testing-library/react-native';
import {press, setUpApp, typeInto} from '../../testing/app';

const app = setUpApp();

const chooseProvince = async name => {
    await press(/^高考省份：/);
    await press(name);
};
const savedProfile = async user => (await user.get('/account')).body.profile;

test('acceptance 1: a new Henan physics student sees the countdown and no favorites', async () => {
    await app.launch();
    await typeInto('称呼', '小禾');
    await chooseProvince('河南');
    await press('物理类');
    await press('开始使用');

    expect(await screen.findByLabelText(/距 2027 年高考还有 152 天/)).toBeOnTheScreen();
    expect(await screen.findByText('收藏夹还是空的')).toBeOnTheScreen();
    await press('我的收藏：查看全部');
    expect(await screen.findByText('还没有收藏院校')).toBeOnTheScreen();
});

test('names each problem beside its field, and saves once they are fixed', async () => {
    const user = await app.open({profile: null});
    await press('开始使用');
    expect(await screen.findByText('请输入称呼')).toBeOnTheScreen();
    expect(screen.getByText('请选择省份')).toBeOnTheScreen();

    await typeInto('称呼', '小禾');
    await chooseProvince('上海');
    await typeInto('预估分数', '700');
    await press('化学');
    expect(await screen.findByText('上海满分为 660 分')).toBeOnTheScreen();
    expect(screen.getByText('请选 3 门，或者都不选')).toBeOnTheScreen();

    await chooseProvince('河南');
    await press('物理类');
    await press('化学');
    await press('生物');
    await typeInto('预估分数', '５８０');
    await press('开始使用');
    await screen.findByText('河南 · 物理类 · 预估 580 分');
    expect((await savedProfile(user)).electives).toEqual(['physics', 'chemistry', 'biology']);
});

test('a first launch without a connection says so, and carries on by itself', async () => {
    await app.setOffline(true);
    await app.launch();
    expect(await screen.findByText('需要联网')).toBeOnTheScreen();
    await app.setOffline(false);
    expect(await screen.findByLabelText('称呼')).toBeOnTheScreen();
});

test('tells of the free edit before it is spent, and opens the paywall after', async () => {
    const user = await app.open({profile: {estScore: 580}, screen: 'ProfileEdit'});
    expect(await screen.findByText(/还可以免费修改 1 次/)).toBeOnTheScreen();
    await typeInto('预估分数', '590');
    await press('保存');
    await screen.findByText('河南 · 物理类 · 预估 590 分');

    await press('修改考生信息');
    expect(await screen.findByText(/免费修改次数已用完/)).toBeOnTheScreen();
    await typeInto('预估分数', '600');
    await press('保存');
    expect(await screen.findByRole('heading', {name: '开通 VIP'})).toBeOnTheScreen();
    expect((await savedProfile(user)).estScore).toBe(590);
});

test('an estimated rank never becomes the real one', async () => {
    const user = await app.open({profile: {rank: 9000}, screen: 'ProfileEdit'});
    await press('实际成绩');
    await typeInto('高考分数', '601');
    await press('保存');
    await screen.findByText('河南 · 物理类 · 实际 601 分');
    expect(await savedProfile(user)).toMatchObject({scoreMode: 'real', rank: null});
});

test('a failed save keeps what was typed, and leaving asks first', async () => {
    await app.open({screen: 'ProfileEdit'});
    await typeInto('称呼', '小禾');
    await app.setOffline(true);
    await press('保存');
    expect(await screen.findByText('需要联网')).toBeOnTheScreen();

    await press('返回');
    await press('继续编辑');
    expect(screen.getByLabelText('称呼')).toHaveDisplayValue('小禾');
    await press('返回');
    await press('放弃');
    expect(await screen.findByRole('heading', {name: '考生'})).toBeOnTheScreen();
});
