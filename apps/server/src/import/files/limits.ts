import {Problem} from '../problem';

const MB = 1024 * 1024;

/** Far above real files: the largest published table is a few megabytes and 50,000 rows. */
export const LIMITS = {
    textBytes: 1024 * MB,
    workbookBytes: 50 * MB,
    unpackedWorkbookBytes: 250 * MB,
    rows: 5_000_000,
    rowCharacters: 200_000,
};

export const checkSize = (bytes: number, limit: number, what: string): void => {
    if (bytes > limit) {
        throw new Problem(`${what} is over the limit of ${limit / MB} MB; split the file`);
    }
};
