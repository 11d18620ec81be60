import type {Discipline} from '@college-advisor/contract/disciplines';
import {roundName} from '@college-advisor/contract/grades';
import type {InstitutionFilters} from '@college-advisor/contract/institution-traits';
import {useState, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {useDisciplineTableInfiniteQuery} from '../../api/ratings';
import type {ScreenProps} from '../../config/routes/root';
import {spacing} from '../../config/theme';
import {Card} from '../shared/Card';
import {Footnote} from '../shared/Footnote';
import {Notice} from '../shared/Notice';
import {PagedList} from '../shared/PagedList';
import {evaluatedAsText, PARTIAL_GRADES} from '../shared/ratings/grade-text';
import {GradeChart} from '../shared/ratings/GradeChart';
import {GradeMark} from '../shared/ratings/GradeTag';
import {Screen} from '../shared/Screen';
import {Tag} from '../shared/Tag';
import {Text} from '../shared/Text';
import {describePrograms} from './discipline-text';
import {ReachSwitch} from './ReachSwitch';
import {NoRows, TableControls} from './TableControls';
import {TableRowView} from './TableRowView';
import {useListAction} from './use-list-action';
import {chooseTable, useReachMode} from './use-reach';

const DisciplineCard = ({discipline, children}: PropsWithChildren<{discipline: Discipline}>) => {
    const {explanation, programs, round, graded, partial, distribution} = discipline;
    return (
        <Card style={styles.card}>
            <Text
                bold
                color="heading">{`教育部${roundName(round)} · ${partial ? '已收录' : '上榜'} ${graded} 所`}</Text>
            <Footnote>
                {explanation}
                {programs.length > 0 &&
                    `相关本科专业：${describePrograms(programs)}（由模型标注，仅供参考）。`}
            </Footnote>
            <GradeChart distribution={distribution} unit="所" />
            {children}
        </Card>
    );
};

export const DisciplineScreen = ({route}: ScreenProps<'Discipline'>) => {
    const [filters, setFilters] = useState<InstitutionFilters>({});
    const mode = useReachMode();
    const args = {...route.params, ...filters};
    const plain = useDisciplineTableInfiniteQuery(args);
    const withChances = useDisciplineTableInfiniteQuery({...args, reach: mode}, {skip: !mode});
    const {query, reach} = chooseTable(mode, plain, withChances);
    const discipline = plain.data?.pages[0]?.discipline;

    const header = discipline && (
        <>
            <DisciplineCard discipline={discipline}>
                <ReachSwitch reach={reach} />
            </DisciplineCard>
            {discipline.partial && <Notice message={PARTIAL_GRADES} />}
            <TableControls filters={filters} onChange={setFilters} reach={reach} />
            <Footnote>同一等级内不分先后。没有列出不代表办得不好。</Footnote>
        </>
    );

    return (
        <Screen
            title={discipline?.name ?? '学科评估'}
            scroll={false}
            action={useListAction(reach.basis)}>
            <PagedList
                query={query}
                header={header}
                keyOf={(row, index) => `${row.institutionId}-${index}`}
                renderItem={row => (
                    <TableRowView
                        row={row}
                        basis={reach.basis}
                        mark={<GradeMark grade={row.grade} />}
                        details={[evaluatedAsText(row)]}>
                        {row.firstClass && <Tag label="双一流学科" tone="blue" />}
                    </TableRowView>
                )}
                empty={
                    <NoRows
                        onChange={setFilters}
                        reach={reach}
                        hint="它可能没有参评这个学科，或者没有上榜。"
                    />
                }
            />
        </Screen>
    );
};

const styles = StyleSheet.create({card: {gap: spacing.sm}});
