import type {InstitutionSummary} from '@college-advisor/contract/institution-traits';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useFavoritesQuery} from '../../api/favorites';
import {useInstitutionsInfiniteQuery} from '../../api/institutions';
import {spacing} from '../../config/theme';
import {EmptyState} from '../shared/EmptyState';
import {InstitutionRow} from '../shared/InstitutionRow';
import {PagedList} from '../shared/PagedList';
import {QueryState} from '../shared/QueryState';
import {SearchBox} from '../shared/SearchBox';
import {Text} from '../shared/Text';
import {VirtualList} from '../shared/VirtualList';

interface Props {
    onPick: (institution: InstitutionSummary) => void;
}

const Matches = ({keyword, onPick}: Props & {keyword: string}) => {
    const query = useInstitutionsInfiniteQuery({keyword});
    return (
        <PagedList
            query={query}
            keyOf={({id}) => id}
            renderItem={item => <InstitutionRow institution={item} onPress={() => onPick(item)} />}
            empty={
                <EmptyState title="没有找到这所院校" message="换个写法试试，简称和原名也可以。" />
            }
        />
    );
};

const Favorites = ({onPick}: Props) => (
    <QueryState query={useFavoritesQuery()}>
        {({items}) =>
            items.length === 0 ? (
                <EmptyState title="输入院校名称开始搜索" message="收藏过的院校也会列在这里。" />
            ) : (
                <VirtualList
                    data={items}
                    keyExtractor={({id}) => id}
                    ListHeaderComponent={
                        <Text bold color="secondary" style={styles.heading}>
                            我的收藏
                        </Text>
                    }
                    renderItem={({item}) => (
                        <InstitutionRow institution={item} onPress={() => onPick(item)} />
                    )}
                />
            )
        }
    </QueryState>
);

export const InstitutionPicker = ({onPick}: Props) => {
    const [keyword, setKeyword] = useState('');
    return (
        <>
            <SearchBox
                placeholder="搜索院校名称"
                surface="card"
                value={keyword}
                onChange={setKeyword}
                style={styles.search}
            />
            {keyword ? (
                <Matches onPick={onPick} keyword={keyword} />
            ) : (
                <Favorites onPick={onPick} />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    search: {marginHorizontal: spacing.lg},
    heading: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});
