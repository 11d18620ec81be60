import {testReceipt} from '@college-advisor/contract/vip';
import {afterEach, beforeEach, describe, expect, it} from 'vitest';
import {createVouchers} from '../services/accounts/vouchers';
import {startTestServer} from '../testing/test-server';

const DAY = 86_400_000;
let server;
beforeEach(async () => {
    server = await startTestServer();
});
afterEach(() => server.close());

const voucher = async days => (await createVouchers(server.context, {days, count: 1}))[0];
const redeem = (user, code) => user.post('/vouchers/redeem', {code});

describe('vouchers', () => {
    it('gives its days once', async () => {
        const [user, code] = [await server.newUser(), await voucher(365)];
        expect((await redeem(user, code)).body).toEqual({vipExpiresAt: '2028-01-06T12:00:00.000Z'});
        expect(await redeem(user, code)).toMatchObject({status: 409, body: {code: 'alreadyUsed'}});
    });

    it('counts from the later of now and the current expiry', async () => {
        const user = await server.newUser();
        await redeem(user, await voucher(10));
        expect((await redeem(user, await voucher(10))).body.vipExpiresAt).toMatch('2027-01-26');
        server.advanceClock(50 * DAY);
        expect((await user.get('/account')).body.vip).toBe(false);
        expect((await redeem(user, await voucher(1))).body.vipExpiresAt).toMatch('2027-02-26');
    });

    it('reads a code in any case or width, with spaces or dashes', async () => {
        const code = (await voucher(30)).toLowerCase();
        const wide = String.fromCharCode(code.charCodeAt(0) + 0xfee0);
        const typed = ` ${wide}${code.slice(1, 4)} ${code.slice(4, 8)}-${code.slice(8)}\n`;
        expect((await redeem(await server.newUser(), typed)).status).toBe(200);
    });

    it('lets one of twenty simultaneous redemptions succeed', async () => {
        const code = await voucher(30);
        const users = await Promise.all(Array.from({length: 20}, () => server.newUser()));
        const replies = await Promise.all(users.map(user => redeem(user, code)));
        expect(replies.map(({status}) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    });

    it('adds up different codes redeemed at the same moment', async () => {
        const user = await server.newUser();
        const codes = await createVouchers(server.context, {days: 2, count: 10});
        await Promise.all(codes.map(code => redeem(user, code)));
        expect((await user.get('/account')).body.vipExpiresAt).toMatch('2027-01-26');
    });

    it('stops one account guessing, but not its neighbours at the same address', async () => {
        const guesser = await server.newUser();
        for (let guess = 0; guess < 30; guess++) {
            expect((await redeem(guesser, 'AAAAAAAAAAAA')).body.fields.code).toMatch('无效');
        }
        const refused = await redeem(guesser, 'AAAAAAAAAAAA');
        expect(refused).toMatchObject({
            status: 429,
            body: {message: '输错次数过多，请 15 分钟后再试'},
        });
        expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
        expect((await redeem(await server.newUser(), await voucher(1))).status).toBe(200);
    });
});

describe('purchases', () => {
    const receipt = testReceipt('vip.30', 'one');

    it('lists the default plans and their discounts', async () => {
        const {body} = await (await server.newUser()).get('/vip/products');
        expect(
            Object.fromEntries(body.items.map(({id, priceFen}) => [id, priceFen])),
        ).toMatchObject({
            'vip.30': 3000,
            'vip.365': 9800,
            'referral.365': 8820,
        });
    });

    it('counts a receipt once, whoever replays it', async () => {
        const user = await server.newUser();
        const replies = await Promise.all([1, 2, 3].map(() => user.post('/vip/verify', {receipt})));
        expect(replies.map(({body}) => body.vipExpiresAt)).toEqual(
            Array(3).fill('2027-02-05T12:00:00.000Z'),
        );
        await user.delete('/account');
        expect((await (await server.newUser()).post('/vip/verify', {receipt})).status).toBe(409);
    });

    it.each(['nonsense', testReceipt('vip.9999', 'x'), testReceipt('codes.30', 'x')])(
        'refuses the receipt %s',
        async other => {
            const {body} = await (await server.newUser()).post('/vip/verify', {receipt: other});
            expect(body.fields).toEqual({receipt: '购买凭证无效'});
        },
    );

    it('grants nothing for a test receipt without --demo', async () => {
        const live = await startTestServer({demo: false});
        const user = await live.newUser();
        expect((await user.post('/vip/verify', {receipt})).body.code).toBe('billingUnavailable');
        expect((await user.get('/account')).body.vip).toBe(false);
        await live.close();
    });
});
