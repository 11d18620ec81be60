import {PROVINCES} from '@college-advisor/contract/provinces';
import {readBatch} from '@college-advisor/core/names/batch';
import {
    rankAt,
    rankIsOff,
    scoreTable,
    type ScoreTable,
} from '@college-advisor/core/prediction/score-table';
import {inSlice, storedRows, type Slice} from '../../repositories/imports/lookups';
import type {Row} from '../layout/row';
import {Problem} from '../problem';
import {sliceName} from './slice';
import type {Session} from './table-kind';

interface Figures extends Slice {
    batchName: string;
    minScore: number | null;
    minRank: number | null;
}

/** Art and sport lines, and three cities' junior lines, are ranked on other scales. */
const isOnMainScale = ({province, batchName}: Figures): boolean =>
    !/艺术|艺考|体育|美术|音乐|对口|单招|春季/u.test(batchName) &&
    !(PROVINCES[province].separateJuniorScale && readBatch(batchName).level === 'junior');

/** Holds each line's rank against that year's score table, where there is one. */
export class RankCheck {
    private readonly tables = new Map<string, ScoreTable>();
    private pending: [Row, Figures][] = [];
    private checked = 0;
    private doubtful = 0;
    private firstDoubt = '';

    constructor(private readonly session: Session) {}

    add(row: Row, line: Figures): void {
        if (line.minScore && line.minRank) {
            this.pending.push([row, line]);
        }
    }

    async settle(): Promise<void> {
        for (const [row, line] of this.pending.filter(([, other]) => isOnMainScale(other))) {
            const table = this.tables.get(sliceName(line)) ?? (await this.load(line));
            this.checked += Math.min(table.scores.length, 1);
            if (rankIsOff(table, line.minScore!, line.minRank!)) {
                this.doubt(row, line, table);
            }
        }
        this.pending = [];
    }

    finish(): void {
        if (this.doubtful * 2 > this.checked) {
            throw new Problem(
                `${this.firstDoubt}, and ${this.doubtful} of ${this.checked} ranks are as far off; ` +
                    'check the province, year and track, and the score table itself',
            );
        }
    }

    private async load(slice: Slice): Promise<ScoreTable> {
        const table = scoreTable(await storedRows(this.session.db, 'scoreRanks', inSlice(slice)));
        this.tables.set(sliceName(slice), table);
        return table;
    }

    private doubt(row: Row, line: Figures, table: ScoreTable): void {
        const example = () =>
            `${row.place('minRank')}: rank ${line.minRank} for ${line.minScore} points, where the ` +
            `${sliceName(line)} score table has ${rankAt(table, line.minScore!) ?? 'ended'}`;
        this.doubtful++;
        this.firstDoubt ||= example();
        this.session.notes.tally(
            'stored but left out of predictions, with a rank over 25% off the score table',
            example,
        );
    }
}
