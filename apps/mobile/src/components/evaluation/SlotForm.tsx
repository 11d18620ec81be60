import {type NamedProgram} from '@college-advisor/contract/evaluation-report';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSlotOptionsQuery} from '../../api/evaluations';
import {ruleOf} from '../../app/place-choice';
import type {Draft} from '../../app/slices/listDraft';
import {spacing} from '../../config/theme';
import {Button} from '../shared/Button';
import {SampleNotice} from '../shared/Notice';
import {SearchBox} from '../shared/SearchBox';
import {Text} from '../shared/Text';
import {ToggleRow} from '../shared/ToggleRow';
import {VirtualList} from '../shared/VirtualList';
import {ChosenPrograms} from './ChosenPrograms';
import {GroupField} from './GroupField';
import {NoPrograms} from './NoPrograms';
import {ProgramOption} from './ProgramOption';
import type {SlotFormState} from './use-slot-form';

/** A shorter list is quicker to read than to search. */
const SEARCHABLE_FROM = 9;

interface Props {
    draft: Draft;
    form: SlotFormState;
    onReplace: () => void;
}

/** What to ask of one institution: its group, its programs and 调剂. */
export const SlotForm = ({draft, form, onReplace}: Props) => {
    const {institutionId, institutionName, programs, groupCode, acceptsReassignment} = form.values;
    const {unit, programsPerChoice: limit, reassignment} = ruleOf(draft);
    const query = useSlotOptionsQuery({batch: draft.batch, institutionId});
    const {groups = [], programs: offered = [], sample} = query.currentData ?? {};
    const [keyword, setKeyword] = useState('');

    const isChosen = (code: string) => programs.some(program => program.code === code);
    const toggle = ({code, name}: NamedProgram) => {
        const others = limit === 1 ? [] : programs.filter(program => program.code !== code);
        void form.setFieldValue('programs', isChosen(code) ? others : [...others, {code, name}]);
    };
    const shown = offered
        .filter(
            program => !groupCode || !program.groupCode || program.groupCode === groupCode.trim(),
        )
        .filter(({name}) => name.includes(keyword));

    const header = (
        <View style={styles.header}>
            <View style={styles.row}>
                <Text variant="title" style={styles.fill}>
                    {institutionName}
                </Text>
                <Button variant="text" compact label="更换院校" onPress={onReplace} />
            </View>
            {reassignment && (
                <ToggleRow
                    label="服从调剂"
                    hint="所选专业没录上就接受别的，否则会退档"
                    value={acceptsReassignment !== false}
                    onChange={value => form.setFieldValue('acceptsReassignment', value)}
                />
            )}
            {unit === 'group' && <GroupField groups={groups} field={form.field('groupCode')} />}
            <ChosenPrograms programs={programs} limit={limit} onRemove={toggle} />
            <SampleNotice sample={sample} />
            {offered.length >= SEARCHABLE_FROM && (
                <SearchBox
                    placeholder="搜索专业"
                    surface="card"
                    value={keyword}
                    onChange={setKeyword}
                />
            )}
        </View>
    );

    return (
        <VirtualList
            data={shown}
            extraData={programs}
            keyExtractor={({code}) => code}
            ListHeaderComponent={header}
            ListEmptyComponent={<NoPrograms query={query} />}
            renderItem={({item}) => (
                <ProgramOption
                    program={item}
                    chosen={isChosen(item.code)}
                    disabled={limit > 1 && programs.length >= limit && !isChosen(item.code)}
                    onPress={() => toggle(item)}
                />
            )}
        />
    );
};

const styles = StyleSheet.create({
    header: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    fill: {flex: 1},
});
