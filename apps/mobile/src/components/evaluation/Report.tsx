import type {Advice, Evaluation} from '@college-advisor/contract/evaluation-report';
import {PROVINCES} from '@college-advisor/contract/provinces';
import {useState} from 'react';
import {useAppNavigation, useProfile} from '../../app/hooks';
import {Button} from '../shared/Button';
import {ButtonRow} from '../shared/ButtonRow';
import {Card} from '../shared/Card';
import {Dialog} from '../shared/Dialog';
import {MenuRow} from '../shared/MenuRow';
import {Notice, OfflineCopyNotice} from '../shared/Notice';
import {Screen} from '../shared/Screen';
import {shareMessage} from '../shared/share-message';
import {showToast} from '../shared/toast';
import {TopFirst} from '../shared/TopFirst';
import {AdviceCard} from './AdviceCard';
import {BasisCard} from './BasisCard';
import {ChangesCard} from './ChangesCard';
import {ListFailure} from './ListFailure';
import {reportAsText} from './report-text';
import {DeleteDialog, RenameDialog} from './ReportDialogs';
import {SlotResults, SLOTS_IN_VIEW} from './SlotResults';
import {studentChanged} from './student-changed';
import {useReportActions} from './use-report-actions';
import {VerdictCard} from './VerdictCard';
import {warningsOf} from './wording';

const share = async (report: Evaluation) => {
    const {remark} = await shareMessage(reportAsText(report));
    if (remark) {
        showToast(remark);
    }
};

export const Report = ({report}: {report: Evaluation}) => {
    const navigation = useAppNavigation();
    const {province} = report.student;
    const profile = useProfile();
    const sameProvince = profile.province === province;
    const outdated = studentChanged(report, profile);
    const actions = useReportActions(report);
    const [dialog, setDialog] = useState<'rename' | 'delete' | 'replaceDraft' | null>(null);
    const close = () => setDialog(null);

    const [lead, ...pressing] = report.advice.filter(({severity}) => severity !== 'info');
    const renderFix = ({fix}: Advice) =>
        fix &&
        sameProvince && (
            <Button
                compact
                variant={fix === lead?.fix ? 'primary' : 'secondary'}
                label={fix.label}
                loading={actions.busy && actions.lastFix === fix}
                disabled={actions.busy}
                onPress={() => actions.evaluateAgain(fix)}
            />
        );
    const edit = () =>
        actions.wouldReplaceDraft ? setDialog('replaceDraft') : actions.openAsDraft();
    const replaceDraft = () => {
        close();
        actions.openAsDraft();
    };
    const footer = sameProvince ? (
        <>
            {outdated && <Notice kind="warning" message="考生信息改过了，报告还是改之前的" />}
            <ListFailure error={actions.error} />
            <ButtonRow>
                <Button variant="secondary" label="修改志愿" onPress={edit} />
                <Button
                    variant={outdated ? 'primary' : 'secondary'}
                    label="重新评估"
                    loading={actions.busy && !actions.lastFix}
                    disabled={actions.busy}
                    onPress={actions.evaluateAgain}
                />
            </ButtonRow>
        </>
    ) : (
        <Notice
            message={`这份报告按${PROVINCES[province].name}评估，与现在的考生省份不同，只能查看。`}
        />
    );

    return (
        <Screen
            title="评估报告"
            action={{label: '分享', icon: 'share', onPress: () => share(report)}}
            summary={<VerdictCard report={report}>{lead && renderFix(lead)}</VerdictCard>}
            footer={footer}>
            <OfflineCopyNotice data={report} />
            {warningsOf(report).map(({code, message}) => (
                <Notice key={code} kind="warning" message={message} />
            ))}
            <ChangesCard report={report} />
            <AdviceCard title="还要注意" advice={pressing} renderFix={renderFix} />
            <SlotResults report={report} />
            <TopFirst count={report.slots.length < SLOTS_IN_VIEW ? Infinity : 0}>
                <AdviceCard
                    title="其他提示"
                    advice={report.advice.filter(({severity}) => severity === 'info')}
                    renderFix={renderFix}
                />
                <BasisCard report={report} />
                <Card flush>
                    <MenuRow
                        icon="edit"
                        label="重命名"
                        detail={report.title}
                        onPress={() => setDialog('rename')}
                    />
                    <MenuRow
                        last
                        icon="trash"
                        label="删除这份评估"
                        onPress={() => setDialog('delete')}
                    />
                </Card>
            </TopFirst>
            {dialog === 'rename' && <RenameDialog report={report} onClose={close} />}
            {dialog === 'delete' && (
                <DeleteDialog report={report} onClose={close} onDeleted={navigation.goBack} />
            )}
            <Dialog
                visible={dialog === 'replaceDraft'}
                title="替换现在的志愿表？"
                message="你正在填的志愿表和这份报告不一样，继续会用报告里的志愿替换它。"
                confirm={{label: '替换', onPress: replaceDraft}}
                onClose={close}
            />
        </Screen>
    );
};
