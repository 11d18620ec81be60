import {findProvince} from '@college-advisor/contract/provinces';
import {foldInstitutionName, institutionKey} from '@college-advisor/core/names/institution-name';
import {asYear} from '../cells/numbers';
import {asProvince} from '../cells/terms';
import {asList, asName, squeezed} from '../cells/text';
import {textList} from '../../services/catalogue';
import type {Institution} from '../institutions/directory';
import type {Row} from '../layout/row';
import {rankingNamedIn} from '../layout/title-facts';
import {BadCell} from '../problem';
import {
    asOwnership,
    BADGE_FIELDS,
    fieldsOf,
    METRIC_FIELDS,
    PLAIN_FIELDS,
    readBadges,
    readFields,
} from './institution-fields';
import {mergedOver} from './merge';
import {FIT, fitsIf, type Session, type TableKind} from './table-kind';

const DESCRIBING = [
    'moeCode',
    'doubleHigh',
    ...fieldsOf(PLAIN_FIELDS),
    ...fieldsOf(METRIC_FIELDS),
    ...fieldsOf(BADGE_FIELDS),
] as const;

export const asListedName = (text: string): string =>
    foldInstitutionName(text).replace(/\(/gu, '（').replace(/\)/gu, '）');

const asMoeCode = (text: string): string => {
    const code = squeezed(text).replace(/\.0+$|,/gu, '');
    if (!/^\d{10}$/u.test(code)) {
        throw new BadCell("is not the Ministry's code of ten digits; format the column as text");
    }
    return code;
};

/** The row that a listed institution already has, or a new one. Null for a school since merged. */
const rowFor = (name: string, moeCode: string | null, {directory, matcher}: Session) => {
    const coded = directory.withCode(moeCode);
    const named = directory.named(name);
    const isCurrent = (row: Institution) => institutionKey(row.name) === institutionKey(name);
    if (coded && coded !== named) {
        if (named && !named.moeCode) {
            directory.merges.set(named.id, coded.id);
        }
        directory.addName(coded.name, coded, 'former');
        return {...coded, name};
    }
    if (named) {
        return coded || isCurrent(named) || !(moeCode && named.moeCode) ? named : null;
    }
    return moeCode ? directory.create(name) : matcher.match(name).institution;
};

/** The Ministry's list remarks on private and joint schools, and says nothing of public ones. */
const ownershipInRemark = (row: Row) => {
    const remark = row.read('notes', squeezed);
    if (remark && /民办|合作|境外/u.test(remark)) {
        return asOwnership(remark);
    }
    return row.has('notes') && row.has('authority') && !row.has('ownership') ? 'public' : null;
};

const metricsOf = (row: Row) => {
    const metrics = readFields(row, METRIC_FIELDS);
    const publisher = row.read(
        'metricsSource',
        text => rankingNamedIn(text.toUpperCase()) ?? asName(text),
    );
    const source = [publisher, row.read('year', asYear)].filter(Boolean).join(' ');
    const hasAny = Object.values(metrics).some(value => value !== null);
    return {...metrics, metricsSource: (hasAny && source) || null};
};

const readInstitution = (row: Row, session: Session): void => {
    const name = row.need('institution', asListedName);
    const moeCode = row.read('moeCode', asMoeCode);
    const stored = rowFor(name, moeCode, session);
    if (!stored) {
        return session.notes.tally('of institutions since merged passed over', () => name);
    }
    const province =
        row.read('homeProvince', asProvince) ??
        row.facts.province ??
        stored.province ??
        findProvince(moeCode?.slice(2, 4) ?? '')?.code;
    const ownership = stored.ownership ?? ownershipInRemark(row);
    const merged = mergedOver(
        {...stored, ownership, ...(moeCode && {parentId: null})},
        {
            moeCode,
            province,
            ...readFields(row, PLAIN_FIELDS),
            ...metricsOf(row),
            ...readBadges(row, stored),
        },
    );
    session.directory.save(merged);
    if (merged.province) {
        session.matcher.unmatched.delete(merged.name);
    }
    for (const former of textList(row.read('formerName', asList))) {
        session.directory.addName(asListedName(former), merged, 'former');
    }
};

export const institutions: TableKind = {
    name: 'institutions',
    table: 'institutions',
    fields: [
        'institution',
        'homeProvince',
        ...DESCRIBING,
        'formerName',
        'notes',
        'metricsSource',
        'year',
        'track',
        'batch',
    ],
    // An admission table whose figures went unrecognised must not pass for a list of institutions.
    fit: ({has}) =>
        fitsIf(has('institution') && has(...DESCRIBING) && !has('track', 'batch'), FIT.loose),
    sections: ['province'],
    open: session => ({read: row => readInstitution(row, session)}),
};
