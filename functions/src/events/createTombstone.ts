import type { OrganizationEvent } from '@clubroom/domain';
import { pick } from 'es-toolkit';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';
import { toTimestamp } from '../core/documents';
import { REMOVED_CONTENT } from './eventContent';

/**
 * Returns the document that replaces a deleted `event`, since no query on `updatedAt` reports a
 * hard deletion. Its period is the epoch, which no query for a range of dates includes.
 */
export function createTombstone(event: OrganizationEvent): DocumentData {
  const now = FieldValue.serverTimestamp();
  return {
    ...pick(event, ['groupId', 'timezone', 'createdBy', 'rsvpCounts']),
    ...REMOVED_CONTENT,
    startsAt: toTimestamp(0),
    endsAt: toTimestamp(0),
    isPublicPreviewEnabled: false,
    cancelledAt: now,
    deletedAt: now,
    updatedAt: now,
  };
}
