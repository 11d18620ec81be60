import {isOutage, ping} from '../repositories/health';
import type {Context} from './context';
import {Refusal} from './refusal';

export const checkHealth = async ({db}: Context) => {
    await ping(db);
    return {status: 'ok' as const};
};

export const refusalForOutage = (error: Error): Refusal | null =>
    isOutage(error) ? new Refusal('unavailable', '服务器暂时繁忙，请稍后重试') : null;
