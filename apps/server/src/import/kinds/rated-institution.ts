import {institutionKey} from '@college-advisor/core/names/institution-name';
import {asName, squeezed} from '../cells/text';
import {isUnmatched, type Institution} from '../institutions/directory';
import type {Row} from '../layout/row';
import type {Session} from './table-kind';

export const INSTITUTION_FIELDS = ['institution', 'moeCode'] as const;

/** The name in a row, without a code that was joined to it. */
export const publishedNameOf = (row: Row): string =>
    row.need('institution', asName).replace(/^\d+\s*(?=\p{Script=Han})/u, '');

export const nameIfChanged = (published: string, {name}: Institution): string | null =>
    institutionKey(published) === institutionKey(name) ? null : published;

const byCode = (row: Row, {directory}: Session) =>
    directory.withCode(row.read('moeCode', squeezed));

export const institutionOf = (row: Row, session: Session): Institution =>
    byCode(row, session) ?? row.need('institution', session.matcher.match).institution;

/** A bare 中国石油大学 is no institution's name, and stands for both that carry it. */
export const institutionsOf = (row: Row, session: Session): Institution[] => {
    const name = publishedNameOf(row);
    const known = byCode(row, session) ?? session.directory.named(name);
    const namesakes = known && !isUnmatched(known) ? [] : session.matcher.namesakes(name);
    return namesakes.length > 0 ? namesakes : [institutionOf(row, session)];
};
