import type {ExtraFilters} from '@college-advisor/contract/institution-search';

const scoreRangeText = ({minScore, maxScore}: ExtraFilters): string | undefined => {
    if (minScore === undefined) {
        return maxScore === undefined ? undefined : `${maxScore} 分及以下`;
    }
    return maxScore === undefined ? `${minScore} 分及以上` : `${minScore}–${maxScore} 分`;
};

/** The search's own filters that are in use, in words. */
export const extraWords = (extra: ExtraFilters): string[] =>
    [
        scoreRangeText(extra),
        extra.firstClassDiscipline && `一流学科 ${extra.firstClassDiscipline}`,
        extra.doubleHighTier && `双高 ${extra.doubleHighTier}`,
        extra.doubleHighGroup && `双高专业群 ${extra.doubleHighGroup}`,
        extra.alumnus && `校友 ${extra.alumnus}`,
    ].flatMap(words => words || []);
