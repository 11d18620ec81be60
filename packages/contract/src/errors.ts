import {z} from 'zod';

/** Every reason the server refuses a request, with its HTTP status. */
export const ERROR_STATUS = {
    badRequest: 400,
    unauthorized: 401,
    vipRequired: 402,
    forbidden: 403,
    billingUnavailable: 403,
    notFound: 404,
    conflict: 409,
    alreadyUsed: 409,
    familyFull: 409,
    profileRequired: 409,
    expired: 410,
    tooLarge: 413,
    invalid: 422,
    /** The score cannot be placed on a table, so the student has to type a rank. */
    rankRequired: 422,
    rateLimited: 429,
    internal: 500,
    unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** `fields` maps a dotted input path, such as `slots.2.institutionId`, to its message. */
export const errorSchema = z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

interface Issues {
    issues: readonly {path: readonly PropertyKey[]; message: string}[];
}

/** The first message for each input path; forms and the server both report errors this way. */
export const fieldErrors = ({issues}: Issues): Record<string, string> => {
    const fields: Record<string, string> = {};
    for (const {path, message} of issues) {
        fields[path.join('.')] ??= message;
    }
    return fields;
};
