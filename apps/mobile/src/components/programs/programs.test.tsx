import {screen, within} from '@testing-library/react-native';
import {press, setUpApp, typeInto} from '../../testing/app';

const app = setUpApp();

const addProgram = async name => {
    await press('添加专业');
    await typeInto('搜索专业', name);
    await screen.findByText('已显示全部 1 条');
    await press(name);
};

test('the tree leads to a program, and on to institutions with up to three programs', async () => {
    await app.open({screen: 'Programs'});
    await press('经济学');
    await press('金融学');
    expect(await screen.findByText('核心课程')).toBeOnTheScreen();
    await press('查看开设院校');
    await addProgram('计算机科学与技术');

    const rows = await screen.findAllByTestId('offering-row');
    for (const row of rows) {
        expect(within(row).getByText(/^金融学：/)).toBeOnTheScreen();
        expect(within(row).getByText(/^计算机科学与技术：/)).toBeOnTheScreen();
    }
    expect(screen.getByText('示例数据')).toBeOnTheScreen();

    await addProgram('汉语言文学');
    expect(screen.queryByLabelText('添加专业')).toBeNull();
    await press('移除金融学');
    expect(screen.getByLabelText('添加专业')).toBeOnTheScreen();
});

test('a visited program opens offline, and says how old it is', async () => {
    await app.open({screen: 'Program', params: {code: '030101K'}});
    await screen.findByText('专业介绍');
    await app.setOffline(true);
    await app.reopen();
    await app.navigate('Program', {code: '030101K'});
    expect(await screen.findByText(/离线内容，保存于 2027年1月6日/)).toBeOnTheScreen();
    expect(screen.getByText('专业介绍')).toBeOnTheScreen();
});
