import { collections, listSharedKinds, type Comment, type Post } from '@clubroom/domain';
import { mapValues, pick } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { toTimestamp } from '../../functions/src/core/documents';
import { writeDocuments } from './writeDocuments';

/**
 * Stores posts and comments, bypassing the rules. A device that has read their list receives only
 * those whose `updatedAt` is the present time.
 */
export function storeFeedContent(
  items: readonly (Post | Comment)[],
  firestore?: Firestore,
): Promise<void> {
  return writeDocuments(
    items.map(({ id, ...fields }) => {
      const times = pick(fields, ['createdAt', 'updatedAt', 'editedAt', 'deletedAt']);
      const timestamps = mapValues(times, (epochMs) =>
        epochMs === null ? null : toTimestamp(epochMs),
      );
      if (!('isNews' in fields))
        return [collections.comments.getDocumentPath(id), { ...fields, ...timestamps }];
      const sharedKinds = listSharedKinds(fields);
      const derivedFields = {
        ...(sharedKinds.length > 0 && { sharedKinds }),
        ...(fields.pinnedAt !== undefined && { pinnedAt: toTimestamp(fields.pinnedAt) }),
      };
      return [
        collections.posts.getDocumentPath(id),
        { ...fields, ...timestamps, ...derivedFields },
      ];
    }),
    firestore,
  );
}
