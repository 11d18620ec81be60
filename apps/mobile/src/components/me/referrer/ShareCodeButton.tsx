import {useRecordCodeShareMutation} from '../../../api/referrers';
import {IconButton} from '../../shared/IconButton';
import {shareMessage} from '../../shared/share-message';
import {showToast, toastError} from '../../shared/toast';

interface Props {
    code: string;
    message: string;
}

/** Shares a code, and records it unless the sharing was called off. */
export const ShareCodeButton = ({code, message}: Props) => {
    const [recordShare] = useRecordCodeShareMutation();
    const share = async () => {
        const {sent, remark} = await shareMessage(message);
        if (remark) {
            showToast(remark);
        }
        if (sent) {
            await recordShare({code}).unwrap().catch(toastError);
        }
    };
    return <IconButton icon="share" label={`分享 ${code}`} onPress={share} />;
};
