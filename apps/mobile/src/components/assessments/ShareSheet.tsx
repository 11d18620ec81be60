import {TEST_NAMES, type TestReport} from '@college-advisor/contract/assessment';
import {useState} from 'react';
import {useSetTestSharingMutation} from '../../api/assessments';
import {formatCode} from '../../utils/format-code';
import {Button} from '../shared/Button';
import {ErrorNotice, Notice} from '../shared/Notice';
import {shareMessage} from '../shared/share-message';
import {Sheet} from '../shared/Sheet';
import {Text} from '../shared/Text';

interface Props {
    report: TestReport;
    visible: boolean;
    onClose: () => void;
}

export const ShareSheet = ({report: {id, test, shareCode}, visible, onClose}: Props) => {
    const [setSharing, {isLoading, error}] = useSetTestSharingMutation();
    const code = shareCode && formatCode(shareCode);

    // Shown in the sheet, because on a phone a toast would appear behind it.
    const [remark, setRemark] = useState<string | null>(null);
    const send = async () => {
        const outcome = await shareMessage(
            `我的${TEST_NAMES[test]}报告，分享码：${code}。在“测评”页点“查看别人分享的报告”，输入即可查看。`,
        );
        setRemark(outcome.remark);
    };

    return (
        <Sheet title="分享报告" visible={visible} onClose={onClose}>
            <Text>
                拿到分享码的人只能看到这一份报告，看不到你的姓名、成绩和每道题的答案。你可以随时停止分享。
            </Text>
            {code ? (
                <>
                    <Text selectable variant="title" color="accent" align="center">
                        {code}
                    </Text>
                    <Button icon="share" label="发送分享码" onPress={send} />
                    {remark && <Notice live message={remark} />}
                    <Button
                        variant="text"
                        label="停止分享"
                        loading={isLoading}
                        onPress={() => setSharing({id, shared: false})}
                    />
                </>
            ) : (
                <Button
                    label="生成分享码"
                    loading={isLoading}
                    onPress={() => setSharing({id, shared: true})}
                />
            )}
            <ErrorNotice error={error} />
        </Sheet>
    );
};
