import type {GraduateDiscipline} from '@college-advisor/contract/programs';
import {useGraduateDisciplinesQuery} from '../../api/programs';
import {useAppNavigation} from '../../app/hooks';
import {groupBy} from '@college-advisor/contract/collections';
import {Button} from '../shared/Button';
import {SectionedList} from '../shared/catalogue/SectionedList';
import {EmptyState} from '../shared/EmptyState';
import {ListRow} from '../shared/ListRow';
import {PageState} from '../shared/catalogue/PageState';
import {Text} from '../shared/Text';

const GraduateRow = ({discipline, last}: {discipline: GraduateDiscipline; last: boolean}) => {
    const navigation = useAppNavigation();
    const {code, name, evaluated, hasPoints} = discipline;
    const link = (label: string, onPress: () => void) => (
        <Button
            variant="text"
            compact
            label={label}
            accessibilityLabel={`${name}${label}`}
            onPress={onPress}
        />
    );
    return (
        <ListRow
            title={name}
            detail={code}
            last={last}
            accessory={
                <>
                    {hasPoints &&
                        link('学位点', () =>
                            navigation.navigate('Offerings', {programs: [{code, name}]}),
                        )}
                    {evaluated && link('评估结果', () => navigation.navigate('Discipline', {code}))}
                </>
            }
        />
    );
};

export const GraduateList = () => (
    <PageState query={useGraduateDisciplinesQuery()}>
        {({items}) => (
            <SectionedList
                header={
                    <Text color="secondary">
                        硕士、博士按这些学科培养。高考志愿不填它们，但可以看出今后读研的方向。
                    </Text>
                }
                sections={[...groupBy(items, row => row.discipline ?? '其他')].map(
                    ([title, rows]) => ({title, items: rows}),
                )}
                renderItem={(discipline, last) => (
                    <GraduateRow discipline={discipline} last={last} />
                )}
                empty={<EmptyState icon="book" title="暂未收录研究生学科" />}
            />
        )}
    </PageState>
);
