import {shareText} from '../../platform/share';

const REMARKS = {
    shared: null,
    cancelled: null,
    copied: '已复制，可以粘贴给对方',
    failed: '没能分享，请重试',
};

/** Shares a text. `remark` is what the system's own share sheet has not already told the user. */
export const shareMessage = async (message: string) => {
    const outcome = await shareText(message);
    return {sent: outcome === 'shared' || outcome === 'copied', remark: REMARKS[outcome]};
};
