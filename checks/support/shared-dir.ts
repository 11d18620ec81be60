import {resolve} from 'node:path';

/** Holds `data/` and `samples/`: real files, which are not part of this repository. */
export const SHARED_DIR = resolve(process.env.SHARED_DIR ?? '../shared');
