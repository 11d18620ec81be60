import type {Batch, Track} from '@college-advisor/contract/enums';
import type {ResultGroup} from '@college-advisor/contract/prediction';

export type PlannerRoutes = {
    Tier: {group: ResultGroup};
    Analysis: {institutionId: string; batch?: Batch; programCode?: string; lineKey?: string};
    BatchLines: undefined;
    ScoreRanks: {year: number; track: Track};
};
