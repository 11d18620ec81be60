import {
    ADMISSION_TYPE_NAMES,
    ADMISSION_TYPES,
    STAGE_NAMES,
    type Stage,
} from '@college-advisor/contract/line-traits';
import type {ResultFilters} from '@college-advisor/contract/prediction';
import {ChipMultiChoice} from '../shared/ChipGroup';
import {InstitutionFilterSheet} from '../shared/InstitutionFilterSheet';
import {optionsOf} from '../shared/options';
import {usePlanner} from './use-planner';

const SPECIAL_TYPES = optionsOf(
    ADMISSION_TYPE_NAMES,
    ADMISSION_TYPES.filter(type => type !== 'ordinary'),
);

const lineFilters =
    (stages: Stage[]) => (draft: ResultFilters, edit: (changes: ResultFilters) => void) => (
        <>
            {stages.length > 1 && (
                <ChipMultiChoice
                    label="只看一个批次"
                    hint="未注明一批还是二批的记录仍会显示"
                    options={optionsOf(STAGE_NAMES, stages)}
                    value={draft.stage && [draft.stage]}
                    onChange={chosen => edit({stage: chosen.at(-1)})}
                />
            )}
            <ChipMultiChoice
                label="同时显示特殊类型"
                hint="它们另有报考资格或更高的学费，默认不显示"
                options={SPECIAL_TYPES}
                value={draft.admissionTypes}
                onChange={admissionTypes => edit({admissionTypes})}
            />
        </>
    );

interface Props {
    visible: boolean;
    stages: Stage[];
    onClose: () => void;
}

export const ResultFilterSheet = ({stages, ...sheet}: Props) => {
    const {request, change} = usePlanner();
    return (
        <InstitutionFilterSheet
            {...sheet}
            value={request.filters}
            onApply={filters => change({filters})}
            hideLevels
            extra={lineFilters(stages)}
        />
    );
};
