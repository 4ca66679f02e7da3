import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';
import { idSchema } from '../id';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { createLineSchema, createNameSchema } from '../text';

export const MAX_PROFILE_FIELD_COUNT = 12;
/** Includes the retired fields. Keeps the definitions within one document. */
export const MAX_STORED_FIELD_COUNT = 48;
export const MAX_FIELD_LABEL_LENGTH = 30;
export const MAX_FIELD_TEXT_LENGTH = 60;
export const MAX_FIELD_OPTION_COUNT = 60;
export const MIN_FIELD_OPTION_COUNT = 2;

/** The fields that an organization starts with. They keep their ids when they are renamed. */
const defaultFieldIdSchema = z.enum(['jobTitle', 'company', 'city', 'interests']);
export const DEFAULT_FIELD_IDS = defaultFieldIdSchema.enum;
export const profileFieldIdSchema = z.union([defaultFieldIdSchema, idSchema]);

export const profileFieldSchema = z.object({
  id: z.string(),
  label: z.string(),
  type: z.enum(['text', 'choice', 'tags']),
  /** Empty unless `type` is `choice`. Values store the id, so renaming an option rewrites none. */
  options: z.array(z.object({ id: z.string(), label: z.string() })),
  editor: z.enum(['member', 'admins']),
  /** `admins` includes the member whom the value describes. */
  visibility: z.enum(['members', 'admins']),
  isRetired: z.boolean(),
});

/** `fields` is in display order. Without this document, `DEFAULT_PROFILE_FIELDS` apply. */
export const profileFieldsSchema = z.object({ fields: z.array(profileFieldSchema) });

export type ProfileField = z.infer<typeof profileFieldSchema>;

function createDefaultField(id: string, label: string, type: ProfileField['type']): ProfileField {
  return {
    id,
    label,
    type,
    options: [],
    editor: 'member',
    visibility: 'members',
    isRetired: false,
  };
}

export const DEFAULT_PROFILE_FIELDS: ProfileField[] = [
  createDefaultField(DEFAULT_FIELD_IDS.jobTitle, 'Job title', 'text'),
  createDefaultField(DEFAULT_FIELD_IDS.company, 'Company', 'text'),
  createDefaultField(DEFAULT_FIELD_IDS.city, 'City', 'text'),
  createDefaultField(DEFAULT_FIELD_IDS.interests, 'Interests', 'tags'),
];

/** Labels with the same key, such as "London" and "london", are one value. */
export function getValueKey(label: string): string {
  return normalizeSearchText(label).trim();
}

const fieldInputSchema = profileFieldSchema.omit({ id: true, isRetired: true }).extend({
  label: createNameSchema(MAX_FIELD_LABEL_LENGTH),
});
const optionListSchema = z
  .array(z.object({ id: idSchema, label: createLineSchema(MAX_FIELD_TEXT_LENGTH) }))
  .max(MAX_FIELD_OPTION_COUNT)
  .overwrite((options) => options.filter(({ label }) => label !== ''));

/** What an admin enters. Options that were typed before another type was chosen are dropped. */
export const profileFieldFormSchema = fieldInputSchema
  .overwrite((field) => (field.type === 'choice' ? field : { ...field, options: [] }))
  .pipe(fieldInputSchema.extend({ options: optionListSchema }))
  .refine(({ type, options }) => type !== 'choice' || options.length >= MIN_FIELD_OPTION_COUNT, {
    path: ['options'],
    error: 'too_few_options',
  })
  .refine(
    ({ options }) =>
      uniqBy(options, ({ id }) => id).length === options.length &&
      uniqBy(options, ({ label }) => getValueKey(label)).length === options.length,
    { path: ['options'], error: 'duplicate_option' },
  );

export type ProfileFieldForm = z.infer<typeof profileFieldFormSchema>;

/** Returns true if every member may read the values of `field`, which are then in its shards. */
export function isFieldPublished(field: ProfileField): boolean {
  return field.visibility === 'members' && !field.isRetired;
}

export function listActiveFields(fields: ProfileField[]): ProfileField[] {
  return fields.filter(({ isRetired }) => !isRetired);
}
