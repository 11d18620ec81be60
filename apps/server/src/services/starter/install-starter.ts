import type {Context} from '../context';

export const installStarter = async (_context: Context): Promise<void> => {};
