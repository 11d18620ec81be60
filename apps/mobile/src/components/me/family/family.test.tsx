import {act, screen} from '@testing-library/react-native';
import {Camera, useCameraPermission} from 'react-native-vision-camera';
import {press, setUpApp, typeInto} from '../../../testing/app';

const app = setUpApp();

const invitation = async () =>
    (await (await app.server.newUser({vip: true})).post('/family/qr')).body.code;

test('acceptance 10: with the camera denied, the code is typed instead', async () => {
    const code = await invitation();
    await app.open({screen: 'Family'});
    await press('扫码加入');
    await typeInto('邀请码', code);
    expect(useCameraPermission().requestPermission).toHaveBeenCalled();
    await press('加入');
    expect(await screen.findByText(/家人共享的 VIP 有效期至/)).toBeOnTheScreen();

    await press('退出共享');
    await press('退出');
    expect(await screen.findByText('扫码加入')).toBeOnTheScreen();
});

test('a scanned code joins the family', async () => {
    const denied = useCameraPermission();
    useCameraPermission.mockReturnValue({...denied, hasPermission: true});
    const value = await invitation();
    await app.open({screen: 'Family'});
    await press('扫码加入');
    await screen.findByText('对准家人手机上的二维码');
    await act(async () => Camera.mock.lastCall[0].codeScanner.onCodeScanned([{value}]));
    expect(await screen.findByText('你已加入家人的共享')).toBeOnTheScreen();
    useCameraPermission.mockReturnValue(denied);
});

test('an owner sees a member join, and the code expire after ten minutes', async () => {
    await app.open({vip: true, screen: 'Family'});
    await press('出示二维码');
    const code = (await screen.findByTestId('invite-code')).props.children;
    await (await app.server.newUser()).post('/family/join', {code});
    expect(await screen.findByText('家庭成员 1/3')).toBeOnTheScreen();
    await app.advanceClock(600_000);
    expect(await screen.findByText('二维码已过期，请重新生成')).toBeOnTheScreen();
});
