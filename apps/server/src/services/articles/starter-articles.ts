import type {Context} from '../context';

export const installStarterArticles = async (_context: Context): Promise<void> => {};
