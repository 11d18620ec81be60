import {TRACK_NAMES} from '@college-advisor/contract/enums';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {useAccountQuery} from '../../api/account';
import {useAccount, useAppNavigation, useProfile} from '../../app/hooks';
import {joinDetails} from '../../utils/format';
import {Card} from '../shared/Card';
import {MenuRow} from '../shared/MenuRow';
import {Screen} from '../shared/Screen';
import {Avatar, IdentityCard} from './IdentityCard';

export const MeScreen = () => {
    const {navigate} = useAppNavigation();
    const {vipSource, level} = useAccount();
    const {province, track} = useProfile();
    const {refetch} = useAccountQuery();

    return (
        <Screen
            title="我的"
            headerContent={<Avatar />}
            summary={<IdentityCard />}
            onRefresh={refetch}>
            <Card flush>
                <MenuRow
                    icon="edit"
                    label="考生信息"
                    value={joinDetails(PROVINCES[province].name, TRACK_NAMES[track])}
                    onPress={() => navigate('ProfileEdit')}
                />
                <MenuRow icon="star" label="我的收藏" onPress={() => navigate('Favorites')} />
                <MenuRow
                    icon="checklist"
                    label="志愿表"
                    onPress={() => navigate('EvaluationEditor')}
                />
                <MenuRow
                    icon="clock"
                    label="评估记录"
                    onPress={() => navigate('EvaluationHistory')}
                />
                <MenuRow
                    last
                    icon="compass"
                    label="我的测评报告"
                    onPress={() => navigate('MyReports')}
                />
            </Card>
            <Card flush>
                <MenuRow
                    icon="crown"
                    label={vipSource === 'own' ? '续费 VIP' : '开通 VIP'}
                    value="购买或兑换"
                    onPress={() => navigate('Paywall')}
                />
                <MenuRow icon="family" label="家庭共享" onPress={() => navigate('Family')} />
                <MenuRow
                    last
                    icon="gift"
                    label={level === 'referrer' ? '推荐人专区' : '成为推荐人'}
                    onPress={() => navigate('Referrer')}
                />
            </Card>
            <Card flush>
                <MenuRow
                    last
                    icon="shield"
                    label="隐私与注销账号"
                    onPress={() => navigate('Privacy')}
                />
            </Card>
        </Screen>
    );
};
