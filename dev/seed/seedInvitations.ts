import { collections, DAY_MS } from '@clubroom/domain';
import { sortBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../emulators/adminContext';
import { TEST_LOGINS } from '../testLogins/testLogins';
import type { SeedData } from './SeedData';

const UNINVITED_COUNT = 2;

/** Stores a finished mailing, after which one address was refused and two people were added. */
export async function seedInvitations({ members }: SeedData): Promise<void> {
  const { docs } = await adminFirestore
    .collection(collections.rosterEntries.getPath())
    .where('memberId', '==', null)
    .get();
  const invitedEntries = sortBy(docs, [(entry) => String(entry.get('name'))]).slice(
    UNINVITED_COUNT,
  );
  const sentAt = new Date(Date.now() - 20 * DAY_MS);
  const updatedAt = FieldValue.serverTimestamp();
  const batch = adminFirestore.batch();
  for (const [index, { ref }] of invitedEntries.entries()) {
    if (index === 0)
      batch.update(ref, { invitationStatus: 'refused', isAddressRefused: true, updatedAt });
    else batch.update(ref, { invitationStatus: 'sent', invitedAt: sentAt, updatedAt });
  }
  batch.create(adminFirestore.doc(collections.mailings.getDocumentPath(randomUUID())), {
    type: 'invitation',
    parameters: {
      message:
        'From this spring, our news, events and groups are in our own app. Do join us there!',
    },
    actorId: TEST_LOGINS.organizationAdmin.id,
    entryIds: null,
    lastEntryId: null,
    isListed: true,
    isStopped: false,
    counts: {
      pending: 0,
      sent: members.length + invitedEntries.length - 1,
      refused: 1,
      skipped: 0,
    },
    createdAt: sentAt,
    updatedAt: sentAt,
  });
  await batch.commit();
}
