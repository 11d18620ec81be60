import {FORM_NAMES, TEST_NAMES, type TestResult} from '@college-advisor/contract/assessment';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/hooks';
import {spacing} from '../../config/theme';
import {Card} from '../shared/Card';
import {Footnote} from '../shared/Footnote';
import {ListRow} from '../shared/ListRow';
import {Notice} from '../shared/Notice';
import {Text} from '../shared/Text';
import {ScoreChart} from './ScoreChart';
import {DISCLAIMER, typeName} from './wording';

const Headline = ({result}: {result: TestResult}) => (
    <Card style={styles.headline}>
        <Text variant="caption" color="secondary" align="center">
            {TEST_NAMES[result.test]} · {FORM_NAMES[result.form]}
        </Text>
        <Text variant="display" color="accent" align="center">
            {typeName(result)}
        </Text>
        <Text variant="section" align="center">
            {result.title}
        </Text>
        <Text variant="caption" color="secondary" align="center">
            {result.form === 'quick'
                ? '快速版题目少，改一两道题结果就可能不同，仅供参考'
                : '结果来自本人的自述，仅供参考'}
        </Text>
    </Card>
);

const SuggestedPrograms = ({programs}: Pick<TestResult, 'programs'>) => {
    const navigation = useAppNavigation();
    return (
        <Card flush title="可以了解的专业">
            <Text variant="caption" color="secondary" style={styles.inset}>
                这只是了解专业的起点，任何类型的人都可能学好任何专业。能否报考，还要看选科和艺考、体考要求。
            </Text>
            {programs.map(({code, name}, index) => (
                <ListRow
                    key={code}
                    title={name}
                    last={index === programs.length - 1}
                    onPress={() => navigation.navigate('Program', {code})}
                />
            ))}
        </Card>
    );
};

/** A report as its owner and anyone with its share code see it. */
export const ResultView = ({result}: {result: TestResult}) => (
    <>
        <Headline result={result} />
        {result.tieNote ? <Notice message={result.tieNote} /> : null}
        <ScoreChart result={result} />
        {result.portraits.map(({name, summary, advice}, _index, {length}) => (
            <Card key={name} title={length > 1 ? name : '类型解读'}>
                <Text variant="reading">{summary}</Text>
                <Text variant="reading">{advice}</Text>
            </Card>
        ))}
        <SuggestedPrograms programs={result.programs} />
        <Footnote>{DISCLAIMER}</Footnote>
    </>
);

const styles = StyleSheet.create({
    headline: {gap: spacing.xs},
    inset: {paddingHorizontal: spacing.lg},
});
