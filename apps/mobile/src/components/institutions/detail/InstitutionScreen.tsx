import {MAX_COMPARED} from '@college-advisor/contract/favorites';
import type {InstitutionDetail} from '@college-advisor/contract/institution-detail';
import type {ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import {useInstitutionQuery} from '../../../api/institutions';
import type {InstitutionTab} from '../../../config/routes/institutions';
import type {ScreenProps} from '../../../config/routes/root';
import {radii, spacing} from '../../../config/theme';
import {Pager} from '../../../platform/Pager';
import {describeInstitution} from '../../../utils/format';
import {Card} from '../../shared/Card';
import {PageState} from '../../shared/catalogue/PageState';
import {Screen} from '../../shared/Screen';
import {BadgeTags} from '../../shared/Tag';
import {Text} from '../../shared/Text';
import {UnderlineTabs} from '../../shared/UnderlineTabs';
import {useMemberships} from '../use-memberships';
import {ActionBar} from './ActionBar';
import {ChanceTab} from './ChanceTab';
import {OverviewTab} from './OverviewTab';
import {PhotosTab} from './PhotosTab';
import {ProgramsTab} from './ProgramsTab';
import {ScoresTab} from './ScoresTab';
import {StrengthTab} from './StrengthTab';
import type {PageProps} from './TabPage';

const TABS: {value: InstitutionTab; label: string; Page: ComponentType<PageProps>}[] = [
    {value: 'overview', label: '概况', Page: OverviewTab},
    {value: 'strength', label: '实力', Page: StrengthTab},
    {value: 'programs', label: '专业', Page: ProgramsTab},
    {value: 'scores', label: '分数', Page: ScoresTab},
    {value: 'photos', label: '照片', Page: PhotosTab},
    {value: 'chance', label: '能否考上', Page: ChanceTab},
];

const Summary = ({institution}: {institution: InstitutionDetail}) => (
    <Card style={styles.summary}>
        <Text bold>{describeInstitution(institution) || '暂未收录这所院校的基本资料'}</Text>
        <BadgeTags badges={institution.badges} max={4} />
    </Card>
);

export const InstitutionScreen = ({route: {params}, navigation}: ScreenProps<'Institution'>) => {
    const query = useInstitutionQuery(params.id);
    const {compared} = useMemberships();
    const loaded = query.currentData;
    const index = Math.max(
        0,
        TABS.findIndex(({value}) => value === params.tab),
    );
    const showTab = (tab?: InstitutionTab) => navigation.setParams({tab});
    const compare = {
        label: `对比 ${compared.length}/${MAX_COMPARED}`,
        onPress: () => navigation.navigate('Compare', undefined, {pop: true}),
    };

    return (
        <Screen
            title={loaded?.name ?? '院校详情'}
            scroll={false}
            action={compared.length > 0 ? compare : undefined}
            summary={loaded && <Summary institution={loaded} />}
            footer={loaded && <ActionBar institution={loaded} canAdd={params.tab !== 'chance'} />}>
            <PageState query={query}>
                {institution => (
                    <View key={institution.id} style={styles.body}>
                        <UnderlineTabs
                            label="院校资料"
                            options={TABS}
                            value={TABS[index]!.value}
                            onChange={showTab}
                        />
                        <Pager
                            count={TABS.length}
                            index={index}
                            onIndexChange={page => showTab(TABS[page]?.value)}
                            renderPage={page => {
                                const {Page} = TABS[page]!;
                                return <Page institution={institution} showTab={showTab} />;
                            }}
                        />
                    </View>
                )}
            </PageState>
        </Screen>
    );
};

const styles = StyleSheet.create({
    summary: {gap: spacing.sm, paddingVertical: spacing.md, borderRadius: radii.menu},
    body: {flex: 1},
});
