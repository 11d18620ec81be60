import {sql} from 'kysely';
import {allOf, hasStagedKey, inStagedSlices, not, sameKey, type Condition} from './conditions';
import type {Stage} from './stage';

const STORED = 'admissionLines';

const extendsName = (longer: string, shorter: string): Condition => {
    const [long, short] = [sql.id(longer, 'programName'), sql.id(shorter, 'programName')];
    return sql`substr(${long}, 1, length(${short}) + 1)
        in (${short}, ${short} || '(', ${short} || '（', ${short} || '[')`;
};

/**
 * Stored lines that an otherwise new staged line repeats under another label: the same institution,
 * year and cut-off, and the same program but for a bracketed suffix or the batch.
 */
export const isTwinOfStaged = (stage: Stage): Condition => {
    const same = (column: string) =>
        sql<boolean>`${sql.id('fresh', column)} = ${sql.id(STORED, column)}`;
    const twin = allOf(
        ...['province', 'year', 'track', 'institutionId'].map(same),
        sql`coalesce(${same('minRank')}, ${same('minScore')})`,
        sql`(${extendsName('fresh', STORED)} or ${extendsName(STORED, 'fresh')})`,
        sql`not exists (select 1 from ${sql.id(STORED)} as other
            where ${sameKey(STORED, 'other', 'fresh')})`,
    );
    return allOf(
        inStagedSlices(stage),
        not(hasStagedKey(stage)),
        sql`exists (select 1 from ${sql.id(stage.name)} as fresh where ${twin})`,
    );
};
