const FIELDS = [
    '哲学',
    '经济学',
    '法学',
    '教育学',
    '文学',
    '历史学',
    '理学',
    '工学',
    '农学',
    '医学',
    '军事学',
    '管理学',
    '艺术学',
    '交叉学科',
];

/** The 门类 of a discipline or bachelor program: both catalogues number them alike. */
export const fieldOf = (code: string | null): string =>
    FIELDS[Number(code?.slice(0, 2)) - 1] ?? '其他';
