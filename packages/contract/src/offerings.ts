import {z} from 'zod';
import {idSchema, listOf, manyOf, pagingSchema} from './inputs';
import {institutionRowSchema} from './institution-search';
import {institutionFiltersSchema} from './institution-traits';
import {programSummarySchema} from './programs';

export const MAX_PROGRAMS_AT_ONCE = 3;

export const degreePointSchema = z.enum(['master', 'doctor']);
type DegreePoint = z.infer<typeof degreePointSchema>;
export const DEGREE_POINT_NAMES: Record<DegreePoint, string> = {master: '硕士点', doctor: '博士点'};

/** What is known of one program, or graduate discipline, at one institution. */
const offerSchema = z.object({
    code: z.string(),
    name: z.string(),
    /** Set where it admitted only by the program's category, which need not include the program. */
    viaCategory: z.string().nullable(),
    /** The latest year of admission lines; null where only the operator's list names it. */
    lastYear: z.number().nullable(),
    department: z.string().nullable(),
    points: z.array(degreePointSchema),
});
export type Offer = z.infer<typeof offerSchema>;

export const OFFER_BASIS_NAMES = {program: '按专业招生', category: '按大类招生'} as const;
export type OfferBasis = keyof typeof OFFER_BASIS_NAMES;

export const offeringSearchSchema = z.object({
    ...institutionFiltersSchema.shape,
    ...pagingSchema.shape,
    /** `program` has every program by name; `category` has at least one only by its category. */
    basis: z.enum(['program', 'category']).optional(),
    /** Program or graduate discipline codes. An institution must have all of them. */
    codes: manyOf(idSchema).refine(
        codes => codes.length <= MAX_PROGRAMS_AT_ONCE,
        `最多同时查询 ${MAX_PROGRAMS_AT_ONCE} 个专业`,
    ),
});
export type OfferingSearch = z.infer<typeof offeringSearchSchema>;

const offeringRowSchema = institutionRowSchema.extend({offers: z.array(offerSchema)});
export type OfferingRow = z.infer<typeof offeringRowSchema>;

/** Without a `basis`, institutions with every program by name come first. */
export const offeringListSchema = listOf(offeringRowSchema).extend({
    counts: z.object({program: z.number().int(), category: z.number().int()}),
    sample: z.boolean(),
});
export type OfferingList = z.infer<typeof offeringListSchema>;

/** Everything that one institution is known to teach or admit to. */
export const institutionProgramsSchema = z.object({
    programs: z.array(
        offerSchema.extend(
            programSummarySchema.pick({level: true, discipline: true, category: true}).shape,
        ),
    ),
    degreePoints: z.array(offerSchema),
    /** Published names that are not catalogue programs, such as 计算机类 and 工科试验班. */
    otherAdmissions: z.array(z.object({name: z.string(), lastYear: z.number()})),
    sample: z.boolean(),
});
export type InstitutionPrograms = z.infer<typeof institutionProgramsSchema>;
