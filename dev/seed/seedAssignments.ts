import { collections } from '@clubroom/domain';
import { createEmptyAssignments } from '../../functions/src/assignments/storedAssignments';
import { adminFirestore } from '../emulators/adminContext';
import { TEST_LOGINS } from '../testLogins/testLogins';
import type { SeedData } from './SeedData';
import { writeDocuments } from './writeDocuments';

const PROFILE_VALUES = {
  jobTitle: ['Hydrologist'],
  city: ['Leeds'],
  interests: ['Rowing', 'Local history'],
};

/** Gives everyone who has not signed in a role in one group, and imported profile values. */
export async function seedAssignments({ members }: SeedData): Promise<void> {
  const actorId = TEST_LOGINS.organizationAdmin.id;
  const groupIds = members.find(({ id }) => id === actorId)?.adminGroupIds.slice(0, 1) ?? [];
  const { docs } = await adminFirestore
    .collection(collections.rosterEntries.getPath())
    .where('memberId', '==', null)
    .get();
  await writeDocuments(
    docs.map((entry) => {
      const email: unknown = entry.get('email');
      const assignment = { role: 'moderator', source: 'entry', actorId, email, isPending: true };
      return [
        collections.rosterAssignments.getDocumentPath(entry.id),
        {
          ...createEmptyAssignments(entry.id),
          groups: Object.fromEntries(groupIds.map((groupId) => [groupId, assignment])),
          profileValues: PROFILE_VALUES,
        },
      ];
    }),
  );
}
