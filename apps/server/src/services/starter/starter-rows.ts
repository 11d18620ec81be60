import {FORMER_NAMES} from '../../../starter/institutions/affiliations';
import {STARTER_INSTITUTIONS} from '../../../starter/institutions/all';
import {DOUBLE_HIGH_PLAN} from '../../../starter/institutions/junior-colleges';
import {PROFILES} from '../../../starter/institutions/profiles';
import {STARTER_PROGRAMS} from '../../../starter/programs/all';
import {GRADUATE_DISCIPLINES} from '../../../starter/programs/graduate';
import {PROGRAM_TEXTS} from '../../../starter/programs/texts/all';
import {FIRST_CLASS_DISCIPLINES} from '../../../starter/ratings/first-class';
import {LEADING_GRADES} from '../../../starter/ratings/grades';
import {CITY_RANKING, RANKING_EDITIONS} from '../../../starter/ratings/rankings';
import {pairs, words} from '../../../starter/words';
import {STARTER_IMPORT_ID as importId} from '../../repositories/tables/imports';
import {institutionIdFor} from '../institution-id';

const LEADING_GRADE_NAMES = ['A+', 'A', 'A-'];

const about = (name: string) => ({importId, institutionId: institutionIdFor(name)});

const profileColumns = (name: string) => {
    const [foundedYear = null, motto = null, alumni] = PROFILES[name] ?? [];
    return {foundedYear, motto, alumni: alumni ? JSON.stringify(words(alumni)) : null};
};

export const institutionRows = () =>
    STARTER_INSTITUTIONS.map(({position, badges, ...facts}) => ({
        ...facts,
        ...profileColumns(facts.name),
        importId,
        id: institutionIdFor(facts.name),
        badges: JSON.stringify(badges),
        doubleHighTier: DOUBLE_HIGH_PLAN[facts.name]?.[0] ?? null,
    }));

export const formerNameRows = () =>
    Object.entries(FORMER_NAMES).map(([name, current]) => ({
        ...about(current),
        name,
        kind: 'former' as const,
    }));

export const programRows = () =>
    STARTER_PROGRAMS.map(({isNew, ...facts}) => {
        const [intro, courses = '', careers, detail] = PROGRAM_TEXTS[facts.level][facts.name] ?? [];
        return {
            ...facts,
            importId,
            isNew: isNew ? (1 as const) : (0 as const),
            intro,
            courses: JSON.stringify(words(courses)),
            careers,
            detail,
        };
    });

export const graduateDisciplineRows = () =>
    Object.entries(GRADUATE_DISCIPLINES).flatMap(([discipline, list]) =>
        pairs(list).map(([code, name]) => ({
            importId,
            code,
            name,
            discipline,
            kind: '学术学位一级学科',
        })),
    );

export const firstClassRows = () =>
    Object.entries(FIRST_CLASS_DISCIPLINES).flatMap(([name, list]) =>
        (list === null ? [null] : words(list)).map(discipline => ({...about(name), discipline})),
    );

export const doubleHighRows = () =>
    Object.entries(DOUBLE_HIGH_PLAN).flatMap(([name, [tier, ...groups]]) =>
        groups.map(programGroup => ({...about(name), tier, programGroup})),
    );

export const gradeRows = () =>
    LEADING_GRADES.flatMap(([disciplineCode, discipline, ...holders]) =>
        LEADING_GRADE_NAMES.flatMap((grade, index) =>
            words(holders[index] ?? '').map(name => ({
                ...about(name),
                round: 4,
                disciplineCode,
                discipline,
                publishedName: name,
                grade,
            })),
        ),
    );

export const rankingRows = () =>
    RANKING_EDITIONS.flatMap(([ranking, year, scope, rows]) =>
        rows.map(([rank, name, overallRank = null]) => ({
            ...about(name),
            ranking,
            year,
            scope,
            rank,
            overallRank,
        })),
    );

export const cityRows = () => {
    const {tiers, ...edition} = CITY_RANKING;
    return Object.entries(tiers)
        .flatMap(([tier, cities]) => cities.map(city => ({tier, city})))
        .map((place, index) => ({importId, ...edition, ...place, rank: index + 1}));
};
