import {Footnote} from '../Footnote';
import {Notice} from '../Notice';

/** Says where a list of who teaches what comes from. */
export const OfferingSource = ({sample}: {sample: boolean}) =>
    sample ? (
        <Notice kind="warning" title="示例数据" message="开设情况是演示用的，不能作为填报依据。" />
    ) : (
        <Footnote>
            根据各省往年录取记录整理，可能不全。今年是否在你的省份招生，请以招生计划为准。
        </Footnote>
    );
