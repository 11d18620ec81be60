import {PROVINCE_CODES} from '@college-advisor/contract/provinces';
import {readBatch} from '@college-advisor/core/names/batch';
import {readProgramName} from '@college-advisor/core/names/program';
import type {Database} from '../repositories/database';
import {allOf, isOneOf, not, type Condition} from '../repositories/imports/conditions';
import {
    listOfferedLines,
    listOfferings,
    type OfferedLine,
    type OfferingChanges,
} from '../repositories/imports/offerings';
import {distinctValues} from '../repositories/imports/replacement';
import type {OfferingTable} from '../repositories/tables/figures';

const offeringOf = ({institutionId, programName, batchName, year}: OfferedLine): OfferingTable => {
    const {level} = readBatch(batchName);
    const batch = level === 'bachelor' || level === 'junior' ? level : 'unknown';
    return {institutionId, programName: readProgramName(programName).base, batch, lastYear: year};
};

const keyOf = ({institutionId, programName, batch}: OfferingTable) =>
    `${institutionId}|${batch}|${programName}`;

const latestOf = (offerings: readonly OfferingTable[]): Map<string, OfferingTable> => {
    const latest = new Map<string, OfferingTable>();
    for (const offering of offerings) {
        const key = keyOf(offering);
        if (offering.lastYear > (latest.get(key)?.lastYear ?? 0)) {
            latest.set(key, offering);
        }
    }
    return latest;
};

/** What `offerings` must gain and lose when some lines come and the stored lines `going` go. */
export const offeringChanges = async (
    db: Database,
    coming: readonly OfferedLine[],
    going: Condition,
): Promise<OfferingChanges> => {
    const affected = new Set(await distinctValues(db, 'admissionLines', 'institutionId', going));
    // Naming every province lets the index on province and institution serve.
    const ofAffected = allOf(
        isOneOf('province', PROVINCE_CODES),
        isOneOf('institutionId', [...affected]),
    );
    const staying = await listOfferedLines(db, 'admissionLines', allOf(ofAffected, not(going)));
    const touched = new Set([...affected, ...coming.map(line => line.institutionId)]);
    const stored = await listOfferings(db, isOneOf('institutionId', [...touched]));
    const before = latestOf(stored);
    const after = latestOf([
        ...stored.filter(({institutionId}) => !affected.has(institutionId)),
        ...[...staying, ...coming].map(offeringOf),
    ]);
    const missingFrom = (others: typeof before, offerings: typeof before) =>
        [...offerings]
            .filter(([key, {lastYear}]) => others.get(key)?.lastYear !== lastYear)
            .map(([, row]) => row);
    return {remove: missingFrom(after, before), add: missingFrom(before, after)};
};
