import {randomUUID} from 'node:crypto';
import type {Invite} from '@college-advisor/contract/family';
import {testReceipt} from '@college-advisor/contract/vip';
import {approveReferrer, newVoucher} from '../operator';
import {TEST_PROFILE} from '../test-server';
import type {Example, Examples, Scene, Student} from './example';

const APPLICATION = {name: '申请人', phone: '13800000000'};

const approve = async (scene: Scene, student: Student = scene.student) => {
    await student.call('POST', '/referrers', APPLICATION);
    return approveReferrer(scene, student.userId);
};
const invite = async (owner: Student) => ({
    code: (await owner.call<Invite>('POST', '/family/qr')).body.code,
});
const asReferrer = (body?: (code: string | null) => object): Example => ({
    stranger: 403,
    arrange: async scene => {
        const code = await approve(scene);
        return {body: body?.(code)};
    },
});

export const ACCOUNT_EXAMPLES: Examples = {
    'GET /health': {anonymous: 200},
    'POST /auth/anonymous': {anonymous: 200, arrange: () => ({body: {deviceSecret: randomUUID()}})},
    'GET /account': {},
    'DELETE /account': {},
    'PUT /profile': {
        arrange: () => ({
            body: {...TEST_PROFILE, estScore: 580, electives: ['physics', 'chemistry', 'biology']},
        }),
    },
    'GET /vip/products': {},
    'POST /vip/referral': {
        arrange: async scene => ({
            body: {referrerCode: await approve(scene, await scene.newStudent())},
        }),
    },
    'POST /vip/verify': {arrange: () => ({body: {receipt: testReceipt('vip.30', randomUUID())}})},
    'POST /vouchers/redeem': {
        arrange: async scene => ({body: {code: await newVoucher(scene, 30)}}),
    },
    'GET /family': {},
    'POST /family/qr': {free: 402},
    'POST /family/join': {
        arrange: async ({newStudent}) => ({body: await invite(await newStudent())}),
    },
    'DELETE /family/members/{id}': {
        stranger: 404,
        arrange: async ({student, newStudent}) => {
            const member = await newStudent();
            await member.call('POST', '/family/join', await invite(student));
            return {id: member.userId};
        },
    },
    'POST /referrers': {arrange: () => ({body: APPLICATION})},
    'GET /referrers/me': {},
    'POST /referrers/batches': asReferrer(() => ({receipt: testReceipt('codes.30', randomUUID())})),
    'POST /referrers/shares': asReferrer(code => ({code})),
    'GET /referrers/batches': asReferrer(),
    'GET /referrers/codes': asReferrer(),
    'GET /referrers/shares': asReferrer(),
    'GET /referrers/usage': asReferrer(),
};
