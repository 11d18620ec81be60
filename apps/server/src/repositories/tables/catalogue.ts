import type {InstitutionType, Level, Ownership} from '@college-advisor/contract/institution-traits';
import type {ProvinceCode} from '@college-advisor/contract/provinces';
import type {Imported} from './imports';

/** Null is unknown throughout. Columns marked "JSON" hold an array of strings. */
export interface InstitutionTable extends Imported {
    /** Never changes: favorites and saved evaluations point at it. */
    id: string;
    name: string;
    moeCode: string | null;
    nameEn: string | null;
    parentId: string | null;
    authority: string | null;
    province: ProvinceCode | null;
    city: string | null;
    level: Level | null;
    ownership: Ownership | null;
    type: InstitutionType | null;
    /** JSON. `private` and `jointVenture` are not stored: they follow from `ownership`. */
    badges: string | null;
    doubleHighTier: string | null;
    motto: string | null;
    foundedYear: number | null;
    intro: string | null;
    faculty: string | null;
    /** JSON */
    departments: string | null;
    environment: string | null;
    scholarships: string | null;
    employment: string | null;
    /** JSON */
    photos: string | null;
    /** JSON */
    alumni: string | null;
    academicians: number | null;
    bachelorPrograms: number | null;
    masterPoints: number | null;
    professionalMasterPoints: number | null;
    doctorPoints: number | null;
    professionalDoctorPoints: number | null;
    students: number | null;
    studentsPerStaff: number | null;
    /** Ratios run from 0 to 1. */
    internationalRatio: number | null;
    femaleRatio: number | null;
    employmentRate: number | null;
    abroadRate: number | null;
    /** Who published the metrics, and when. */
    metricsSource: string | null;
}

export interface InstitutionNameTable extends Imported {
    name: string;
    institutionId: string;
    kind: 'former' | 'alias';
}

export interface ProgramTable extends Imported {
    code: string;
    name: string;
    level: Level | 'vocationalBachelor';
    discipline: string | null;
    category: string | null;
    degree: string | null;
    years: string | null;
    addedYear: number | null;
    isNew: 0 | 1 | null;
    /** The usual requirement as published, such as 物理+化学 or 不限. */
    electives: string | null;
    intro: string | null;
    /** JSON */
    courses: string | null;
    careers: string | null;
    detail: string | null;
}

export interface GraduateDisciplineTable extends Imported {
    code: string;
    name: string;
    discipline: string | null;
    kind: string | null;
}

/** A program or degree point that an operator has listed for an institution. */
export interface InstitutionProgramTable extends Imported {
    institutionId: string;
    programCode: string;
    programName: string | null;
    degreeLevel: Level | 'master' | 'doctor';
    department: string | null;
}

export interface FirstClassDisciplineTable extends Imported {
    institutionId: string;
    /** Null where the university names its own disciplines. */
    discipline: string | null;
    department: string | null;
    note: string | null;
}

export interface DoubleHighGroupTable extends Imported {
    institutionId: string;
    tier: string | null;
    programGroup: string;
}

export interface CatalogueTables {
    institutions: InstitutionTable;
    institutionNames: InstitutionNameTable;
    programs: ProgramTable;
    graduateDisciplines: GraduateDisciplineTable;
    institutionPrograms: InstitutionProgramTable;
    firstClassDisciplines: FirstClassDisciplineTable;
    doubleHighGroups: DoubleHighGroupTable;
}
