import {BadCell} from '../problem';

/** What people and programs write for "nothing here". */
const BLANK = /^(?:[-–—－/\\.*]{1,4}|n\/?a|#n\/a|null|nan|none|无|暂无|空)$/iu;
/** How spreadsheets keep leading zeros: `="0105"` and `'0105`. */
const FORCED_TEXT = /^="(.*)"$|^'(\d.*)$/su;
const NEEDS_CARE = /^[='-/\\*nN#–—－无暂空]|[\p{Cf}\uFFFD\0]/u;

/** A cell's text without padding, or null for a blank. */
export const cellText = (cell: string | undefined): string | null => {
    const trimmed = cell?.trim();
    if (!trimmed || !NEEDS_CARE.test(trimmed)) {
        return trimmed || null;
    }
    if (/[\uFFFD\0]/u.test(trimmed)) {
        throw new BadCell('holds bytes that are not text; save the file again as UTF-8');
    }
    const text = trimmed
        .replace(/\p{Cf}/gu, '')
        .replace(FORCED_TEXT, '$1$2')
        .trim();
    return text === '' || BLANK.test(text) ? null : text;
};

/** Half-width, with no white space at all. */
export const squeezed = (text: string): string => text.normalize('NFKC').replace(/\s/gu, '');

export const asText = (text: string): string => text.replace(/\r\n?/gu, '\n');

const BESIDE_CHINESE = /(?<=[\p{Script=Han}（），、]) | (?=[\p{Script=Han}（），、])/gu;

/** One line. Spaces that only pad Chinese text, or come from a wrapped cell, are dropped. */
export const asName = (text: string): string =>
    /\s/u.test(text) ? text.replace(/\s+/gu, ' ').replace(BESIDE_CHINESE, '') : text;

const jsonList = (items: string[]): string =>
    JSON.stringify(items.map(item => item.trim()).filter(Boolean));

export const asList = (text: string): string =>
    jsonList(text.split(/[;；|\r\n]/u.test(text) ? /[;；|\r\n]/u : /[、,，](?![^(（]*[)）])/u));

export const asLinks = (text: string): string => {
    const links = text.split(/[;；|\s]+/u).filter(Boolean);
    if (!links.every(link => link.startsWith('https://') && URL.canParse(link))) {
        throw new BadCell('is not a list of https:// addresses');
    }
    return jsonList(links);
};

/** A parser for a cell that holds one of a few words. The first pattern that fits wins. */
export const oneOf =
    <Value>(expected: string, choices: readonly (readonly [RegExp, Value])[]) =>
    (text: string): Value => {
        const word = squeezed(text).toLowerCase();
        const choice = choices.find(([pattern]) => pattern.test(word));
        if (!choice) {
            throw new BadCell(`is not ${expected}`);
        }
        return choice[1];
    };

export const asFlag = oneOf('是 or 否 (1 or 0)', [
    [/^(1(\.0)?|是|有|y|yes|true|√|✓|985|211|双一流)$/u, true],
    [/^(0(\.0)?|否|n|no|false|×)$/u, false],
]);
