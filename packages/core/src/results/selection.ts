import type {Cut} from '../prediction/cut';
import type {Histories, TextField} from '../prediction/market';

/** One flag for each row of a table: 1 while the row is still in. */
export type Selection = Uint8Array;

const KEEP = 1;
const DROP = 2;

export const selectAll = ({count}: Histories): Selection => new Uint8Array(count).fill(1);

/** Drops the rows whose text fails a test. A column repeats few texts; each is tested once. */
export const keepWhere = <Field extends TextField>(
    selection: Selection,
    {texts, text}: Histories,
    field: Field,
    test: (value: Cut[Field]) => boolean,
): void => {
    const column = text[field];
    const verdicts = new Uint8Array(texts.length);
    for (let row = 0; row < selection.length; row++) {
        if (selection[row]) {
            const index = column[row]!;
            verdicts[index] ||= test(texts[index] as Cut[Field]) ? KEEP : DROP;
            selection[row] = verdicts[index] === KEEP ? 1 : 0;
        }
    }
};
