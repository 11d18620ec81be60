import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {afterAll, expect, it} from 'vitest';
import {clientOf, installation} from '../support/installation';
import {startPostgres} from '../support/postgres';
import {scratchFolder} from '../../apps/server/src/testing/scratch-folder';

const postgres = await startPostgres();
const advisor = installation({DATABASE_URL: postgres.url});
const servers = await Promise.all([advisor.serve(), advisor.serve()]);
afterAll(async () => {
    await Promise.all(servers.map(server => server.stop()));
    postgres.remove();
});

const usersOnBoth = count =>
    Promise.all(Array.from({length: count}, (_, index) => servers[index % 2].newUser()));
const successes = replies => replies.filter(({status}) => status === 200).length;

it('redeem a voucher once between them', async () => {
    const [code] = await advisor.vouchers(1);
    const users = await usersOnBoth(20);
    expect(
        successes(
            await Promise.all(users.map(user => user.call('POST', '/vouchers/redeem', {code}))),
        ),
    ).toBe(1);
});

it('admit three family members between them', async () => {
    const owner = await servers[0].newUser(undefined, (await advisor.vouchers(1))[0]);
    const {code} = (await owner.call('POST', '/family/qr')).body;
    const users = await usersOnBoth(8);
    expect(
        successes(await Promise.all(users.map(user => user.call('POST', '/family/join', {code})))),
    ).toBe(3);
});

it('both predict from newly imported lines at once', async () => {
    const profile = {
        name: '考生',
        province: '41',
        track: 'physics',
        scoreMode: 'real',
        rank: 12_000,
    };
    const {token} = await servers[0].newUser(profile, (await advisor.vouchers(1))[0]);
    const file = join(scratchFolder(), 'lines.csv');
    for (const [cutOff, tier] of [
        [15_000, 'fairlySafe'],
        [12_000, 'reach'],
    ]) {
        writeFileSync(
            file,
            `province,year,track,batch,institution,min_rank\n河南,2025,physics,本科批,郑州大学,${cutOff}\n`,
        );
        await advisor.run('import', file);
        for (const {origin} of servers) {
            const {body} = await clientOf(origin, token)('POST', '/predict', {
                batch: 'bachelor',
                strategy: 'balanced',
            });
            expect(body.tiers.filter(({total}) => total > 0)).toMatchObject([
                {tier, items: [{institutionName: '郑州大学'}]},
            ]);
        }
    }
});
