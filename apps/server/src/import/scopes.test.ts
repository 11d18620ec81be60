import {expect, it} from 'vitest';
import {readDataVersions} from '../repositories/data-versions';
import {catchUp} from '../services/data-cache';
import {loadDirectory} from '../services/institutions/directory';
import {loadCityOrder, loadPrestigeOrder} from '../services/ratings/orders';
import {loadRankedList} from '../services/ratings/ranking-rows';
import {HENAN, startImporter} from '../testing/test-importer';
import {undoImport} from './undo-import';

const line = row => `院校名称,专业名称,最低位次\n${row}`;
const RANKING = '软科中国高职院校排名';
const ranking = (...names) =>
    [
        '榜单,年份,范围,院校名称,排名',
        ...names.map((name, at) => `${RANKING},2026,总榜,${name},${at + 1}`),
    ].join('\n');

it.each([
    [line('郑州大学,法学,150'), ['41']],
    [line('郑州大学,哲学,160'), ['41']],
    [line('无名学院,法学,900'), ['41', 'newcomers']],
    [ranking('郑州大学'), ['rankings']],
    [ranking('无名学院'), ['newcomers', 'rankings']],
    ['学校名称,办学层次\n新建学院,本科', ['catalogue']],
])('marks only what %j and its undo change', async (file, scopes) => {
    const {load, context} = await startImporter();
    await load(line('郑州大学,法学,100'), HENAN);
    const markedBy = async change => {
        const before = await readDataVersions(context.db);
        await change();
        const after = await readDataVersions(context.db);
        return Object.keys(after)
            .filter(scope => after[scope] !== before[scope])
            .sort();
    };
    expect(await markedBy(() => load(file, HENAN))).toEqual(scopes);
    expect(await markedBy(() => undoImport(context, 2))).toEqual(scopes);
});

it('shows a running server the institutions that come and go with lines', async () => {
    const {load, context} = await startImporter();
    const names = async () => {
        catchUp(context);
        return [...(await loadDirectory(context)).values()].map(({summary}) => summary.name);
    };
    await load(line('无名学院,法学,900'), HENAN);
    const before = (await names()).slice(0, -1);
    await load(line('佚名学院,法学,950'), HENAN);
    expect(await names()).toEqual([...before, '无名学院', '佚名学院']);
    await undoImport(context, 2);
    expect(await names()).toEqual([...before, '无名学院']);
    await undoImport(context, 1);
    expect(await names()).toEqual(before);
});

it('shows a running server new rankings, with their new institutions', async () => {
    const {load, context} = await startImporter();
    const listed = async () =>
        (await loadRankedList(context, RANKING, 2026, '总榜')).rows.map(
            ({institution}) => institution.row.name,
        );
    await load(ranking('郑州大学'));
    expect(await listed()).toEqual(['郑州大学']);
    expect((await loadPrestigeOrder(context, 'junior')).ranks.size).toBe(1);
    expect((await loadCityOrder(context)).name).not.toBe('示例城市榜');

    await load(ranking('无名学院', '郑州大学'));
    await load('榜单,年份,城市,排名\n示例城市榜,2026,郑州,1');
    catchUp(context);
    expect(await listed()).toEqual(['无名学院', '郑州大学']);
    expect((await loadPrestigeOrder(context, 'junior')).ranks.size).toBe(2);
    expect((await loadCityOrder(context)).name).toBe('示例城市榜');
});
