import { z } from 'zod';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { profileSchema } from './profile';

export const MEMBER_ERROR_CODES = [
  'invalid_join_year',
  'invalid_profile_photo',
  'terms_not_accepted',
] as const;

export const memberCallables = {
  saveProfile: {
    access: 'onboarding',
    /** `hasAcceptedTerms` must be true in the call that creates the member. */
    input: profileSchema.extend({
      hasAcceptedTerms: z.boolean().default(false),
      baseline: editBaselineSchema,
    }),
    output: z.null(),
  },
} satisfies CallableContracts;
