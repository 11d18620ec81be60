import {memoise} from './memoise';

/** Half-width letters and digits, round brackets of one kind, and no white space. */
export const foldInstitutionName = (name: string): string =>
    name
        .normalize('NFKC')
        .replace(/[[【〔{]/gu, '(')
        .replace(/[\]】〕}]/gu, ')')
        .replace(/[\s\p{Cf}]/gu, '');

/** Equal for spellings that differ only in brackets, width, case, spaces or the army's prefix. */
export const institutionKey = memoise(name =>
    foldInstitutionName(name)
        .replace(/[()]|^(中国人民)?解放军/gu, '')
        .toLowerCase(),
);
