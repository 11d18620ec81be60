import {
    useReferrerBatchesInfiniteQuery,
    useReferrerCodesInfiniteQuery,
    useReferrerSharesInfiniteQuery,
    useReferrerUsageInfiniteQuery,
} from '../../../api/referrers';
import {formatDateTime, joinDetails} from '../../../utils/format';
import {EmptyState} from '../../shared/EmptyState';
import {ListRow} from '../../shared/ListRow';
import {PagedList} from '../../shared/PagedList';
import {formatCode} from '../../../utils/format-code';
import {ShareCodeButton} from './ShareCodeButton';

const byPosition = (_item: unknown, index: number) => `${index}`;
const NO_CODES = <EmptyState icon="ticket" title="还没有兑换码" message="点下方的“购买兑换码”。" />;

export const CodeList = () => (
    <PagedList
        query={useReferrerCodesInfiniteQuery()}
        keyOf={({code}) => code}
        empty={NO_CODES}
        renderItem={({code, days, redeemedAt}) => (
            <ListRow
                title={formatCode(code)}
                detail={joinDetails(`${days} 天`, redeemedAt ? '已使用' : '未使用')}
                accessory={
                    !redeemedAt && (
                        <ShareCodeButton
                            code={code}
                            message={`${days} 天 VIP 兑换码：${code}。在“我的 → 开通 VIP”里输入即可。`}
                        />
                    )
                }
            />
        )}
    />
);

export const BatchList = () => (
    <PagedList
        query={useReferrerBatchesInfiniteQuery()}
        keyOf={({id}) => id}
        empty={NO_CODES}
        renderItem={({count, days, createdAt}) => (
            <ListRow title={`${count} 个 ${days} 天兑换码`} detail={formatDateTime(createdAt)} />
        )}
    />
);

export const ShareList = () => (
    <PagedList
        query={useReferrerSharesInfiniteQuery()}
        keyOf={byPosition}
        empty={
            <EmptyState
                icon="share"
                title="还没有分享过"
                message="分享推荐码或兑换码后，会记在这里。"
            />
        }
        renderItem={({code, sharedAt}) => (
            <ListRow title={formatCode(code)} detail={`${formatDateTime(sharedAt)} 分享`} />
        )}
    />
);

export const UsageList = () => (
    <PagedList
        query={useReferrerUsageInfiniteQuery()}
        keyOf={byPosition}
        empty={
            <EmptyState
                icon="clock"
                title="还没有人使用"
                message="有人用了你的推荐码或兑换码后，会记在这里。"
            />
        }
        renderItem={({code, usedAt}) => (
            <ListRow
                title={code ? `${formatCode(code)} 已兑换` : '有人用推荐码购买了 VIP'}
                detail={formatDateTime(usedAt)}
            />
        )}
    />
);
