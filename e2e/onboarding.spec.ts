import {expect, test} from './fixtures';

test('opens offline from the stored account', async ({app, page}) => {
    await app.open();
    await expect(page.getByRole('tab', {name: '首页'})).toBeVisible();
    await app.setOffline(true);
    await app.reopen();
    await expect(page.getByRole('tab', {name: '首页'})).toBeVisible();
    await app.expectAccessible();
});
