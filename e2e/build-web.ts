import {execFileSync} from 'node:child_process';
import {resolve} from 'node:path';

export const WEB_ROOT = resolve(process.env.WEB_ROOT ?? 'dist/web');

/** Builds the app that the tests open, unless `SKIP_BUILD` says that it is up to date. */
export default () => {
    if (!process.env.SKIP_BUILD) {
        const build = ['run', '-s', 'build:web', '-w', 'apps/mobile'];
        execFileSync('npm', [...build, '--', '--outDir', WEB_ROOT, '--logLevel', 'error'], {
            stdio: 'inherit',
        });
    }
};
