import {MAX_PROGRAMS_AT_ONCE} from '@college-advisor/contract/offerings';
import type {ProgramSummary} from '@college-advisor/contract/programs';
import {useState} from 'react';
import type {ScreenProps} from '../../config/routes/root';
import {Chip} from '../shared/Chip';
import {ChipRow} from '../shared/ChipGroup';
import {EmptyState} from '../shared/EmptyState';
import {Screen} from '../shared/Screen';
import {OfferingResults} from './OfferingResults';
import {ProgramPicker} from './ProgramPicker';

export const OfferingsScreen = ({route, navigation}: ScreenProps<'Offerings'>) => {
    const {programs} = route.params;
    const [picking, setPicking] = useState(false);
    const without = (code: string) => programs.filter(program => program.code !== code);
    const add = ({code, name}: ProgramSummary) => {
        navigation.setParams({programs: [...without(code), {code, name}]});
        setPicking(false);
    };
    const chips = programs.length > 0 && (
        <ChipRow>
            {programs.map(({code, name}) => (
                <Chip
                    key={code}
                    selected
                    role="button"
                    icon="close"
                    label={name}
                    accessibilityLabel={`移除${name}`}
                    onPress={() => navigation.setParams({programs: without(code)})}
                />
            ))}
            {programs.length < MAX_PROGRAMS_AT_ONCE && (
                <Chip
                    surface="page"
                    icon="plus"
                    label="添加专业"
                    onPress={() => setPicking(true)}
                />
            )}
        </ChipRow>
    );

    return (
        <Screen title="开设院校" scroll={false} headerContent={chips}>
            {programs.length > 0 ? (
                <OfferingResults codes={programs.map(({code}) => code)} />
            ) : (
                <EmptyState
                    icon="book"
                    title="按专业找院校"
                    message={`最多选 ${MAX_PROGRAMS_AT_ONCE} 个专业，找出同时开设它们的院校。`}
                    action={{label: '添加专业', onPress: () => setPicking(true)}}
                />
            )}
            {picking && <ProgramPicker onChoose={add} onClose={() => setPicking(false)} />}
        </Screen>
    );
};
