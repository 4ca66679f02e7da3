import {
  collections,
  DomainError,
  getValueKey,
  isFieldPublished,
  listActiveFields,
  MAX_PROFILE_FIELD_COUNT,
  MAX_STORED_FIELD_COUNT,
  type AuditAction,
  type ProfileField,
} from '@clubroom/domain';
import { isEqual, sortBy, uniqBy } from 'es-toolkit';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { mergeEdit } from '../core/mergeEdit';
import { resumeFieldPublishing, setFieldPublished } from './fieldShards';
import { readProfileFields } from './profileQueries';

function assertValidFields(fields: ProfileField[]): void {
  const activeFields = listActiveFields(fields);
  if (activeFields.length > MAX_PROFILE_FIELD_COUNT) {
    throw new DomainError('too_many_fields', `at most ${MAX_PROFILE_FIELD_COUNT} active fields`);
  }
  if (fields.length > MAX_STORED_FIELD_COUNT) {
    throw new DomainError('too_many_retired_fields', `at most ${MAX_STORED_FIELD_COUNT} fields`);
  }
  if (uniqBy(activeFields, ({ label }) => getValueKey(label)).length < activeFields.length) {
    throw new DomainError('duplicate_field_label', 'label must be unique among active fields');
  }
}

function getAuditAction(stored: ProfileField | undefined, field: ProfileField): AuditAction {
  if (!stored) return 'profile_field_added';
  if (stored.isRetired !== field.isRetired) {
    return field.isRetired ? 'profile_field_retired' : 'profile_field_restored';
  }
  if (stored.visibility === field.visibility) return 'profile_field_changed';
  return field.visibility === 'members'
    ? 'profile_field_made_public'
    : 'profile_field_made_private';
}

/** Stores the result of `getField` as the definition of `fieldId`, and updates its shards. */
async function writeField(
  context: FunctionsContext,
  actorId: string,
  fieldId: string,
  getField: (stored: ProfileField | undefined) => ProfileField,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const storedFields = await readProfileFields(firestore, transaction);
    const stored = storedFields.find(({ id }) => id === fieldId);
    const field = getField(stored);
    if (isEqual(field, stored)) return;
    const fields = stored
      ? storedFields.map((other) => (other === stored ? field : other))
      : [...storedFields, field];
    assertValidFields(fields);

    if (stored && isFieldPublished(stored) !== isFieldPublished(field)) {
      await setFieldPublished(firestore, transaction, fieldId, isFieldPublished(field));
    }
    transaction.set(firestore.doc(collections.profileFields.getDocumentPath()), { fields });
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId,
      action: getAuditAction(stored, field),
      targetId: null,
      fieldLabel: field.label,
    });
  });
  await resumeFieldPublishing(context);
}

export const saveProfileField: CallableHandler<'saveProfileField'> = (
  context,
  { input: { fieldId, field, baseline }, caller },
) =>
  writeField(context, caller.id, fieldId, (stored) => {
    if (!stored) return { id: fieldId, ...field, isRetired: false };
    if (stored.type !== field.type) {
      throw new DomainError(
        'invalid_input',
        `type must stay ${stored.type}, received ${field.type}`,
      );
    }
    return { ...stored, ...mergeEdit(field, stored, baseline) };
  });

export const setProfileFieldRetired: CallableHandler<'setProfileFieldRetired'> = (
  context,
  { input: { fieldId, isRetired }, caller },
) =>
  writeField(context, caller.id, fieldId, (stored) => {
    if (!stored) throw new DomainError('not_found', `field not found: fieldId=${fieldId}`);
    return { ...stored, isRetired };
  });

export const orderProfileFields: CallableHandler<'orderProfileFields'> = (
  context,
  { input: { fieldIds }, caller },
) =>
  context.firestore.runTransaction(async (transaction) => {
    const storedFields = await readProfileFields(context.firestore, transaction);
    const fields = sortBy(storedFields, [
      ({ id }) => (fieldIds.includes(id) ? fieldIds.indexOf(id) : fieldIds.length),
    ]);
    if (isEqual(fields, storedFields)) return;
    transaction.set(context.firestore.doc(collections.profileFields.getDocumentPath()), { fields });
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: caller.id,
      action: 'profile_fields_ordered',
      targetId: null,
    });
  });
