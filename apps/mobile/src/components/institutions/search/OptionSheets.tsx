import type {ExtraFilters} from '@college-advisor/contract/institution-search';
import {useState} from 'react';
import {useFilterOptionsQuery} from '../../../api/institutions';
import {Button} from '../../shared/Button';
import {ChipChoice} from '../../shared/ChipGroup';
import {EmptyState} from '../../shared/EmptyState';
import {QueryState} from '../../shared/QueryState';
import {SearchBox} from '../../shared/SearchBox';
import {Sheet} from '../../shared/Sheet';
import {Text} from '../../shared/Text';
import {TextField} from '../../shared/TextField';

export interface ExtraSheetProps {
    value: ExtraFilters;
    onApply: (changes: ExtraFilters) => void;
    onClose: () => void;
}

/** Longer lists get a search box. */
const EASY_TO_SCAN = 24;

const NotLoaded = ({what}: {what: string}) => (
    <EmptyState
        icon="info"
        title={`暂未收录${what}`}
        message="这项筛选暂时用不了，请先用其他条件查找。"
    />
);

interface ChoiceProps {
    label: string;
    names: string[];
    value: string | undefined;
    onChange: (name: string | undefined) => void;
}

const NameChoice = ({label, names, value = '', onChange}: ChoiceProps) => {
    const [keyword, setKeyword] = useState('');
    const options = names
        .filter(name => name.includes(keyword))
        .map(name => ({value: name, label: name}));
    if (names.length === 0) {
        return <NotLoaded what={label} />;
    }
    return (
        <>
            {names.length > EASY_TO_SCAN && (
                <SearchBox
                    surface="card"
                    placeholder={`搜索${label}`}
                    value={keyword}
                    onChange={setKeyword}
                />
            )}
            <ChipChoice
                label={label}
                hint={options.length === 0 ? '没有找到，换个关键词试试' : undefined}
                options={[{value: '', label: '不限'}, ...options]}
                value={value}
                onChange={name => onChange(name || undefined)}
            />
        </>
    );
};

export const FirstClassSheet = ({value, onApply, onClose}: ExtraSheetProps) => (
    <Sheet visible title="按一流学科找" onClose={onClose}>
        <Text color="secondary">
            国家“双一流”计划重点建设的学科。北京大学、清华大学的一流学科由学校自定，可能查不到。
        </Text>
        <QueryState query={useFilterOptionsQuery()}>
            {({firstClassDisciplines}) => (
                <NameChoice
                    label="一流学科"
                    names={firstClassDisciplines}
                    value={value.firstClassDiscipline}
                    onChange={firstClassDiscipline => onApply({firstClassDiscipline})}
                />
            )}
        </QueryState>
    </Sheet>
);

export const DoubleHighSheet = ({value, onApply, onClose}: ExtraSheetProps) => (
    <Sheet visible title="按双高计划找" onClose={onClose}>
        <Text color="secondary">“双高计划”是国家重点建设的高职学校和专业群。</Text>
        <QueryState query={useFilterOptionsQuery()}>
            {({doubleHighTiers, doubleHighGroups}) => (
                <>
                    <NameChoice
                        label="双高档次"
                        names={doubleHighTiers}
                        value={value.doubleHighTier}
                        onChange={doubleHighTier => onApply({doubleHighTier})}
                    />
                    <NameChoice
                        label="双高专业群"
                        names={doubleHighGroups}
                        value={value.doubleHighGroup}
                        onChange={doubleHighGroup => onApply({doubleHighGroup})}
                    />
                </>
            )}
        </QueryState>
    </Sheet>
);

export const AlumnusSheet = ({value, onApply, onClose}: ExtraSheetProps) => {
    const query = useFilterOptionsQuery();
    const [name, setName] = useState(value.alumnus ?? '');
    const apply = () => onApply({alumnus: name.trim() || undefined});
    return (
        <Sheet
            visible
            title="按知名校友找"
            onClose={onClose}
            footer={Boolean(query.data?.withAlumni) && <Button label="确定" onPress={apply} />}>
            <QueryState query={query}>
                {({withAlumni}) =>
                    withAlumni > 0 ? (
                        <TextField
                            label="校友姓名"
                            placeholder="不限"
                            hint={`目前只收录了 ${withAlumni} 所院校的部分校友，查不到不代表没有。`}
                            maxLength={50}
                            value={name}
                            onChangeText={setName}
                            onSubmitEditing={apply}
                        />
                    ) : (
                        <NotLoaded what="校友资料" />
                    )
                }
            </QueryState>
        </Sheet>
    );
};
