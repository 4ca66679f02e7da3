import { randomUUID } from 'node:crypto';
import { collections, DAY_MS } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { invariant } from 'es-toolkit';
import { sanctionMember } from '../../functions/src/moderation/sanctionMember';
import { reportContent } from '../../functions/src/reports/reportContent';
import { adminFirestore, functionsContext } from '../emulators/adminContext';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { buildMessage } from './buildMessage';
import { SAMPLE_GROUPS } from './sampleGroups';
import type { SeedData } from './SeedData';
import { writeMessages } from './writeMessages';

/** Gives Book Circle a reported advert whose sender is paused, and Photo Walks a post policy. */
export async function seedModeration({ members }: SeedData): Promise<void> {
  const groupId = SAMPLE_GROUPS.bookCircle.id;
  const admin = members.find(({ id }) => id === TEST_LOGINS.groupAdmin.id);
  const [reporter, sender] = members.filter(({ groupIds }) => groupIds.includes(groupId)).slice(-2);
  invariant(admin && reporter && sender, `group has too few members: groupId=${groupId}`);

  const message = buildMessage({
    channelId: groupId,
    senderId: sender.id,
    text: 'Reading lamps at bargain prices. Message me now!',
    createdAt: Date.now() - 6 * DAY_MS,
  });
  await writeMessages([message]);
  await reportContent(functionsContext, {
    input: {
      documentPath: collections.messages.getDocumentPath(groupId, message.id),
      reason: 'spam',
      details: 'The third advert this month.',
    },
    caller: reporter,
    ipAddress: '',
  });
  await sanctionMember(functionsContext, {
    input: {
      groupId,
      memberId: sender.id,
      type: 'pause',
      duration: 'week',
      reason: 'Please keep adverts in Marketplace.',
      shouldRemoveContent: false,
      idempotencyKey: randomUUID(),
    },
    caller: admin,
    ipAddress: '',
  });
  await adminFirestore
    .doc(collections.groups.getDocumentPath(SAMPLE_GROUPS.photoWalks.id))
    .update({ postPolicy: 'moderators', updatedAt: FieldValue.serverTimestamp() });
}
