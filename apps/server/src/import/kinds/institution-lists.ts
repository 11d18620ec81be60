import type {DataRow} from '../../repositories/imports/data-tables';
import {storedRows} from '../../repositories/imports/lookups';
import {asSubjectCode} from '../cells/terms';
import {asName, asText, oneOf} from '../cells/text';
import {INSTITUTION_FIELDS, institutionOf} from './rated-institution';
import {FIT, fitsIf, type TableKind} from './table-kind';

const asDegreeLevel = oneOf<DataRow<'institutionPrograms'>['degreeLevel']>(
    '本科, 专科, 硕士 or 博士',
    [
        [/博士|^doctor$/u, 'doctor'],
        [/硕士|^master$/u, 'master'],
        [/本科|^bachelor$/u, 'bachelor'],
        [/专科|高职|^junior$/u, 'junior'],
    ],
);

export const institutionPrograms: TableKind = {
    name: 'institution-programs',
    table: 'institutionPrograms',
    fields: [...INSTITUTION_FIELDS, 'programCode', 'name', 'degreeLevel', 'department'],
    fit: ({has, clearly}) =>
        fitsIf(
            clearly('institution') &&
                has('programCode') &&
                has('degreeLevel') &&
                has('name', 'department'),
            FIT.likely,
        ),
    open: session => ({
        read: row =>
            session.add('institutionPrograms', {
                institutionId: institutionOf(row, session).id,
                programCode: row.need('programCode', asSubjectCode),
                programName: row.read('name', asName),
                degreeLevel: row.need('degreeLevel', asDegreeLevel),
                department: row.read('department', asName),
            }),
    }),
};

export const firstClassDisciplines: TableKind = {
    name: 'first-class-disciplines',
    table: 'firstClassDisciplines',
    fields: [...INSTITUTION_FIELDS, 'discipline', 'department', 'notes'],
    fit: ({has, clearly}) => fitsIf(clearly('institution') && has('discipline'), FIT.likely),
    open: async session => {
        const stored = await storedRows(session.db, 'firstClassDisciplines');
        return {
            read: row => {
                const institutionId = institutionOf(row, session).id;
                // The official list gives all of a university's disciplines in one cell.
                const names = row.read('discipline', text =>
                    asName(text)
                        .split(/[、;；]/u)
                        .filter(Boolean),
                );
                for (const discipline of names ?? [null]) {
                    const before = stored.find(
                        other =>
                            other.institutionId === institutionId &&
                            other.discipline === discipline,
                    );
                    session.add('firstClassDisciplines', {
                        institutionId,
                        discipline,
                        department: row.read('department', asName) ?? before?.department ?? null,
                        note: row.read('notes', asText) ?? before?.note ?? null,
                    });
                }
            },
        };
    },
};

export const doubleHighGroups: TableKind = {
    name: 'double-high-groups',
    table: 'doubleHighGroups',
    fields: [...INSTITUTION_FIELDS, 'programGroup', 'tier'],
    fit: ({has}) => fitsIf(has('institution') && has('programGroup'), FIT.likely),
    open: session => ({
        read: row => {
            session.add('doubleHighGroups', {
                institutionId: institutionOf(row, session).id,
                programGroup: row.need('programGroup', asName),
                tier: row.read('tier', asName),
            });
        },
    }),
};
