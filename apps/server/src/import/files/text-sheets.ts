import {pipeline} from 'node:stream';
import {CsvError, parse} from 'csv-parse';
import {parse as parseAll} from 'csv-parse/sync';

import {Problem} from '../problem';
import {readBytes} from './bytes';
import {LIMITS} from './limits';
import {CHUNK_ROWS, HEAD_ROWS, holdsText, type Sheet, type SheetRow} from './sheet';

const SEPARATORS = [',', '\t', ';', '|', '，', ' '];

/** Stray quotes inside a cell are kept; `trim` lets a quoted cell follow a space. */
const dialect = (delimiter: string, start: string) => ({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: delimiter !== '\t' && delimiter !== ' ' && /[^\S\r\n]"|"[^\S\r\n]/u.test(start),
    max_record_size: LIMITS.rowCharacters,
});
type Dialect = ReturnType<typeof dialect>;

const headOf = (start: string, options: Dialect): SheetRow[] =>
    parseAll(start, {...options, to: HEAD_ROWS * 5, skip_records_with_error: true})
        .map((cells, index) => ({number: index + 1, cells}))
        .filter(row => holdsText(row.cells))
        .slice(0, HEAD_ROWS);

const explain = ({code, records}: CsvError): Problem => {
    const cause =
        code === 'CSV_MAX_RECORD_SIZE'
            ? `the row is over ${LIMITS.rowCharacters} characters long, or a quote is not closed`
            : 'a quotation mark is misplaced or not closed';
    return new Problem(`row ${Number(records) + 1}: ${cause}`);
};

async function* decoded(bytes: AsyncIterable<Buffer>, encoding: string) {
    const decoder = new TextDecoder(encoding);
    for await (const chunk of bytes) {
        yield decoder.decode(chunk, {stream: true});
    }
    yield decoder.decode();
}

async function* readRows(bytes: AsyncIterable<Buffer>, encoding: string, options: Dialect) {
    const records = pipeline(decoded(bytes, encoding), parse(options), () => {});
    let chunk: SheetRow[] = [];
    let number = 0;
    try {
        for await (const cells of records) {
            if (++number > LIMITS.rows) {
                throw new Problem(`it has over ${LIMITS.rows} rows, the limit; split the file`);
            }
            if (holdsText(cells) && chunk.push({number, cells}) === CHUNK_ROWS) {
                yield chunk;
                chunk = [];
            }
        }
    } catch (error) {
        throw error instanceof CsvError ? explain(error) : error;
    }
    yield chunk;
}

/** The file as each separator would split it. The one that shows a header is the right one. */
export const textSheets = (path: string, start: string, encoding: string): Sheet[] =>
    SEPARATORS.filter(separator => start.includes(separator)).map(separator => {
        const options = dialect(separator, start);
        return {
            name: null,
            head: headOf(start, options),
            rows: onProgress => readRows(readBytes(path, onProgress), encoding, options),
        };
    });
