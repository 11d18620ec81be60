import {
    NEW_PROGRAMS_SINCE,
    PROGRAM_LEVEL_NAMES,
    type ProgramSummary,
} from '@college-advisor/contract/programs';
import {useState} from 'react';
import {useAppNavigation} from '../../app/hooks';
import {optionsOf} from '../shared/options';
import {Screen} from '../shared/Screen';
import {SearchBox} from '../shared/SearchBox';
import {Text} from '../shared/Text';
import {UnderlineTabs} from '../shared/UnderlineTabs';
import {GraduateList} from './GraduateList';
import {ProgramResults} from './ProgramResults';
import {ProgramTree} from './ProgramTree';

const SHELVES = {...PROGRAM_LEVEL_NAMES, new: '新增', graduate: '硕博'};
type ShelfName = keyof typeof SHELVES;

const Shelf = ({
    name,
    onChoose,
}: {
    name: ShelfName;
    onChoose: (program: ProgramSummary) => void;
}) => {
    if (name === 'graduate') {
        return <GraduateList />;
    }
    if (name === 'new') {
        const header = (
            <Text color="secondary">
                {NEW_PROGRAMS_SINCE}{' '}
                年以来列入目录的专业（含更名的）。开设的院校和往年分数都比较少。
            </Text>
        );
        return <ProgramResults filters={{onlyNew: true}} header={header} onChoose={onChoose} />;
    }
    return <ProgramTree key={name} level={name} onChoose={onChoose} />;
};

export const ProgramsScreen = () => {
    const navigation = useAppNavigation();
    const [keyword, setKeyword] = useState('');
    const [shelf, setShelf] = useState<ShelfName>('bachelor');
    const open = ({code}: ProgramSummary) => navigation.navigate('Program', {code});
    return (
        <Screen
            title="专业"
            scroll={false}
            action={{
                label: '查院校',
                onPress: () => navigation.navigate('Offerings', {programs: []}),
            }}
            headerContent={
                <SearchBox
                    placeholder="搜索专业名称、类别或代码"
                    value={keyword}
                    onChange={setKeyword}
                />
            }>
            {keyword ? (
                <ProgramResults filters={{keyword}} onChoose={open} />
            ) : (
                <>
                    <UnderlineTabs
                        label="专业目录"
                        options={optionsOf(SHELVES)}
                        value={shelf}
                        onChange={setShelf}
                    />
                    <Shelf name={shelf} onChoose={open} />
                </>
            )}
        </Screen>
    );
};
