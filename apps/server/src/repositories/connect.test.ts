import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {sql} from 'kysely';
import {describe, expect, it} from 'vitest';
import {scratchFolder} from '../testing/scratch-folder';
import {connect} from './connect';
import {markChanged, readDataVersions} from './data-versions';
import {migrate} from './migrate';

describe('a SQLite file', () => {
    it('keeps answering reads while a write waits for another process', async () => {
        const file = join(scratchFolder(), 'shared.sqlite');
        const [server, importer] = [
            connect({kind: 'sqlite', file}),
            connect({kind: 'sqlite', file}),
        ];
        await migrate(server);

        const importing = await importer.startTransaction().execute();
        await markChanged(importing, ['41']);
        const writes = Promise.all([
            markChanged(server, ['37']),
            server.transaction().execute(trx => markChanged(trx, ['11'])),
        ]);
        expect(await readDataVersions(server)).toEqual({});
        await importing.commit().execute();
        await writes;
        expect(Object.keys(await readDataVersions(server))).toEqual(['11', '37', '41']);
        await Promise.all([server.destroy(), importer.destroy()]);
    });

    it('is refused untouched when a newer version wrote it', async () => {
        const file = join(scratchFolder(), 'newer.sqlite');
        const newer = connect({kind: 'sqlite', file});
        await migrate(newer);
        await sql`insert into kysely_migration values ('9999-future', '2099-01-01')`.execute(newer);
        await newer.destroy();
        const before = readFileSync(file);

        const db = connect({kind: 'sqlite', file});
        await expect(migrate(db)).rejects.toThrow(/newer version \(migration 9999-future\)/);
        await db.destroy();
        expect(readFileSync(file).equals(before)).toBe(true);
    });
});
