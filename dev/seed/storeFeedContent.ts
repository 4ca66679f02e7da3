import type { Comment, Post } from '@clubroom/domain';
import { mapValues, pick } from 'es-toolkit';
import { toTimestamp } from '../../functions/src/core/documents';
import { writeDocuments } from './writeDocuments';

/** Stores posts and comments, bypassing the rules. */
export function storeFeedContent(items: readonly (Post | Comment)[]): Promise<void> {
  return writeDocuments(
    items.map(({ id, ...fields }) => {
      const times = pick(fields, ['createdAt', 'updatedAt', 'editedAt', 'deletedAt']);
      const timestamps = mapValues(times, (epochMs) =>
        epochMs === null ? null : toTimestamp(epochMs),
      );
      return [`${'postId' in fields ? 'comments' : 'posts'}/${id}`, { ...fields, ...timestamps }];
    }),
  );
}
