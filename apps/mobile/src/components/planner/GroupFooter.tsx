import type {ResultView} from '@college-advisor/contract/prediction';
import {useAccount, useAppNavigation} from '../../app/hooks';
import {useVipAction} from '../../app/use-vip-action';
import {Button} from '../shared/Button';
import {countText, GROUP_NAMES, type Group} from './groups';

/** Leads to the rows of a tier that are not on screen. A folded tier opens for anyone. */
export const GroupFooter = ({group, total, items, view}: Group & {view: ResultView}) => {
    const {vip} = useAccount();
    const navigation = useAppNavigation();
    const asVip = useVipAction();
    const open = () => navigation.navigate('Tier', {group});
    const locked = !vip && items.length > 0;
    const label = locked
        ? `还有 ${countText(total - items.length, view)}，开通 VIP 查看`
        : items.length > 0
          ? `查看全部 ${countText(total, view)}`
          : '展开查看';
    return (
        <Button
            variant="text"
            compact
            icon={locked ? 'lock' : undefined}
            label={label}
            accessibilityLabel={`${GROUP_NAMES[group]}：${label}`}
            onPress={locked ? () => asVip('查看完整推荐', open) : open}
        />
    );
};
