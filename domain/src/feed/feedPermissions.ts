import type { Account } from '../auth/account';
import { canModerateGroup, isGroupMember } from '../groups/groupPermissions';
import type { Post } from './post';
import type { Thread } from './thread';

/** `groupId` is null for news. */
export function canPublishPost(account: Account, groupId: string | null): boolean {
  return groupId === null ? account.isOrganizationAdmin : isGroupMember(account, groupId);
}

export function canPublishAnywhere(account: Account): boolean {
  return canPublishPost(account, null) || account.groupIds.length > 0;
}

/** An official notice is immutable, so that everyone is sent and confirms the same text. */
export function canUpdatePost(account: Account, post: Post): boolean {
  const { authorId, groupId, deletedAt, isOfficialNotice } = post;
  return (
    authorId === account.id &&
    deletedAt === null &&
    !isOfficialNotice &&
    canPublishPost(account, groupId)
  );
}

/** An edit of a poll's question would change what its votes mean. */
export function canEditPost(account: Account, post: Post): boolean {
  return !post.poll && canUpdatePost(account, post);
}

/** A reader of a public group must join it to comment, react or follow. */
export function isThreadParticipant(
  account: Account,
  { groupId }: Pick<Thread, 'groupId'>,
): boolean {
  return groupId === null || isGroupMember(account, groupId);
}

/** Returns the lock that `account` would set on `thread`, or null if it cannot close or reopen it. */
export function getCommentLockRole(account: Account, thread: Thread): Thread['commentLock'] {
  if (canModerateContent(account, thread.groupId)) return 'moderator';
  const isAuthor =
    thread.kind === 'post' &&
    thread.authorId === account.id &&
    isThreadParticipant(account, thread);
  return isAuthor && thread.commentLock !== 'moderator' ? 'author' : null;
}

/** Returns true if `account` may remove what others wrote in `groupId`, which is null for news. */
export function canModerateContent(account: Account, groupId: string | null): boolean {
  return account.isOrganizationAdmin || (groupId !== null && canModerateGroup(account, groupId));
}
