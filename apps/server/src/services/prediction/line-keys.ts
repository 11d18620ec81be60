import {createHash} from 'node:crypto';
import {memoise} from '@college-advisor/core/names/memoise';
import type {Kind} from '@college-advisor/core/prediction/cut';
import {rowsOf, textAt} from '@college-advisor/core/prediction/histories';
import type {OpenMarket} from './markets';

/** One row of one of a market's three tables. */
export interface LineRef {
    kind: Kind;
    row: number;
}

const digest = memoise(key => createHash('sha256').update(key).digest('hex').slice(0, 10));

export const tableOf = ({market, batch}: OpenMarket, kind: Kind) => market.batches[batch][kind];

/** The institution's line that is open to everyone: the plain one, failing that a labelled one. */
export const ordinaryRow = (open: OpenMarket, institutionId: string): number | undefined => {
    const table = tableOf(open, 'institutions');
    const rows = rowsOf(table, institutionId).filter(
        row => textAt(table, 'type', row) === 'ordinary',
    );
    return rows.find(row => textAt(table, 'label', row) === null) ?? rows[0];
};

/** Depends on the line's name and type alone, so it outlives imports. */
const ownKey = (open: OpenMarket, {kind, row}: LineRef): string =>
    `${kind[0]}-${digest(textAt(tableOf(open, kind), 'key', row))}`;

/** Identifies a line at its institution: by its catalogue code if it is simply that program. */
export const lineKeyOf = (open: OpenMarket, line: LineRef): string => {
    const key =
        line.kind === 'programs' ? textAt(tableOf(open, 'programs'), 'key', line.row) : null;
    return open.programs.codeOf(key) ?? ownKey(open, line);
};

/** A key given out before the catalogue had the program still finds its line. */
export const hasLineKey = (open: OpenMarket, line: LineRef, lineKey: string): boolean =>
    lineKeyOf(open, line) === lineKey || ownKey(open, line) === lineKey;
