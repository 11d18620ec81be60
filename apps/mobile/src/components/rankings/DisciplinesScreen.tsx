import type {Discipline, Disciplines} from '@college-advisor/contract/disciplines';
import {roundName} from '@college-advisor/contract/grades';
import {useState} from 'react';
import {useDisciplinesQuery} from '../../api/ratings';
import {useAppNavigation} from '../../app/hooks';
import {Card} from '../shared/Card';
import {ChipChoice} from '../shared/ChipGroup';
import {EmptyState} from '../shared/EmptyState';
import {Footnote} from '../shared/Footnote';
import {ListRow} from '../shared/ListRow';
import {Notice} from '../shared/Notice';
import {QueryState} from '../shared/QueryState';
import {PARTIAL_GRADES} from '../shared/ratings/grade-text';
import {Screen} from '../shared/Screen';
import {SearchBox} from '../shared/SearchBox';
import {TopFirst} from '../shared/TopFirst';
import {describePrograms} from './discipline-text';

/** The field that most students look for. */
const USUAL_FIELD = '工学';

const DisciplineRows = ({items, keyword}: {items: Discipline[]; keyword?: string}) => {
    const navigation = useAppNavigation();
    return (
        <Card flush>
            <TopFirst count={12}>
                {items.map(({code, name, round, programs, graded, partial}, index) => (
                    <ListRow
                        key={code}
                        title={name}
                        detail={describePrograms(programs, keyword)}
                        figure={{value: `${graded}`, caption: partial ? '所已收录' : '所上榜'}}
                        last={index === items.length - 1}
                        onPress={() => navigation.push('Discipline', {code, round})}
                    />
                ))}
            </TopFirst>
        </Card>
    );
};

/** Families know a program's name better than its discipline's, so both are searched. */
const Matches = ({items, keyword}: {items: Discipline[]; keyword: string}) => {
    const byName = items.filter(({name, code}) => name.includes(keyword) || code === keyword);
    const byProgram = items.filter(({programs}) => programs.some(name => name.includes(keyword)));
    const found = [...new Set([...byName, ...byProgram])];
    return found.length > 0 ? (
        <DisciplineRows items={found} keyword={keyword} />
    ) : (
        <EmptyState
            title="没有找到这个学科"
            message="人工智能等新兴、交叉专业还没有学科评估，可以看看相近的学科。"
        />
    );
};

interface FieldsProps {
    disciplines: Disciplines;
    field: string;
    onField: (field: string) => void;
    onRound: (round: number) => void;
}

const ByField = ({disciplines: {items, rounds}, field: wanted, onField, onRound}: FieldsProps) => {
    const [first] = items;
    if (!first) {
        return (
            <EmptyState
                icon="medal"
                title="还没有收录学科评估"
                message="可以先看大学排名或院校库。"
            />
        );
    }
    const fields = [...new Set(items.map(({field}) => field))];
    const field = fields.includes(wanted) ? wanted : first.field;
    return (
        <>
            <Card title={roundName(first.round)}>
                <Footnote>
                    教育部对各校研究生学科的评估，从 A+ 到 C-
                    共九档，可以用来判断相关本科专业的实力。
                </Footnote>
                {rounds.length > 1 && (
                    <ChipChoice
                        hideLabel
                        label="轮次"
                        options={rounds.map(value => ({value, label: roundName(value)}))}
                        value={first.round}
                        onChange={onRound}
                    />
                )}
                <ChipChoice
                    hideLabel
                    label="门类"
                    options={fields.map(value => ({value, label: value}))}
                    value={field}
                    onChange={onField}
                />
            </Card>
            {items.some(({partial}) => partial) && <Notice message={PARTIAL_GRADES} />}
            <DisciplineRows items={items.filter(item => item.field === field)} />
        </>
    );
};

export const DisciplinesScreen = () => {
    const [round, setRound] = useState<number>();
    const [field, setField] = useState(USUAL_FIELD);
    const [keyword, setKeyword] = useState('');
    const query = useDisciplinesQuery({round});
    return (
        <Screen
            title="学科评估"
            onRefresh={query.refetch}
            headerContent={
                <SearchBox
                    placeholder="搜索学科或专业，如会计"
                    value={keyword}
                    onChange={setKeyword}
                />
            }>
            <QueryState query={query}>
                {disciplines =>
                    keyword ? (
                        <Matches items={disciplines.items} keyword={keyword} />
                    ) : (
                        <ByField
                            disciplines={disciplines}
                            field={field}
                            onField={setField}
                            onRound={setRound}
                        />
                    )
                }
            </QueryState>
        </Screen>
    );
};
