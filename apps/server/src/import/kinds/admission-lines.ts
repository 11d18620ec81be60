import type {Slice} from '../../repositories/imports/lookups';
import {
    asAverage,
    asCodedProgram,
    asGroup,
    asLineRank,
    asLineScore,
    asProgram,
    asScoreAndRank,
} from '../cells/line-cells';
import {asCount, asTuition} from '../cells/numbers';
import {asBatchName} from '../cells/terms';
import {asName, asText, squeezed} from '../cells/text';
import type {Row} from '../layout/row';

import {lineKeyMaker} from './line-key';
import {RankCheck} from './rank-check';
import {checkScore, SLICE_FIELDS, sliceOf} from './slice';
import {FIT, type Session, type TableKind} from './table-kind';

const figuresOf = (row: Row, slice: Slice) => {
    const pair = row.read('scoreAndRank', asScoreAndRank);
    const minScore = row.read('minScore', asLineScore) ?? pair?.score ?? null;
    const avgScore = row.read('avgScore', asAverage);
    checkScore(row, pair ? 'scoreAndRank' : 'minScore', minScore, slice);
    checkScore(row, 'avgScore', avgScore, slice);
    return {minScore, avgScore, minRank: row.read('minRank', asLineRank) ?? pair?.rank ?? null};
};

/** Null for a line with no figure, whose name is then not even looked up. */
const lineOf = (row: Row, slice: Slice, {matcher, directory}: Session) => {
    const {minScore, avgScore, minRank} = figuresOf(row, slice);
    if (!(minScore ?? minRank ?? avgScore)) {
        return null;
    }

    const named = row.need('institution', matcher.match);
    const institution = named.institution.parentId
        ? named.institution
        : (directory.withCode(row.read('moeCode', squeezed)) ?? named.institution);
    const group = row.read('groupName', asGroup) ?? row.read('group', asGroup);
    const types = [
        row.read('admissionType', asName),
        named.admissionType,
        group?.admissionType,
    ].filter(Boolean);

    return {
        province: slice.province,
        year: slice.year,
        track: slice.track,
        batchName: row.fact('batch', asBatchName),
        institutionId: institution.id,
        groupCode:
            row.read('group', asGroup)?.code ??
            group?.code ??
            named.groupCode ??
            row.read('unitCode', squeezed),
        programName:
            row.read('program', named.hasCode ? asCodedProgram : asProgram) ??
            row.read('codedProgram', asCodedProgram),
        admissionType: [...new Set(types)].join('/') || null,
        electives: row.read('electives', asName) ?? named.electives ?? group?.electives ?? null,
        planCount: row.read('planCount', asCount),
        tuition: row.read('tuition', asTuition),
        notes: row.read('notes', asText),
        minScore,
        avgScore,
        minRank,
    };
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
        'groupName',
        'unitCode',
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
        return isFiled || ((options.batch ?? options.track ?? options.province) && !options.ranking)
            ? FIT.certain
            : FIT.likely;
    },
    repeatsWith: ['institution', 'year'],
    sections: ['year', 'track', 'batch'],
    open: async session => {
        const withKey = await lineKeyMaker(session.db, session.directory);
        const ranks = new RankCheck(session);
        return {
            read: row => {
                const slice = sliceOf(row, session);
                if (!slice) {
                    return;
                }
                const line = lineOf(row, slice, session);
                if (line) {
                    session.add('admissionLines', withKey(line));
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
