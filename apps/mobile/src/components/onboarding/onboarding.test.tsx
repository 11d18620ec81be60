import {screen} from '@testing-library/react-native';
import {setUpApp} from '../../testing/app';

const app = setUpApp();

test('opens offline from the stored account', async () => {
    await app.open();
    await app.setOffline(true);
    await app.reopen();
    expect(await screen.findByRole('tab', {name: '首页'})).toBeOnTheScreen();
});
