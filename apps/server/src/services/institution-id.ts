import {createHash} from 'node:crypto';
import {institutionKey} from '@college-advisor/core/names/institution-name';

/** The id that an institution gets when it first appears under this name, on every installation. */
export const institutionIdFor = (name: string): string =>
    createHash('sha256').update(institutionKey(name)).digest('hex').slice(0, 10);
