/** Something wrong with an operator's file. The message says where, and what to pass or fix. */
export class Problem extends Error {}

/** Thrown by a cell's parser, which does not know where the cell is. */
export class BadCell extends Error {}

/** `A` for the first column, `AA` for the 27th. */
export const columnLetter = (index: number): string =>
    (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') +
    String.fromCharCode(65 + (index % 26));

export const quoted = (text: string): string =>
    JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);

export const counted = (count: number, noun: string): string =>
    `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
