import type {Chance} from '@college-advisor/contract/chance';
import type {Badge} from '@college-advisor/contract/institution-traits';
import {STAGE_NAMES} from '@college-advisor/contract/line-traits';
import type {Tone} from '../../../config/theme';
import {BadgeTags, Tag} from '../Tag';
import {ELIGIBILITY_WARNINGS} from './wording';

const BADGES_SHOWN = 2;

const tagsOf = (chance: Chance) => {
    const {programName, groupCode, label, stage, grade} = chance;
    const {eligibility, insufficientData, flags, latest} = chance;
    const tags: [string | false | null | undefined, Tone][] = [
        [grade && `学科 ${grade.grade}`, 'green'],
        [stage && STAGE_NAMES[stage], 'grey'],
        // Other lines carry their label in their title.
        [(programName ?? groupCode) && label, 'amber'],
        [ELIGIBILITY_WARNINGS[eligibility], 'danger'],
        [flags.includes('farBelow') && '分数偏低，需核对', 'amber'],
        [insufficientData && '数据不足', 'amber'],
        [flags.includes('swings') && '大小年', 'amber'],
        [flags.includes('absentLatestYear') && `记录止于 ${latest.year} 年`, 'grey'],
        [flags.includes('onBatchLine') && '往年到线即可', 'grey'],
        [flags.includes('derived') && '推算线', 'grey'],
    ];
    return tags.flatMap(([text, tone]) => (text ? {text, tone} : []));
};

/** Whatever qualifies a probability, after the institution's leading badges. */
export const ChanceTags = ({chance, badges = []}: {chance: Chance; badges?: readonly Badge[]}) => {
    const tags = tagsOf(chance);
    return (
        <BadgeTags badges={badges} max={BADGES_SHOWN}>
            {tags.length > 0 &&
                tags.map(({text, tone}, place) => <Tag key={place} label={text} tone={tone} />)}
        </BadgeTags>
    );
};
