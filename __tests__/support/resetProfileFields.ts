import { collections, DEFAULT_FIELD_IDS } from '@clubroom/domain';
import { adminFirestore } from './admin';

/** Restores the default definitions, and deletes the shards of the fields that a test added. */
export async function resetProfileFields() {
  const shards = await adminFirestore.collection(collections.fieldShards.getPath()).listDocuments();
  const addedShards = shards.filter(({ id }) => !(id.replace(/_\d+$/, '') in DEFAULT_FIELD_IDS));
  const definitions = adminFirestore.doc(collections.profileFields.getDocumentPath());
  await Promise.all([definitions, ...addedShards].map((reference) => reference.delete()));
}
