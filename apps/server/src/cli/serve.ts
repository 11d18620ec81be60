import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import closeWithGrace from 'close-with-grace';
import type {Command} from 'commander';
import {buildApp} from '../app';
import {closeContext, openContext} from '../services/open-context';
import {readSettings} from '../services/settings';
import {keepWarm, warmCatalogue} from '../services/warm-up';

const serve = async ({demo}: {demo?: boolean}) => {
    const settings = readSettings(process.env, {demo});
    const context = await openContext(settings);
    const webRoot = process.env.WEB_ROOT ?? fileURLToPath(new URL('web', import.meta.url));
    const app = await buildApp(context, existsSync(webRoot) ? webRoot : undefined);
    app.addHook('onClose', () => closeContext(context));
    closeWithGrace({delay: 10_000, logger: false}, () => app.close());
    await warmCatalogue(context);
    const address = await app.listen({port: settings.port, host: settings.host});
    keepWarm(context);
    console.log(`App: ${address}/app/\nAPI: ${address}/docs`);
};

export const addServeCommand = (program: Command): void => {
    program
        .command('serve')
        .description('serve the API at /, the app at /app/ and the API reference at /docs')
        .option('--demo', 'accept test purchases, and use sample figures until real lines exist')
        .action(serve);
};
