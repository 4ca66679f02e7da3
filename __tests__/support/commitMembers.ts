import { writeMembers } from '../../functions/src/members/writeMember';
import { adminFirestore } from './admin';

/** Writes `members` and their directory entries as the server does. */
export function commitMembers(members: Parameters<typeof writeMembers>[2]) {
  const batch = adminFirestore.batch();
  writeMembers(adminFirestore, batch, members);
  return batch.commit();
}
