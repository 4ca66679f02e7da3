import { randomUUID } from 'node:crypto';
import { collections, DAY_MS } from '@clubroom/domain';
import { toTimestamp } from '../../functions/src/core/documents';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { SAMPLE_GROUPS } from './sampleGroups';
import { writeDocuments } from './writeDocuments';

export const SAMPLE_INVITATION_SECRET = 'c0000000-0000-4000-8000-000000000001';

/** Gives the Book Circle a welcome and an invitation link. */
export function seedAdmission(): Promise<void> {
  const groupId = SAMPLE_GROUPS.bookCircle.id;
  return writeDocuments([
    [
      collections.groupWelcomes.getDocumentPath(groupId),
      { text: 'We meet at 19:00 in the library room. Ring twice, and say hello in the chat!' },
    ],
    [
      collections.groupInvitations.getDocumentPath(randomUUID()),
      {
        groupId,
        secret: SAMPLE_INVITATION_SECRET,
        createdBy: TEST_LOGINS.groupAdmin.id,
        createdAt: toTimestamp(Date.now() - DAY_MS),
        expiresAt: toTimestamp(Date.now() + 6 * DAY_MS),
        maxUseCount: 10,
        useCount: 3,
      },
    ],
  ]);
}
