import type {Account} from '@college-advisor/contract/account';
import {formatDate} from '../../utils/format';

/** 8820 reads ¥88.2, and 3000 reads ¥30. */
export const formatPrice = (fen: number): string => `¥${fen / 100}`;

export const describeVip = ({vip, vipExpiresAt, vipSource}: Account): string => {
    if (!vipExpiresAt) {
        return '尚未开通 VIP';
    }
    const date = formatDate(vipExpiresAt);
    if (!vip) {
        return `VIP 已于 ${date}到期`;
    }
    return `${vipSource === 'family' ? '家人共享的 ' : ''}VIP 有效期至 ${date}`;
};
