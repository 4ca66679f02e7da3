import {
  collections,
  getJoinedAt,
  ROSTER_FIELD_NAMES,
  type RosterEntry,
  type RosterFields,
} from '@clubroom/domain';
import { compact, pick } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { readMembers } from '../members/readMembers';
import { writeMembers } from '../members/writeMember';

export type RosterEntryData = Omit<RosterEntry, 'updatedAt'>;

/** Writes `entries` and their members' `joinedAt`. It reads, so call it before any other write. */
export async function writeRosterEntries(
  firestore: Firestore,
  transaction: Transaction,
  entries: (RosterFields & Pick<RosterEntry, 'id' | 'memberId'>)[],
): Promise<void> {
  const memberSinceById = new Map(entries.map((entry) => [entry.memberId, entry.memberSince]));
  const members = await readMembers(firestore, transaction, compact([...memberSinceById.keys()]));
  const changedMembers = members.flatMap((member) => {
    const memberSince = memberSinceById.get(member.id) ?? null;
    const joinedAt = getJoinedAt({ ...member, memberSince });
    return joinedAt === member.joinedAt ? [] : [{ ...member, joinedAt }];
  });
  writeMembers(firestore, transaction, changedMembers);
  for (const entry of entries) {
    transaction.set(
      firestore.doc(collections.rosterEntries.getDocumentPath(entry.id)),
      {
        ...pick(entry, [...ROSTER_FIELD_NAMES, 'memberId']),
        updatedAt: FieldValue.serverTimestamp(),
      },
      { merge: true },
    );
  }
}
