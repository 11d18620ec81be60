import {referrerCodeRequestSchema} from '@college-advisor/contract/vip';
import {useState} from 'react';
import {useCheckReferrerCodeMutation} from '../../../api/vip';
import {Button} from '../../shared/Button';
import {Notice} from '../../shared/Notice';
import {CodeForm} from '../CodeForm';

interface Props {
    code: string | undefined;
    onAccepted: (code: string) => void;
}

export const ReferrerCodeEntry = ({code, onAccepted}: Props) => {
    const [check] = useCheckReferrerCodeMutation();
    const [open, setOpen] = useState(false);
    if (code) {
        return <Notice kind="success" message={`已使用推荐码 ${code}，上面是优惠价`} />;
    }
    return open ? (
        <CodeForm
            name="referrerCode"
            schema={referrerCodeRequestSchema}
            label="推荐码"
            placeholder="不分大小写"
            action="使用推荐码"
            onSubmit={input =>
                check(input)
                    .unwrap()
                    .then(() => onAccepted(input.referrerCode))
            }
        />
    ) : (
        <Button
            variant="text"
            compact
            icon="gift"
            label="有推荐码？可享优惠"
            onPress={() => setOpen(true)}
        />
    );
};
