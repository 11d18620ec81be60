import type {Badge, Level, Ownership} from '@college-advisor/contract/institution-traits';
import {
    OTHER_GRADUATE_SCHOOLS,
    PROJECT_985_WITHOUT_GRADUATE_SCHOOL,
    RUN_BY_EDUCATION_MINISTRY,
    RUN_BY_OTHER_CENTRAL_BODIES,
} from './affiliations';
import type {InstitutionFacts} from './facts';
import {DOUBLE_HIGH_PLAN, PRIVATE_COLLEGES, PUBLIC_COLLEGES} from './junior-colleges';
import {
    JOINT_VENTURE_UNIVERSITIES,
    OTHER_FIRST_CLASS,
    PRIVATE_UNIVERSITIES,
    PUBLIC_UNIVERSITIES,
} from './other-universities';
import {PROJECT_211, PROJECT_985} from './project-211';

const BADGE_HOLDERS: [Badge, string[]][] = [
    ['ministryRun', RUN_BY_EDUCATION_MINISTRY],
    ['centralMinistry', RUN_BY_OTHER_CENTRAL_BODIES],
    [
        'graduateSchool',
        PROJECT_985.map(([name]) => name)
            .filter(name => !PROJECT_985_WITHOUT_GRADUATE_SCHOOL.includes(name))
            .concat(OTHER_GRADUATE_SCHOOLS),
    ],
    ['doubleHigh', Object.keys(DOUBLE_HIGH_PLAN)],
];

const describe = (list: InstitutionFacts[], level: Level, ownership: Ownership, shared: Badge[]) =>
    list.map(([name, province, city, type], index) => ({
        name,
        province,
        city,
        type,
        level,
        ownership,
        badges: [
            ...shared,
            ...BADGE_HOLDERS.filter(([, names]) => names.includes(name)).map(([badge]) => badge),
        ],
        /** Its position in its own list, from 0 for the best known to nearly 1. */
        position: index / list.length,
    }));

export const STARTER_INSTITUTIONS = [
    describe(PROJECT_985, 'bachelor', 'public', [
        '985',
        '211',
        'doubleFirstClass',
        'strongFoundation',
    ]),
    describe(PROJECT_211, 'bachelor', 'public', ['211', 'doubleFirstClass']),
    describe(OTHER_FIRST_CLASS, 'bachelor', 'public', ['doubleFirstClass']),
    describe(PUBLIC_UNIVERSITIES, 'bachelor', 'public', []),
    describe(JOINT_VENTURE_UNIVERSITIES, 'bachelor', 'jointVenture', []),
    describe(PRIVATE_UNIVERSITIES, 'bachelor', 'private', []),
    describe(PUBLIC_COLLEGES, 'junior', 'public', []),
    describe(PRIVATE_COLLEGES, 'junior', 'private', []),
].flat();
export type StarterInstitution = (typeof STARTER_INSTITUTIONS)[number];
