import type {Batch} from '@college-advisor/contract/enums';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {
    useInstitutionRecordsQuery,
    useInstitutionTrendQuery,
} from '../../../api/institution-scores';
import {useProfile} from '../../../app/hooks';
import {Card} from '../../shared/Card';
import {SectionedList} from '../../shared/catalogue/SectionedList';
import {EmptyState} from '../../shared/EmptyState';
import {VipGate} from '../../shared/ErrorState';
import {Footnote} from '../../shared/Footnote';
import {ListRow} from '../../shared/ListRow';
import {SampleNotice} from '../../shared/Notice';
import {QueryState} from '../../shared/QueryState';
import {SearchBox} from '../../shared/SearchBox';
import {Text} from '../../shared/Text';
import {BatchChoice} from './BatchChoice';
import {recordSections, type RecordGroup} from './record-sections';
import type {TabProps} from './TabPage';
import {TrendCard} from './TrendCard';

const renderGroup = ({title, lines}: RecordGroup, last: boolean) => (
    <ListRow testID="record-row" title={title} last={last}>
        {lines.map(({figures, terms}, index) => (
            <View key={index}>
                <Text>{figures}</Text>
                {terms ? <Footnote>{terms}</Footnote> : null}
            </View>
        ))}
    </ListRow>
);

export const ScoresTab = ({institution}: TabProps) => {
    const {id, level} = institution;
    const {province, track} = useProfile();
    const [batch, setBatch] = useState<Batch>(level ?? 'bachelor');
    const [keyword, setKeyword] = useState('');
    const trend = useInstitutionTrendQuery({province, track, institutionId: id, batch});
    const records = useInstitutionRecordsQuery({province, track, institutionId: id});
    const items = records.currentData?.items;
    const sections = useMemo(() => recordSections(items ?? [], keyword), [items, keyword]);

    const header = (
        <>
            <SampleNotice sample={trend.data?.sample ?? records.data?.sample} />
            <BatchChoice institution={institution} value={batch} onChange={setBatch} />
            <QueryState query={trend}>{loaded => <TrendCard trend={loaded} />}</QueryState>
            {trend.currentData && (
                <QueryState query={records}>
                    {({programsNeedVip, items: rows}) =>
                        programsNeedVip ? (
                            <Card>
                                <VipGate reason="各专业历年录取分是 VIP 功能" />
                            </Card>
                        ) : (
                            rows.some(row => row.programName) && (
                                <SearchBox
                                    placeholder="搜索专业的录取分"
                                    value={keyword}
                                    onChange={setKeyword}
                                />
                            )
                        )
                    }
                </QueryState>
            )}
        </>
    );
    const noMatch = (
        <EmptyState title="没有查到这个专业的录取分" message="它也可能包含在大类或试验班里。" />
    );
    return (
        <SectionedList
            header={header}
            sections={sections}
            renderItem={renderGroup}
            empty={keyword ? noMatch : undefined}
        />
    );
};
