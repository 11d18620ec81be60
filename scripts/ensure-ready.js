// Installs and builds whatever is missing, so that each npm script works on a fresh clone. It is
// plain JavaScript because it runs before anything is installed. It prints to stderr only, which
// leaves stdout to the command that follows.
import {execSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

const BUILDS = [
    {
        script: 'build:server',
        output: 'dist/college-advisor.js',
        sources: ['packages', 'apps/server/src', 'apps/server/migrations', 'apps/server/starter'],
    },
    {
        script: 'build:web',
        output: 'dist/web/index.html',
        sources: ['packages', 'apps/mobile/src', 'apps/mobile/web'],
    },
];

const npm = command => execSync(`npm ${command}`, {stdio: ['ignore', 2, 2]});
const changedAt = path => statSync(path, {throwIfNoEntry: false})?.mtimeMs ?? 0;
const filesIn = folder => readdirSync(folder, {recursive: true}).map(name => join(folder, name));

const {packages} = JSON.parse(readFileSync('package-lock.json', 'utf8'));
const isMissing = ([path, {optional, devOptional}]) =>
    path && !optional && !devOptional && !existsSync(path);
if (Object.entries(packages).some(isMissing)) {
    console.error(
        'Installing dependencies. The first run compiles SQLite and takes a few minutes.',
    );
    npm('install --no-save --include=dev');
}

if (process.argv.includes('--build')) {
    for (const {script, output, sources} of BUILDS) {
        const builtAt = changedAt(output);
        if (
            ['package-lock.json', ...sources.flatMap(filesIn)].some(
                path => changedAt(path) > builtAt,
            )
        ) {
            npm(`run -s ${script}`);
        }
    }
}
