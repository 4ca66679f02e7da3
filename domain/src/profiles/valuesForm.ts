import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import type { Badge } from '../members/member';
import { DEFAULT_FIELD_IDS, listActiveFields, type ProfileField } from './profileField';
import { getFieldValueSchema, getValueLabels, type FieldValues } from './profileValues';

const PERSONAL_FIELD_IDS: string[] = [DEFAULT_FIELD_IDS.jobTitle, DEFAULT_FIELD_IDS.company];

/** A company account is not asked for a job title or an employer, but can still remove one. */
export function listEditableFields(
  fields: ProfileField[],
  editor: ProfileField['editor'],
  { badges, values }: { badges: readonly Badge[]; values: FieldValues },
): ProfileField[] {
  const isApplicable = ({ id }: ProfileField): boolean =>
    !badges.includes('company') || !PERSONAL_FIELD_IDS.includes(id) || id in values;
  return listActiveFields(fields).filter((field) => field.editor === editor && isApplicable(field));
}

/** In a form, the last element of each list is the input's content: for tags, the one being typed. */
export function toFormValues(fields: ProfileField[], values: FieldValues): FieldValues {
  return Object.fromEntries(
    fields.map((field) => {
      const stored = values[field.id] ?? [];
      if (field.type === 'tags') return [field.id, [...stored, '']];
      return [field.id, getValueLabels(field, stored).length > 0 ? stored : ['']];
    }),
  );
}

/** Reports each error at its field id, and drops the values of other fields than `fields`. */
export function createValuesFormSchema(
  fields: ProfileField[],
): z.ZodType<FieldValues, FieldValues> {
  return z.custom<FieldValues>().transform((values, context) =>
    Object.fromEntries(
      fields.map((field) => {
        const { data = [], error } = getFieldValueSchema(field).safeParse(values[field.id] ?? []);
        const message = error?.issues[0]?.message;
        if (message) context.addIssue({ code: 'custom', path: [field.id], message });
        return [field.id, data];
      }),
    ),
  );
}

/** Returns the `values` that differ from the form's `baseline`, so a save overwrites no others. */
export function getValueChanges(values: FieldValues, baseline: FieldValues): FieldValues {
  return pickBy(
    values,
    (fieldValues, fieldId) => !isEqual(fieldValues, baseline[fieldId]?.filter(Boolean) ?? []),
  ) as FieldValues;
}
