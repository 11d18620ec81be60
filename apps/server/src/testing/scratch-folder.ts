import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {onTestFinished} from 'vitest';

/** An empty folder that is removed when the running test ends. */
export const scratchFolder = (): string => {
    const folder = mkdtempSync(join(tmpdir(), 'college-advisor-'));
    onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
    return folder;
};
