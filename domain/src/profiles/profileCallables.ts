import { z } from 'zod';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { idSchema } from '../id';
import {
  MAX_PROFILE_FIELD_COUNT,
  profileFieldFormSchema,
  profileFieldIdSchema,
} from './profileField';
import { fieldValueChangesSchema, fieldValuesSchema } from './profileValues';

/** Each member costs a read. */
export const MAX_SHARED_GROUP_LOOKUP_COUNT = 16;

export const PROFILE_ERROR_CODES = [
  'too_many_fields',
  'too_many_retired_fields',
  'duplicate_field_label',
  'too_few_options',
  'duplicate_option',
  'too_many_tags',
  'profile_field_changed',
  'invalid_phone',
  'invalid_website',
] as const;

export const profileCallables = {
  /** Creates the field if `fieldId` is new. The type of an existing field cannot change. */
  saveProfileField: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({
      fieldId: profileFieldIdSchema,
      field: profileFieldFormSchema,
      baseline: editBaselineSchema,
    }),
    output: z.null(),
  },
  setProfileFieldRetired: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({ fieldId: profileFieldIdSchema, isRetired: z.boolean() }),
    output: z.null(),
  },
  /** A field that `fieldIds` omits goes last. */
  orderProfileFields: {
    access: 'organizationAdmin',
    input: z.object({ fieldIds: z.array(profileFieldIdSchema).max(MAX_PROFILE_FIELD_COUNT) }),
    output: z.null(),
  },
  /** Saves fields that only admins edit. A member saves the others with `saveProfile`. */
  saveMemberValues: {
    access: 'organizationAdmin',
    input: z.object({ memberId: idSchema, valueChanges: fieldValueChangesSchema }),
    output: z.null(),
  },
  setUnlisted: {
    access: 'active',
    input: z.object({ isUnlisted: z.boolean() }),
    output: z.null(),
  },
  /** The values and groups of `memberId` that the caller may see. */
  getMemberDetails: {
    access: 'active',
    input: z.object({ memberId: idSchema }),
    output: z.object({ values: fieldValuesSchema, groupIds: z.array(z.string()) }),
  },
  /** By member id, the number of groups that the member shares with the caller. */
  countSharedGroups: {
    access: 'active',
    input: z.object({ memberIds: z.array(idSchema).max(MAX_SHARED_GROUP_LOOKUP_COUNT) }),
    output: z.record(z.string(), z.number()),
  },
} satisfies CallableContracts;
