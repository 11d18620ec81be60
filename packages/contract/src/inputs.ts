import {z} from 'zod';

export const MAX_PAGE_SIZE = 200;
const DEFAULT_PAGE_SIZE = 20;

/** One line of typed text. Control characters are refused: PostgreSQL cannot store a NUL. */
export const lineOfText = (maxLength: number) =>
    z
        .string()
        .trim()
        .max(maxLength, `最多 ${maxLength} 个字`)
        .regex(/^\P{Cc}*$/u, '含有无法保存的字符');

export const idSchema = lineOfText(64).min(1);
export const idParamsSchema = z.object({id: idSchema});
export const keywordSchema = lineOfText(50);
export const yearSchema = z.coerce.number<number>().int().min(1977).max(2100);

/** A code as people type or paste it: in any case or width, with spaces or dashes. */
export const typedCodeSchema = z
    .string({error: '请输入代码'})
    .max(100, '代码过长，请核对')
    .overwrite(text =>
        text
            .normalize('NFKC')
            .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
            .toUpperCase(),
    )
    .min(1, '请输入代码')
    .regex(/^[A-Z0-9]*$/, '代码只含字母和数字');

export const pagingSchema = z.object({
    page: z.coerce.number<number>().int().min(1).max(100_000).default(1),
    pageSize: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type Paging = z.infer<typeof pagingSchema>;

/** A list in a JSON body, or a query parameter given once or repeated (`?badges=985&badges=211`). */
export const manyOf = <Item extends z.ZodType>(item: Item) =>
    z.preprocess(
        (value: z.input<Item> | z.input<Item>[]) => (Array.isArray(value) ? value : [value]),
        z.array(item).max(50),
    );

export const listOf = <Item extends z.ZodType>(item: Item) =>
    z.object({items: z.array(item), total: z.number().int()});
export interface List<Item> {
    items: Item[];
    total: number;
}

export const pageOf = <Item>(all: readonly Item[], {page, pageSize}: Paging): List<Item> => ({
    items: all.slice((page - 1) * pageSize, page * pageSize),
    total: all.length,
});
