import {z} from 'zod';
import {idSchema, listOf} from './inputs';
import {institutionSummarySchema} from './institution-traits';

export const MAX_FAVORITES = 300;
export const MIN_COMPARED = 2;
export const MAX_COMPARED = 3;
export const COMPARISON_FULL = '请先移除一所';

export const favoriteInputSchema = z.object({institutionId: idSchema});

const favoriteSchema = institutionSummarySchema.extend({
    addedAt: z.iso.datetime(),
    /** The comparison list is a part of the favorites. */
    compared: z.boolean(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

/** The whole list, newest first. Every change answers with it too. */
export const favoriteListSchema = listOf(favoriteSchema);
export type FavoriteList = z.infer<typeof favoriteListSchema>;
