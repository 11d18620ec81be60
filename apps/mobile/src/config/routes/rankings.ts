export type RankingRoutes = {
    Rankings: {ranking?: string; year?: number; scope?: string; subject?: string} | undefined;
    Disciplines: undefined;
    Discipline: {code: string; round?: number};
};
