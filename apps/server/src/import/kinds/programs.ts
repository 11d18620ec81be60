import type {DataRow} from '../../repositories/imports/data-tables';
import {storedRows} from '../../repositories/imports/lookups';
import {asYear} from '../cells/numbers';
import {codeOf} from '../cells/terms';
import {asFlag, asList, asName, asText, oneOf} from '../cells/text';
import type {Row} from '../layout/row';
import {fieldsOf, readFields} from './institution-fields';
import {mergedOver} from './merge';
import {FIT, fitsIf, type TableKind} from './table-kind';

type Program = DataRow<'programs'>;

const asProgramLevel = oneOf<Program['level']>('本科, 职业本科 or 专科', [
    [/(职业|高职).*本科|^vocationalbachelor$/u, 'vocationalBachelor'],
    [/本科|^bachelor$/u, 'bachelor'],
    [/专科|高职|^junior$/u, 'junior'],
]);

/** The catalogues number their fields apart: 21–39 vocational bachelor, 41–59 junior college. */
const levelOfCode = (code: string): Program['level'] =>
    /^[23]/u.test(code) ? 'vocationalBachelor' : /^[45]/u.test(code) ? 'junior' : 'bachelor';

const PROGRAM_FIELDS = {
    name: asName,
    level: asProgramLevel,
    category: asName,
    degree: asName,
    years: asName,
    addedYear: asYear,
    isNew: (text: string) => Number(asFlag(text)),
    electives: asName,
    intro: asText,
    courses: asList,
    careers: asText,
    detail: asText,
};
const DESCRIBING = fieldsOf(PROGRAM_FIELDS).filter(field => field !== 'name');

/** A file of texts may name its programs without codes, where the name is only one program's. */
const codeByName = (row: Row, known: Map<string, Program>): string => {
    const name = row.need('name', asName);
    const level = row.read('level', asProgramLevel);
    const named = [...known.values()].filter(
        program => program.name === name && program.level === (level ?? program.level),
    );
    return named.length === 1
        ? named[0]!.code
        : row.fail('name', `${named.length} programs are named ${name}; give its 专业代码`);
};

export const programs: TableKind = {
    name: 'programs',
    table: 'programs',
    fields: ['programCode', 'field', ...fieldsOf(PROGRAM_FIELDS), 'institution', 'kind'],
    fit: ({has, clearly}) =>
        fitsIf(
            !clearly('institution') &&
                has('programCode', 'name') &&
                (has(...DESCRIBING) || (clearly('programCode') && has('name') && !has('kind'))),
            has('programCode') || clearly('name') ? FIT.likely : FIT.none,
        ),
    open: async ({db, add}) => {
        const known = new Map((await storedRows(db, 'programs')).map(row => [row.code, row]));
        const given = new Set<string>();
        return {
            read: row => {
                const code = row.read('programCode', codeOf(6)) ?? codeByName(row, known);
                const stored = known.get(code) ?? {
                    code,
                    name: row.need('name', asName),
                    level: levelOfCode(code),
                };
                const fields = {
                    ...readFields(row, PROGRAM_FIELDS),
                    discipline: row.read('field', asName),
                };
                known.set(code, mergedOver(stored as Program, fields));
                given.add(code);
            },
            finish: () => given.forEach(code => add('programs', known.get(code)!)),
        };
    },
};

export const graduateDisciplines: TableKind = {
    name: 'graduate-disciplines',
    table: 'graduateDisciplines',
    fields: ['programCode', 'name', 'field', 'kind'],
    fit: ({has}) => fitsIf(has('programCode') && has('name') && has('field', 'kind'), FIT.loose),
    open: async ({db, add}) => {
        const stored = await storedRows(db, 'graduateDisciplines');
        const given = new Map<string, DataRow<'graduateDisciplines'>>();
        return {
            read: row => {
                const code = row.need('programCode', codeOf(4));
                if (code.length > 4) {
                    row.fail('programCode', `${code} is a program's code; pass --table programs`);
                }
                const name = row.need('name', asName);
                const before = stored.find(other => other.code === code) ?? {
                    code,
                    name,
                    discipline: null,
                    kind: null,
                };
                const fields = {
                    name,
                    discipline: row.read('field', asName),
                    kind: row.read('kind', asName),
                };
                given.set(code, mergedOver(before, fields));
            },
            finish: () => given.forEach(row => add('graduateDisciplines', row)),
        };
    },
};
