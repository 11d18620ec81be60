import type {ProgramDetail} from '@college-advisor/contract/program-detail';
import {loadCatalogue, textList} from '../catalogue';
import type {Context} from '../context';
import {programRatings} from '../ratings/program-ratings';
import {Refusal} from '../refusal';
import {loadLibrary, summariseProgram} from './library';

export const readProgram = async (context: Context, code: string): Promise<ProgramDetail> => {
    const row = (await loadCatalogue(context)).programs.get(code);
    if (!row) {
        throw new Refusal('notFound', '没有找到这个专业');
    }
    const {byCategory} = await loadLibrary(context);
    const sameCategory = (row.category && byCategory.get(row.category)) || [];
    return {
        ...row,
        ...summariseProgram(row),
        courses: textList(row.courses),
        ratings: await programRatings(context, code),
        related: sameCategory.filter(other => other.level === row.level && other.code !== code),
    };
};
