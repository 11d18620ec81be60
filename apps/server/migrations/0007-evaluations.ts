import type {Schema} from './columns';

export const up = async (_db: Schema): Promise<void> => {};
