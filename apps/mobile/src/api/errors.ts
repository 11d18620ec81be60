import {errorSchema, type ErrorCode} from '@college-advisor/contract/errors';
import {isAxiosError} from 'axios';

/** The server's refusal, or one of three failures seen from the phone. Its message can be shown. */
export interface ApiError {
    code: ErrorCode | 'offline' | 'timeout' | 'badReply';
    message: string;
    fields?: Record<string, string>;
}

const OFFLINE: ApiError = {code: 'offline', message: '需要联网'};
const TIMEOUT: ApiError = {code: 'timeout', message: '等待超时，请重试'};
const UNAVAILABLE: ApiError = {code: 'unavailable', message: '服务暂时不可用，请稍后重试'};
const BAD_REPLY: ApiError = {
    code: 'badReply',
    message: '收到的内容无法读取，请重试；如果一直这样，请更新应用',
};

/** Describes whatever a request, a query hook or `unwrap()` failed with. */
export const toApiError = (failure: unknown): ApiError => {
    if (isAxiosError(failure) && !failure.response) {
        return failure.code === 'ETIMEDOUT' ? TIMEOUT : OFFLINE;
    }
    const refusal = errorSchema.safeParse(isAxiosError(failure) ? failure.response?.data : failure);
    if (refusal.success) {
        return refusal.data as ApiError;
    }
    // An error page in another shape comes from a proxy in front of the server.
    return isAxiosError(failure) ? UNAVAILABLE : BAD_REPLY;
};

/** Whether the request may succeed later without anything being changed. */
export const isTransient = ({code}: ApiError): boolean =>
    ['offline', 'timeout', 'badReply', 'unavailable', 'internal', 'rateLimited'].includes(code);
