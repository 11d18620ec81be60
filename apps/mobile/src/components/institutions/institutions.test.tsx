import {screen, waitFor, within} from '@testing-library/react-native';
import {press, setUpApp, typeInto} from '../../testing/app';

const app = setUpApp();

const rows = (testID = 'institution-row') => screen.queryAllByTestId(testID);
const idOf = async (user, name) =>
    (await user.get(`/institutions?keyword=${encodeURIComponent(name)}`)).body.items[0].id;
const openInstitution = async (user, name, tab) => {
    await app.navigate('Institutions');
    await app.navigate('Institution', {id: await idOf(user, name), tab});
};

test('acceptance 2: Yangtze Delta and 985, then a refinement', async () => {
    await app.open({screen: 'Institutions'});
    for (const control of ['筛选', '长三角', '985', '确定']) {
        await press(control);
    }
    expect(await screen.findByText(/共 8 所 · 长三角 · 985/)).toBeOnTheScreen();
    expect(rows().length).toBe(8);
    for (const row of rows()) {
        expect(within(row).getByText('985')).toBeOnTheScreen();
        expect(within(row).getByText(/^(上海|江苏|浙江|安徽).* · 长三角$/)).toBeOnTheScreen();
    }

    await typeInto('在结果中再找：校名、城市、类型', '南京');
    await waitFor(() => expect(rows().length).toBe(2));
    expect(screen.getByText('东南大学')).toBeOnTheScreen();
});

test('an empty result offers to clear the search, and a former name is explained', async () => {
    await app.open({screen: 'Institutions'});
    await typeInto('搜索校名、简称或原名', '%');
    expect(await screen.findByText('没有符合条件的院校')).toBeOnTheScreen();
    await press('清除筛选');
    expect(await screen.findByText('清华大学')).toBeOnTheScreen();
    await typeInto('搜索校名、简称或原名', '上海体育学院');
    expect(await screen.findByText('原名 上海体育学院')).toBeOnTheScreen();
});

test('a score range is checked, then applied', async () => {
    await app.open({screen: 'Institutions'});
    await press('分数段');
    await typeInto('最低分', '６００');
    await typeInto('最高分', '500');
    await press('确定');
    expect(await screen.findByText('最高分不能低于最低分')).toBeOnTheScreen();
    await typeInto('最高分', '620分');
    await press('确定');
    await screen.findByText(/共 \d+ 所 · 600–620 分 · 右侧为河南物理类最低分/);
    expect(rows().length).toBeGreaterThan(0);
    for (const row of rows()) {
        expect(await within(row).findByText(/^(6[01]\d|620)$/)).toBeOnTheScreen();
    }
});

test('acceptance 3: a fourth institution is refused, and three are favorites', async () => {
    const user = await app.open({vip: true});
    const three = ['郑州大学', '武汉大学', '厦门大学'];
    for (const name of three) {
        await openInstitution(user, name);
        await press('加入对比');
        await screen.findByLabelText('移出对比');
    }
    await openInstitution(user, '南京大学');
    await press('加入对比');
    expect(await screen.findByText('请先移除一所')).toBeOnTheScreen();

    await app.navigate('Favorites');
    await waitFor(() => expect(rows('favorite-row').length).toBe(3));
    three.forEach(name => expect(screen.getByLabelText(`对比${name}`)).toBeChecked());

    await press('查看对比（3/3）');
    await screen.findByLabelText('城市：郑州大学 郑州，武汉大学 武汉，厦门大学 厦门');
    await press('移除武汉大学');
    await screen.findByLabelText('城市：郑州大学 郑州，厦门大学 厦门');
    await press('从收藏选');
    expect(await screen.findByLabelText('对比武汉大学')).not.toBeChecked();
});

test("a free user sees the score chart, but not programs' scores or the comparison", async () => {
    const user = await app.server.newUser();
    for (const name of ['郑州大学', '武汉大学']) {
        await user.post('/comparison', {institutionId: await idOf(user, name)});
    }
    await app.open({user});
    await openInstitution(user, '郑州大学', 'scores');
    expect(await screen.findByText('各专业历年录取分是 VIP 功能')).toBeOnTheScreen();
    expect(screen.getByLabelText(/历年最低分。院校最低分：2023 \d{3}/)).toBeOnTheScreen();
    expect(screen.getByText('示例数据')).toBeOnTheScreen();
    expect(screen.queryByText('各专业录取分')).toBeNull();
    await press('对比 2/3');
    expect(await screen.findByText('院校对比是 VIP 功能')).toBeOnTheScreen();
});

test('acceptance 11: a visited institution opens offline, and says how old it is', async () => {
    const user = await app.open();
    const [visited, other] = [await idOf(user, '郑州大学'), await idOf(user, '武汉大学')];
    await app.navigate('Institution', {id: visited});
    await screen.findByText('基本信息');
    await app.setOffline(true);
    await app.reopen();

    await app.navigate('Institution', {id: visited});
    expect(await screen.findByText(/离线内容，保存于 2027年1月6日/)).toBeOnTheScreen();
    expect(screen.getByText('基本信息')).toBeOnTheScreen();
    await app.navigate('Institution', {id: other});
    expect(await screen.findByText('需要联网')).toBeOnTheScreen();
});
