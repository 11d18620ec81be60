import {spawnSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join, relative, resolve} from 'node:path';
import {expect, it} from 'vitest';
import config from '../.dependency-cruiser.js';
import {scratchFolder} from '../apps/server/src/testing/scratch-folder';

const [server, mobile] = ['apps/server/src', 'apps/mobile/src'];

/** For each rule, a file and something that it must not import. */
const VIOLATIONS = {
    'no-cycles': [`${server}/services/self`, `${server}/services/self`],
    'no-unresolved': [`${server}/services/a`, 'missing'],
    'no-test-code-in-source': [`${server}/services/b`, `${server}/testing/a`],
    'contract-uses-only-zod': ['packages/contract/src/a', 'packages/core/src/a'],
    'core-is-pure': ['packages/core/src/b', `${server}/services/c`],
    'server-not-to-mobile': [`${server}/services/d`, `${mobile}/utils/a`],
    'entry-points-use-services': [`${server}/routes/a`, `${server}/repositories/a`],
    'services-not-upward': [`${server}/services/e`, `${server}/routes/b`],
    'repositories-not-upward': [`${server}/repositories/b`, `${server}/services/f`],
    'mobile-uses-only-contract': [`${mobile}/utils/b`, 'packages/core/src/c'],
    'features-not-to-each-other': [`${mobile}/components/me/A`, `${mobile}/components/home/A`],
    'components-not-to-navigation': [`${mobile}/components/me/B`, `${mobile}/navigation/A`],
    'state-not-to-screens': [`${mobile}/app/a`, `${mobile}/components/shared/A`],
    'base-not-upward': [`${mobile}/api/a`, `${mobile}/app/b`],
};

it('has each import rule catch a deliberate violation', () => {
    const root = scratchFolder();
    const write = (path, text) => {
        mkdirSync(dirname(join(root, path)), {recursive: true});
        writeFileSync(join(root, `${path}.ts`), text);
    };
    for (const [from, to] of Object.values(VIOLATIONS)) {
        if (to !== 'missing') {
            write(to, 'export type A = 1;');
        }
        write(from, `import type {A} from './${relative(dirname(from), to)}';`);
    }
    const {stdout} = spawnSync(
        resolve('node_modules/.bin/depcruise'),
        [
            'apps',
            'packages',
            '--config',
            resolve('.dependency-cruiser.js'),
            '--output-type',
            'json',
        ],
        {cwd: root, encoding: 'utf8'},
    );

    const caught = JSON.parse(stdout).summary.violations.map(({rule, from}) => [rule.name, from]);
    for (const {name} of config.forbidden) {
        expect(caught).toContainEqual([name, `${VIOLATIONS[name][0]}.ts`]);
    }
});
