import type {Comparison} from '@college-advisor/contract/institution-detail';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useProfile} from '../../../app/hooks';
import {spacing} from '../../../config/theme';
import {cohortName} from '../../../utils/cohort-name';
import {DASH} from '../../../utils/format';
import {OfferingSource} from '../../shared/catalogue/OfferingSource';
import {SectionedList} from '../../shared/catalogue/SectionedList';
import {EmptyState} from '../../shared/EmptyState';
import {SampleNotice} from '../../shared/Notice';
import {optionsOf} from '../../shared/options';
import {Text} from '../../shared/Text';
import {UnderlineTabs} from '../../shared/UnderlineTabs';
import {
    BY_CATEGORY,
    gradesTable,
    overviewTable,
    programsTable,
    type TableRow,
} from './comparison-table';

const TOPIC_NAMES = {overview: '概况', grades: '学科评估', programs: '开设专业'};
const TABLES = {overview: overviewTable, grades: gradesTable, programs: programsTable};

const CELL_COLORS: Partial<Record<string, 'secondary' | 'amber'>> = {
    [DASH]: 'secondary',
    [BY_CATEGORY]: 'amber',
};

/** The heads above the table keep the same columns. */
export const columnStyles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: spacing.sm,
        paddingVertical: spacing.sm,
    },
    label: {width: '24%'},
    cell: {flex: 1},
});

const Row = ({row: {label, cells}, names}: {row: TableRow; names: string[]}) => (
    <View
        accessible
        role="group"
        aria-label={`${label}：${cells.map((cell, index) => `${names[index]} ${cell}`).join('，')}`}
        style={columnStyles.row}>
        <Text color="secondary" style={columnStyles.label}>
            {label}
        </Text>
        {cells.map((cell, index) => {
            const [value, caption] = cell.split('\n');
            return (
                <View key={names[index]} style={columnStyles.cell}>
                    <Text align="center" color={CELL_COLORS[cell] ?? 'heading'}>
                        {value}
                    </Text>
                    {caption ? (
                        <Text align="center" variant="caption" color="secondary">
                            {caption}
                        </Text>
                    ) : null}
                </View>
            );
        })}
    </View>
);

export const ComparisonView = ({comparison: {items, sample}}: {comparison: Comparison}) => {
    const cohort = cohortName(useProfile());
    const [topic, setTopic] = useState<keyof typeof TABLES>('overview');
    const names = items.map(({name}) => name);
    const notices = {
        overview: sample && <SampleNotice sample />,
        grades: null,
        programs: <OfferingSource sample={items.some(({offered}) => offered.sample)} />,
    };
    return (
        <>
            <UnderlineTabs
                label="对比内容"
                options={optionsOf(TOPIC_NAMES)}
                value={topic}
                onChange={setTopic}
            />
            <SectionedList
                key={topic}
                header={notices[topic]}
                sections={TABLES[topic](items, cohort)}
                renderItem={row => <Row row={row} names={names} />}
                empty={
                    <EmptyState
                        icon="compare"
                        title={`没有查到这几所院校的${TOPIC_NAMES[topic]}`}
                        message="可以先对比其他内容。"
                    />
                }
            />
        </>
    );
};
