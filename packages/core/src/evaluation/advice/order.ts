import {TIER_NAMES} from '@college-advisor/contract/enums';
import {groupBy} from '@college-advisor/contract/collections';
import {findingFor, type PlacedSlot, type Rule} from './rule';

/** Within a tier, or closer than this, the order is a matter of taste. */
const CLEARLY_EASIER = 0.15;
const BUNCH = {minSlots: 4, minShare: 2 / 3};

const isScored = (slot: PlacedSlot): slot is PlacedSlot & {probability: number} =>
    slot.probability !== null;

export const outOfOrder: Rule = ({slots}) => {
    const scored = slots.filter(isScored);
    const buried = scored.filter((slot, index) =>
        scored
            .slice(0, index)
            .filter(above => above.line?.tier !== slot.line?.tier)
            .some(above => above.probability - slot.probability >= CLEARLY_EASIER),
    );
    const hardestFirst = [...scored].sort((a, b) => a.probability - b.probability);
    // A slot without a figure cannot be ranked, so it keeps its place.
    const reordered = slots.map(
        slot => (isScored(slot) && hardestFirst[scored.indexOf(slot)]) || slot,
    );
    return findingFor(buried, names => ({
        code: 'outOfOrder',
        severity: 'warning',
        title: '难的志愿排在了容易的后面',
        message: `${names}比排在前面的志愿更难。投档按顺序进行，前面的一旦投出，后面的就轮不到；如果更想去，就往前放。`,
        fix: {label: '按从难到易重新排序', slots: reordered.map(({input}) => input)},
    }));
};

export const bunched: Rule = ({slots}) => {
    const scored = slots.filter(isScored);
    const enough = Math.max(BUNCH.minSlots, scored.length * BUNCH.minShare);
    return [...groupBy(scored, slot => slot.line?.tier)].flatMap(([tier, members]) =>
        tier && members.length >= enough
            ? findingFor(members, names => ({
                  code: 'bunched',
                  severity: tier === 'safety' ? 'info' : 'warning',
                  title: '志愿挤在同一档',
                  message: `${names}都在「${TIER_NAMES[tier]}」一档。${
                      tier === 'safety'
                          ? '保底留两三个就够，前面可以换成更想去的院校冲一冲。'
                          : '分数线上涨的年份它们容易一起落空，请拉开冲、稳、保的梯度。'
                  }`,
              }))
            : [],
    );
};
