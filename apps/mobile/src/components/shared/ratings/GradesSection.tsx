import {countGrades, roundName, type DisciplineGrade} from '@college-advisor/contract/grades';
import type {InstitutionRatings} from '@college-advisor/contract/ratings';
import {useState} from 'react';
import {useAppNavigation} from '../../../app/hooks';
import {Button} from '../Button';
import {Card} from '../Card';
import {Footnote} from '../Footnote';
import {Text} from '../Text';
import {evaluatedAsText, PARTIAL_GRADES} from './grade-text';
import {GradeChart} from './GradeChart';
import {GradeGroups} from './GradeGroups';

const FOLDED = 8;

/** The leading grades, each shown whole. A short list is not worth folding. */
const leading = (grades: DisciplineGrade[]): DisciplineGrade[] => {
    const first = new Set(grades.slice(0, FOLDED).map(({grade}) => grade));
    return grades.length > 2 * FOLDED ? grades.filter(({grade}) => first.has(grade)) : grades;
};

export const GradesSection = ({ratings}: {ratings: InstitutionRatings}) => {
    const {disciplineEvaluations: grades, partialGrades} = ratings;
    const navigation = useAppNavigation();
    const [unfolded, setUnfolded] = useState(false);
    if (grades.length === 0) {
        return (
            <Card title="学科评估">
                <Text color="secondary">
                    {partialGrades
                        ? PARTIAL_GRADES
                        : '评估结果里没有这所院校。评估面向研究生学科、自愿参加，没有等级不代表办得不好。'}
                </Text>
            </Card>
        );
    }
    const rounds = [...new Set(grades.map(({round}) => roundName(round)))].join('、');
    const remarks = [...new Set(grades.flatMap(grade => evaluatedAsText(grade) ?? []))];
    const items = (unfolded ? grades : leading(grades)).map(
        ({grade, discipline, disciplineCode: code}) => ({
            grade,
            label: discipline,
            onPress: () => navigation.push('Discipline', {code}),
        }),
    );

    return (
        <Card title="学科评估">
            <Text>{`教育部${rounds}`}</Text>
            <GradeChart distribution={countGrades(grades)} unit="个" />
            <GradeGroups items={items} />
            {leading(grades).length < grades.length && (
                <Button
                    compact
                    variant="secondary"
                    label={unfolded ? '收起' : `展开全部 ${grades.length} 个学科`}
                    onPress={() => setUnfolded(!unfolded)}
                />
            )}
            <Footnote>
                {remarks.length > 0 && `含${remarks.join('、')}的结果。`}
                {partialGrades
                    ? PARTIAL_GRADES
                    : `共 ${grades.length} 个学科上榜，其余未参评或未上榜。`}
            </Footnote>
        </Card>
    );
};
