import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';
import { createLineSchema, createTextSchema } from '../text';
import {
  getValueKey,
  isFieldPublished,
  listActiveFields,
  MAX_FIELD_TEXT_LENGTH,
  profileFieldIdSchema,
  type ProfileField,
} from './profileField';

export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 30;

/** Field id → its tags, or a list of its one text or option id. */
export const fieldValuesSchema = z.record(z.string(), z.array(z.string()));

/** The source of a member's values, including admin-only and retired ones. */
export const profileValuesSchema = z.object({
  id: z.string(),
  values: fieldValuesSchema,
  /** Assigned at the member's first value, and the same for every field. */
  shardIndex: z.number(),
  /** A copy of the member's flag, so that a shard is rebuilt from this collection alone. */
  isUnlisted: z.boolean(),
});

export type FieldValues = z.infer<typeof fieldValuesSchema>;
export type ProfileValues = z.infer<typeof profileValuesSchema>;

/** Only the changed fields. An empty list clears one. `getFieldValueSchema` has the exact limits. */
export const fieldValueChangesSchema = z.record(
  z.string().refine((fieldId) => profileFieldIdSchema.safeParse(fieldId).success),
  z.array(createTextSchema()).max(MAX_TAG_COUNT, 'too_many_tags'),
);

function createValueListSchema(maxLength: number): z.ZodArray<z.ZodType<string, string>> {
  return z
    .array(createLineSchema(maxLength))
    .overwrite((values) => uniqBy(values.filter(Boolean), getValueKey));
}

/** Validates one member's values of `field`, and drops the blank and the repeated ones. */
export function getFieldValueSchema(field: ProfileField): z.ZodType<string[], string[]> {
  if (field.type === 'tags') {
    return createValueListSchema(MAX_TAG_LENGTH).max(MAX_TAG_COUNT, 'too_many_tags');
  }
  const singleValueSchema = createValueListSchema(MAX_FIELD_TEXT_LENGTH).max(1, 'invalid_input');
  if (field.type === 'text') return singleValueSchema;
  return singleValueSchema.refine(
    (values) => getValueLabels(field, values).length === values.length,
    'profile_field_changed',
  );
}

/** Returns `values` as members read them. A removed option has no label. */
export function getValueLabels(field: ProfileField, values: string[] = []): string[] {
  if (field.type !== 'choice') return values;
  return field.options.filter(({ id }) => values.includes(id)).map(({ label }) => label);
}

export interface FilledField {
  field: ProfileField;
  labels: string[];
}

/** Returns the active `fields` that have a value, in their order. */
export function listFilledFields(fields: ProfileField[], values: FieldValues): FilledField[] {
  return listActiveFields(fields)
    .map((field) => ({ field, labels: getValueLabels(field, values[field.id]) }))
    .filter(({ labels }) => labels.length > 0);
}

export interface CommonValue {
  field: ProfileField;
  /** As the other member spells it. */
  value: string;
}

/** Returns the values of published `fields` that two members share, in the order of the fields. */
export function findCommonValues(
  fields: ProfileField[],
  ownValues: FieldValues,
  otherValues: FieldValues,
): CommonValue[] {
  return fields.filter(isFieldPublished).flatMap((field) => {
    const ownKeys = getValueLabels(field, ownValues[field.id]).map(getValueKey);
    return getValueLabels(field, otherValues[field.id])
      .filter((value) => ownKeys.includes(getValueKey(value)))
      .map((value) => ({ field, value }));
  });
}

/** Returns the value of `fieldId` for a summary, in which a private field must not appear. */
export function getPublishedLabel(
  filledFields: FilledField[],
  fieldId: string,
): string | undefined {
  return filledFields.find(({ field }) => field.id === fieldId && isFieldPublished(field))
    ?.labels[0];
}
