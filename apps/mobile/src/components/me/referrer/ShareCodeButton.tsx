import {useRecordCodeShareMutation} from '../../../api/referrers';
import {shareText} from '../../../platform/share';
import {IconButton} from '../../shared/IconButton';
import {showToast, toastError} from '../../shared/toast';

interface Props {
    code: string;
    message: string;
}

/** Shares a code, and records it unless the sharing was called off. */
export const ShareCodeButton = ({code, message}: Props) => {
    const [recordShare] = useRecordCodeShareMutation();
    const share = async () => {
        const outcome = await shareText(message);
        if (outcome === 'failed') {
            showToast('没能分享，请重试');
        } else if (outcome !== 'cancelled') {
            showToast(outcome === 'copied' ? '已复制，可以粘贴给对方' : '已分享');
            await recordShare({code}).unwrap().catch(toastError);
        }
    };
    return <IconButton icon="share" label={`分享 ${code}`} onPress={share} />;
};
