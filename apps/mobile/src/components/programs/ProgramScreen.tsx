import type {ProgramDetail} from '@college-advisor/contract/program-detail';
import {PROGRAM_LEVEL_NAMES} from '@college-advisor/contract/programs';
import {useProgramQuery} from '../../api/programs';
import {useAppNavigation} from '../../app/hooks';
import type {ScreenProps} from '../../config/routes/root';
import {DASH, joinDetails} from '../../utils/format';
import {Button} from '../shared/Button';
import {Card} from '../shared/Card';
import {Facts, Passages} from '../shared/catalogue/Facts';
import {Chip} from '../shared/Chip';
import {ChipRow} from '../shared/ChipGroup';
import {Footnote} from '../shared/Footnote';
import {QueryState} from '../shared/QueryState';
import {ProgramRatingsSection} from '../shared/ratings/ProgramRatingsSection';
import {Screen} from '../shared/Screen';
import {SummaryCard} from '../shared/SummaryCard';
import {NewTag} from './ProgramRow';

const Profile = ({program}: {program: ProgramDetail}) => {
    const navigation = useAppNavigation();
    return (
        <>
            <Card>
                <NewTag program={program} />
                <Facts
                    facts={{
                        所属类别: joinDetails(program.discipline, program.category),
                        授予学位:
                            program.degree ??
                            (program.level === 'junior' ? '专科不授予学位' : DASH),
                        选科要求: program.electives ?? DASH,
                    }}
                />
                <Footnote>
                    {program.electives ? '这是多数院校的选科要求' : '暂未收录常见的选科要求'}
                    ，请以本省招生计划为准。
                </Footnote>
            </Card>
            <Passages
                passages={{
                    专业介绍: program.intro,
                    核心课程: program.courses,
                    就业方向: program.careers,
                    详细解读: program.detail,
                }}
            />
            <ProgramRatingsSection ratings={program.ratings} />
            {program.related.length > 0 && (
                <Card title="同类专业">
                    <ChipRow>
                        {program.related.map(({code, name}) => (
                            <Chip
                                key={code}
                                label={name}
                                onPress={() => navigation.push('Program', {code})}
                            />
                        ))}
                    </ChipRow>
                </Card>
            )}
        </>
    );
};

export const ProgramScreen = ({route: {params}, navigation}: ScreenProps<'Program'>) => {
    const query = useProgramQuery(params.code);
    const program = query.currentData;
    const summary = program && (
        <SummaryCard
            figures={[
                {label: '层次', value: PROGRAM_LEVEL_NAMES[program.level]},
                {label: '学制', value: program.years},
                {label: '专业代码', value: program.code},
            ]}
        />
    );
    const footer = program && (
        <Button
            label="查看开设院校"
            onPress={() =>
                navigation.push('Offerings', {programs: [{code: program.code, name: program.name}]})
            }
        />
    );
    return (
        <Screen
            title={program?.name ?? '专业详情'}
            summary={summary}
            footer={footer}
            onRefresh={query.refetch}>
            <QueryState query={query}>{loaded => <Profile program={loaded} />}</QueryState>
        </Screen>
    );
};
