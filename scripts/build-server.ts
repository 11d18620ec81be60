import {build} from 'esbuild';
import {dependencies} from '../package.json';

// The package's own dependencies are those that cannot be bundled: a native addon, and pages that
// are read from disk. Bundled CommonJS libraries still need `require` for Node's modules.
await build({
    entryPoints: {
        'college-advisor': 'apps/server/src/cli/main.ts',
        'market-builder': 'apps/server/src/services/prediction/market-builder.ts',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    charset: 'utf8',
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: {
        js: [
            '#!/usr/bin/env node',
            "import {createRequire as makeRequire} from 'node:module';",
            'const require = makeRequire(import.meta.url);',
        ].join('\n'),
    },
    logLevel: 'warning',
});
