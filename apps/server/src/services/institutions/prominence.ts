import type {Badge, InstitutionSummary} from '@college-advisor/contract/institution-traits';

const RENOWNED: readonly Badge[] = ['985', '211', 'doubleFirstClass'];

export const byChineseName = new Intl.Collator('zh-CN').compare;

/** The first test that holds is an institution's class. */
const CLASSES: ((summary: InstitutionSummary) => boolean)[] = [
    ...RENOWNED.map(badge => (summary: InstitutionSummary) => summary.badges.includes(badge)),
    ({level, ownership}) => level === 'bachelor' && ownership !== 'private',
    ({level}) => level === 'bachelor',
    ({badges}) => badges.includes('doubleHigh'),
    ({level, ownership}) => level === 'junior' && ownership !== 'private',
    ({level}) => level === 'junior',
    () => true,
];

/** Well-known before obscure. It only orders lists, and is never shown as a ranking. */
export const byProminence =
    (rankOf: (summary: InstitutionSummary) => number | undefined) =>
    (a: InstitutionSummary, b: InstitutionSummary): number =>
        CLASSES.findIndex(holds => holds(a)) - CLASSES.findIndex(holds => holds(b)) ||
        (rankOf(a) ?? Number.MAX_SAFE_INTEGER) - (rankOf(b) ?? Number.MAX_SAFE_INTEGER) ||
        Number(a.parentId !== null) - Number(b.parentId !== null) ||
        byChineseName(a.name, b.name) ||
        byChineseName(a.id, b.id);
