import {testReceipt} from '@college-advisor/contract/vip';
import {afterAll, describe, expect, it} from 'vitest';
import {decideApplication, listApplicants} from '../services/accounts/referrer-applications';
import {grantBatch} from '../services/accounts/referrer-zone';
import {startTestServer} from '../testing/test-server';

const server = await startTestServer();
afterAll(server.close);

const applicant = async () => {
    const user = await server.newUser();
    await user.post('/referrers', {name: '申请人', phone: '+86 １３８ 0000 0000'});
    return user;
};
const approved = async () => {
    const user = await applicant();
    return {...user, code: (await decideApplication(server.context, user.userId, 'approved')).code};
};

describe('referrers', () => {
    it('lists an application for the operator, and forgets a rejected one', async () => {
        const {userId} = await applicant();
        const find = async status =>
            (await listApplicants(server.context, [status])).find(row => row.userId === userId);
        expect(await find('pending')).toMatchObject({name: '申请人', phone: '13800000000'});
        await decideApplication(server.context, userId, 'rejected');
        expect(await find('rejected')).toMatchObject({name: '', phone: ''});
    });

    it('names a wrong phone number', async () => {
        const {body} = await (
            await server.newUser()
        ).post('/referrers', {name: '申请人', phone: '123'});
        expect(body.fields).toEqual({phone: '请输入 11 位手机号'});
    });

    it('mints codes only for an approved referrer with a fresh receipt for a batch', async () => {
        const receipt = testReceipt('codes.365', 'batch');
        expect((await (await applicant()).post('/referrers/batches', {receipt})).status).toBe(403);

        const referrer = await approved();
        const buy = body => referrer.post('/referrers/batches', body);
        expect((await buy({count: 10})).status).toBe(422);
        expect((await buy({receipt: testReceipt('vip.30', 'plan')})).status).toBe(422);
        expect((await buy({receipt})).body).toEqual((await buy({receipt})).body);
        expect((await referrer.get('/referrers/codes')).body.total).toBe(10);
        expect((await referrer.get('/account')).body).toMatchObject({
            level: 'referrer',
            vip: false,
        });
    });

    it('records shares and uses without saying who used a code', async () => {
        const referrer = await approved();
        const [code] = await grantBatch(server.context, referrer.userId, {days: 30, count: 2});
        expect((await (await approved()).post('/referrers/shares', {code})).status).toBe(404);
        await referrer.post('/referrers/shares', {code});
        const buyer = await server.newUser();
        await buyer.post('/vouchers/redeem', {code});
        server.advanceClock(1000);
        await buyer.post('/vip/verify', {
            receipt: testReceipt('referral.30', 'a'),
            referrerCode: referrer.code,
        });

        expect((await referrer.get('/referrers/shares')).body.items).toMatchObject([{code}]);
        const usage = (await referrer.get('/referrers/usage')).body;
        expect(usage).toMatchObject({total: 2, items: [{code: null}, {code}]});
        expect(JSON.stringify(usage)).not.toContain(buyer.userId);
    });

    it("gives the discount only with someone else's approved code", async () => {
        const referrer = await approved();
        const buyer = await server.newUser();
        const receipt = testReceipt('referral.365', 'b');
        const referrerCode = referrer.code;
        expect((await buyer.post('/vip/verify', {receipt})).status).toBe(422);
        expect((await referrer.post('/vip/referral', {referrerCode})).status).toBe(422);
        expect((await buyer.post('/vip/referral', {referrerCode})).status).toBe(200);
        await decideApplication(server.context, referrer.userId, 'rejected');
        expect((await buyer.post('/vip/verify', {receipt, referrerCode})).status).toBe(422);
    });
});
