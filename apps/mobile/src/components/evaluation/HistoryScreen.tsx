import type {EvaluationDigest} from '@college-advisor/contract/evaluation-report';
import {useState} from 'react';
import {useEvaluationHistoryInfiniteQuery} from '../../api/evaluations';
import type {ScreenProps} from '../../config/routes/root';
import {formatDateTime} from '../../utils/format';
import {EmptyState} from '../shared/EmptyState';
import {ListRow} from '../shared/ListRow';
import {PagedList} from '../shared/PagedList';
import {Screen} from '../shared/Screen';
import {Tag, TagRow} from '../shared/Tag';
import {DeleteDialog, RenameDialog} from './ReportDialogs';
import {SwipeRow} from './SwipeRow';
import {describeStanding, overallText, VERDICT_TONES} from './wording';

export const HistoryScreen = ({navigation}: ScreenProps<'EvaluationHistory'>) => {
    const query = useEvaluationHistoryInfiniteQuery();
    const [renaming, setRenaming] = useState<EvaluationDigest | null>(null);
    const [deleting, setDeleting] = useState<EvaluationDigest | null>(null);

    const renderRow = (report: EvaluationDigest) => (
        <SwipeRow
            key={report.id}
            subject={`「${report.title}」`}
            actions={[
                {label: '重命名', icon: 'edit', tone: 'blue', onPress: () => setRenaming(report)},
                {label: '删除', icon: 'trash', tone: 'danger', onPress: () => setDeleting(report)},
            ]}>
            <ListRow
                testID="saved-evaluation"
                title={report.title}
                detail={`${formatDateTime(report.createdAt)}\n${describeStanding(report.student)}`}
                figure={{value: overallText(report.backtestedOverall), caption: '校正后概率'}}
                onPress={() => navigation.navigate('EvaluationReport', {id: report.id})}>
                <TagRow>
                    <Tag label={report.headline} tone={VERDICT_TONES[report.verdict]} />
                    {report.sample && <Tag label="示例数据" tone="amber" />}
                </TagRow>
            </ListRow>
        </SwipeRow>
    );
    const start = {
        label: '去评估',
        onPress: () => navigation.navigate('EvaluationEditor', undefined, {pop: true}),
    };

    return (
        <Screen title="评估记录" scroll={false}>
            <PagedList
                query={query}
                keyOf={({id}) => id}
                renderItem={renderRow}
                empty={
                    <EmptyState
                        icon="checklist"
                        title="还没有评估过"
                        message="每次评估都会自动保存在这里。"
                        action={start}
                    />
                }
            />
            {renaming && <RenameDialog report={renaming} onClose={() => setRenaming(null)} />}
            {deleting && <DeleteDialog report={deleting} onClose={() => setDeleting(null)} />}
        </Screen>
    );
};
