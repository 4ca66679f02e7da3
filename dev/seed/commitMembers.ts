import { writeMembers } from '../../functions/src/members/writeMember';
import { adminFirestore } from '../emulators/adminContext';

/** Writes `members` and their directory entries as the server does. */
export async function commitMembers(members: Parameters<typeof writeMembers>[2]): Promise<void> {
  const batch = adminFirestore.batch();
  writeMembers(adminFirestore, batch, members);
  await batch.commit();
}
