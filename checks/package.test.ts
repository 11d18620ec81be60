import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {expect, it, onTestFinished} from 'vitest';
import {installation} from './support/installation';
import {scratchFolder} from '../apps/server/src/testing/scratch-folder';

const npm = (cwd, ...args) =>
    execFileSync('npm', [...args, '--loglevel=error'], {
        cwd,
        encoding: 'utf8',
        // Vitest's NODE_ENV would make a development build of the app.
        env: {...process.env, NODE_ENV: undefined, JOBS: 'max'},
    });

const SOURCES = {
    'a packed file': folder =>
        join(folder, npm('.', 'pack', '--pack-destination', folder).trim().split('\n').at(-1)),
    'a git URL': () => `git+${pathToFileURL(process.cwd())}`,
};

it.each(Object.keys(SOURCES))(
    'installs from %s, then serves the app and predicts',
    async source => {
        const folder = scratchFolder();
        writeFileSync(join(folder, 'package.json'), '{"private": true}');
        npm(folder, 'install', SOURCES[source](folder));

        const command = [join(folder, 'node_modules/.bin/college-advisor')];
        const server = await installation({DATA_DIR: join(folder, 'data')}, command).serve(
            '--demo',
        );
        onTestFinished(() => server.stop());
        const page = await (await fetch(`${server.origin}/app/`)).text();
        const script = /src="(\/app\/[^"]+\.js)"/.exec(page)[1];
        expect((await fetch(server.origin + script)).status).toBe(200);
        expect((await fetch(`${server.origin}/docs`)).status).toBe(200);

        const user = await server.newUser({
            name: '考生',
            province: '41',
            track: 'physics',
            scoreMode: 'estimate',
            estScore: 580,
        });
        const {body} = await user.call('POST', '/predict', {
            batch: 'bachelor',
            strategy: 'balanced',
        });
        expect(body.sample).toBe(true);
        expect(body.tiers[0].items[0].probability).toBeGreaterThanOrEqual(0.95);
    },
);
