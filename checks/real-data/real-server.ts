import {readSettings} from '../../apps/server/src/services/settings';
import {startTestServer} from '../../apps/server/src/testing/test-server';

/** A test server on the database in `DATA_DIR`, into which all of `data/` has been imported. */
export const startRealServer = () =>
    startTestServer({database: readSettings(process.env).database, demo: false});
