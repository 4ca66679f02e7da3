import type { Firestore } from 'firebase-admin/firestore';
import { queryAuthoredContent } from '../content/queryAuthoredContent';
import { toTimestamp } from '../core/documents';
import { listFieldValues } from './listFieldValues';

/** Returns the references in the profile of `memberId`, and in what they wrote from `sinceMs` on. */
export async function readReferencedUrls(
  firestore: Firestore,
  memberId: string,
  sinceMs: number,
): Promise<Set<unknown>> {
  const [member, ...results] = await Promise.all([
    firestore.doc(`members/${memberId}`).get(),
    ...queryAuthoredContent(firestore, memberId).map((query) =>
      query.where('updatedAt', '>=', toTimestamp(sinceMs)).select('attachments').get(),
    ),
  ]);
  return new Set(listFieldValues([member, ...results.flatMap(({ docs }) => docs)]));
}
