import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync, brotliDecompressSync} from 'node:zlib';
import {expect, it, onTestFinished} from 'vitest';
import {scratchFolder} from '../testing/scratch-folder';
import {startTestServer} from '../testing/test-server';

it('sends assets compressed and to be kept, but has the page asked for each time', async () => {
    const webRoot = scratchFolder();
    mkdirSync(join(webRoot, 'assets'));
    writeFileSync(join(webRoot, 'index.html'), '<main></main>');
    writeFileSync(join(webRoot, 'assets/a-1.js'), 'start()');
    writeFileSync(join(webRoot, 'assets/a-1.js.br'), brotliCompressSync('start()'));
    const {app, close} = await startTestServer({webRoot});
    onTestFinished(close);

    const asset = await app.inject({url: '/app/assets/a-1.js', headers: {'accept-encoding': 'br'}});
    expect(brotliDecompressSync(asset.rawPayload).toString()).toBe('start()');
    expect(asset.headers['cache-control']).toContain('immutable');
    expect((await app.inject('/app/assets/a-1.js')).body).toBe('start()');
    expect((await app.inject('/app/')).headers['cache-control']).toBe('public, max-age=0');
});
