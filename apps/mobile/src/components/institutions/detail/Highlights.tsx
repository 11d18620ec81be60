import type {InstitutionDetail} from '@college-advisor/contract/institution-detail';
import {useInstitutionTrendQuery} from '../../../api/institution-scores';
import {useProfile} from '../../../app/hooks';
import type {InstitutionTab} from '../../../config/routes/institutions';
import {cohortName} from '../../../utils/cohort-name';
import {formatNumber, joinDetails} from '../../../utils/format';
import {Card} from '../../shared/Card';
import {ListRow} from '../../shared/ListRow';
import {latestRankings, rankText} from '../../shared/ratings/ranking-text';
import type {PageProps} from './TabPage';

interface Highlight {
    title: string;
    detail: string;
    tab: InstitutionTab;
}

const SAMPLE = '示例数据';
const LEADING_DISCIPLINES = 3;

const useScoreHighlight = ({id, level}: InstitutionDetail): Highlight | undefined => {
    const profile = useProfile();
    const {province, track} = profile;
    const {currentData: trend} = useInstitutionTrendQuery({
        province,
        track,
        institutionId: id,
        batch: level ?? 'bachelor',
    });
    const latest = trend?.years.at(-1);
    return (
        latest && {
            title: `最低 ${formatNumber(latest.minScore)} 分 · 位次 ${formatNumber(latest.minRank)}`,
            detail: joinDetails(
                trend?.sample && SAMPLE,
                `${latest.year} 年`,
                cohortName(profile),
                trend?.derived && '含推算',
            ),
            tab: 'scores',
        }
    );
};

const strengthHighlights = ({
    rankings,
    disciplineEvaluations,
}: InstitutionDetail): (Highlight | undefined)[] => {
    const [ranking] = latestRankings(rankings);
    const leading = disciplineEvaluations
        .slice(0, LEADING_DISCIPLINES)
        .map(({discipline, grade}) => `${discipline} ${grade}`);
    return [
        ranking && {
            title: `排名 ${rankText(ranking)}`,
            detail: `${ranking.year} 年 · ${ranking.name}`,
            tab: 'strength',
        },
        leading.length > 0
            ? {
                  title: '学科评估',
                  detail: `${leading.join('、')}${disciplineEvaluations.length > leading.length ? ' 等' : ''}`,
                  tab: 'strength',
              }
            : undefined,
    ];
};

/** The first things that a family asks, each leading to the tab with the whole answer. */
export const Highlights = ({institution, showTab}: PageProps) => {
    const rows = [useScoreHighlight(institution), ...strengthHighlights(institution)].filter(
        row => row !== undefined,
    );
    return rows.length > 0 ? (
        <Card flush>
            {rows.map(({tab, ...row}, index) => (
                <ListRow
                    key={row.title}
                    {...row}
                    last={index === rows.length - 1}
                    onPress={() => showTab(tab)}
                />
            ))}
        </Card>
    ) : null;
};
