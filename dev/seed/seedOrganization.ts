import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { adminFirestore } from '../emulators/adminContext';
import { runWithoutTriggers } from '../emulators/runWithoutTriggers';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { seedAdmin } from './seedAdmin';
import { seedAdmission } from './seedAdmission';
import { seedAppearance } from './seedAppearance';
import { seedAssignments } from './seedAssignments';
import { seedChats } from './seedChats';
import { seedDiscussions } from './seedDiscussions';
import { seedEvents } from './seedEvents';
import { seedFeed } from './seedFeed';
import { seedGroups } from './seedGroups';
import { seedInbox } from './seedInbox';
import { seedInvitations } from './seedInvitations';
import { seedMembers } from './seedMembers';
import { seedModeration } from './seedModeration';
import { seedNotices } from './seedNotices';
import { seedPolls } from './seedPolls';
import { seedProfileValues } from './seedProfileValues';
import { seedRenewals } from './seedRenewals';
import { seedTestLogins } from './seedTestLogins';

/** A browser keeps its replicas from an earlier run, whose documents no longer exist. */
async function recordDeletionOfEarlierData(): Promise<void> {
  const deletionTimes = Object.fromEntries(
    Object.values(collections).map(({ id }) => [id, FieldValue.serverTimestamp()]),
  );
  const batch = adminFirestore.batch();
  for (const { id } of Object.values(TEST_LOGINS))
    batch.update(adminFirestore.doc(collections.accounts.getDocumentPath(id)), { deletionTimes });
  await batch.commit();
}

/** Creates the sample organization. No trigger runs, so each step writes its derived fields. */
export function seedOrganization(brandColor?: string): Promise<void> {
  return runWithoutTriggers(async () => {
    await adminFirestore
      .doc(collections.organizationSettings.getDocumentPath())
      .set({ signUpPolicy: 'open' });
    await adminFirestore.doc(collections.mailSettings.getDocumentPath()).set({ isEnabled: true });
    await seedAppearance(brandColor);
    const members = [...(await seedTestLogins()), ...(await seedMembers())];
    await recordDeletionOfEarlierData();
    const seedData = { members, groups: await seedGroups(members) };
    for (const seedArea of [
      seedProfileValues,
      seedAdmission,
      seedChats,
      seedFeed,
      seedModeration,
      seedEvents,
      seedAdmin,
      seedInvitations,
      seedAssignments,
      seedRenewals,
      seedNotices,
      seedInbox,
      seedPolls,
      seedDiscussions,
    ])
      await seedArea(seedData);
  });
}
