import {
  collections,
  encodeDirectoryEntry,
  getDirectoryShardIndex,
  type Member,
} from '@clubroom/domain';
import { groupBy } from 'es-toolkit';
import { FieldValue, type DocumentData, type Firestore } from 'firebase-admin/firestore';
import { toTimestamp, type AtomicWriter } from '../core/documents';

type MemberWrite = Omit<Member, 'updatedAt'> | { id: string; status: 'deleted' };

function toDocumentData(member: MemberWrite): DocumentData {
  if (member.status === 'deleted') return { status: member.status };
  const { authId, displayName, photoUrl, bio, joinYear, badges, status, isUnlisted } = member;
  const fields = { authId, displayName, photoUrl, bio, joinYear, badges, status, isUnlisted };
  return {
    ...fields,
    joinedAt: toTimestamp(member.joinedAt),
    createdAt: toTimestamp(member.createdAt),
  };
}

/** Replaces the documents of `members` and their directory entries, with one write per shard. */
export function writeMembers(
  firestore: Firestore,
  writer: Pick<AtomicWriter, 'set'>,
  members: MemberWrite[],
): void {
  const updatedAt = FieldValue.serverTimestamp();
  for (const member of members) {
    const data = { ...toDocumentData(member), updatedAt };
    writer.set(firestore.doc(collections.members.getDocumentPath(member.id)), data, {
      merge: false,
    });
  }
  const membersByShardIndex = groupBy(members, (member) => getDirectoryShardIndex(member.id));
  for (const [shardIndex, shardMembers] of Object.entries(membersByShardIndex)) {
    const entries = Object.fromEntries(
      shardMembers.map((member) => [
        member.id,
        member.status === 'deleted' ? FieldValue.delete() : encodeDirectoryEntry(member),
      ]),
    );
    const shardReference = firestore.doc(collections.directoryShards.getDocumentPath(shardIndex));
    writer.set(shardReference, { entries, updatedAt }, { merge: true });
  }
}

/** Replaces the document of `member` and its directory entry. It reads nothing. */
export function writeMember(firestore: Firestore, writer: AtomicWriter, member: MemberWrite): void {
  writeMembers(firestore, writer, [member]);
}
