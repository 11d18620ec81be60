import type {Chance} from '@college-advisor/contract/chance';
import {BATCH_NAMES} from '@college-advisor/contract/enums';
import type {Analysis} from '@college-advisor/contract/prediction';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/theme';
import {CardSlice} from '../CardSlice';
import {EmptyState} from '../EmptyState';
import {Text} from '../Text';
import {VirtualList} from '../VirtualList';
import {ChanceRow} from './ChanceRow';
import {CutOffChart} from './CutOffChart';
import {Explanations, Warnings} from './NoticeList';
import {Verdict} from './Verdict';
import {lineName} from './wording';
import {Working} from './Working';

type Item =
    {kind: 'heading'; key: string} | {kind: 'row'; key: string; chance: Chance; last: boolean};

const section = (title: string, chances: Chance[]): Item[] => {
    const rows = chances.map((chance, at): Item => ({
        kind: 'row',
        key: chance.lineKey,
        chance,
        last: at === chances.length - 1,
    }));
    return rows.length > 0 ? [{kind: 'heading', key: `${title}（${rows.length}）`}, ...rows] : [];
};

const Overview = ({analysis}: {analysis: Analysis}) => {
    const {line, notices, batch} = analysis;
    return (
        <View style={styles.overview}>
            <Warnings notices={notices} />
            {line ? (
                <>
                    <Verdict analysis={analysis} line={line} />
                    {line.years.length > 1 && <CutOffChart analysis={analysis} line={line} />}
                    <Working analysis={analysis} line={line} />
                    <Explanations notices={notices} />
                </>
            ) : (
                <EmptyState
                    icon="chart"
                    title={`没有它在你省${BATCH_NAMES[batch]}的录取记录`}
                    message="它可能不招你的科类、在其他批次招生，或者数据尚未收录。请查看本省的招生计划。"
                />
            )}
        </View>
    );
};

export const AnalysisReport = ({analysis}: {analysis: Analysis}) => {
    const {line, lines, programs, batch} = analysis;
    const others = (chances: Chance[]) => chances.filter(({lineKey}) => lineKey !== line?.lineKey);
    const items = [
        ...section(line?.programCode ? '该校其他专业' : '各专业的概率', others(programs)),
        ...section('该校其他投档线', others(lines)),
    ];

    return (
        <VirtualList
            data={items}
            keyExtractor={item => item.key}
            getItemType={item => item.kind}
            ListHeaderComponent={<Overview analysis={analysis} />}
            renderItem={({item}) =>
                item.kind === 'heading' ? (
                    <CardSlice first>
                        <Text
                            role="heading"
                            aria-level={2}
                            variant="section"
                            style={styles.heading}>
                            {item.key}
                        </Text>
                    </CardSlice>
                ) : (
                    <CardSlice last={item.last}>
                        <ChanceRow
                            chance={item.chance}
                            batch={batch}
                            title={lineName(item.chance)}
                            last={item.last}
                        />
                    </CardSlice>
                )
            }
        />
    );
};

const styles = StyleSheet.create({
    overview: {gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md},
    heading: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
});
