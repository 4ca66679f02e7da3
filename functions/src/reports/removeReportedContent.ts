import { getReportedContentType, type Report } from '@clubroom/domain';
import { readMembers } from '../admin/readAccountAndMember';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { createRemovalFields } from '../content/createRemovalFields';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteOwnedObjects } from '../media/deleteOwnedObjects';
import { writeMember } from '../members/writeMember';

/**
 * Soft-deletes the content of `report`, or clears a profile's bio and photo. The report is the
 * authorization: the admin may be unable to read a direct message or a hidden group.
 */
export async function removeReportedContent(
  context: FunctionsContext,
  actorId: string,
  { documentPath, authorId }: Report,
): Promise<void> {
  const { firestore } = context;
  const contentType = getReportedContentType(documentPath);
  const auditFields = { groupId: null, actorId, targetId: authorId };

  if (contentType !== 'profile') {
    return firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(firestore.doc(documentPath));
      if (snapshot.get('deletedAt') !== null) return;
      transaction.update(snapshot.ref, createRemovalFields());
      writeAuditEntry(context, transaction, { ...auditFields, action: `${contentType}_removed` });
    });
  }

  const photoUrl = await firestore.runTransaction(async (transaction) => {
    const [member] = await readMembers(firestore, transaction, [authorId]);
    if (!member) return null;
    writeMember(firestore, transaction, { ...member, bio: '', photoUrl: null });
    writeAuditEntry(context, transaction, { ...auditFields, action: 'profile_cleared' });
    return member.photoUrl;
  });
  if (photoUrl !== null) await deleteOwnedObjects(context, 'avatars', authorId, [photoUrl]);
}
