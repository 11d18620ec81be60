import {asCount, asYear} from '../cells/numbers';
import {asExactRank, asPoints, asPublishedRank, isInMainland} from '../cells/rank-cells';
import {asCity, asSubjectCode} from '../cells/terms';
import {asName, squeezed} from '../cells/text';
import type {Institution} from '../institutions/directory';
import type {Row} from '../layout/row';
import {isWorldRanking, WORLD_SCOPE} from '../layout/title-facts';
import {
    INSTITUTION_FIELDS,
    institutionsOf,
    nameIfChanged,
    publishedNameOf,
} from './rated-institution';
import {FIT, fitsIf, type Session, type TableKind} from './table-kind';

const WHOLE_LIST = '总榜';

const editionOf = (row: Row) => ({
    ranking: row.fact('ranking', asName),
    year: row.fact('year', asYear),
});

/** A world ranking must not fill the catalogue with foreign universities. */
const rankedInstitutions = (row: Row, isWorld: boolean, session: Session): Institution[] => {
    const {directory, notes} = session;
    const name = publishedNameOf(row);
    const isMainland = row.read('country', isInMainland);
    if (isMainland === false) {
        notes.tally('outside mainland China passed over', () => name);
        return [];
    }
    const isChinese = /\p{Script=Han}/u.test(name);
    if (isChinese && (isMainland || !isWorld || row.has('moeCode'))) {
        return institutionsOf(row, session);
    }
    const known =
        directory.withCode(row.read('moeCode', squeezed)) ?? directory.withEnglishName(name);
    if (!known && isMainland) {
        notes.say(
            `Passed over ${name}: no one institution has this English name; give it an alias.`,
        );
    } else if (!known) {
        notes.tally('passed over, since no institution has the name', () => name);
    }
    return known ? [known] : [];
};

const rankedRows = (row: Row, isWorld: boolean, session: Session) => {
    const {ranking, year} = editionOf(row);
    const rank = row.need('rank', asPublishedRank);
    const score = row.read('points', asPoints);
    const name = publishedNameOf(row);
    return rankedInstitutions(row, isWorld, session).map(institution => ({
        ranking,
        year,
        rank,
        score,
        institutionId: institution.id,
        publishedName: /\p{Script=Han}/u.test(name) ? nameIfChanged(name, institution) : null,
    }));
};

const scopeOf = (row: Row, {notes}: Session): string => {
    const given = row.read('scope', asName) ?? row.facts.scope;
    const scope = given ?? (isWorldRanking(editionOf(row).ranking) ? WORLD_SCOPE : WHOLE_LIST);
    if (!given) {
        notes.say(`Stored as the list ${scope}; pass --scope if it is another, such as 主榜.`);
    }
    return scope;
};

const RANKED_FIELDS = [
    'ranking',
    'year',
    ...INSTITUTION_FIELDS,
    'country',
    'rank',
    'points',
] as const;

const rankingFit: TableKind['fit'] = ({has, clearly}, options) => {
    const named = has('ranking') || options.ranking !== undefined;
    const fit = clearly('rank') ? FIT.close : FIT.loose;
    return fitsIf(has('institution') && has('rank'), named ? FIT.certain : fit);
};

export const rankings: TableKind = {
    name: 'rankings',
    table: 'rankings',
    fields: [...RANKED_FIELDS, 'scope', 'overallRank'],
    fit: rankingFit,
    repeatsWith: ['institution'],
    open: session => ({
        read: row => {
            const scope = scopeOf(row, session);
            const overallRank = row.read('overallRank', asExactRank);
            for (const ranked of rankedRows(row, scope === WORLD_SCOPE, session)) {
                session.add('rankings', {scope, overallRank, ...ranked});
            }
        },
    }),
};

export const subjectRankings: TableKind = {
    name: 'subject-rankings',
    table: 'subjectRankings',
    fields: [...RANKED_FIELDS, 'subject', 'subjectCode', 'tier'],
    fit: (offered, options) => fitsIf(offered.has('subject'), rankingFit(offered, options)),
    open: session => ({
        read: row => {
            const subject = row.need('subject', asName);
            const subjectCode = row.read('subjectCode', asSubjectCode);
            const tier = row.read('tier', asName);
            for (const ranked of rankedRows(row, false, session)) {
                session.add('subjectRankings', {subject, subjectCode, tier, ...ranked});
            }
        },
    }),
};

export const cityRankings: TableKind = {
    name: 'city-rankings',
    table: 'cityRankings',
    fields: ['ranking', 'year', 'city', 'rank', 'tier'],
    fit: ({has}) => fitsIf(has('city') && has('rank'), FIT.loose),
    open: ({add}) => ({
        read: row =>
            add('cityRankings', {
                ...editionOf(row),
                city: row.need('city', asCity),
                rank: row.need('rank', asCount),
                tier: row.read('tier', asName),
            }),
    }),
};
