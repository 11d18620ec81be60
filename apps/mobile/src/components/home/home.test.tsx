import {screen} from '@testing-library/react-native';
import {press, setUpApp} from '../../testing/app';

const DAY = 86_400_000;
const app = setUpApp();

test('the countdown runs through the exam and on to the next year', async () => {
    await app.open();
    for (const [days, words] of [
        [153, /2027 年高考进行中 第 2 天/],
        [10, /2027 年高考已结束/],
        [75, /距 2028 年高考还有 280 天/],
    ]) {
        await app.advanceClock(days * DAY);
        await app.reopen();
        expect(await screen.findByLabelText(words)).toBeOnTheScreen();
    }
});

test('the calendar turns to Spring Festival and back to today', async () => {
    await app.open();
    await press(/打开日历$/);
    await press('下个月');
    await press('2月5日 星期五 除夕');
    await press('后一天');
    expect(screen.getByText('农历正月初一')).toBeOnTheScreen();
    await press('今天');
    expect(screen.getByText('2027年1月')).toBeOnTheScreen();
});

test('Home and an article that was read open offline, and say how old they are', async () => {
    await app.open();
    await press('平行志愿是怎么投档的');
    await screen.findByText('三条规则');

    await app.setOffline(true);
    await app.reopen();
    await press('平行志愿是怎么投档的');
    expect(await screen.findByText('三条规则')).toBeOnTheScreen();
    expect(screen.getByText(/离线内容，保存于 2027年1月6日 20:0/)).toBeOnTheScreen();

    await press('返回');
    await press('为什么要看位次，而不是分数');
    expect(await screen.findByText('需要联网')).toBeOnTheScreen();
    await app.setOffline(false);
    expect(await screen.findByText('到哪里查位次')).toBeOnTheScreen();
});
