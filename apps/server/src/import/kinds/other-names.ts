import {asName, squeezed} from '../cells/text';
import type {Institution} from '../institutions/directory';
import {nearMatches} from '../institutions/near-matches';
import type {Row} from '../layout/row';
import {asListedName} from './institutions';
import {INSTITUTION_FIELDS, institutionOf} from './rated-institution';
import {FIT, fitsIf, type Session, type TableKind} from './table-kind';

export const renames: TableKind = {
    name: 'renames',
    table: 'institutionNames',
    fields: ['formerName', ...INSTITUTION_FIELDS, 'authority', 'city', 'level'],
    fit: ({has}) =>
        fitsIf(
            has('formerName') && has('institution') && !has('authority', 'city', 'level'),
            FIT.likely,
        ),
    open: session => ({
        read: row => {
            const former = row.need('formerName', asListedName);
            session.directory.addName(former, institutionOf(row, session), 'former');
        },
    }),
};

/** A mistyped target must not become an institution of its own. */
const targetOf = (row: Row, name: string, {directory}: Session): Institution => {
    const target = directory.withCode(row.read('moeCode', squeezed)) ?? directory.named(name);
    const near = target ? [] : nearMatches(name, directory.all());
    const hint = near.length > 0 ? `; did you mean ${near.join(' or ')}?` : '';
    return target ?? row.fail('institution', `no institution is named ${name}${hint}`);
};

export const aliases: TableKind = {
    name: 'aliases',
    table: 'institutionNames',
    fields: ['alias', ...INSTITUTION_FIELDS, 'authority', 'city', 'level'],
    fit: ({has}) =>
        fitsIf(
            has('alias') && has('institution') && !has('authority', 'city', 'level'),
            FIT.likely,
        ),
    open: session => ({
        read: row => {
            const alias = row.need('alias', asName);
            const name = row.read('institution', asListedName);
            if (!name) {
                return session.notes.tally('left unsettled', () => alias);
            }
            const target = targetOf(row, name, session);
            const holder = session.directory.withCurrentName(alias);
            if (holder?.province && !holder.parentId && holder !== target) {
                row.fail('alias', `${alias} is a listed institution, so it cannot be an alias`);
            }
            session.directory.addName(alias, target, 'alias');
        },
    }),
};
