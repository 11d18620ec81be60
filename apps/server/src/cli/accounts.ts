import {REFERRER_STATUSES} from '@college-advisor/contract/referrer';
import {InvalidArgumentError, type Command} from 'commander';
import {decideApplication, listApplicants} from '../services/accounts/referrer-applications';
import {grantBatch} from '../services/accounts/referrer-zone';
import {createVouchers, type VoucherOrder} from '../services/accounts/vouchers';
import {withContext} from './with-context';

const MAX_DAYS = 3650;
const MAX_COUNT = 100_000;

const upTo = (max: number) => (text: string) => {
    if (!/^[1-9]\d*$/.test(text) || Number(text) > max) {
        throw new InvalidArgumentError(`Expected a whole number from 1 to ${max}.`);
    }
    return Number(text);
};

const withOrderOptions = (command: Command) =>
    command
        .requiredOption('--days <n>', 'days of VIP that each code gives', upTo(MAX_DAYS))
        .option('--count <n>', 'how many codes', upTo(MAX_COUNT), 1);

const printCodes = (codes: string[]) => console.log(codes.join('\n'));

export const addVoucherCommands = (program: Command): void => {
    const voucher = program.command('voucher').description('make VIP vouchers');
    withOrderOptions(voucher.command('create'))
        .description('print new codes, one a line')
        .action((order: VoucherOrder) =>
            withContext(context => createVouchers(context, order)).then(printCodes),
        );
};

export const addReferrerCommands = (program: Command): void => {
    const referrer = program
        .command('referrer')
        .description('review referrers and grant them codes');
    referrer
        .command('list')
        .description('list waiting applicants')
        .option('--all', 'include approved and rejected ones')
        .action(async ({all}: {all?: boolean}) => {
            const rows = await withContext(context =>
                listApplicants(context, all ? REFERRER_STATUSES : ['pending']),
            );
            return rows.length > 0 ? console.table(rows) : console.log('No applicants.');
        });
    for (const [verb, status] of [
        ['approve', 'approved'],
        ['reject', 'rejected'],
    ] as const) {
        referrer
            .command(`${verb} <userId>`)
            .description(`${verb} an applicant`)
            .action(async (userId: string) => {
                await withContext(context => decideApplication(context, userId, status));
                console.log(`${userId} is ${status}.`);
            });
    }
    withOrderOptions(referrer.command('grant <userId>'))
        .description('give an approved referrer a batch of codes, and print them')
        .action((userId: string, order: VoucherOrder) =>
            withContext(context => grantBatch(context, userId, order)).then(printCodes),
        );
};
