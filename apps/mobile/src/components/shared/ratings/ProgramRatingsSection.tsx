import {roundName} from '@college-advisor/contract/grades';
import type {ProgramRatings} from '@college-advisor/contract/ratings';
import {useAppNavigation} from '../../../app/hooks';
import {Button} from '../Button';
import {Card} from '../Card';
import {Footnote} from '../Footnote';
import {ListRow} from '../ListRow';
import {MenuRow} from '../MenuRow';
import {Text} from '../Text';
import {PARTIAL_GRADES} from './grade-text';
import {GradeGroups} from './GradeGroups';

/** Who leads in a program: a card for each discipline behind it, and one for its ranking. */
export const ProgramRatingsSection = ({
    ratings: {disciplines, ranking},
}: {
    ratings: ProgramRatings;
}) => {
    const navigation = useAppNavigation();
    const open = (id: string) => () => navigation.push('Institution', {id});
    return (
        <>
            {disciplines.map(({code, name, round, partial, leaders}) => (
                <Card key={code} title={`学科评估：${name}`}>
                    <GradeGroups
                        items={leaders.map(({grade, institutionId, institutionName}) => ({
                            grade,
                            label: institutionName,
                            onPress: open(institutionId),
                        }))}
                    />
                    <Footnote>
                        {`教育部${roundName(round)}，同一等级内不分先后。专业与学科的对应由模型标注，不是官方口径。`}
                        {partial && PARTIAL_GRADES}
                    </Footnote>
                    <Button
                        compact
                        variant="secondary"
                        label="查看更多院校和我的机会"
                        onPress={() => navigation.push('Discipline', {code})}
                    />
                </Card>
            ))}
            {ranking && (
                <Card flush title={`${ranking.name}（${ranking.year}）`}>
                    {ranking.leaders.map(({rank, institutionId, institutionName}, index) => (
                        <ListRow
                            key={index}
                            title={institutionName}
                            left={
                                <Text variant="section" color="accent">
                                    {rank}
                                </Text>
                            }
                            onPress={open(institutionId)}
                        />
                    ))}
                    <MenuRow
                        last
                        icon="trophy"
                        label="查看完整榜单"
                        onPress={() =>
                            navigation.push('Rankings', {
                                ranking: ranking.name,
                                subject: ranking.subject,
                            })
                        }
                    />
                </Card>
            )}
        </>
    );
};
