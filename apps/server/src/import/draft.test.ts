import {expect, it} from 'vitest';
import {startImporter} from '../testing/test-importer';
import {Draft} from './draft';

it('reports a write that failed while later rows were read, and can then be discarded', async () => {
    const {context} = await startImporter();
    await context.db.connection().execute(async db => {
        const draft = new Draft(db);
        draft.add('scoreRanks', {score: {}, cumulativeRank: 1});
        await draft.send();
        await new Promise(setImmediate);
        draft.add('scoreRanks', {score: 600, cumulativeRank: 2});
        await expect(draft.flush()).rejects.toThrow();
        await draft.discard();
        expect((await new Draft(db).table('scoreRanks')).stage.count).toBe(0);
    });
});
