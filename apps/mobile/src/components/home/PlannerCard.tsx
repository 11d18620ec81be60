import {TRACK_NAMES} from '@college-advisor/contract/enums';
import type {Profile} from '@college-advisor/contract/profile';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {useAppNavigation, useOpenTab, useProfile} from '../../app/hooks';
import {formatNumber, joinDetails} from '../../utils/format';
import {Button} from '../shared/Button';
import {Card} from '../shared/Card';
import {Text} from '../shared/Text';
import {CardLink} from './CardLink';

const describeResult = ({scoreMode, estScore, realScore, rank}: Profile): string => {
    const [kind, score] = scoreMode === 'estimate' ? ['预估', estScore] : ['实际', realScore];
    return (
        joinDetails(
            score !== null && `${kind} ${score} 分`,
            rank !== null && `${kind}位次 ${formatNumber(rank)}`,
        ) || '还没有填写成绩'
    );
};

export const PlannerCard = () => {
    const navigation = useAppNavigation();
    const openTab = useOpenTab();
    const profile = useProfile();
    return (
        <Card
            title={profile.name}
            right={
                <CardLink
                    label="修改"
                    accessibilityLabel="修改考生信息"
                    onPress={() => navigation.navigate('ProfileEdit')}
                />
            }>
            <Text>
                {joinDetails(
                    PROVINCES[profile.province].name,
                    TRACK_NAMES[profile.track],
                    describeResult(profile),
                )}
            </Text>
            <Button icon="target" label="看看能上哪些大学" onPress={() => openTab('Planner')} />
        </Card>
    );
};
