import {chromium, type BrowserContextOptions} from '@playwright/test';
import playwright from '../../playwright.config';

/** Chromium at phone size. Each page starts with empty storage, signed in with this token. */
export const launchPhone = async (token: string, options: BrowserContextOptions = {}) => {
    const {launchOptions, viewport, locale} = playwright.use ?? {};
    const browser = await chromium.launch(launchOptions);
    const openPage = async () => {
        const page = await browser.newPage({viewport, locale, ...options});
        const credentials = JSON.stringify({deviceSecret: '', token});
        await page.addInitScript(`localStorage.credentials = ${JSON.stringify(credentials)}`);
        return page;
    };
    return {browser, openPage};
};
