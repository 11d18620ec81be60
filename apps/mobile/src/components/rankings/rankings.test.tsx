import {screen, waitFor} from '@testing-library/react-native';
import {press, setUpApp, typeInto} from '../../testing/app';

const app = setUpApp();
const STUDENT = {vip: true, profile: {scoreMode: 'real', rank: 12000}};
const COMPUTING = {screen: 'Discipline', params: {code: '0812'}};

const openRated = async options => {
    await app.server.run('ratings', 'writeRatings');
    return app.open(options);
};

test('the built-in ranking says that it is partial', async () => {
    await app.open({screen: 'Rankings'});
    expect(await screen.findByText('清华大学')).toBeOnTheScreen();
    expect(screen.getByText(/不是完整榜单/)).toBeOnTheScreen();
});

test('a ranking shows changes, and another publisher its own ranks', async () => {
    await openRated({screen: 'Rankings'});
    expect(await screen.findByText('升 3')).toBeOnTheScreen();
    await press('QS');
    expect(await screen.findByText('=47')).toBeOnTheScreen();
    expect(screen.getByText(/没有可比的 2026 年名次/)).toBeOnTheScreen();
});

test('a discipline is found by the name of a program', async () => {
    await app.open({screen: 'Disciplines'});
    await typeInto('搜索学科或专业，如会计', '会计');
    await press('工商管理');
    expect(await screen.findByText(/同一等级内不分先后/)).toBeOnTheScreen();
});

test('within my reach names each line, hides the unlikely and adds a row to the list', async () => {
    await openRated({...STUDENT, ...COMPUTING});
    await press('看我能不能上');
    expect(await screen.findByText('50%')).toBeOnTheScreen();
    expect(screen.getByText('计算机类')).toBeOnTheScreen();
    expect(screen.queryByText('保底')).toBeNull();
    await press('隐藏希望很小的');
    expect(await screen.findByText(/已隐藏 2 所/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('乙大学')).toBeNull());
    await press('将丙大学 计算机类加入志愿表');
    expect(await screen.findByText('志愿表 1')).toBeOnTheScreen();
});

test('a free user is offered VIP instead', async () => {
    await openRated({profile: {estScore: 580}, ...COMPUTING});
    await press('看我能不能上');
    expect(await screen.findByText(/查看录取机会是 VIP 功能/)).toBeOnTheScreen();
});

test('without a score the table stays, and asks for one', async () => {
    await openRated({vip: true, ...COMPUTING});
    await press('看我能不能上');
    expect(await screen.findByText('去填写')).toBeOnTheScreen();
    expect(await screen.findByText('甲大学')).toBeOnTheScreen();
});
