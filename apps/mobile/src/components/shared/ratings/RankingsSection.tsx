import type {InstitutionRanking, InstitutionRatings} from '@college-advisor/contract/ratings';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '../../../app/hooks';
import {colors, radii, spacing} from '../../../config/theme';
import {Button} from '../Button';
import {Card} from '../Card';
import {Footnote} from '../Footnote';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {latestRankings, PARTIAL_RANKINGS, rankText} from './ranking-text';
import {RankTrend} from './RankTrend';

interface TileProps {
    ranking: InstitutionRanking;
    selected: boolean;
    onPress: () => void;
}

const Tile = ({ranking, selected, onPress}: TileProps) => (
    <Touchable
        role="radio"
        aria-checked={selected}
        aria-label={`${ranking.name} ${ranking.year} 年，名次 ${rankText(ranking)}`}
        onPress={onPress}
        style={[styles.tile, selected && styles.selected]}>
        <Text variant="caption" bold align="center">
            {ranking.shortName}
        </Text>
        <Text
            variant={ranking.rank.length > 6 ? 'rowTitle' : 'figure'}
            color="accent"
            align="center">
            {ranking.rank}
        </Text>
        <Text variant="caption" color="secondary" align="center">
            {ranking.year} {ranking.scope}
        </Text>
    </Touchable>
);

export const RankingsSection = ({ratings}: {ratings: InstitutionRatings}) => {
    const {rankings, partialRankings} = ratings;
    const navigation = useAppNavigation();
    const [chosenName, setChosenName] = useState<string>();
    const latest = latestRankings(rankings);
    const chosen = latest.find(({name}) => name === chosenName) ?? latest[0];
    if (!chosen) {
        return (
            <Card title="第三方排名">
                <Text color="secondary">
                    {partialRankings
                        ? PARTIAL_RANKINGS
                        : '收录的榜单里没有这所院校。艺术、军事类院校和分校区通常不单独排名。'}
                </Text>
            </Card>
        );
    }
    const {name, year, scope, scale} = chosen;
    const editions = rankings.filter(row => row.name === name);
    const trend = editions.filter(row => row.scale === scale && row.from !== null);
    const reference = editions.find(row => row.nationalRank !== null && row.scale === scale);

    return (
        <Card title="第三方排名">
            <View role="radiogroup" aria-label="榜单" style={styles.tiles}>
                {latest.map(ranking => (
                    <Tile
                        key={ranking.name}
                        ranking={ranking}
                        selected={ranking === chosen}
                        onPress={() => setChosenName(ranking.name)}
                    />
                ))}
            </View>
            {trend.length > 1 && (
                <View>
                    <Text bold>{name} 历年名次</Text>
                    <RankTrend editions={trend} />
                </View>
            )}
            {reference && (
                <Text>{`“${reference.rank}”是同类院校中的名次，${reference.year} 年的全国参考名次为 ${reference.nationalRank}。`}</Text>
            )}
            <Footnote>
                各榜单的标准不同，评价方法也会逐年调整，名次仅供参考。
                {partialRankings && PARTIAL_RANKINGS}
            </Footnote>
            <Button
                compact
                variant="secondary"
                label={`查看 ${year} 年${chosen.shortName}榜单`}
                onPress={() => navigation.push('Rankings', {ranking: name, year, scope})}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    tile: {
        flexGrow: 1,
        flexBasis: '30%',
        justifyContent: 'space-between',
        paddingVertical: spacing.sm,
        borderRadius: radii.menu,
        borderWidth: 1.5,
        borderColor: colors.divider,
    },
    selected: {borderColor: colors.accent, backgroundColor: colors.fieldTint},
});
