import {BATCH_NAMES} from '@college-advisor/contract/enums';
import {FREE_ROWS_PER_TIER} from '@college-advisor/contract/prediction';
import {StyleSheet, View} from 'react-native';
import {usePredictionQuery, useTierRowsInfiniteQuery} from '../../api/prediction';
import type {ScreenProps} from '../../config/routes/root';
import {colors, radii} from '../../config/theme';
import {Warnings} from '../shared/analysis/NoticeList';
import {Notice} from '../shared/Notice';
import {optionsOf} from '../shared/options';
import {PagedList} from '../shared/PagedList';
import {Screen} from '../shared/Screen';
import {UnderlineTabs} from '../shared/UnderlineTabs';
import {GroupHeading} from './GroupHeading';
import {GROUP_NAMES, groupsOf} from './groups';
import {NoResults} from './NoResults';
import {ResultControls} from './ResultControls';
import {ResultRowView, rowKey} from './ResultRowView';
import {usePlanner} from './use-planner';

const NOTHING = {title: '这一档没有志愿', message: '可以看看相邻的档位。'};

/** One whole tier, loaded page by page. */
export const TierScreen = ({route, navigation}: ScreenProps<'Tier'>) => {
    const {group} = route.params;
    const {request} = usePlanner();
    const {data: prediction} = usePredictionQuery(request);
    const rows = useTierRowsInfiniteQuery({...request, tier: group});
    const groups = (prediction ? groupsOf(prediction) : []).filter(
        other => other.total > 0 || other.group === group,
    );
    const shown = groups.find(other => other.group === group);
    const cutShort = prediction?.limited && shown && shown.total > FREE_ROWS_PER_TIER;
    const openPaywall = () => navigation.navigate('Paywall', {reason: '查看完整推荐是 VIP 功能'});

    const header = (
        <>
            {prediction && <Warnings notices={prediction.notices} />}
            <ResultControls prediction={prediction} />
            {shown && (
                <View style={styles.rounded}>
                    <GroupHeading {...shown} view={request.view} />
                </View>
            )}
            {cutShort && (
                <Notice
                    icon="lock"
                    message={`免费用户每档显示前 ${FREE_ROWS_PER_TIER} 条。`}
                    action={{label: '开通 VIP 查看全部', onPress: openPaywall}}
                />
            )}
        </>
    );
    const tabs = (
        <View style={styles.rounded}>
            <UnderlineTabs
                label="档位"
                options={optionsOf(
                    GROUP_NAMES,
                    prediction ? groups.map(other => other.group) : [group],
                )}
                value={group}
                onChange={chosen => navigation.setParams({group: chosen})}
            />
        </View>
    );

    return (
        <Screen title={`${BATCH_NAMES[request.batch]}推荐`} scroll={false} headerContent={tabs}>
            <PagedList
                key={group}
                query={rows}
                header={header}
                keyOf={rowKey}
                renderItem={row => <ResultRowView row={row} batch={request.batch} />}
                empty={<NoResults otherwise={NOTHING} />}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    rounded: {borderRadius: radii.menu, overflow: 'hidden', backgroundColor: colors.card},
});
