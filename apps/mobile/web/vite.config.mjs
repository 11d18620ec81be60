import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

/** Without this transform, animations silently never run in a production build. */
const worklets = {
    name: 'worklets',
    enforce: 'pre',
    transform: {
        filter: {id: /apps\/mobile\/src\/.*\.tsx?$/, code: 'react-native-reanimated'},
        handler: (code, filename) =>
            transformAsync(code, {
                filename,
                cwd: here('..'),
                configFile: false,
                sourceMaps: true,
                parserOpts: {plugins: ['typescript', 'jsx']},
                plugins: ['react-native-worklets/plugin'],
            }).then(({code: output, map}) => ({code: output, map})),
    },
};

export default defineConfig(({mode}) => ({
    root: here('.'),
    base: '/app/',
    plugins: [worklets, react()],
    define: {__DEV__: mode !== 'production', global: 'globalThis'},
    resolve: {
        extensions,
        dedupe: ['react-native-web'],
        alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    build: {
        outDir: here('../../../dist/web'),
        emptyOutDir: true,
        chunkSizeWarningLimit: 2000,
        rolldownOptions: {moduleTypes},
    },
}));
