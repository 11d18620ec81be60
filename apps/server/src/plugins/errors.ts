import {ERROR_STATUS, fieldErrors, type ErrorBody} from '@college-advisor/contract/errors';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import {refusalForOutage} from '../services/health';
import {TooManyRequests} from '../services/rate-limits';
import {invalidFields, Refusal} from '../services/refusal';
import {BODY_LIMIT_KB} from './json-body';
import {describeFailure} from './logging';

const asRefusal = (error: FastifyError): Refusal | null => {
    if (error instanceof Refusal) {
        return error;
    }
    if (hasZodFastifySchemaValidationErrors(error)) {
        const issues = error.validation.map(({instancePath, message = '填写有误'}) => ({
            path: instancePath.slice(1).split('/'),
            message,
        }));
        return invalidFields(fieldErrors({issues}));
    }
    if (error.statusCode === ERROR_STATUS.tooLarge) {
        return new Refusal('tooLarge', `提交的内容不能超过 ${BODY_LIMIT_KB} KB`);
    }
    if (error.statusCode && error.statusCode < 500) {
        return new Refusal('badRequest', `无法读取请求：${error.message}`);
    }
    return null;
};

export const replyWithError = (
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
) => {
    const known = asRefusal(error);
    const clientLeft = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!known && !clientLeft) {
        request.log.error({req: request, failure: describeFailure(error)}, 'request failed');
    }
    if (known instanceof TooManyRequests) {
        reply.header('retry-after', known.retryAfterSeconds);
    }
    const {code, message, fields} =
        known ?? refusalForOutage(error) ?? new Refusal('internal', '服务器出错了，请稍后重试');
    return reply.status(ERROR_STATUS[code]).send({code, message, fields} satisfies ErrorBody);
};

export const refuseUnknownRoute = (): never => {
    throw new Refusal('notFound', '没有这个地址');
};
