import fc from 'fast-check';
import {expect, it} from 'vitest';
import {HENAN, startImporter} from '../testing/test-importer';
import {Problem} from './problem';
import {undoImport} from './undo-import';

const lines = (...rows) => ['院校名称,专业名称,最低位次', ...rows].join('\n');
const THREE = ['郑州大学,法学,100', '郑州大学,化学,200', '河南大学,法学,300'];

it('returns to each earlier state, starter rows and offerings included', async () => {
    const {load, context, everything} = await startImporter();
    const files = [
        lines(...THREE, '无名学院,法学,900'),
        lines('郑州大学,法学,150', '郑州大学,哲学,160'),
        '别名,院校名称\n无名学院,河南大学',
        '学校名称,校训\n郑州大学,一句校训',
        '学科代码,学科名称,院校名称,评估结果\n0101,哲学,北京大学,C',
    ];
    const states = [];
    for (const file of files) {
        states.push(await everything());
        await load(file, HENAN);
    }
    await expect(undoImport(context, 1)).rejects.toThrow('First undo 3, 2');
    for (let id = files.length; id > 0; id--) {
        await undoImport(context, id);
        expect(await everything()).toEqual(states[id - 1]);
    }
    await expect(undoImport(context, 1)).rejects.toThrow('already undone');
    await expect(undoImport(context, 9)).rejects.toThrow('no import 9');
});

it('keeps an institution that a favorite points at', async () => {
    const {load, context, rows} = await startImporter();
    await load(lines('甲地学院,法学,900', '乙地学院,法学,950'), HENAN);
    const [[institutionId]] = await rows('admissionLines', 'institutionId');
    const {db} = context;
    await db.insertInto('users').values({id: 'u', createdAt: ''}).execute();
    await db
        .insertInto('favorites')
        .values({userId: 'u', institutionId, addedAt: '', position: 0, compared: 0})
        .execute();
    await undoImport(context, 1);
    expect(await rows('institutions', 'id')).toEqual([[institutionId]]);
});

it('puts back one of two lines of the same name', async () => {
    const {load, context, everything} = await startImporter();
    await load(lines(...THREE, '河南大学,法学,400'), HENAN);
    const before = await everything();
    const {importId, counts} = await load(lines(THREE[0], '河南大学,法学(中外合作),400'), HENAN);
    expect(counts.admissionLines).toMatchObject({added: 0, replaced: 1});
    await undoImport(context, importId);
    expect(await everything()).toEqual(before);
});

it('refuses while a later import stands in the place of a removed line', async () => {
    const {load, context} = await startImporter();
    await load(lines('郑州大学,法学,100'), HENAN);
    await load(lines('郑州大学,化学,200'), {...HENAN, replaces: 1});
    await load(lines('郑州大学,法学,150'), HENAN);
    await expect(undoImport(context, 2)).rejects.toThrow('First undo 3.');
    await load(lines('郑州大学,哲学,300'), {...HENAN, replaces: 3});
    await expect(undoImport(context, 2)).rejects.toThrow('First undo 3.');
});

it('returns to the first file, whatever order the later ones are undone in', async () => {
    const {load, context, everything} = await startImporter();
    const {importId: first} = await load(lines(...THREE, '河南大学,法学,400'), HENAN);
    const before = await everything();
    const line = fc
        .tuple(
            fc.constantFrom('郑州大学', '河南大学'),
            fc.constantFrom('法学', '化学', '法学(中外合作)', '哲学'),
            fc.constantFrom(100, 200, 300, 400),
        )
        .map(String);
    const file = fc.record({
        rows: fc.array(line, {minLength: 1, maxLength: 4}),
        replaces: fc.constantFrom(undefined, first),
        turn: fc.nat(),
    });
    const undoesAll = fc.asyncProperty(
        fc.array(file, {minLength: 2, maxLength: 3}),
        async files => {
            const standing = [];
            for (const {rows, replaces, turn} of files) {
                const {importId} = await load(lines(...rows), {...HENAN, replaces});
                standing.splice(turn % (standing.length + 1), 0, ...(importId ? [importId] : []));
            }
            // An undo that is refused goes to the back of the queue.
            for (const id of standing) {
                await undoImport(context, id).catch(error => {
                    expect(error).toBeInstanceOf(Problem);
                    expect(standing.push(id)).toBeLessThan(10);
                });
            }
            expect(await everything()).toEqual(before);
        },
    );
    await fc.assert(undoesAll, {seed: 2026, numRuns: 25, endOnFailure: true});
});
