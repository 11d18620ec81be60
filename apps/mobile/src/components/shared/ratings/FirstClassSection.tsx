import type {InstitutionRatings} from '@college-advisor/contract/ratings';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../../app/hooks';
import {spacing} from '../../../config/theme';
import {Card} from '../Card';
import {Footnote} from '../Footnote';
import {ListRow} from '../ListRow';

export const FirstClassSection = ({ratings}: {ratings: InstitutionRatings}) => {
    const {firstClassDisciplines: disciplines} = ratings;
    const navigation = useAppNavigation();
    return disciplines.length === 0 ? null : (
        <Card flush title="双一流建设学科">
            <View style={styles.intro}>
                <Footnote>
                    国家重点支持、以世界一流为目标建设的学科，名单由教育部等部门公布。
                </Footnote>
            </View>
            {disciplines.map(
                ({discipline, disciplineCode: code, explanation, department}, index) => (
                    <ListRow
                        key={index}
                        title={discipline ?? '学校自定'}
                        detail={explanation ?? undefined}
                        last={index === disciplines.length - 1}
                        onPress={code ? () => navigation.push('Discipline', {code}) : undefined}>
                        {department ? <Footnote>所在院系：{department}</Footnote> : null}
                    </ListRow>
                ),
            )}
        </Card>
    );
};

const styles = StyleSheet.create({intro: {paddingHorizontal: spacing.lg}});
