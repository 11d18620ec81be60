import {useTestReportsInfiniteQuery, useTestStatusQuery} from '../../api/assessments';
import {useAccount, useAppNavigation} from '../../app/hooks';
import {Card} from '../shared/Card';
import {Footnote} from '../shared/Footnote';
import {MenuRow} from '../shared/MenuRow';
import {Notice} from '../shared/Notice';
import {QueryState} from '../shared/QueryState';
import {Screen} from '../shared/Screen';
import {TestCard} from './TestCard';
import {DISCLAIMER} from './wording';

export const AssessmentsScreen = () => {
    const navigation = useAppNavigation();
    const {vip} = useAccount();
    const status = useTestStatusQuery();
    const reportCount = useTestReportsInfiniteQuery().data?.pages[0]?.total;

    const menu = (
        <Card flush>
            <MenuRow
                icon="article"
                label="我的报告"
                value={reportCount ? `${reportCount} 份` : undefined}
                onPress={() => navigation.navigate('MyReports')}
            />
            <MenuRow
                icon="share"
                label="查看别人分享的报告"
                onPress={() => navigation.navigate('SharedReport')}
                last
            />
        </Card>
    );

    return (
        <Screen title="测评" summary={menu} onRefresh={status.refetch}>
            {!vip && (
                <Notice message="每项测评可免费做一次，快速版和完整版任选其一。请由考生本人作答。" />
            )}
            <QueryState query={status} keepOnFailure>
                {({items}) => items.map(item => <TestCard key={item.test} status={item} />)}
            </QueryState>
            <Footnote>{DISCLAIMER}</Footnote>
        </Screen>
    );
};
