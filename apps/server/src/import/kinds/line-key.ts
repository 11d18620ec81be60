import {hash} from 'node:crypto';

import {readAdmissionType} from '@college-advisor/core/names/admission-type';
import {batchOf, readBatch} from '@college-advisor/core/names/batch';
import {levelReader} from '@college-advisor/core/names/line-level';
import {memoise} from '@college-advisor/core/names/memoise';
import {readProgramName} from '@college-advisor/core/names/program';
import type {Database} from '../../repositories/database';
import type {DataRow} from '../../repositories/imports/data-tables';
import {storedRows} from '../../repositories/imports/lookups';
import {squeezed} from '../cells/text';
import type {Directory} from '../institutions/directory';

const digest = memoise(text => hash('sha1', text, 'base64url').slice(0, 10));

/** `1A` for 本科一批A段. A plain 本科批 has none, so it stands for every part. */
const batchPartOf = memoise(name => {
    const stage = {first: '1', second: '2', none: ''}[readBatch(name).stage ?? 'none'];
    return stage + (/[A-C]\d?(?![A-Za-z]|类考生)/u.exec(squeezed(name))?.[0] ?? '');
});

/**
 * Gives a line the key that another source's copy of it would get: the batch that it is predicted
 * in, its program (or else its group) and its admission type, however each is spelled.
 */
export const lineKeyMaker = async (db: Database, directory: Directory) => {
    const programs = await storedRows(db, 'programs');
    const institutions = directory.all().map(({id, level = null}) => ({id, level}));
    const levelOf = levelReader({programs, institutions});
    return (line: DataRow<'admissionLines'>) => {
        const program = line.programName ? readProgramName(line.programName) : null;
        const batch = batchOf(readBatch(line.batchName), levelOf(line)) ?? squeezed(line.batchName);
        const unit = program?.key ?? `#${line.groupCode?.replace(/^0+/u, '') ?? ''}`;
        line.lineKey = digest(`${batch}|${unit}|${readAdmissionType(line).label ?? ''}`);
        line.batchPart = batchPartOf(line.batchName);
        return line;
    };
};
