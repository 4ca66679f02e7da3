import {
  DomainError,
  getCommentLockRole,
  isThreadParticipant,
  MAX_COMMENT_LOCK_CHANGES_PER_HOUR,
} from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { isVisibleToAllMembers } from '../content/isVisibleToAllMembers';
import type { CallableInvocation } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import type { FunctionsContext } from '../core/FunctionsContext';
import { assertCanWrite } from '../moderation/assertCanWrite';
import { getThreadReference, readThread } from './readThread';

export async function setCommentsClosed(
  context: FunctionsContext,
  { caller, input: { isClosed, ...key } }: CallableInvocation<'setCommentsClosed'>,
): Promise<void> {
  const { firestore } = context;
  const reference = getThreadReference(firestore, key);
  await consumeRateLimit(context, `commentLocks_${caller.id}`, MAX_COMMENT_LOCK_CHANGES_PER_HOUR);

  await firestore.runTransaction(async (transaction) => {
    const thread = await readThread(firestore, key, transaction);
    if (
      thread === null ||
      thread.isDeleted ||
      !(
        isThreadParticipant(caller, thread) ||
        (await isVisibleToAllMembers(firestore, thread.groupId))
      )
    ) {
      throw new DomainError('not_found', `thread not found: path=${reference.path}`);
    }
    const { groupId, authorId, commentLock } = thread;
    const role = getCommentLockRole(caller, thread);
    if (role === null)
      throw new DomainError('permission_denied', `caller cannot lock path=${reference.path}`);
    if (groupId !== null) await assertCanWrite(context, caller, groupId, 'comment');
    if (isClosed === (commentLock !== null)) return;

    transaction.update(reference, {
      commentLock: isClosed ? role : FieldValue.delete(),
      updatedAt: FieldValue.serverTimestamp(),
    });
    if (role === 'author') return;
    const action = isClosed ? 'comments_closed' : 'comments_reopened';
    writeAuditEntry(context, transaction, {
      groupId,
      actorId: caller.id,
      action,
      targetId: authorId,
    });
  });
}
