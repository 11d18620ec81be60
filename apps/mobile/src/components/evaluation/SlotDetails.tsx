import type {CutOff} from '@college-advisor/contract/chance';
import type {ProgramTerms, SlotReport} from '@college-advisor/contract/evaluation-report';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../config/theme';
import {formatNumber, joinDetails} from '../../utils/format';
import {signed} from '../shared/analysis/wording';
import {FigureTable} from '../shared/FigureTable';
import {Footnote} from '../shared/Footnote';
import {Text} from '../shared/Text';

const BASIS_NAMES: Record<SlotReport['basis'], string> = {
    group: '专业组线',
    institution: '院校线',
    program: '专业线',
};

const CutOffs = ({title, history}: {title: string; history: CutOff[]}) =>
    history.length > 0 && (
        <View>
            <Text bold>{title}</Text>
            <FigureTable
                head={['年份', '最低分', '最低位次', '比批次线']}
                rows={history.map(({year, minScore, minRank, margin}) => [
                    `${year}`,
                    formatNumber(minScore),
                    formatNumber(minRank),
                    signed(margin),
                ])}
            />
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
                    <Footnote>
                        {reassignment.total > reassignment.programs.length &&
                            '这里只列出有报考条件和分数较低的。'}
                        实际范围以今年的招生计划为准。
                    </Footnote>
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
});
