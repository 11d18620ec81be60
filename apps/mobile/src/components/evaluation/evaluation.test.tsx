import {screen, waitFor, within} from '@testing-library/react-native';
import Share from 'react-native-share';
import {press, setUpApp, typeInto} from '../../testing/app';

const app = setUpApp();
const STUDENT = {scoreMode: 'real', rank: 12000};

const openEditor = async (options = {}) => {
    const ids = await app.server.run('lists', 'writeListFigures');
    const user = await app.open({
        vip: true,
        profile: STUDENT,
        screen: 'EvaluationEditor',
        ...options,
    });
    return {ids, user};
};

const pickInstitution = async (position, name) => {
    await press(`添加第 ${position} 志愿`);
    await typeInto('搜索院校名称', name);
    await screen.findByText('已显示全部 1 条');
    await press(name);
};

const addSlots = async (...names) => {
    for (const [index, name] of names.entries()) {
        await pickInstitution(index + 1, name);
        await press('完成');
    }
};

const slotAt = async position => within(await screen.findByTestId(`draft-slot-${position}`));
const sees = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

test('acceptance 6: four slots at 0.5 each give an overall 94%', async () => {
    await openEditor();
    await addSlots('半1大学', '半2大学', '半3大学', '半4大学');
    await press('开始评估');

    expect(await screen.findByLabelText('整体概率 94%')).toBeOnTheScreen();
    await sees(/^滑档风险约 \d+%，没有保底$/);
    expect(screen.getByTestId('backtested-chance')).not.toHaveTextContent('94%');
});

test('acceptance 11: evaluating offline needs a connection, and saved reports still open', async () => {
    await openEditor();
    await addSlots('半1大学');
    await press('开始评估');
    await sees('可能落在哪里');
    await app.navigate('EvaluationHistory');
    await sees('本科批 · 半1大学');

    await app.setOffline(true);
    await app.reopen();
    await app.navigate('EvaluationEditor');
    await press('开始评估');
    await sees('需要联网');
    expect((await slotAt(1)).getByText('半1大学')).toBeOnTheScreen();

    await press('评估记录');
    await press('本科批 · 半1大学');
    expect(await screen.findByLabelText('整体概率 50%')).toBeOnTheScreen();
});

test('one tap turns 调剂 on, shows the new figures and updates the draft', async () => {
    await openEditor();
    await pickInstitution(1, '半1大学');
    await press('金融学');
    await press('服从调剂');
    await press('完成');
    await pickInstitution(2, '保底大学');
    await press('完成');
    await press('开始评估');
    await sees('第 1 志愿有退档风险');

    await press('第 1 志愿改为服从调剂');
    await sees('第 1 志愿有退档风险 → 第 1 志愿的概率可能偏高');
    await press('修改志愿');
    expect((await slotAt(1)).getByText('服从调剂')).toBeOnTheScreen();
});

test('ticked programs survive a look at other institutions', async () => {
    await openEditor();
    await pickInstitution(1, '半1大学');
    await press('金融学');
    await press('更换院校');
    await press('关闭');
    await press('完成');
    await waitFor(async () => expect((await slotAt(1)).getByText('金融学')).toBeOnTheScreen());
});

test('a report made for an earlier rank says so, until it is evaluated again', async () => {
    const {ids, user} = await openEditor();
    const slots = [{institutionId: ids.半1大学}];
    const {body: report} = await user.post('/evaluations', {batch: 'bachelor', slots});
    await user.put('/profile', {
        name: '考生',
        province: '41',
        track: 'physics',
        ...STUDENT,
        rank: 15000,
    });
    await app.reopen();
    await app.navigate('EvaluationReport', {id: report.id});
    await sees(/考生信息改过了/);
    await press('重新评估');
    await sees('和上次相比');
    expect(screen.queryByText(/考生信息改过了/)).toBeNull();
});

test('a refusal is shown on its slot, and the draft stays', async () => {
    await openEditor();
    await addSlots('半1大学', '半1大学');
    await press('开始评估');
    await sees('第 2 志愿：与第 1 志愿重复');
    expect((await slotAt(2)).getByText('与第 1 志愿重复')).toBeOnTheScreen();

    await press('与第 1 志愿重复');
    await press('删除');
    expect(screen.queryByText(/重复/)).toBeNull();
});

test('each batch and each province keeps its own draft across restarts', async () => {
    const {user} = await openEditor();
    await addSlots('半1大学', '半2大学');
    await press('上移第 2 志愿');
    await press('专科批');
    await addSlots('保底大学');

    const profile = {name: '考生', ...STUDENT};
    await user.put('/profile', {...profile, province: '37', track: 'comprehensive'});
    await app.reopen();
    await app.navigate('EvaluationEditor', {batch: 'bachelor'});
    await sees(/之前的志愿表是按河南填的/);
    await sees('已填 0/9');

    await user.put('/profile', {...profile, province: '41', track: 'physics'});
    await app.reopen();
    await app.navigate('EvaluationEditor', {batch: 'bachelor'});
    expect((await slotAt(1)).getByText('半2大学')).toBeOnTheScreen();
    await press('专科批');
    expect((await slotAt(1)).getByText('保底大学')).toBeOnTheScreen();
});

test('a filled list on sample figures says 示例数据, also when shared', async () => {
    await app.open({vip: true, profile: {estScore: 580}, screen: 'EvaluationEditor'});
    await press('帮我填');
    await sees('已填 9/9');
    await press('开始评估');
    await sees('可能落在哪里');
    await sees('示例数据');
    await press('分享');
    expect(Share.open.mock.lastCall[0].message).toMatch(/^【示例数据】[^]*\n9\. /);
});

test('a free user can draft from favorites, and meets the paywall on evaluating', async () => {
    const {ids, user} = await openEditor({vip: false, screen: 'Home'});
    await user.post('/favorites', {institutionId: ids.保底大学});
    await app.reopen();
    await app.navigate('EvaluationEditor');
    await press('添加第 1 志愿');
    await press('保底大学');
    await press('完成');
    await press('开始评估');
    await sees(/志愿评估是 VIP 功能/);
});

test('history renames and deletes, and asks before a report replaces the draft', async () => {
    const {ids, user} = await openEditor();
    await addSlots('保底大学');
    const slots = [{institutionId: ids.半1大学}];
    await user.post('/evaluations', {batch: 'bachelor', slots, title: '初稿'});
    await press('评估记录');
    await press('初稿');
    await press('重命名');
    await typeInto('报告名称', '定稿');
    await press('保存');
    await waitFor(() => expect(screen.queryByLabelText('报告名称')).toBeNull());
    await press('修改志愿');
    await press('替换');
    expect((await slotAt(1)).getByText('半1大学')).toBeOnTheScreen();

    await press('评估记录');
    await press('定稿');
    await press('删除这份评估');
    await press('确认删除');
    await sees('还没有评估过');
    await waitFor(async () => expect((await user.get('/evaluations')).body.total).toBe(0));
});
