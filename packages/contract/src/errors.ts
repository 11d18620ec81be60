import {z} from 'zod';

/** Every reason the server refuses a request, with its HTTP status. */
export const ERROR_STATUS = {
    badRequest: 400,
    unauthorized: 401,
    vipRequired: 402,
    forbidden: 403,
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
    billingUnavailable: 501,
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

/** The first message for each input path; forms and the server both report errors this way. */
export const fieldErrors = (error: z.ZodError): Record<string, string> =>
    Object.fromEntries(
        error.issues.map(issue => [issue.path.join('.'), issue.message] as const).reverse(),
    );
