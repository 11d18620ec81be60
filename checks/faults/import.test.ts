import {renameSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {expect, it, onTestFinished} from 'vitest';
import {installation} from '../support/installation';
import {scratchFolder} from '../../apps/server/src/testing/scratch-folder';

const ROWS = 150_000;
const FLAGS = ['--province', '河南', '--year', '2025', '--track', 'physics', '--batch', '本科批'];
const PROFILE = {name: '考生', province: '41', track: 'physics', scoreMode: 'real', rank: 12_000};

/** An installation that holds one version of a large table, and the file of the next. */
const withOldVersion = async () => {
    const folder = scratchFolder();
    const advisor = installation({DATA_DIR: folder});
    const version = rank => {
        const rows = Array.from(
            {length: ROWS},
            (_, row) => `第${row % 500}示例学院,专业${Math.floor(row / 500)},${rank}`,
        );
        writeFileSync(
            join(folder, `${rank}.csv`),
            ['院校名称,专业名称,最低位次', ...rows].join('\n'),
        );
        return join(folder, `${rank}.csv`);
    };
    await advisor.run('import', version(1), ...FLAGS);
    const file = join(folder, 'college-advisor.imported.sqlite');
    const query = sql => {
        const db = new Sqlite(file);
        const rows = db.prepare(sql).raw().all();
        db.close();
        return rows;
    };
    const logSize = () => statSync(`${file}-wal`, {throwIfNoEntry: false})?.size ?? 0;
    return {advisor, folder, next: version(2), query, logSize};
};

const killWhileWriting = async (running, logSize) => {
    while (logSize() < 1_000_000 && running.child.exitCode === null) {
        await sleep(2);
    }
    running.child.kill('SIGKILL');
    await expect(running).rejects.toMatchObject({signal: 'SIGKILL'});
};

const RANKS = 'select minRank, count(*) from admissionLines group by minRank';

it('keeps the old data whole when an import is killed while it writes', async () => {
    const {advisor, next, query, logSize} = await withOldVersion();
    await killWhileWriting(advisor.start('import', next, ...FLAGS), logSize);

    expect(query(RANKS)).toEqual([[1, ROWS]]);
    expect(query('select count(*) from imports')).toEqual([[1]]);
    expect(query('pragma integrity_check')).toEqual([['ok']]);
    await advisor.run('import', next, ...FLAGS);
    expect(query(RANKS)).toEqual([[2, ROWS]]);
});

it('loses nothing when the move into two files is killed', async () => {
    const {advisor, folder, query, logSize} = await withOldVersion();
    // A backup is a whole database in one file.
    await advisor.run('backup', join(folder, 'whole'));
    rmSync(join(folder, 'college-advisor.imported.sqlite'));
    renameSync(join(folder, 'whole'), join(folder, 'college-advisor.sqlite'));
    await killWhileWriting(advisor.start('imports'), logSize);

    await Promise.all([advisor.run('imports'), advisor.run('status')]);
    expect(query(RANKS)).toEqual([[1, ROWS]]);
    expect(query('pragma integrity_check')).toEqual([['ok']]);
});

it("keeps a server's sign-ins and saves working through an import, a backup and an undo", async () => {
    const {advisor, next, query} = await withOldVersion();
    const server = await advisor.serve();
    onTestFinished(() => server.stop('SIGKILL'));
    let running = true;
    const work = (async () => {
        await advisor.run('import', next, ...FLAGS);
        await advisor.run('backup', `${next}.backup`);
        await advisor.run('undo', '2');
    })().finally(() => (running = false));
    const statuses = new Set();
    while (running) {
        const user = await server.newUser();
        statuses.add((await user.call('PUT', '/profile', PROFILE)).status);
        await sleep(50);
    }
    await work;
    expect([...statuses]).toEqual([200]);
    expect(query(RANKS)).toEqual([[1, ROWS]]);
});
