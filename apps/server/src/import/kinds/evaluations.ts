import {storedRows} from '../../repositories/imports/lookups';
import {asRound, codeOf} from '../cells/terms';
import {squeezed} from '../cells/text';
import type {Row} from '../layout/row';
import {BadCell} from '../problem';
import {INSTITUTION_FIELDS, institutionsOf, publishedNameOf} from './rated-institution';
import {FIT, fitsIf, type Session, type TableKind} from './table-kind';

const LAST_PUBLISHED_ROUND = 4;

const asGrade = (text: string): string => {
    const grade = squeezed(text).toUpperCase().replace(/[–—−]/u, '-');
    if (!/^[ABC][+-]?$/u.test(grade)) {
        throw new BadCell('is not a grade from A+ to C-');
    }
    return grade;
};

const asDiscipline = (text: string) => {
    const [, code, name = ''] = /^(?:.*:)?(\d{3,4})?(.*)$/u.exec(squeezed(text)) ?? [];
    return {name, code: code && codeOf(4)(code)};
};

const roundOf = (row: Row, {notes}: Session): number => {
    const round = row.read('round', asRound) ?? row.facts.round;
    if (!round) {
        notes.say(
            `Stored as round ${LAST_PUBLISHED_ROUND}, the last published; --round sets another.`,
        );
    }
    return round ?? LAST_PUBLISHED_ROUND;
};

export const evaluations: TableKind = {
    name: 'discipline-evaluations',
    table: 'disciplineEvaluations',
    fields: ['round', 'disciplineCode', 'discipline', 'grade', ...INSTITUTION_FIELDS],
    fit: ({has}) => fitsIf(has('discipline') && has('grade') && has('institution'), FIT.certain),
    repeatsWith: ['institution'],
    open: async session => {
        const catalogue = await storedRows(session.db, 'graduateDisciplines');
        const firstCodes = new Map<string, string>();
        /** Dragging a cell down a spreadsheet counts its code up, so a discipline keeps its first. */
        const disciplineOf = (row: Row) => {
            const {name, code} = row.need('discipline', asDiscipline);
            const given =
                row.read('disciplineCode', codeOf(4)) ??
                code ??
                catalogue.find(known => known.name === name)?.code ??
                row.fail('discipline', `there is no code for ${name}; add a column 学科代码`);
            const first = firstCodes.get(name) ?? given;
            firstCodes.set(name, first);
            if (first !== given) {
                session.notes.say(
                    `${name} appears under ${given} too, and was stored as ${first}.`,
                );
            }
            return {discipline: name, disciplineCode: first};
        };
        return {
            read: row => {
                const publishedName = publishedNameOf(row);
                const result = {
                    round: roundOf(row, session),
                    ...disciplineOf(row),
                    grade: row.need('grade', asGrade),
                };
                // Universities that share one name were evaluated as one.
                const graded = [
                    ...institutionsOf(row, session),
                    ...session.matcher.namesakes(publishedName),
                ];
                for (const institutionId of new Set(graded.map(({id}) => id))) {
                    session.add('disciplineEvaluations', {...result, institutionId, publishedName});
                }
            },
        };
    },
};
