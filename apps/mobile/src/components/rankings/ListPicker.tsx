import type {RankingEdition, RankingList} from '@college-advisor/contract/rankings';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useRankingListsQuery} from '../../api/ratings';
import {colors, spacing} from '../../config/theme';
import {joinDetails} from '../../utils/format';
import {EmptyState} from '../shared/EmptyState';
import {Icon} from '../shared/Icon';
import {ListRow} from '../shared/ListRow';
import {QueryState} from '../shared/QueryState';
import {SearchBox} from '../shared/SearchBox';
import {Sheet} from '../shared/Sheet';
import {VirtualList} from '../shared/VirtualList';

interface Props {
    edition: RankingEdition;
    onPick: (list: string) => void;
    onClose: () => void;
}

/** By name first, so that 法学 is not buried among the programs of the 法学 field. */
const search = (lists: RankingList[], keyword: string) => [
    ...lists.filter(({name}) => name.includes(keyword)),
    ...lists.filter(({name, field}) => field === keyword && !name.includes(keyword)),
];

/** The scopes of one edition, or its several hundred subjects. */
export const ListPicker = ({edition: {source, year, list: current}, onPick, onClose}: Props) => {
    const query = useRankingListsQuery({ranking: source.name, year});
    const [keyword, setKeyword] = useState('');
    const subjects = source.kind === 'subjects';
    const renderList = ({item: {name, field, size}}: {item: RankingList}) => (
        <ListRow
            title={name}
            detail={joinDetails(field && `${field}门类`, `${size} 所院校`)}
            right={name === current ? <Icon name="check" color={colors.accent} /> : undefined}
            onPress={() => onPick(name)}
        />
    );

    return (
        <Sheet
            visible
            scroll={false}
            title={subjects ? '选择专业或学科' : '选择榜单'}
            onClose={onClose}>
            {subjects && (
                <SearchBox
                    placeholder="搜索名称或门类"
                    surface="card"
                    value={keyword}
                    onChange={setKeyword}
                    style={styles.search}
                />
            )}
            <QueryState query={query}>
                {({items}) => (
                    <VirtualList
                        key={keyword}
                        data={search(items, keyword)}
                        keyExtractor={({name}) => name}
                        renderItem={renderList}
                        ListEmptyComponent={
                            <EmptyState
                                title="这一版没有这个名称"
                                message="试试更短的词，或换一个年份。"
                            />
                        }
                    />
                )}
            </QueryState>
        </Sheet>
    );
};

const styles = StyleSheet.create({
    search: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
