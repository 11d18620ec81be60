import {z} from 'zod';

export const TRACKS = ['physics', 'history', 'science', 'arts', 'comprehensive'] as const;
export const trackSchema = z.enum(TRACKS, {error: '请选择科类'});
export type Track = z.infer<typeof trackSchema>;
export const TRACK_NAMES: Record<Track, string> = {
    physics: '物理类',
    history: '历史类',
    science: '理科',
    arts: '文科',
    comprehensive: '综合',
};

export const BATCHES = ['bachelor', 'junior'] as const;
export const batchSchema = z.enum(BATCHES, {error: '请选择批次'});
export type Batch = z.infer<typeof batchSchema>;
export const BATCH_NAMES: Record<Batch, string> = {bachelor: '本科批', junior: '专科批'};

export const STRATEGIES = ['balanced', 'city', 'prestige'] as const;
export const strategySchema = z.enum(STRATEGIES, {error: '请选择排序策略'});
export type Strategy = z.infer<typeof strategySchema>;
export const STRATEGY_NAMES: Record<Strategy, string> = {
    balanced: '综合均衡',
    city: '城市优先',
    prestige: '名校优先',
};

/** From the safest tier to the least likely. */
export const TIERS = [
    'safety',
    'fairlySafe',
    'optional',
    'reach',
    'hopeful',
    'aggressiveReach',
    'unlikely',
] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;
export const TIER_NAMES: Record<Tier, string> = {
    safety: '保底',
    fairlySafe: '较稳',
    optional: '可选',
    reach: '可冲',
    hopeful: '有望',
    aggressiveReach: '搏一搏',
    unlikely: '希望很小',
};

export const SCORE_MODES = ['estimate', 'real'] as const;
export const scoreModeSchema = z.enum(SCORE_MODES, {error: '请选择预估成绩或实际成绩'});
export type ScoreMode = z.infer<typeof scoreModeSchema>;

export const SUBJECTS = [
    'physics',
    'chemistry',
    'biology',
    'politics',
    'history',
    'geography',
    'technology',
] as const;
export const subjectSchema = z.enum(SUBJECTS, {error: '未知的选考科目'});
export type Subject = z.infer<typeof subjectSchema>;
export const SUBJECT_NAMES: Record<Subject, string> = {
    physics: '物理',
    chemistry: '化学',
    biology: '生物',
    politics: '政治',
    history: '历史',
    geography: '地理',
    technology: '技术',
};
