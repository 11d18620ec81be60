import {resolve} from 'node:path';
import {readSettings} from '../../apps/server/src/services/settings';
import {startTestServer} from '../../apps/server/src/testing/test-server';

/** Holds `data/` and `samples/`, which are not part of this repository. */
export const SHARED_DIR = resolve(process.env.SHARED_DIR ?? '../shared');

/** A test server on the database in `DATA_DIR`, into which all of `data/` has been imported. */
export const startRealServer = (webRoot?: string) =>
    startTestServer({database: readSettings(process.env).database, demo: false, webRoot});
