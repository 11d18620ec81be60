// Makes each platform's release bundle and compiles it to Hermes bytecode, as a native build does.
// It needs no SDK, and catches whatever only the browser build accepts.
import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const HERMESC = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

const packageFile = (name, path) =>
    join(createRequire(import.meta.url).resolve(`${name}/package.json`), '..', path);

const app = fileURLToPath(new URL('..', import.meta.url));
const output = join(app, '../../dist/phone');
const run = (command, args) => execFileSync(command, args, {cwd: app, stdio: 'inherit'});

mkdirSync(output, {recursive: true});
for (const platform of ['android', 'ios']) {
    const bundle = join(output, `${platform}.bundle`);
    run(process.execPath, [
        packageFile('react-native', 'cli.js'),
        'bundle',
        ...['--platform', platform, '--entry-file', 'index.js', '--bundle-output', bundle],
        ...['--dev', 'false', '--minify', 'false'],
    ]);
    const hermesc = packageFile('hermes-compiler', `hermesc/${HERMESC[process.platform]}`);
    run(hermesc, ['-O', '-w', '-emit-binary', '-out', join(output, `${platform}.hbc`), bundle]);
}
