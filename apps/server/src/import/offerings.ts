import {PROVINCE_CODES} from '@college-advisor/contract/provinces';
import {readBatch} from '@college-advisor/core/names/batch';
import {readProgramName} from '@college-advisor/core/names/program';
import type {Database} from '../repositories/database';
import {allOf, isOneOf, not, type Condition} from '../repositories/imports/conditions';
import {
    dropKnownOfferings,
    OFFERING_KEY,
    pageOfferedLines,
    type OfferedLine,
    type OfferingChanges,
} from '../repositories/imports/offerings';
import {distinctValues} from '../repositories/imports/replacement';
import type {Stage} from '../repositories/imports/stage';
import type {OfferingTable} from '../repositories/tables/figures';

const offeringOf = ({institutionId, programName, batchName, year}: OfferedLine): OfferingTable => {
    const {level} = readBatch(batchName);
    const batch = level === 'bachelor' || level === 'junior' ? level : 'unknown';
    return {institutionId, programName: readProgramName(programName).base, batch, lastYear: year};
};

/** A change to the admission lines: those that come from another table, and stored ones that go. */
export interface LineChange {
    source: string;
    coming: Condition;
    going: Condition;
}

export const stageOfferings = async (
    db: Database,
    stage: Stage<'offerings'>,
    {source, coming, going}: LineChange,
): Promise<OfferingChanges> => {
    const rebuilt = await distinctValues(db, 'admissionLines', 'institutionId', going);
    // Naming every province lets the index on province and institution serve.
    const staying = allOf(
        isOneOf('province', PROVINCE_CODES),
        isOneOf('institutionId', rebuilt),
        not(going),
    );
    for (const [table, where] of [
        [source, coming],
        ['admissionLines', staying],
    ] as const) {
        for await (const lines of pageOfferedLines(db, table, where)) {
            await stage.add(lines.map(offeringOf));
        }
    }
    await dropKnownOfferings(db, {stage, rebuilt});
    if (rebuilt.length > 0) {
        await stage.index(OFFERING_KEY);
    }
    return {stage, rebuilt};
};
