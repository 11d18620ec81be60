const TEST = '\\.test\\.tsx?$|/testing/';
const SERVER = '^apps/server/src';
const MOBILE = '^apps/mobile/src';

const forbid = (name, from, to) => ({name, severity: 'error', from, to});
const source = path => ({path, pathNot: TEST});

export default {
    forbidden: [
        forbid('no-cycles', {}, {circular: true}),
        forbid('no-unresolved', {}, {couldNotResolve: true}),
        forbid('no-test-code-in-source', source('^(apps|packages)/'), {
            path: `^(apps|packages)/.*(${TEST})`,
        }),
        forbid('contract-uses-only-zod', source('^packages/contract'), {
            pathNot: '^packages/contract|node_modules/zod/',
        }),
        forbid('core-is-pure', source('^packages/core'), {
            pathNot: '^packages/|node_modules/(simple-statistics|pure-rand)/',
        }),
        forbid('server-not-to-mobile', {path: '^apps/server'}, {path: '^apps/mobile'}),
        forbid('entry-points-use-services', source(`${SERVER}/(routes|cli|plugins)/`), {
            path: `${SERVER}/repositories/`,
        }),
        forbid('services-not-upward', source(`${SERVER}/(services|import)/`), {
            path: `${SERVER}/(routes|cli|plugins)/`,
        }),
        forbid('repositories-not-upward', source(`${SERVER}/repositories/`), {
            path: SERVER,
            pathNot: `${SERVER}/repositories/`,
        }),
        forbid('mobile-uses-only-contract', source('^apps/mobile'), {
            path: '^(apps/server|packages/core)',
        }),
        forbid('features-not-to-each-other', source(`${MOBILE}/components/([^/]+)/`), {
            path: `${MOBILE}/components/`,
            pathNot: `${MOBILE}/components/($1|shared)/`,
        }),
        forbid('components-not-to-navigation', source(`${MOBILE}/components/`), {
            path: `${MOBILE}/navigation/`,
        }),
        forbid('state-not-to-screens', source(`${MOBILE}/app/`), {
            path: `${MOBILE}/(components|navigation)/`,
        }),
        forbid('base-not-upward', source(`${MOBILE}/(api|storage|platform|config|assets|utils)/`), {
            path: `${MOBILE}/(app|components|navigation)/`,
        }),
    ],
    options: {
        doNotFollow: {path: 'node_modules'},
        exclude: {path: '^apps/mobile/(android|ios|dist|build)/'},
        tsPreCompilationDeps: true,
        enhancedResolveOptions: {
            exportsFields: ['exports'],
            conditionNames: ['import', 'require', 'node', 'default', 'types'],
            mainFields: ['module', 'main', 'types'],
        },
    },
};
