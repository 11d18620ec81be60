import {createIndex, primaryKey, required, type Schema} from './columns';
import {createImportedTable} from './imported-table';

export const up = async (db: Schema): Promise<void> => {
    await createImportedTable(db, 'institutions', {
        id: primaryKey('text'),
        name: required('text'),
        moeCode: 'text',
        nameEn: 'text',
        parentId: 'text',
        authority: 'text',
        province: 'text',
        city: 'text',
        level: 'text',
        ownership: 'text',
        type: 'text',
        badges: 'text',
        doubleHighTier: 'text',
        motto: 'text',
        foundedYear: 'integer',
        intro: 'text',
        faculty: 'text',
        departments: 'text',
        environment: 'text',
        scholarships: 'text',
        employment: 'text',
        photos: 'text',
        alumni: 'text',
        academicians: 'integer',
        bachelorPrograms: 'integer',
        masterPoints: 'integer',
        professionalMasterPoints: 'integer',
        doctorPoints: 'integer',
        professionalDoctorPoints: 'integer',
        students: 'integer',
        studentsPerStaff: 'double precision',
        internationalRatio: 'double precision',
        femaleRatio: 'double precision',
        employmentRate: 'double precision',
        abroadRate: 'double precision',
        metricsSource: 'text',
    });
    await createImportedTable(db, 'institutionNames', {
        name: required('text'),
        institutionId: required('text'),
        kind: required('text'),
    });
    await createImportedTable(db, 'programs', {
        code: primaryKey('text'),
        name: required('text'),
        level: required('text'),
        discipline: 'text',
        category: 'text',
        degree: 'text',
        years: 'text',
        addedYear: 'integer',
        isNew: 'integer',
        electives: 'text',
        intro: 'text',
        courses: 'text',
        careers: 'text',
        detail: 'text',
    });
    await createImportedTable(db, 'graduateDisciplines', {
        code: primaryKey('text'),
        name: required('text'),
        discipline: 'text',
        kind: 'text',
    });
    await createImportedTable(db, 'institutionPrograms', {
        institutionId: required('text'),
        programCode: required('text'),
        programName: 'text',
        degreeLevel: required('text'),
        department: 'text',
    });
    await createIndex(db, 'institutionPrograms', ['institutionId']);
    await createImportedTable(db, 'firstClassDisciplines', {
        institutionId: required('text'),
        discipline: 'text',
        department: 'text',
        note: 'text',
    });
    await createImportedTable(db, 'doubleHighGroups', {
        institutionId: required('text'),
        tier: 'text',
        programGroup: required('text'),
    });
};
