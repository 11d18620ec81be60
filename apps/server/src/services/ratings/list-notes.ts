import type {RankingEdition} from '@college-advisor/contract/rankings';
import type {Ranked} from '@college-advisor/core/ratings/published-rank';

interface Findings {
    /** The rows ranked within a kind, as 财1 is. */
    ofOneKind: readonly Ranked[];
    compared: boolean;
    regrouped: boolean;
}

const kindNote = (ofOneKind: readonly Ranked[]): string | null => {
    const [example] = ofOneKind;
    if (!example) {
        return null;
    }
    const placed = ofOneKind.some(({overallRank}) => overallRank !== null);
    return `“${example.rank}”这样的名次只在同类院校中排，${
        placed ? '这里按发布方给的参考名次插入。' : '这一版没有收录参考名次，所以列在最后。'
    }`;
};

const changeNote = (year: number, {compared, regrouped}: Findings): string | null => {
    if (regrouped) {
        return '这一版把部分院校分到了新榜单，受影响的名次不与上一版比较。';
    }
    return compared ? null : `没有可比的 ${year - 1} 年名次，不显示升降。`;
};

/** What a reader needs in order not to misread one list. */
export const listNotes = (
    {year, list, listCount}: Pick<RankingEdition, 'year' | 'list' | 'listCount'>,
    findings: Findings,
): string[] =>
    [
        list === '主榜' && listCount > 1
            ? '主榜不含单独排名的院校（如医药类），找不到时请换一个榜单。'
            : null,
        kindNote(findings.ofOneKind),
        changeNote(year, findings),
    ].filter(note => note !== null);
