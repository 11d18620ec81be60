import {useReferrerQuery} from '../../../api/referrers';
import {QueryState} from '../../shared/QueryState';
import {Screen} from '../../shared/Screen';
import {ApplicationForm} from './ApplicationForm';
import {ReferrerZone} from './ReferrerZone';

export const ReferrerScreen = () => {
    const query = useReferrerQuery();
    return query.data?.code ? (
        <ReferrerZone code={query.data.code} />
    ) : (
        <Screen title="成为推荐人" onRefresh={query.refetch}>
            <QueryState query={query} keepOnFailure>
                {({status}) => <ApplicationForm status={status} />}
            </QueryState>
        </Screen>
    );
};
