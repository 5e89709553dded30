import { z } from 'zod';
import { INTEREST_KINDS, MOST_INTERESTS } from '../rules/membership';
import { idSchema, lineOfText } from './common';

export const interestFieldsSchema = z.object({
  kind: z.enum(INTEREST_KINDS),
  name: lineOfText(60),
  /** Following it also recommends the products tagged with this sport. */
  sportTag: lineOfText(40).nullable(),
});

export const interestSchema = interestFieldsSchema.extend({ id: z.string(), region: z.string() });
export type Interest = z.infer<typeof interestSchema>;

export const chosenInterestsSchema = z.object({
  interestIds: z
    .array(idSchema)
    .min(1, 'Pick at least 1')
    .max(MOST_INTERESTS, `Pick at most ${MOST_INTERESTS}`),
});

export const followedInterestsSchema = z.object({ interestIds: z.array(z.string()) });
