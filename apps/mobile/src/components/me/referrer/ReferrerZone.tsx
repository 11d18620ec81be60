import {useState} from 'react';
import {Button} from '../../shared/Button';
import {Card} from '../../shared/Card';
import {ListRow} from '../../shared/ListRow';
import {optionsOf} from '../../shared/options';
import {Screen} from '../../shared/Screen';
import {Sheet} from '../../shared/Sheet';
import {showToast} from '../../shared/toast';
import {UnderlineTabs} from '../../shared/UnderlineTabs';
import {Checkout} from '../Checkout';
import {formatCode} from '../../../utils/format-code';
import {ShareCodeButton} from './ShareCodeButton';
import {BatchList, CodeList, ShareList, UsageList} from './ZoneLists';

const LISTS = {codes: CodeList, batches: BatchList, shares: ShareList, usage: UsageList};
const TABS = optionsOf({codes: '兑换码', batches: '批次', shares: '分享记录', usage: '使用记录'});

export const ReferrerZone = ({code}: {code: string}) => {
    const [tab, setTab] = useState<keyof typeof LISTS>('codes');
    const [buying, setBuying] = useState(false);
    const List = LISTS[tab];

    const onDelivered = () => {
        setBuying(false);
        setTab('codes');
        showToast('兑换码已到账');
    };

    const summary = (
        <Card flush>
            <ListRow
                title={`推荐码 ${formatCode(code)}`}
                detail="别人购买 VIP 时填写，可享优惠"
                accessory={
                    <ShareCodeButton
                        code={code}
                        message={`购买 VIP 时填写推荐码 ${code}，可享优惠。`}
                    />
                }
            />
            <UnderlineTabs label="记录" options={TABS} value={tab} onChange={setTab} />
        </Card>
    );

    return (
        <Screen
            title="推荐人专区"
            scroll={false}
            summary={summary}
            footer={<Button label="购买兑换码" onPress={() => setBuying(true)} />}>
            <List />
            <Sheet visible={buying} title="购买一批兑换码" onClose={() => setBuying(false)}>
                <Checkout
                    kind="codes"
                    onDelivered={onDelivered}
                    unavailable="应用商店支付尚未开通，请联系审核你的运营人员发放兑换码"
                />
            </Sheet>
        </Screen>
    );
};
