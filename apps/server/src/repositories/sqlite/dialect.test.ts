import {join} from 'node:path';
import {expect, it, onTestFinished, vi} from 'vitest';
import {scratchFolder} from '../../testing/scratch-folder';
import {connect} from '../connect';
import {markChanged, readDataVersions} from '../data-versions';
import {isOutage} from '../health';
import {prepareDatabase} from '../prepare-database';
import {withoutAccountsLock} from './dialect';

const twoProcesses = async () => {
    const location = {kind: 'sqlite', file: join(scratchFolder(), 'shared.sqlite')};
    const connections = [connect(location), connect(location)];
    onTestFinished(() => Promise.all(connections.map(db => db.destroy())));
    await Promise.all(connections.map(db => prepareDatabase(db, location)));
    return connections;
};
const addUser = (db, id) => db.insertInto('users').values({id, createdAt: ''}).execute();
const userIds = async db =>
    (await db.selectFrom('users').select('id').orderBy('id').execute()).map(({id}) => id);

it('keeps answering reads while a write waits for another process', async () => {
    const [server, other] = await twoProcesses();
    const holding = await other.startTransaction().execute();
    const writes = Promise.all([
        addUser(server, 'a'),
        server.transaction().execute(async trx => addUser(trx, `b${await userIds(trx)}`)),
    ]);
    expect(await userIds(server)).toEqual([]);
    await addUser(holding, 'c');
    await holding.commit().execute();
    await writes;
    expect(await userIds(server)).toEqual(['a', expect.stringMatching(/^b.*c$/), 'c']);
});

it('writes accounts while an import holds its lock, and hides the import until it ends', async () => {
    const [server, importer] = await twoProcesses();
    await withoutAccountsLock(importer).execute(async importing => {
        await markChanged(importing, ['41']);
        await server.transaction().execute(trx => addUser(trx, 'a'));
        expect(await userIds(server)).toEqual(['a']);
        expect(await readDataVersions(server)).toEqual({});
    });
    expect(Object.keys(await readDataVersions(server))).toEqual(['41']);
});

it('lets one import wait for another', async () => {
    const [first, second] = await twoProcesses();
    let waiting;
    await withoutAccountsLock(first).execute(async trx => {
        await markChanged(trx, ['41']);
        waiting = withoutAccountsLock(second).execute(later => markChanged(later, ['37']));
        await new Promise(setImmediate);
    });
    await waiting;
    expect(Object.keys(await readDataVersions(first)).sort()).toEqual(['37', '41']);
});

it('gives up on a lock that stays, and says what to do', async () => {
    const [command, other] = await twoProcesses();
    const holding = await other.startTransaction().execute();
    vi.useFakeTimers({toFake: ['Date']});
    onTestFinished(() => vi.useRealTimers());
    const refused = addUser(command, 'a').catch(error => error);
    await new Promise(setImmediate);
    vi.advanceTimersByTime(13_000);
    expect((await refused).message).toMatch(/held the database.*not made\. Run it again/);
    expect(isOutage(await refused)).toBe(true);
    await holding.commit().execute();
    expect(await userIds(command)).toEqual([]);
});
