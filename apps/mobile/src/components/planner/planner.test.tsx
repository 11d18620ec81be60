import {screen, waitFor, within} from '@testing-library/react-native';
import {press, setUpApp, typeInto} from '../../testing/app';

const app = setUpApp();
let ids;
beforeEach(async () => {
    ids = await app.server.run('planner-figures', 'writePlannerFigures');
});

const RANKED_VIP = {vip: true, profile: {scoreMode: 'real', rank: 12000}, screen: 'Planner'};

const universitiesIn = tier =>
    screen
        .queryAllByTestId(`chance-${tier}`)
        .flatMap(row => within(row).queryAllByText(/^..大学$/))
        .map(title => title.props.children);

const estimate = async score => {
    await typeInto('预估分数', score);
    await press('开始预测');
};

test('acceptance 4: a free user edits the estimate once, and the second edit meets the paywall', async () => {
    const user = await app.open({profile: {}, screen: 'Planner'});
    await estimate('580');
    expect(await screen.findByText('14,000')).toBeOnTheScreen();

    await press('修改成绩');
    await estimate('590');
    expect(await screen.findByText('13,000')).toBeOnTheScreen();

    await press('修改成绩');
    expect(screen.getByText(/免费修改次数已用完/)).toBeOnTheScreen();
    await estimate('600');
    expect(await screen.findByText(/是 VIP 功能/)).toBeOnTheScreen();
    expect((await user.get('/account')).body.profile.estScore).toBe(590);
});

test('acceptance 5: prestige first reorders rows within their tiers only', async () => {
    await app.open({vip: true, profile: {estScore: 580}, screen: 'Planner'});
    await press('实际成绩');
    await typeInto('全省位次', '12000');
    await press('开始预测');
    await screen.findByText('2027 年河南物理类位次');
    expect(universitiesIn('safety')).toEqual(['南京大学', '浙江大学']);
    expect(universitiesIn('fairlySafe')).toEqual(['武汉大学', '复旦大学']);

    await press('名校优先');
    await waitFor(() => expect(universitiesIn('safety')).toEqual(['浙江大学', '南京大学']));
    expect(universitiesIn('fairlySafe')).toEqual(['复旦大学', '武汉大学']);
    expect(screen.getByLabelText('保底 62 所')).toBeOnTheScreen();
});

test('a free user sees three rows of a tier, and the way to the rest', async () => {
    await app.open({profile: {estScore: 600}, screen: 'Planner'});
    expect(await screen.findAllByTestId('chance-safety')).toHaveLength(3);
    await press('保底：还有 59 所，开通 VIP 查看');
    expect(await screen.findByText('查看完整推荐是 VIP 功能')).toBeOnTheScreen();
});

test('a score under the table asks for the rank, and keeps what was typed', async () => {
    await app.open({vip: true, profile: {}, screen: 'Planner'});
    await estimate('751');
    expect(await screen.findByText('河南满分为 750 分')).toBeOnTheScreen();
    await estimate('250');
    expect(await screen.findByText(/只到 400 分/)).toBeOnTheScreen();
    expect(screen.getByLabelText('预估分数')).toHaveDisplayValue('250');
});

test("Beijing's junior batch asks for its own rank", async () => {
    const beijing = {province: '11', track: 'comprehensive'};
    const lines = [
        {institution: '京北职业学院', batchName: '专科批', programName: '护理', minRank: 3000},
    ];
    await app.server.run('figures', 'writeFigures', {...beijing, lines});
    await app.open({profile: {...beijing, rank: 60000}, screen: 'Planner'});
    await press('专科批');
    await typeInto('专科位次', '3000');
    await press('开始预测');
    expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test('a search that finds nothing can be cleared', async () => {
    await app.open(RANKED_VIP);
    await typeInto('搜院校', '不存在');
    await press('清除筛选');
    expect(await screen.findByText('南京大学')).toBeOnTheScreen();
});

test('the settings survive a restart', async () => {
    await app.open(RANKED_VIP);
    await press('按专业');
    await screen.findByText('法学');
    await app.reopen();
    await app.navigate('Planner');
    expect(await screen.findByText('法学')).toBeOnTheScreen();
});

test('the analysis shows the sum behind a probability', async () => {
    await app.open({...RANKED_VIP, screen: 'Analysis', params: {institutionId: ids.复旦大学}});
    expect(
        await screen.findByText('92%×0.4 + 92%×0.3 + 92%×0.2 + 92%×0.1 ≈ 92%'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/缺少 2026 年/)).toBeOnTheScreen();
    expect(screen.getByText('法学')).toBeOnTheScreen();
});

test("a free user's row leads to the VIP gate", async () => {
    await app.open({profile: {estScore: 600}, screen: 'Planner'});
    await press('南京大学');
    expect(await screen.findByText('录取分析是 VIP 功能')).toBeOnTheScreen();
});

test('batch lines are listed by year', async () => {
    await app.open(RANKED_VIP);
    await press('历年批次线');
    expect(await screen.findByText('2025 年 · 物理类')).toBeOnTheScreen();
    expect(screen.getByText('29,300 人过线')).toBeOnTheScreen();
});

test("a year's score table gives the rank of a score", async () => {
    await app.open({...RANKED_VIP, screen: 'BatchLines'});
    await press('2026 年一分一段表');
    await typeInto('输入分数，查位次', '580');
    expect(await screen.findByText('14,000')).toBeOnTheScreen();
    await typeInto('输入分数，查位次', '100');
    expect(await screen.findByText(/这张表收录了 400 到/)).toBeOnTheScreen();
});

test('a student without a score gets the form at once, with no figures to wait for', async () => {
    await app.open({profile: {}, screen: 'Home'});
    await app.setOffline(true);
    await press('看看能上哪些大学');
    expect(await screen.findByLabelText('预估分数')).toBeOnTheScreen();
    expect(screen.queryByText('—')).toBeNull();
});

test('a score under the bachelor line leads to the junior batch', async () => {
    await app.open({profile: {estScore: 405}, screen: 'Planner'});
    await press('看看专科批能上哪些');
    expect(await screen.findByRole('radio', {name: '专科批'})).toBeChecked();
});

test("a free user can look up the rows' words", async () => {
    await app.open({profile: {estScore: 600}, screen: 'Planner'});
    await press('说明与名词');
    expect(await screen.findByText('大小年')).toBeOnTheScreen();
});

test('without a connection no result is shown', async () => {
    await app.open(RANKED_VIP);
    await screen.findByText('南京大学');
    await app.setOffline(true);
    await press('城市优先');
    expect(await screen.findByText('需要联网')).toBeOnTheScreen();
    expect(screen.queryByText('南京大学')).toBeNull();
});
