import {
  collections,
  DEFAULT_PROFILE_FIELDS,
  fieldShardStateSchema,
  isFieldPublished,
  listActiveFields,
  profileFieldsSchema,
  profileValuesSchema,
  type Account,
  type FieldShardState,
  type FieldValues,
  type ProfileField,
  type ProfileValues,
} from '@clubroom/domain';
import { pick } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';

/** Throws if the definitions are malformed, because the defaults could publish a private field. */
export async function readProfileFields(
  firestore: Firestore,
  transaction?: Transaction,
): Promise<ProfileField[]> {
  const reference = firestore.doc(collections.profileFields.getDocumentPath());
  const snapshot = await (transaction?.get(reference) ?? reference.get());
  return snapshot.exists
    ? profileFieldsSchema.parse(snapshot.data()).fields
    : DEFAULT_PROFILE_FIELDS;
}

export async function readFieldShardState(
  firestore: Firestore,
  transaction: Transaction,
): Promise<FieldShardState> {
  const reference = firestore.doc(collections.fieldShardState.getDocumentPath());
  return fieldShardStateSchema.parse((await transaction.get(reference)).data() ?? {});
}

export async function readProfileValues(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<ProfileValues | null> {
  const reference = firestore.doc(collections.profileValues.getDocumentPath(memberId));
  return parseDocument(await transaction.get(reference), profileValuesSchema);
}

/** Returns the fields that `viewer` may see on the profile of `memberId`, and their values. */
export async function readVisibleValues(
  firestore: Firestore,
  viewer: Account,
  memberId: string,
): Promise<{ fields: ProfileField[]; values: FieldValues }> {
  const [allFields, stored] = await firestore.runTransaction(
    (transaction) =>
      Promise.all([
        readProfileFields(firestore, transaction),
        readProfileValues(firestore, transaction, memberId),
      ]),
    { readOnly: true },
  );
  const canReadPrivate = viewer.isOrganizationAdmin || viewer.id === memberId;
  const fields = canReadPrivate ? listActiveFields(allFields) : allFields.filter(isFieldPublished);
  return {
    fields,
    values: pick(
      stored?.values ?? {},
      fields.map(({ id }) => id),
    ),
  };
}
