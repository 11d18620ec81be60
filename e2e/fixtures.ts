import AxeBuilder from '@axe-core/playwright';
import {
    startRemoteServer,
    type RemoteServer,
    type RemoteUser,
    type UserOptions,
} from '@college-advisor/server/testing/remote-server';
import {test as base, expect, type Page} from '@playwright/test';
import {WEB_ROOT} from './build-web';

interface OpenOptions extends UserOptions {
    user?: RemoteUser;
    screen?: string;
    params?: object;
}

const appOn = (page: Page, server: RemoteServer, serverUrl: string) => {
    const navigate = async (screen = 'Home', params?: object) => {
        const query = new URLSearchParams({
            screen,
            ...(params && {params: JSON.stringify(params)}),
        });
        await page.goto(`${serverUrl}/app/?${query}`);
    };
    return {
        server,
        serverUrl,
        /** Loads the app at a screen, with whatever the browser holds. */
        navigate,
        launch: () => navigate(),
        /** Loads the app as a new user, or the given one. */
        open: async ({user: given, screen, params, ...options}: OpenOptions = {}) => {
            const user = given ?? (await server.newUser(options));
            await page.goto(`${serverUrl}/health`);
            await page.evaluate(
                credentials => {
                    localStorage.clear();
                    localStorage.setItem('credentials', JSON.stringify(credentials));
                },
                {deviceSecret: user.deviceSecret, token: user.token},
            );
            await navigate(screen, params);
            return user;
        },
        /** Closes the app and opens it again, on Home. */
        reopen: () => navigate(),
        /** Cuts off the server. The app's own files still load, as they do on a phone. */
        setOffline: (offline: boolean) =>
            offline
                ? page.route(
                      url => !url.pathname.startsWith('/app/'),
                      route => route.abort('internetdisconnected'),
                  )
                : page.unrouteAll(),
        advanceClock: async (milliseconds: number) => {
            await server.advanceClock(milliseconds);
            await page.clock.setSystemTime(await server.now());
        },
        /** Text on the open screen; covered screens keep theirs in the page, hidden. */
        text: (text: string | RegExp, options?: {exact?: boolean}) =>
            page.getByText(text, options).filter({visible: true}),
        expectAccessible: () =>
            // Retried, because text that is still fading in has too little contrast.
            expect(async () => {
                const {violations} = await new AxeBuilder({page})
                    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
                    .analyze();
                const found = violations.flatMap(({id, nodes}) =>
                    nodes.map(({html}) => `${id}: ${html}`),
                );
                expect(found).toEqual([]);
            }).toPass({timeout: 30_000}),
    };
};

/** Each test gets a fresh server and a browser on the server's clock, and fails on a page error. */
export const test = base.extend<{app: ReturnType<typeof appOn>}, {server: RemoteServer}>({
    server: [
        // Playwright reads a fixture's needs from this pattern, so it has to be written out.
        async ({}, provide) => {
            const server = await startRemoteServer();
            await provide(server);
            server.stop();
        },
        {scope: 'worker', timeout: 120_000},
    ],
    app: async ({page, server}, provide) => {
        const errors: string[] = [];
        page.on('pageerror', error => errors.push(error.message));
        const serverUrl = await server.restart({webRoot: WEB_ROOT});
        await page.clock.setSystemTime(await server.now());
        await provide(appOn(page, server, serverUrl));
        expect(errors).toEqual([]);
    },
});

export {expect};
