import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {defineConfig} from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => BROWSER_NAMES.map(name => join(folder, name)))
    .find(existsSync);

export default defineConfig({
    testDir: 'e2e',
    globalSetup: './e2e/build-web.ts',
    workers: 1,
    timeout: 120_000,
    expect: {timeout: 20_000},
    reporter: 'list',
    use: {
        launchOptions: {executablePath: process.env.CHROME_PATH || onPath},
        viewport: {width: 390, height: 844},
        hasTouch: true,
        locale: 'zh-CN',
        timezoneId: 'Asia/Shanghai',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
});
