import {BADGE_NAMES, type Badge} from '@college-advisor/contract/institution-traits';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/theme';
import {DASH} from '../../../utils/format';
import {Card} from '../../shared/Card';
import {Facts} from '../../shared/catalogue/Facts';
import {Footnote} from '../../shared/Footnote';
import {FirstClassSection} from '../../shared/ratings/FirstClassSection';
import {GradesSection} from '../../shared/ratings/GradesSection';
import {RankingsSection} from '../../shared/ratings/RankingsSection';
import {Text} from '../../shared/Text';
import {TopFirst} from '../../shared/TopFirst';
import {METRICS} from '../metrics';
import {TabPage, type TabProps} from './TabPage';

const BADGE_MEANINGS: Record<Badge, string> = {
    '985': '国家早年的重点建设计划，共 39 所',
    '211': '国家早年的重点建设计划，共百余所',
    doubleFirstClass: '国家现行的重点建设计划',
    strongFoundation: '试点选拔基础学科学生，需在高考前另行报名',
    ministryRun: '由教育部直接管理',
    centralMinistry: '由教育部以外的中央部门管理',
    graduateSchool: '经批准设有研究生院',
    doubleHigh: '入选国家重点建设的高职学校或专业群',
    private: '社会力量办学，学费通常高于公办院校',
    jointVenture: '与境外高校合办，学费通常很高',
};

const BadgesCard = ({institution: {badges, doubleHighTier, doubleHighGroups}}: TabProps) =>
    badges.length > 0 || doubleHighGroups.length > 0 ? (
        <Card title="院校标签">
            {badges.map(badge => (
                <Facts key={badge} facts={{[BADGE_NAMES[badge]]: BADGE_MEANINGS[badge]}} />
            ))}
            <Facts facts={{双高档次: doubleHighTier, 双高专业群: doubleHighGroups.join('、')}} />
        </Card>
    ) : null;

const MetricsCard = ({institution: {metrics, metricsSource}}: TabProps) => {
    const all = METRICS.map(({label, textOf}) => ({label, text: textOf(metrics)}));
    const known = all.filter(({text}) => text !== DASH);
    const unknown = all.filter(({text}) => text === DASH).map(({label}) => label);
    return (
        <Card title="办学指标">
            {known.length > 0 && (
                <View style={styles.grid}>
                    {known.map(({label, text}) => (
                        <View key={label} accessible style={styles.metric}>
                            <Text variant="section" color="accent">
                                {text}
                            </Text>
                            <Footnote>{label}</Footnote>
                        </View>
                    ))}
                </View>
            )}
            <Footnote>
                {known.length > 0 && metricsSource ? `来源：${metricsSource}。` : ''}
                {unknown.length > 0 ? `暂未收录：${unknown.join('、')}。` : ''}
            </Footnote>
        </Card>
    );
};

export const StrengthTab = ({institution}: TabProps) => (
    <TabPage>
        {/* Grades and first-class disciplines, where there are any, fill the screen. */}
        <TopFirst count={institution.firstClassDisciplines.length > 0 ? 2 : Infinity}>
            <GradesSection ratings={institution} />
            <FirstClassSection ratings={institution} />
            <RankingsSection ratings={institution} />
            <BadgesCard institution={institution} />
            <MetricsCard institution={institution} />
        </TopFirst>
    </TabPage>
);

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
    metric: {width: '50%'},
});
