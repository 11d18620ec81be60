import type {
    DisciplineQuery,
    Disciplines,
    DisciplineTable,
} from '@college-advisor/contract/disciplines';
import type {Caller} from '../accounts/caller';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import {loadDisciplines} from './discipline-index';
import {loadFirstClass} from './grades';
import {disciplineKinship} from './kinship';
import {readTable} from './table';

export const listDisciplines = async (context: Context, round?: number): Promise<Disciplines> => {
    const all = (await loadDisciplines(context)).map(({discipline}) => discipline);
    const rounds = [...new Set(all.map(discipline => discipline.round))];
    const items = all.filter(discipline => discipline.round === (round ?? rounds[0]));
    return {items, total: items.length, rounds};
};

export const readDiscipline = async (
    context: Context,
    caller: Caller,
    code: string,
    query: DisciplineQuery,
): Promise<DisciplineTable> => {
    const found = (await loadDisciplines(context)).find(
        ({discipline}) =>
            discipline.code === code && (query.round ?? discipline.round) === discipline.round,
    );
    if (!found) {
        throw new Refusal('notFound', '没有收录这个学科的评估结果');
    }
    const {discipline, entries} = found;
    const firstClassAt = await loadFirstClass(context);
    const rows = entries.map(({institution, graded: {grade, evaluatedAs, joint}}) => {
        const held = firstClassAt.get(institution.row.id) ?? [];
        const firstClass = held.some(row => row.discipline === discipline.name);
        return {institution, cells: {grade, evaluatedAs, joint, firstClass}};
    });
    const kinshipOf = await disciplineKinship(context, discipline);
    return {discipline, ...(await readTable(context, caller, query, {rows, kinshipOf}))};
};
