import {PROGRAM_LEVEL_NAMES, type ProgramSummary} from '@college-advisor/contract/programs';
import {joinDetails} from '../../utils/format';
import {ListRow, type ListRowProps} from '../shared/ListRow';
import {Tag, TagRow} from '../shared/Tag';

interface Props extends Pick<ListRowProps, 'onPress' | 'last'> {
    program: ProgramSummary;
    /** Under a heading that already names the level and category. */
    brief?: boolean;
}

export const NewTag = ({program: {isNew, addedYear}}: {program: ProgramSummary}) =>
    isNew ? (
        <TagRow>
            <Tag tone="green" label={addedYear ? `${addedYear} 年新增` : '近年新增'} />
        </TagRow>
    ) : null;

export const ProgramRow = ({program, brief, ...row}: Props) => {
    const {name, level, category, discipline, code} = program;
    const detail = brief
        ? undefined
        : joinDetails(PROGRAM_LEVEL_NAMES[level], category ?? discipline, code);
    return (
        <ListRow testID="program-row" title={name} detail={detail} {...row}>
            <NewTag program={program} />
        </ListRow>
    );
};
