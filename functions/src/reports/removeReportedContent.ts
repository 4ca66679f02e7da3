import { getReportedContentType, type Report } from '@clubroom/domain';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { commitRemoval } from '../content/commitRemoval';
import { readContent } from '../content/readContent';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteOwnedObjects } from '../media/deleteOwnedObjects';
import { readMembers } from '../members/readMembers';
import { writeMember } from '../members/writeMember';

async function clearProfile(
  context: FunctionsContext,
  actorId: string,
  memberId: string,
): Promise<void> {
  const { firestore } = context;
  const photoUrl = await firestore.runTransaction(async (transaction) => {
    const [member] = await readMembers(firestore, transaction, [memberId]);
    if (!member) return null;
    writeMember(firestore, transaction, { ...member, bio: '', photoUrl: null });
    const action = 'profile_cleared';
    writeAuditEntry(context, transaction, { groupId: null, actorId, action, targetId: memberId });
    return member.photoUrl;
  });
  if (photoUrl !== null) await deleteOwnedObjects(context, 'avatars', memberId, [photoUrl]);
}

/**
 * Soft-deletes the content of `report`, or clears a profile's bio and photo. The report is the
 * authorization: the admin may be unable to read a direct message or a hidden group.
 */
export async function removeReportedContent(
  context: FunctionsContext,
  actorId: string,
  { documentPath, authorId }: Report,
): Promise<void> {
  const contentType = getReportedContentType(documentPath);
  if (contentType === 'profile') return clearProfile(context, actorId, authorId);

  const groupId = (await readContent(context, documentPath))?.groupId ?? null;
  const entry = { actorId, action: `${contentType}_removed`, targetId: authorId } as const;
  await commitRemoval(context, documentPath, entry, [groupId, null]);
}
