import { z } from 'zod';
import { storedRosterFieldsSchema } from '../admin/rosterEntry';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { contactsFormSchema } from '../profiles/contactDetails';
import { profileFieldSchema } from '../profiles/profileField';
import { fieldValueChangesSchema, fieldValuesSchema } from '../profiles/profileValues';
import { profileSchema } from './profile';

export const MEMBER_ERROR_CODES = [
  'invalid_join_year',
  'invalid_profile_photo',
  'terms_not_accepted',
] as const;

/** The imported values with their fields, and the groups that profile setup joins. */
const profilePrefillSchema = z.object({
  fields: z.array(profileFieldSchema),
  values: fieldValuesSchema,
  groupNames: z.array(z.string()),
});

export type ProfilePrefill = z.infer<typeof profilePrefillSchema>;

export const memberCallables = {
  /** What the roster contributes to the caller's profile. */
  getProfileDefaults: {
    access: 'onboarding',
    input: z.object({}),
    output: storedRosterFieldsSchema
      .pick({ name: true, memberSince: true })
      .extend({ prefill: profilePrefillSchema.optional() }),
  },
  saveProfile: {
    access: 'onboarding',
    /** `hasAcceptedTerms` must be true in the call that creates the member. */
    input: profileSchema.extend({
      hasAcceptedTerms: z.boolean().default(false),
      baseline: editBaselineSchema,
      valueChanges: fieldValueChangesSchema.default({}),
      contactChanges: contactsFormSchema.partial().default({}),
    }),
    output: z.null(),
  },
} satisfies CallableContracts;
