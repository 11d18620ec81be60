import type {ProgramLevel, ProgramSummary} from '@college-advisor/contract/programs';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useProgramTreeQuery} from '../../api/programs';
import {colors, radii, spacing} from '../../config/theme';
import {SectionedList} from '../shared/catalogue/SectionedList';
import {EmptyState} from '../shared/EmptyState';
import {PageState} from '../shared/catalogue/PageState';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';
import {ProgramRow} from './ProgramRow';

interface RailProps {
    names: string[];
    value: string;
    onChange: (name: string) => void;
}

const Rail = ({names, value, onChange}: RailProps) => (
    <ScrollView showsVerticalScrollIndicator={false} style={styles.rail}>
        <View role="tablist" aria-label="门类" style={styles.railContent}>
            {names.map(name => (
                <Touchable
                    key={name}
                    role="tab"
                    aria-selected={name === value}
                    onPress={() => onChange(name)}
                    style={[styles.discipline, name === value && styles.chosen]}>
                    <Text bold={name === value} color={name === value ? 'accent' : 'text'}>
                        {name.replace(/大类$/u, '')}
                    </Text>
                </Touchable>
            ))}
        </View>
    </ScrollView>
);

interface Props {
    level: ProgramLevel;
    onChoose: (program: ProgramSummary) => void;
}

/** Disciplines down the left; the chosen one's categories and programs at the right. */
export const ProgramTree = ({level, onChoose}: Props) => {
    const [chosen, setChosen] = useState<string>();
    return (
        <PageState query={useProgramTreeQuery(level)}>
            {({items}) => {
                const open = items.find(({name}) => name === chosen) ?? items[0];
                return open ? (
                    <View style={styles.panes}>
                        <Rail
                            names={items.map(({name}) => name)}
                            value={open.name}
                            onChange={setChosen}
                        />
                        <View style={styles.programs}>
                            <SectionedList
                                key={open.name}
                                sections={open.categories.map(({name, programs}) => ({
                                    title: name,
                                    items: programs,
                                }))}
                                renderItem={(program, last) => (
                                    <ProgramRow
                                        brief
                                        program={program}
                                        last={last}
                                        onPress={() => onChoose(program)}
                                    />
                                )}
                            />
                        </View>
                    </View>
                ) : (
                    <EmptyState
                        icon="book"
                        title="暂未收录这个层次的专业"
                        message="请先看看其他层次。"
                    />
                );
            }}
        </PageState>
    );
};

const styles = StyleSheet.create({
    panes: {flex: 1, flexDirection: 'row'},
    rail: {flexGrow: 0, width: 96, marginRight: -spacing.sm},
    railContent: {paddingVertical: spacing.md},
    discipline: {
        justifyContent: 'center',
        paddingLeft: spacing.lg,
        paddingRight: spacing.sm,
        paddingVertical: spacing.sm,
        borderTopRightRadius: radii.menu,
        borderBottomRightRadius: radii.menu,
    },
    chosen: {backgroundColor: colors.card},
    programs: {flex: 1},
});
