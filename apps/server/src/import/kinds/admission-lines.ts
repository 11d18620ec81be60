import type {Slice} from '../../repositories/imports/lookups';
import {asCount, asDecimal, asRank, asScore, asTuition, lowerBound} from '../cells/numbers';
import {asBatchName} from '../cells/terms';
import {asName, asText, cellText, squeezed} from '../cells/text';
import type {Row} from '../layout/row';
import {BadCell} from '../problem';
import {lineKeyMaker} from './line-key';
import {RankCheck} from './rank-check';
import {checkScore, SLICE_FIELDS, sliceOf} from './slice';
import {FIT, type Session, type TableKind} from './table-kind';

/** Words that stand in for the figures of a line that admitted nobody. */
const UNFILLED = /^(缺额|未满|未录满|未投档|无人投档|无生源|无考生|生源不足)$/u;

const unlessUnfilled =
    (parse: (text: string) => number | null) =>
    (text: string): number | null =>
        UNFILLED.test(text) ? null : parse(text) || null;

/** `580分及以上` hides the real line, and storing 580 would make it look easy. */
const asLineScore = unlessUnfilled(text => (lowerBound(text) === null ? asScore(text) : null));
const asLineRank = unlessUnfilled(asRank);
const asAverage = unlessUnfilled(asDecimal);

const asScoreAndRank = (text: string) => {
    const [score, rank, ...extra] = squeezed(text).split('/').map(cellText);
    if (extra.length > 0 || rank === undefined) {
        throw new BadCell('is not a score and a rank, such as 638/8865');
    }
    return {score: score ? asLineScore(score) : null, rank: rank ? asLineRank(rank) : null};
};

const asGroupCode = (text: string): string => {
    const code = squeezed(text);
    return /^\D*?([A-Z]?\d+)(?:\.0+|\)|(?:专业)?组.*|\(.*)?$/u.exec(code)?.[1] ?? code;
};

/** A bare run of digits may be a code anywhere; letters only where the header says so (3D打印). */
const asProgram = (text: string) => asName(text).replace(/^\d{2,6}[-_.、]?(?=\p{Script=Han})/u, '');
const asCodedProgram = (text: string) =>
    asName(text).replace(/^[\dA-Z]{1,7}[-_.、]?(?=[^ -~])/u, '');

const figuresOf = (row: Row, slice: Slice) => {
    const pair = row.read('scoreAndRank', asScoreAndRank);
    const minScore = row.read('minScore', asLineScore) ?? pair?.score ?? null;
    const avgScore = row.read('avgScore', asAverage);
    checkScore(row, pair ? 'scoreAndRank' : 'minScore', minScore, slice);
    checkScore(row, 'avgScore', avgScore, slice);
    return {minScore, avgScore, minRank: row.read('minRank', asLineRank) ?? pair?.rank ?? null};
};

const lineOf = (row: Row, slice: Slice, {matcher, directory}: Session) => {
    const named = row.need('institution', matcher.match);
    const institution = named.institution.parentId
        ? named.institution
        : (directory.withCode(row.read('moeCode', squeezed)) ?? named.institution);
    const types = [row.read('admissionType', asName), named.admissionType].filter(Boolean);
    const {minScore, avgScore, minRank} = figuresOf(row, slice);
    const line = {
        province: slice.province,
        year: slice.year,
        track: slice.track,
        batchName: row.fact('batch', asBatchName),
        institutionId: institution.id,
        groupCode: row.read('group', asGroupCode) ?? named.groupCode,
        programName: row.read('program', asProgram) ?? row.read('codedProgram', asCodedProgram),
        admissionType: [...new Set(types)].join('/') || null,
        electives: row.read('electives', asName) ?? named.electives,
        planCount: row.read('planCount', asCount),
        tuition: row.read('tuition', asTuition),
        notes: row.read('notes', asText),
        minScore,
        avgScore,
        minRank,
    };
    return {line, institution};
};

export const admissionLines: TableKind = {
    name: 'admission-lines',
    table: 'admissionLines',
    fields: [
        ...SLICE_FIELDS,
        'batch',
        'institution',
        'moeCode',
        'group',
        'program',
        'codedProgram',
        'admissionType',
        'electives',
        'planCount',
        'tuition',
        'notes',
        'minScore',
        'avgScore',
        'minRank',
        'scoreAndRank',
    ],
    fit: ({has, clearly}, options) => {
        const figures = ['minScore', 'minRank', 'avgScore', 'scoreAndRank'] as const;
        if (!has('institution') || !has(...figures)) {
            return FIT.none;
        }
        const isFiled = clearly(...figures, 'track', 'batch', 'group', 'planCount');
        return isFiled || options.batch ? FIT.certain : FIT.likely;
    },
    repeatsWith: ['institution', 'year'],
    sections: ['year', 'track', 'batch'],
    open: async session => {
        const withKey = await lineKeyMaker(session.db);
        const ranks = new RankCheck(session);
        return {
            read: row => {
                const slice = sliceOf(row, session);
                if (!slice) {
                    return;
                }
                const {line, institution} = lineOf(row, slice, session);
                if (line.minScore ?? line.minRank ?? line.avgScore) {
                    session.add('admissionLines', withKey(line, institution));
                    ranks.add(row, line);
                } else {
                    session.notes.tally('with no exact score or rank passed over', () =>
                        row.place(),
                    );
                }
            },
            settle: () => ranks.settle(),
            finish: () => ranks.finish(),
        };
    },
};
