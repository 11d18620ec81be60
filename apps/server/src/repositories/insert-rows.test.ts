import {expect, it} from 'vitest';
import {startImporter} from '../testing/test-importer';
import {insertRows} from './insert-rows';

const LINE = {
    importId: 1,
    province: '41',
    year: 2025,
    track: 'physics',
    batchName: '本科批',
    institutionId: 'a',
};
const AWKWARD = ['NULL', '', ' a ', '{1,2}', '"', "'); --", '\\', '\\"', '甲\n乙', '𠀀', '$1', '?'];

it('stores text, numbers and gaps as they are, in order, over several statements', async () => {
    const {context, all} = await startImporter();
    const rows = Array.from({length: 450}, (_, at) => ({
        ...LINE,
        notes: at % 5 === 0 ? null : AWKWARD[at % AWKWARD.length],
        minRank: at,
        ...(at > 300 && at % 2 === 0 && {avgScore: at + 0.1}),
    }));
    await insertRows(context.db, 'admissionLines', rows);
    expect(await all('admissionLines')).toMatchObject(rows.map(row => ({avgScore: null, ...row})));
});
