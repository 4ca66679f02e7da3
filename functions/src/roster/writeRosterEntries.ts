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

/** These fields describe one address, so a change of address deletes them. */
export const MAIL_STATUS_RESET = {
  invitationStatus: FieldValue.delete(),
  invitedAt: FieldValue.delete(),
  isAddressRefused: FieldValue.delete(),
};

/** Writes `entries` and their members' `joinedAt`. It reads, so call it before any other write. */
export async function writeRosterEntries(
  firestore: Firestore,
  transaction: Transaction,
  entries: (RosterFields & Pick<RosterEntry, 'id' | 'memberId' | 'isExistingMember'>)[],
): Promise<void> {
  if (entries.length === 0) return;
  const snapshots = await transaction.getAll(
    ...entries.map(({ id }) => firestore.doc(collections.rosterEntries.getDocumentPath(id))),
  );
  const entryByMemberId = new Map(entries.map((entry) => [entry.memberId, entry]));
  const members = await readMembers(firestore, transaction, compact([...entryByMemberId.keys()]));
  const changedMembers = members.flatMap((member) => {
    const { memberSince = null, isExistingMember } = entryByMemberId.get(member.id) ?? {};
    const joinedAt = getJoinedAt({ ...member, memberSince, isExistingMember });
    return joinedAt === member.joinedAt ? [] : [{ ...member, joinedAt }];
  });
  writeMembers(firestore, transaction, changedMembers);
  for (const [index, entry] of entries.entries()) {
    transaction.set(
      firestore.doc(collections.rosterEntries.getDocumentPath(entry.id)),
      {
        ...pick(entry, [...ROSTER_FIELD_NAMES, 'memberId']),
        // The query for overdue memberships cannot match an absent field.
        ...(!snapshots[index]?.get('endReason') && { endReason: null }),
        ...(entry.isExistingMember && { isExistingMember: true }),
        ...(snapshots[index]?.get('email') !== entry.email && MAIL_STATUS_RESET),
        updatedAt: FieldValue.serverTimestamp(),
      },
      { merge: true },
    );
  }
}
