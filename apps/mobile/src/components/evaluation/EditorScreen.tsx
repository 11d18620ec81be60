import {PROVINCES} from '@college-advisor/contract/provinces';
import {useAccount, useAppSelector} from '../../app/hooks';
import {selectListDrafts} from '../../app/slices/listDraft';
import type {ScreenProps} from '../../config/routes/root';
import {Button} from '../shared/Button';
import {ButtonRow} from '../shared/ButtonRow';
import {Notice} from '../shared/Notice';
import {Screen} from '../shared/Screen';
import {Text} from '../shared/Text';
import {DraftList} from './DraftList';
import {DraftSettings} from './DraftSettings';
import {ListFailure} from './ListFailure';
import {useListEditor} from './use-list-editor';

export const EditorScreen = ({route, navigation}: ScreenProps<'EvaluationEditor'>) => {
    const {lastBatch, drafts} = useAppSelector(selectListDrafts);
    const editor = useListEditor(route.params?.batch ?? lastBatch);
    const {draft} = editor;
    const lock = useAccount().vip ? undefined : 'lock';
    const elsewhere = drafts
        .filter(
            ({province, batch, slots}) =>
                province !== draft.province && batch === draft.batch && slots.length > 0,
        )
        .map(({province}) => PROVINCES[province].name)
        .join('、');

    const footer = (
        <>
            <ListFailure error={editor.error} />
            {lock && (
                <Text variant="caption" color="secondary" align="center">
                    填志愿表免费；帮我填和评估需要 VIP
                </Text>
            )}
            <ButtonRow>
                {draft.slots.length < draft.count && (
                    <Button
                        variant="secondary"
                        label="帮我填"
                        icon={lock}
                        loading={editor.proposing}
                        onPress={editor.propose}
                    />
                )}
                <Button
                    label="开始评估"
                    icon={lock}
                    disabled={draft.slots.length === 0}
                    loading={editor.evaluating}
                    onPress={editor.evaluate}
                />
            </ButtonRow>
        </>
    );

    return (
        <Screen
            title="志愿表"
            action={{label: '评估记录', onPress: () => navigation.navigate('EvaluationHistory')}}
            summary={
                <DraftSettings
                    draft={draft}
                    onBatch={batch => navigation.setParams({batch})}
                    onCount={count => editor.save(() => ({count}))}
                />
            }
            footer={footer}>
            {elsewhere !== '' && draft.slots.length === 0 && (
                <Notice
                    message={`之前的志愿表是按${elsewhere}填的。各省的专业和规则不同，这里另起一张；把省份改回去就能继续原来的。`}
                />
            )}
            <DraftList editor={editor} />
            <Text variant="caption" color="secondary" align="center">
                {draft.slots.length === 0
                    ? '也可以在智能填报的结果里点 ＋ 加入，或点「帮我填」先排一份有冲、有稳、有保的。'
                    : '投档按顺序进行，最想去的放前面。点一行可修改，左滑可删除；草稿会自动保存。'}
            </Text>
        </Screen>
    );
};
