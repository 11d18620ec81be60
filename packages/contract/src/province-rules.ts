export type ExamScheme = '3+3' | '3+1+2';

/** What one choice on the form names: a program group, one program, or a whole institution. */
export type FilingUnit = 'group' | 'program' | 'institution';

type Rules = readonly [
    name: string,
    scheme: ExamScheme,
    firstNewExamYear: number,
    batchesMergedYear: number | null,
    fullMark: number,
    bachelor: readonly [unit: FilingUnit, choices: number, programsPerChoice: number],
    junior: readonly [unit: FilingUnit, choices: number],
];

/**
 * Keyed by the first two digits of GB/T 2260. These are the latest published rules (2026 or
 * earlier); check them against each province's notice every spring.
 */
export const PROVINCE_RULES = {
    '11': ['北京', '3+3', 2020, 2019, 750, ['group', 30, 6], ['program', 20]],
    '12': ['天津', '3+3', 2020, 2018, 750, ['group', 50, 6], ['institution', 20]],
    '13': ['河北', '3+1+2', 2021, 2021, 750, ['program', 96, 1], ['program', 96]],
    '14': ['山西', '3+1+2', 2025, 2025, 750, ['group', 45, 6], ['group', 45]],
    '15': ['内蒙古', '3+1+2', 2025, 2025, 750, ['group', 45, 12], ['group', 45]],
    '21': ['辽宁', '3+1+2', 2021, 2018, 750, ['program', 112, 1], ['program', 60]],
    '22': ['吉林', '3+1+2', 2024, 2024, 750, ['group', 50, 6], ['group', 40]],
    '23': ['黑龙江', '3+1+2', 2024, 2024, 750, ['group', 40, 6], ['group', 40]],
    '31': ['上海', '3+3', 2017, 2016, 660, ['group', 24, 4], ['institution', 8]],
    '32': ['江苏', '3+1+2', 2021, 2021, 750, ['group', 40, 6], ['group', 40]],
    '33': ['浙江', '3+3', 2017, 2017, 750, ['program', 80, 1], ['program', 80]],
    '34': ['安徽', '3+1+2', 2024, 2024, 750, ['group', 45, 6], ['group', 45]],
    '35': ['福建', '3+1+2', 2021, 2021, 750, ['group', 50, 6], ['program', 40]],
    '36': ['江西', '3+1+2', 2024, 2024, 750, ['group', 45, 6], ['group', 45]],
    '37': ['山东', '3+3', 2020, 2017, 750, ['program', 96, 1], ['program', 96]],
    '41': ['河南', '3+1+2', 2025, 2025, 750, ['group', 48, 6], ['group', 48]],
    '42': ['湖北', '3+1+2', 2021, 2021, 750, ['group', 45, 6], ['group', 20]],
    '43': ['湖南', '3+1+2', 2021, 2021, 750, ['group', 45, 6], ['group', 30]],
    '44': ['广东', '3+1+2', 2021, 2018, 750, ['group', 45, 6], ['group', 45]],
    '45': ['广西', '3+1+2', 2024, 2024, 750, ['group', 40, 20], ['group', 40]],
    '46': ['海南', '3+3', 2020, 2017, 900, ['group', 30, 6], ['group', 10]],
    '50': ['重庆', '3+1+2', 2021, 2021, 750, ['program', 96, 1], ['program', 96]],
    '51': ['四川', '3+1+2', 2025, 2025, 750, ['group', 45, 6], ['group', 45]],
    '52': ['贵州', '3+1+2', 2024, 2024, 750, ['program', 96, 1], ['program', 96]],
    '53': ['云南', '3+1+2', 2025, 2025, 750, ['group', 40, 10], ['group', 20]],
    '54': ['西藏', '3+1+2', 2027, null, 750, ['institution', 10, 4], ['institution', 10]],
    '61': ['陕西', '3+1+2', 2025, 2025, 750, ['group', 45, 6], ['group', 45]],
    '62': ['甘肃', '3+1+2', 2024, 2024, 750, ['group', 45, 6], ['group', 45]],
    '63': ['青海', '3+1+2', 2025, 2025, 750, ['program', 96, 1], ['program', 96]],
    '64': ['宁夏', '3+1+2', 2025, 2025, 750, ['group', 45, 6], ['group', 45]],
    '65': ['新疆', '3+1+2', 2027, null, 750, ['institution', 18, 6], ['institution', 18]],
} as const satisfies Record<string, Rules>;
