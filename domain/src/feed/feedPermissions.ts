import type { Account } from '../auth/account';
import { canModerateGroup, isGroupMember } from '../groups/groupPermissions';
import type { Comment, Post } from './post';

/** `groupId` is null for news. */
export function canPublishPost(account: Account, groupId: string | null): boolean {
  return groupId === null ? account.isOrganizationAdmin : isGroupMember(account, groupId);
}

export function canPublishAnywhere(account: Account): boolean {
  return canPublishPost(account, null) || account.groupIds.length > 0;
}

/** An official notice is immutable, so that everyone is sent and confirms the same text. */
export function canEditPost(account: Account, post: Post): boolean {
  const { authorId, groupId, deletedAt, isOfficialNotice } = post;
  return (
    authorId === account.id &&
    deletedAt === null &&
    !isOfficialNotice &&
    canPublishPost(account, groupId)
  );
}

export function canCommentOnPost(account: Account, { groupId, deletedAt }: Post): boolean {
  return deletedAt === null && (groupId === null || isGroupMember(account, groupId));
}

export function canEditComment(account: Account, comment: Comment, post: Post): boolean {
  return (
    comment.authorId === account.id && comment.deletedAt === null && canCommentOnPost(account, post)
  );
}

/** Returns true if `account` may remove what others wrote in `groupId`, which is null for news. */
export function canModerateContent(account: Account, groupId: string | null): boolean {
  return account.isOrganizationAdmin || (groupId !== null && canModerateGroup(account, groupId));
}
