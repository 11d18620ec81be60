import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import Share from 'react-native-share';
import {press, setUpApp, typeInto} from '../../testing/app';

const app = setUpApp();
const MBTI = {test: 'mbti', form: 'quick'};
const HOLLAND = {test: 'holland', form: 'quick'};

const answer = async (count, option = 0) => {
    for (let left = count; left > 0; left--) {
        const options = await screen.findAllByRole('radio');
        await act(async () => fireEvent.press(options[option]));
    }
};

const userWithReport = async choice => {
    const user = await app.server.newUser();
    return {user, report: await app.server.run('assessments', 'takeTest', user.token, choice)};
};

test('acceptance 7: a quick MBTI test resumes at item 7 and ends in My Reports', async () => {
    await app.open({screen: 'Assessments'});
    await press(/MBTI.*快速版/);
    await answer(6);
    await app.reopen();
    await app.navigate('Assessments');
    await press(/MBTI.*快速版，已答 6 \/ 12 题/);
    expect(await screen.findByText('第 7 / 12 题')).toBeOnTheScreen();

    await answer(6);
    await press('生成报告');
    const type = (await screen.findByText(/^[EI][SN][TF][JP]$/)).props.children;
    await app.navigate('MyReports');
    expect(await screen.findByText('已显示全部 1 条')).toBeOnTheScreen();
    expect(screen.getByText(type)).toBeOnTheScreen();
});

test('acceptance 8: a free retake of the Holland test opens the paywall', async () => {
    await app.open({screen: 'Assessments'});
    await press(/霍兰德.*快速版/);
    await answer(30);
    await press('跳过自评，只按兴趣题计分');
    await press('生成报告');
    await screen.findByText('各项得分');

    await app.navigate('Assessments');
    await press(/霍兰德.*快速版.*VIP 可再测/);
    expect(await screen.findByRole('heading', {name: '开通 VIP'})).toBeOnTheScreen();
    expect(screen.getByText(/再做一次霍兰德职业兴趣测评是 VIP 功能/)).toBeOnTheScreen();
});

test('answers given and changed offline survive a restart and reach the server', async () => {
    const user = await app.open({screen: 'TestRun', params: MBTI});
    await answer(1);
    await app.setOffline(true);
    await answer(2);
    await press('上一题');
    expect(screen.getAllByRole('radio')[0]).toBeChecked();
    await answer(1, 1);
    expect(await screen.findByText(/答案都已存在手机上/)).toBeOnTheScreen();

    await app.reopen();
    await app.navigate('TestRun', MBTI);
    expect(await screen.findByText('第 4 / 12 题')).toBeOnTheScreen();
    await app.setOffline(false);
    await answer(1);
    await waitFor(async () => {
        const {answers} = (await user.post('/tests/sessions', MBTI)).body;
        expect(answers.slice(0, 5)).toEqual([0, 0, 1, 0, null]);
    });
});

test('the full Holland form cannot skip its self-ratings', async () => {
    const user = await app.server.newUser();
    const choice = {...HOLLAND, form: 'full'};
    await app.server.run('assessments', 'answerEveryItem', user.token, choice);
    await app.open({user, screen: 'TestRun', params: choice});
    expect(await screen.findByText('能力自评 1 / 10')).toBeOnTheScreen();
    expect(screen.queryByText(/跳过自评/)).toBeNull();
    expect(screen.getByLabelText('下一题')).toBeDisabled();
});

test('a new report is readable offline, and its programs open in the library', async () => {
    const user = await app.server.newUser();
    await app.server.run('assessments', 'answerEveryItem', user.token, HOLLAND);
    await app.open({user, screen: 'Assessments'});
    await press(/霍兰德.*快速版/);
    await press('跳过自评，只按兴趣题计分');
    await press('生成报告');
    await press('车辆工程');
    expect(await screen.findByText(/不是学修车/)).toBeOnTheScreen();

    await app.setOffline(true);
    await app.reopen();
    await app.navigate('MyReports');
    await press('霍兰德职业兴趣测评');
    expect(await screen.findByText('各项得分')).toBeOnTheScreen();
    expect(screen.getByText(/离线内容/)).toBeOnTheScreen();
});

test('another user reads a report by pasting the shared message', async () => {
    const {user, report} = await userWithReport(MBTI);
    await app.open({user, screen: 'TestReport', params: {id: report.id}});
    await press('分享');
    await press('生成分享码');
    await press('发送分享码');
    const [{message}] = Share.open.mock.lastCall;

    await app.open({screen: 'SharedReport'});
    await typeInto('分享码', 'AAAA AAAA AAAA');
    await press('查看报告');
    expect(await screen.findByText('分享码不正确，或对方已停止分享')).toBeOnTheScreen();
    await typeInto('分享码', message);
    await press('查看报告');
    expect(await screen.findByText(report.resultType)).toBeOnTheScreen();
});
