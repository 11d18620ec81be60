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
export const sortByProminence = <Entry extends {summary: InstitutionSummary; unverified: boolean}>(
    entries: Entry[],
    rankOf: (summary: InstitutionSummary) => number | undefined,
): Entry[] =>
    entries
        .map(entry => ({
            entry,
            summary: entry.summary,
            standing: CLASSES.findIndex(holds => holds(entry.summary)),
            rank: rankOf(entry.summary) ?? Number.MAX_SAFE_INTEGER,
        }))
        .sort(
            (a, b) =>
                Number(a.entry.unverified) - Number(b.entry.unverified) ||
                a.standing - b.standing ||
                a.rank - b.rank ||
                Number(a.summary.parentId !== null) - Number(b.summary.parentId !== null) ||
                byChineseName(a.summary.name, b.summary.name) ||
                byChineseName(a.summary.id, b.summary.id),
        )
        .map(({entry}) => entry);
