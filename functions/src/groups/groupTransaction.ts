import {
  accountSchema,
  canSeeGroup,
  collections,
  DomainError,
  groupSchema,
  hasGroupRole,
  isGroupArchived,
  type Account,
  type Group,
  type GroupRole,
} from '@clubroom/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

/** Admins who change each other contend for their accounts; the SDK's default is 5 attempts. */
const GROUP_TRANSACTION_OPTIONS = { maxAttempts: 10 };

export interface GroupTransaction {
  transaction: Transaction;
  group: Pick<
    Group,
    | 'id'
    | 'name'
    | 'description'
    | 'visibility'
    | 'cover'
    | 'coverUploaderId'
    | 'importedName'
    | 'isDefault'
    | 'visibilityWidenedAt'
    | 'chatHistoryStartAt'
    | 'isEarlierChatHidden'
    | 'archivedAt'
  >;
  /** Null when the server acts by itself. */
  actorId: string | null;
}

export interface GroupAuthorization {
  groupId: string;
  actorId: string;
  /** The lowest role that may act. Null admits everyone who can see the group. */
  requiredRole: GroupRole | null;
  /** Without it, an archived group fails with `group_archived`. */
  isAllowedWhenArchived?: boolean;
}

/**
 * Runs `update` in a transaction that also authorizes `actorId`, so an admin who is demoted or
 * suspended concurrently cannot act. A hidden group fails for a non-member as a missing one does.
 */
export function runGroupTransaction<T>(
  { firestore }: FunctionsContext,
  { groupId, actorId, requiredRole, isAllowedWhenArchived = false }: GroupAuthorization,
  update: (scope: GroupTransaction & { group: Group }, actor: Account) => Promise<T> | T,
): Promise<T> {
  return firestore.runTransaction(async (transaction) => {
    const [groupSnapshot, actorSnapshot] = await transaction.getAll(
      firestore.doc(collections.groups.getDocumentPath(groupId)),
      firestore.doc(collections.accounts.getDocumentPath(actorId)),
    );
    const group = parseDocument(groupSnapshot, groupSchema);
    const actor = parseDocument(actorSnapshot, accountSchema);
    if (actor?.status !== 'active') {
      throw new DomainError('permission_denied', `account is not active: actorId=${actorId}`);
    }
    if (group === null || !canSeeGroup(actor, group)) {
      throw new DomainError('not_found', `group not found: groupId=${groupId}`);
    }
    if (requiredRole !== null && !hasGroupRole(actor, groupId, requiredRole)) {
      throw new DomainError(
        'permission_denied',
        `${requiredRole} role required: actorId=${actorId}`,
      );
    }
    if (isGroupArchived(group) && !isAllowedWhenArchived) {
      throw new DomainError('group_archived', `groupId=${groupId}`);
    }
    return update({ transaction, group, actorId }, actor);
  }, GROUP_TRANSACTION_OPTIONS);
}

/** Runs `update` without authorization. Resolves with null if `groupId` has been deleted. */
export function runServerGroupTransaction<T>(
  { firestore }: FunctionsContext,
  groupId: string,
  update: (scope: GroupTransaction & { group: Group }) => Promise<T>,
): Promise<T | null> {
  const reference = firestore.doc(collections.groups.getDocumentPath(groupId));
  return firestore.runTransaction(async (transaction) => {
    const group = parseDocument(await transaction.get(reference), groupSchema);
    return group && update({ transaction, group, actorId: null });
  }, GROUP_TRANSACTION_OPTIONS);
}
