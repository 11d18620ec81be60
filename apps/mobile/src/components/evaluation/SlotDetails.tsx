import type {CutOff} from '@college-advisor/contract/chance';
import type {ProgramTerms, SlotReport} from '@college-advisor/contract/evaluation-report';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../config/theme';
import {DASH, formatNumber, joinDetails} from '../../utils/format';
import {Text} from '../shared/Text';

const BASIS_NAMES: Record<SlotReport['basis'], string> = {
    group: '专业组线',
    institution: '院校线',
    program: '专业线',
};

const TableRow = ({cells, head}: {cells: string[]; head?: boolean}) => (
    <View style={styles.row}>
        {cells.map((cell, column) => (
            <Text
                key={column}
                variant="caption"
                color={head ? 'secondary' : 'text'}
                align={column ? 'right' : undefined}
                style={styles.cell}>
                {cell}
            </Text>
        ))}
    </View>
);

const marginText = (margin: number | null) =>
    margin === null ? DASH : `${margin > 0 ? '+' : ''}${margin}`;

const CutOffs = ({title, history}: {title: string; history: CutOff[]}) =>
    history.length > 0 && (
        <View>
            <Text bold>{title}</Text>
            <TableRow head cells={['年份', '最低分', '最低位次', '比批次线']} />
            {history.map(({year, minScore, minRank, margin}) => (
                <TableRow
                    key={year}
                    cells={[
                        `${year}`,
                        formatNumber(minScore),
                        formatNumber(minRank),
                        marginText(margin),
                    ]}
                />
            ))}
        </View>
    );

const describeProgram = ({name, restriction, tuition}: ProgramTerms): string =>
    joinDetails(name, restriction, tuition !== null && `学费每年 ${formatNumber(tuition)} 元`);

/** The past scores and ranks behind a slot, and what 调剂 could assign. */
export const SlotDetails = ({slot}: {slot: SlotReport}) => {
    const {basis, history, programs, reassignment} = slot;
    return (
        <View style={styles.panel}>
            {basis !== 'program' && <CutOffs title={BASIS_NAMES[basis]} history={history} />}
            {programs.map(program => (
                <CutOffs
                    key={program.code}
                    title={describeProgram(program)}
                    history={program.history}
                />
            ))}
            {reassignment && (
                <View>
                    <Text bold>{`调剂可能分到的专业（${reassignment.total} 个）`}</Text>
                    {reassignment.programs.map(program => (
                        <Text
                            key={program.code}
                            variant="caption"
                            color={program.restriction ? 'amber' : 'text'}>
                            {describeProgram(program)}
                        </Text>
                    ))}
                    <Text variant="caption" color="secondary">
                        {reassignment.total > reassignment.programs.length &&
                            '这里只列出有报考条件和分数较低的。'}
                        实际范围以今年的招生计划为准。
                    </Text>
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    panel: {
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.cell,
        backgroundColor: colors.page,
    },
    row: {flexDirection: 'row'},
    cell: {flex: 1},
});
