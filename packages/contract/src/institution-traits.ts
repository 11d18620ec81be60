import {z} from 'zod';
import {keywordSchema, lineOfText, manyOf} from './inputs';
import {provinceSchema, type ProvinceCode} from './provinces';

export const BADGE_NAMES = {
    '985': '985',
    '211': '211',
    doubleFirstClass: '双一流',
    strongFoundation: '强基计划',
    ministryRun: '教育部直属',
    centralMinistry: '中央部委',
    graduateSchool: '研究生院',
    doubleHigh: '双高计划',
    private: '民办',
    jointVenture: '中外合作',
} as const;
export type Badge = keyof typeof BADGE_NAMES;
/** In the order that they are shown. */
export const BADGES = [...new Set(['985', ...Object.keys(BADGE_NAMES)])] as Badge[];
export const badgeSchema = z.enum(BADGES);

export const OWNERSHIP_NAMES = {public: '公办', private: '民办', jointVenture: '中外合作'} as const;
export type Ownership = keyof typeof OWNERSHIP_NAMES;
const ownershipSchema = z.enum(Object.keys(OWNERSHIP_NAMES) as Ownership[]);

export const INSTITUTION_TYPES = [
    '综合',
    '理工',
    '师范',
    '医药',
    '财经',
    '政法',
    '农林',
    '语言',
    '艺术',
    '体育',
    '民族',
    '军事',
] as const;
const institutionTypeSchema = z.enum(INSTITUTION_TYPES);
export type InstitutionType = z.infer<typeof institutionTypeSchema>;

const levelSchema = z.enum(['bachelor', 'junior']);
export type Level = z.infer<typeof levelSchema>;
export const LEVEL_NAMES: Record<Level, string> = {bachelor: '本科', junior: '专科'};

export const REGION_CODES = [
    'yangtzeDelta',
    'jingJinJi',
    'greaterBay',
    'chengYu',
    'middleYangtze',
    'northeast',
    'northwest',
] as const;
const regionSchema = z.enum(REGION_CODES);
export type Region = z.infer<typeof regionSchema>;

interface RegionExtent {
    name: string;
    provinces: readonly ProvinceCode[];
    /** Set where the region covers only these cities of its provinces. */
    cities?: readonly string[];
}

export const REGIONS: Record<Region, RegionExtent> = {
    yangtzeDelta: {name: '长三角', provinces: ['31', '32', '33', '34']},
    jingJinJi: {name: '京津冀', provinces: ['11', '12', '13']},
    greaterBay: {
        name: '大湾区',
        provinces: ['44'],
        cities: ['广州', '深圳', '珠海', '佛山', '惠州', '东莞', '中山', '江门', '肇庆'],
    },
    chengYu: {name: '成渝', provinces: ['50', '51']},
    middleYangtze: {name: '长江中游', provinces: ['42', '43', '36']},
    northeast: {name: '东北', provinces: ['21', '22', '23']},
    northwest: {name: '西北', provinces: ['61', '62', '63', '64', '65']},
};

/** What every list shows of an institution. Null is unknown. */
export const institutionSummarySchema = z.object({
    id: z.string(),
    name: z.string(),
    province: provinceSchema.nullable(),
    /** Without the trailing 市. */
    city: z.string().nullable(),
    type: institutionTypeSchema.nullable(),
    level: levelSchema.nullable(),
    ownership: ownershipSchema.nullable(),
    badges: z.array(badgeSchema),
    regionTags: z.array(regionSchema),
    /** Set for a campus that admits separately. */
    parentId: z.string().nullable(),
});
export type InstitutionSummary = z.infer<typeof institutionSummarySchema>;

/** Filters shared by every list of institutions. All badges must hold; other lists mean any of. */
export const institutionFiltersSchema = z.object({
    regions: manyOf(regionSchema).optional(),
    provinces: manyOf(provinceSchema).optional(),
    cities: manyOf(lineOfText(30)).optional(),
    types: manyOf(institutionTypeSchema).optional(),
    levels: manyOf(levelSchema).optional(),
    ownerships: manyOf(ownershipSchema).optional(),
    badges: manyOf(badgeSchema).optional(),
    keyword: keywordSchema.optional(),
});
export type InstitutionFilters = z.infer<typeof institutionFiltersSchema>;
