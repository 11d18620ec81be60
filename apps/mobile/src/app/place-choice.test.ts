import {placeChoice} from './place-choice';

const choice = (institution, program, groupCode) => ({
    batch: 'bachelor',
    institutionId: institution,
    institutionName: institution,
    program: program && {code: program, name: program},
    groupCode,
});

const addAll = (province, choices, count = 9) =>
    choices.reduce((draft, next) => ({...draft, ...placeChoice(draft, next)}), {
        province,
        batch: 'bachelor',
        count,
        slots: [],
    });
const outline = ({slots}) =>
    slots.map(slot => [slot.institutionId, ...slot.programs.map(({code}) => code)].join(' '));

test('a group province merges programs into their institution, but not across groups', () => {
    const merged = addAll('41', [choice('甲'), choice('甲', '法学', '101'), choice('甲', '英语')]);
    expect([outline(merged), merged.message]).toEqual([['甲 法学 英语'], '已加入第 1 志愿（甲）']);
    const apart = addAll('41', [choice('甲', '法学', '101'), choice('甲', '英语', '102')]);
    expect(outline(apart)).toEqual(['甲 法学', '甲 英语']);
});

test('a program province gives each program a slot with no 调剂 switch', () => {
    const draft = addAll('37', [choice('甲'), choice('甲', '法学'), choice('甲', '英语')]);
    expect(outline(draft)).toEqual(['甲 法学', '甲 英语']);
    expect(draft.slots.map(slot => slot.acceptsReassignment)).toEqual([null, null]);
});

test.each([
    [[choice('甲', '法学'), choice('乙'), choice('甲')], '已经在志愿表里了，是第 1 志愿'],
    [[choice('甲'), choice('乙'), choice('丙')], '志愿表已满 2 个，请先删除一个，或增加志愿个数'],
    [[...'1234567'].map(code => choice('甲', code)), '第 1 志愿（甲）已有 6 个专业，请先去掉一个'],
])('says why a choice was not added, and changes nothing', (choices, message) => {
    const draft = addAll('41', choices, 2);
    expect(draft.message).toBe(message);
    expect(draft.slots).toEqual(addAll('41', choices.slice(0, -1), 2).slots);
});
