import {Notice} from '../Notice';
import {Text} from '../Text';

/** Says where a list of who teaches what comes from. */
export const OfferingSource = ({sample}: {sample: boolean}) =>
    sample ? (
        <Notice kind="warning" title="示例数据" message="开设情况是演示用的，不能作为填报依据。" />
    ) : (
        <Text variant="caption" color="secondary">
            根据各省往年录取记录整理，可能不全。今年是否在你的省份招生，请以招生计划为准。
        </Text>
    );
