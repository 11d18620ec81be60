import type {ChanceDetail, LineFlag} from '@college-advisor/contract/chance';
import type {Analysis} from '@college-advisor/contract/prediction';
import {formatProbability} from '@college-advisor/contract/probability-text';
import {StyleSheet, View} from 'react-native';
import {useProfile} from '../../../app/hooks';
import {spacing, tierColors} from '../../../config/theme';
import {formatNumber, joinDetails} from '../../../utils/format';
import {Card} from '../Card';
import {Footnote} from '../Footnote';
import {Ring} from '../Ring';
import {TagRow, TierTag} from '../Tag';
import {Text} from '../Text';
import {AddChance, canBeListed} from './AddChance';
import {ChanceTags} from './ChanceTags';
import {explain} from './glossary';
import {describeCutOff, lineName, rankText} from './wording';

const FLAG_TEXTS: Record<LineFlag, string> = {
    derived: explain('推算线'),
    absentLatestYear:
        '最近一年没有这条记录，可能已停招、改名，或只是数据缺失，请核对今年的招生计划。',
    swings: explain('大小年'),
    onBatchLine: '往年的最低分就在批次线上，达到批次线即可投档。',
    farBelow:
        '这条线比该校热门专业低很多，可能是未注明的中外合作或异地校区，请核对招生计划和学费。',
    needsExactRank: '它的投档线在一分一段表的最高分段之内，填写准确位次后才能判断。',
};

const cautionsOf = (line: ChanceDetail, hasElectives: boolean): string[] => {
    const {eligibility, electives, grade} = line;
    return [
        eligibility === 'ineligible' && `选科要求为“${electives}”，你的选考科目不能报考。`,
        eligibility === 'likelyMismatch' &&
            `${electives ? `这个专业通常要求“${electives}”` : '这所院校的专业通常要求别的科目'}，你的选科可能不符，不能用来保底。`,
        eligibility === 'unchecked' &&
            hasElectives &&
            '选科未核对：记录里没有写明要求，请查看今年的招生计划。',
        line.insufficientData && explain('数据不足'),
        ...line.flags.map(flag => FLAG_TEXTS[flag]),
        !line.programCode && line.tier && '过了这条线可以投档，但热门专业的分数往往更高。',
        grade && `对应学科“${grade.discipline}”在教育部学科评估中为 ${grade.grade}。`,
    ].flatMap(text => text || []);
};

const factsOf = ({electives, eligibility, planCount, tuition, notes}: ChanceDetail): string =>
    joinDetails(
        eligibility !== 'likelyMismatch' && electives && `选科 ${electives}`,
        planCount !== null && `招生 ${planCount} 人`,
        tuition !== null && `学费 ${formatNumber(tuition)} 元/年`,
        notes,
    );

/** The answer, and whatever should be known before relying on it. */
export const Verdict = ({analysis, line}: {analysis: Analysis; line: ChanceDetail}) => {
    const {standing, batch} = analysis;
    const {probability, tier} = line;
    const {electives} = useProfile();
    const facts = factsOf(line);
    return (
        <Card>
            <View style={styles.head}>
                <View style={styles.words}>
                    <Text role="heading" aria-level={2} variant="section">
                        {line.institutionName}
                    </Text>
                    <TagRow>
                        <Text bold>{lineName(line)}</Text>
                        {tier && <TierTag tier={tier} />}
                    </TagRow>
                    <ChanceTags chance={line} />
                </View>
                {probability !== null && tier && (
                    <View style={styles.ring}>
                        <Ring
                            label="过线概率"
                            value={probability}
                            text={formatProbability(probability)}
                            color={tierColors[tier].text}
                        />
                        <Footnote>过线概率</Footnote>
                    </View>
                )}
            </View>
            <View>
                {standing.rank !== null && (
                    <Text>
                        你的位次：{rankText(standing)}（{standing.rankYear} 年
                        {standing.mode === 'estimate' && '，预估'}）
                    </Text>
                )}
                <Text>最低录取：{describeCutOff(line.latest)}</Text>
                {facts ? (
                    <Text color="secondary">
                        {line.latest.year} 年：{facts}
                    </Text>
                ) : null}
            </View>
            {cautionsOf(line, electives.length > 0).map(text => (
                <Footnote key={text}>{text}</Footnote>
            ))}
            {canBeListed(line) && <AddChance chance={line} batch={batch} variant="wide" />}
        </Card>
    );
};

const styles = StyleSheet.create({
    head: {flexDirection: 'row', gap: spacing.md},
    words: {flex: 1, gap: spacing.xs},
    ring: {alignItems: 'center', gap: spacing.xs},
});
