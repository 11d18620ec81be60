import {sql} from 'kysely';
import {expect, it, onTestFinished} from 'vitest';
import {connect} from '../connect';
import {pinRows} from './pin-rows';

const pinOneLetter = async () => {
    const db = connect({kind: 'memory'});
    onTestFinished(() => db.destroy());
    await sql`create table letters (letter text)`.execute(db);
    await sql`insert into letters values ('a'), ('b'), ('c'), ('d')`.execute(db);
    await sql`delete from letters where letter = 'a'`.execute(db);
    const pinned = await pinRows(db, 'letters', sql`letter = 'c'`);
    const found = async () =>
        (await sql`select letter from letters where ${await pinned(db)}`.execute(db)).rows;
    return {db, found};
};

it('names the rows that passed the test, without running it again', async () => {
    const {db, found} = await pinOneLetter();
    await sql`update letters set letter = upper(letter)`.execute(db);
    expect(await found()).toEqual([{letter: 'C'}]);
});

it('names the same rows after a VACUUM has renumbered them', async () => {
    const {db, found} = await pinOneLetter();
    await sql`vacuum`.execute(db);
    expect((await sql`select max(rowid) as last from letters`.execute(db)).rows).toEqual([
        {last: 3},
    ]);
    expect(await found()).toEqual([{letter: 'c'}]);
});
