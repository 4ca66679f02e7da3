import { flattenObject } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

/**
 * Lists the values at every depth of `snapshots`. It applies no schema, because a skipped document
 * would count as referring to no object, and its objects would be deleted.
 */
export function listFieldValues(snapshots: DocumentSnapshot[]): unknown[] {
  return snapshots.flatMap((snapshot) =>
    Object.values<unknown>(flattenObject(snapshot.data() ?? {})),
  );
}
