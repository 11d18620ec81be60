import type {InstitutionPrograms} from '@college-advisor/contract/offerings';
import {PROGRAM_LEVEL_NAMES} from '@college-advisor/contract/programs';
import {useState} from 'react';
import {useAppNavigation} from '../../../app/hooks';
import {joinDetails} from '../../../utils/format';
import {groupBy} from '@college-advisor/contract/collections';
import {offerText} from '../../shared/catalogue/offer-text';
import {OfferingSource} from '../../shared/catalogue/OfferingSource';
import {SectionedList, type Section} from '../../shared/catalogue/SectionedList';
import {EmptyState} from '../../shared/EmptyState';
import {ListRow} from '../../shared/ListRow';
import {SearchBox} from '../../shared/SearchBox';
import type {TabProps} from './TabPage';

interface Entry {
    name: string;
    detail: string;
    /** Set where the entry has a page in the program library. */
    code?: string;
}

const sectionsOf = ({
    programs,
    otherAdmissions,
    degreePoints,
}: InstitutionPrograms): Section<Entry>[] => [
    ...[
        ...groupBy(programs, row => joinDetails(PROGRAM_LEVEL_NAMES[row.level], row.discipline)),
    ].map(([title, rows]) => ({title, items: rows.map(row => ({...row, detail: offerText(row)}))})),
    {
        title: '大类、试验班及其他',
        note: '按招生时的名称列出。大类和试验班入学后再分专业，包含哪些专业请看招生章程。',
        items: otherAdmissions.map(({name, lastYear}) => ({name, detail: `${lastYear} 年招生`})),
    },
    {
        title: '硕士点和博士点',
        items: degreePoints.map(row => ({name: row.name, detail: offerText(row)})),
    },
];

export const ProgramsTab = ({institution: {offered}}: TabProps) => {
    const navigation = useAppNavigation();
    const [keyword, setKeyword] = useState('');
    const sections = sectionsOf(offered);
    if (sections.every(({items}) => items.length === 0)) {
        return (
            <EmptyState icon="book" title="暂未收录开设的专业" message="请查阅院校的招生章程。" />
        );
    }
    return (
        <SectionedList
            header={
                <>
                    <SearchBox placeholder="搜索本校专业" value={keyword} onChange={setKeyword} />
                    <OfferingSource sample={offered.sample} />
                </>
            }
            sections={sections.map(section => ({
                ...section,
                items: section.items.filter(({name}) => name.includes(keyword)),
            }))}
            renderItem={({name, detail, code}, last) => (
                <ListRow
                    title={name}
                    detail={detail}
                    last={last}
                    onPress={code ? () => navigation.push('Program', {code}) : undefined}
                />
            )}
            empty={<EmptyState title="没有查到这个专业" message="它也可能包含在大类或试验班里。" />}
        />
    );
};
