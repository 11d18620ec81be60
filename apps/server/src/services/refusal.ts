import type {ErrorCode} from '@college-advisor/contract/errors';

/** A request that the product declines. The message is shown to the user as it is. */
export class Refusal extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly fields?: Record<string, string>,
    ) {
        super(message);
    }
}

export const invalidFields = (fields: Record<string, string>): Refusal =>
    new Refusal('invalid', Object.values(fields)[0] ?? '填写的内容有误', fields);
