import {ERROR_STATUS, type ErrorBody} from '@college-advisor/contract/errors';
import type {FastifyError, FastifyInstance} from 'fastify';
import {hasZodFastifySchemaValidationErrors} from 'fastify-type-provider-zod';
import {invalidFields, Refusal} from '../services/refusal';

const asRefusal = (error: FastifyError): Refusal | null => {
    if (error instanceof Refusal) {
        return error;
    }
    if (hasZodFastifySchemaValidationErrors(error)) {
        const fields = error.validation.map(
            ({instancePath, message}) =>
                [instancePath.slice(1).replaceAll('/', '.'), message ?? '填写有误'] as const,
        );
        return invalidFields(Object.fromEntries(fields.reverse()));
    }
    if (error.statusCode === ERROR_STATUS.tooLarge) {
        return new Refusal('tooLarge', '提交的内容过大');
    }
    if (error.statusCode && error.statusCode < 500) {
        return new Refusal('badRequest', `无法读取请求：${error.message}`);
    }
    return null;
};

export const handleErrors = (app: FastifyInstance): void => {
    app.setErrorHandler((error: FastifyError, request, reply) => {
        const known = asRefusal(error);
        if (!known) {
            // Messages can quote the values in a query, so only the kind and the place are logged.
            const at = error.stack?.split('\n').filter(line => line.startsWith('    at '));
            request.log.error({kind: error.name, code: error.code, at}, 'request failed');
        }
        const {code, message, fields} =
            known ?? new Refusal('internal', '服务器出错了，请稍后重试');
        return reply.status(ERROR_STATUS[code]).send({code, message, fields} satisfies ErrorBody);
    });
    app.setNotFoundHandler(() => {
        throw new Refusal('notFound', '没有这个地址');
    });
};
