import type {RankingChoice, RankingEdition} from '@college-advisor/contract/rankings';
import {useState, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../config/theme';
import {Card} from '../shared/Card';
import {Chip} from '../shared/Chip';
import {ChipChoice, ChipRow} from '../shared/ChipGroup';
import {Icon} from '../shared/Icon';
import {Sheet} from '../shared/Sheet';
import {Text} from '../shared/Text';
import {Touchable} from '../shared/Touchable';
import {ListPicker} from './ListPicker';

interface Props {
    edition: RankingEdition;
    onChoose: (choice: RankingChoice) => void;
}

/** Names the table, says what its publisher measures, and picks another list or year. */
export const EditionCard = ({edition, onChoose, children}: PropsWithChildren<Props>) => {
    const {source, year, years, list, listCount} = edition;
    const [picking, setPicking] = useState<'list' | 'year' | null>(null);
    const [explained, setExplained] = useState(false);
    const close = () => setPicking(null);
    const choose = (chosenYear: number, chosenList: string) => {
        close();
        const key = source.kind === 'subjects' ? 'subject' : 'scope';
        onChoose({ranking: source.name, year: chosenYear, [key]: chosenList});
    };

    return (
        <Card
            title={
                list === '世界' && !source.name.includes('排名')
                    ? `${source.name} 世界大学排名`
                    : source.name
            }
            style={styles.card}>
            <ChipRow>
                {(listCount > 1 || source.kind === 'subjects') && (
                    <Chip
                        selected
                        role="button"
                        icon="chevronDown"
                        label={list}
                        accessibilityLabel={`更换榜单，当前为${list}`}
                        onPress={() => setPicking('list')}
                    />
                )}
                <Chip
                    icon="chevronDown"
                    label={`${year} 年`}
                    accessibilityLabel={`更换年份，当前为 ${year} 年`}
                    onPress={() => setPicking('year')}
                />
            </ChipRow>
            <Touchable
                aria-expanded={explained}
                onPress={() => setExplained(!explained)}
                style={styles.about}>
                <Text
                    variant="caption"
                    color="secondary"
                    numberOfLines={explained ? undefined : 2}
                    style={styles.fill}>
                    {source.about.join('')}
                </Text>
                <Icon name={explained ? 'chevronUp' : 'chevronDown'} size={16} />
            </Touchable>
            {children}
            {picking === 'list' && (
                <ListPicker
                    edition={edition}
                    onPick={picked => choose(year, picked)}
                    onClose={close}
                />
            )}
            <Sheet visible={picking === 'year'} title="选择年份" onClose={close}>
                <ChipChoice
                    hideLabel
                    label="年份"
                    options={years.map(value => ({value, label: `${value}`}))}
                    value={year}
                    onChange={picked => choose(picked, list)}
                />
            </Sheet>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {gap: 0},
    about: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs},
    fill: {flex: 1},
});
