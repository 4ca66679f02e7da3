import { collections, DAY_MS, toIsoDate } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { endMemberships } from '../../functions/src/lifecycle/memberships';
import { adminFirestore, functionsContext } from '../emulators/adminContext';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { createSampleMember } from './seedAdmin';
import type { SeedData } from './SeedData';

/** From today to each `memberUntil`. The other members have a year left. */
const REMAINING_DAY_COUNTS = [-52, -21, -8, -8, 6, 14, 23, 23, 23];

const FORMER_MEMBERS = [
  ['Lionel Ashby', 'lapsed'],
  ['Greta Sandoval', 'left'],
  ['Harold Pym', 'deceased'],
] as const;

async function setMemberUntil(entryId: string, remainingDayCount: number): Promise<void> {
  await adminFirestore.doc(collections.rosterEntries.getDocumentPath(entryId)).update({
    memberUntil: toIsoDate(Date.now() + remainingDayCount * DAY_MS),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Runs after `seedAdmin`, which replaces the roster entries. */
export async function seedRenewals({ members }: SeedData): Promise<void> {
  await Promise.all(
    members
      .toReversed()
      .map(({ id }, index) => setMemberUntil(id, REMAINING_DAY_COUNTS[index] ?? 365)),
  );
  const actorId = TEST_LOGINS.organizationAdmin.id;
  for (const [displayName, endReason] of FORMER_MEMBERS) {
    const { id } = await createSampleMember(displayName);
    await setMemberUntil(id, -120);
    await endMemberships(
      functionsContext,
      { entryIds: [id] },
      { actorId, endReason, successors: [] },
    );
  }
}
