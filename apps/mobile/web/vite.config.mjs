import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {compression} from 'vite-plugin-compression2';

const here = path => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

/** As on the phones. Without worklets, animations silently never run in a production build. */
const babel = {
    name: 'babel',
    enforce: 'pre',
    transform: {
        filter: {id: /apps\/mobile\/src\/.*\.tsx?$/},
        handler: (code, filename) =>
            transformAsync(code, {
                filename,
                cwd: here('..'),
                configFile: false,
                sourceMaps: true,
                parserOpts: {plugins: ['typescript', 'jsx']},
                plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
            }).then(({code: output, map}) => ({code: output, map})),
    },
};

/** The largest libraries get files of their own, which a browser parses side by side. */
const groups = [
    'react-dom',
    'react-native-web',
    'react-native-reanimated',
    'react-native-gesture-handler',
    'zod',
].map(name => ({
    name,
    test: new RegExp(`node_modules/${name}/`),
}));

export default defineConfig(({mode}) => ({
    root: here('.'),
    base: '/app/',
    plugins: [babel, react(), compression()],
    define: {__DEV__: mode !== 'production', global: 'globalThis'},
    resolve: {
        extensions,
        dedupe: ['react-native-web'],
        alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    build: {
        outDir: here('../../../dist/web'),
        emptyOutDir: true,
        chunkSizeWarningLimit: 1000,
        rolldownOptions: {
            moduleTypes,
            checks: {bundlerTimings: false},
            output: {codeSplitting: {groups}},
        },
    },
}));
