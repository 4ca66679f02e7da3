import {
  collections,
  DomainError,
  groupMembershipSchema,
  groupSchema,
  type Group,
  type ParsedCallableInput,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { deriveDocumentId } from '../core/deriveDocumentId';
import { parseDocument, parseDocuments, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { replaceCover } from '../media/replaceCover';
import { queryMemberships } from './membershipQueries';
import { planMembershipChanges, type MembershipChange } from './planMembershipChanges';
import { recordGroupUnlisting } from './recordGroupUnlisting';
import { listDetailChanges } from './updateGroup';
import { writeMembershipChanges } from './writeMembershipChanges';

/** Returns true if `group` has a post, a message, or an audit entry later than its creation. */
async function isGroupInUse(
  { firestore }: FunctionsContext,
  transaction: Transaction,
  { id, createdAt }: Group,
): Promise<boolean> {
  const queries = [
    firestore.collection(collections.posts.getPath()).where('groupId', '==', id),
    firestore.collection(collections.messages.getPath(id)),
    firestore
      .collection(collections.auditEntries.getPath())
      .where('groupId', '==', id)
      .where('createdAt', '>', toTimestamp(createdAt))
      .orderBy('createdAt', 'desc'),
  ];
  const results = await Promise.all(queries.map((query) => transaction.get(query.limit(1))));
  return results.some(({ empty }) => !empty);
}

/**
 * Reads what an earlier call stored under `groupId`. Throws `group_already_created` once that group
 * is in use or deleted, so that `idempotencyKey` gives its creator no lasting control over it.
 */
async function readEarlierCreation(
  context: FunctionsContext,
  transaction: Transaction,
  groupId: string,
): Promise<{ group: Group; adminIds: string[] } | null> {
  const [groupSnapshot, deletionSnapshot] = await transaction.getAll(
    context.firestore.doc(collections.groups.getDocumentPath(groupId)),
    context.firestore.doc(collections.groupDeletions.getDocumentPath(groupId)),
  );
  const group = parseDocument(groupSnapshot, groupSchema);
  if (group === null && !deletionSnapshot?.exists) return null;
  if (group === null || (await isGroupInUse(context, transaction, group))) {
    throw new DomainError('group_already_created', `groupId=${groupId}`);
  }
  const { docs } = await transaction.get(queryMemberships(context, groupId, 'active'));
  const adminIds = parseDocuments(docs, groupMembershipSchema).map(({ memberId }) => memberId);
  return { group, adminIds };
}

/**
 * Creates a group with its channel and its first admins. A call that repeats `idempotencyKey`
 * replaces the details and the admins of the earlier one.
 */
export async function storeNewGroup(
  context: FunctionsContext,
  actorId: string,
  {
    idempotencyKey,
    adminIds,
    ...details
  }: ParsedCallableInput<'createGroup'> & Pick<Group, 'importedName' | 'importHash'>,
): Promise<{ groupId: string }> {
  const { firestore } = context;
  const groupId = deriveDocumentId(actorId, idempotencyKey);
  const group = { ...details, id: groupId, coverUploaderId: null };
  await firestore.runTransaction(async (transaction) => {
    const earlier = await readEarlierCreation(context, transaction, groupId);
    const scope = { transaction, group, actorId };
    const { accepted, rejected } = await planMembershipChanges(context, scope, [
      ...adminIds.map((memberId): MembershipChange => ({ memberId, action: 'assignFirstAdmin' })),
      ...difference(earlier?.adminIds ?? [], adminIds).map((memberId): MembershipChange => ({
        memberId,
        action: 'remove',
      })),
    ]);
    if (rejected[0]) {
      throw new DomainError('group_member_unavailable', `memberId=${rejected[0].memberId}`);
    }
    await writeMembershipChanges(context, scope, accepted);
    const now = FieldValue.serverTimestamp();
    transaction.set(firestore.doc(collections.groups.getDocumentPath(groupId)), {
      ...group,
      ...replaceCover(firestore, transaction, {
        stored: earlier?.group,
        cover: details.cover,
        actorId,
      }),
      memberCount: adminIds.length,
      chatChannelId: groupId,
      createdBy: actorId,
      createdAt: now,
      updatedAt: now,
      archivedAt: null,
      visibilityWidenedAt: null,
    });
    if (earlier && details.visibility === 'hidden')
      recordGroupUnlisting(firestore, { transaction, group: earlier.group });
    transaction.set(firestore.doc(collections.channels.getDocumentPath(groupId)), {
      kind: 'group',
      memberIds: null,
      groupId,
      lastMessage: null,
      updatedAt: now,
    });
    const actions = earlier
      ? listDetailChanges(earlier.group, details)
      : ['group_created' as const];
    for (const action of actions) {
      writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: null });
    }
  });
  return { groupId };
}

export const createGroup: CallableHandler<'createGroup'> = (context, { input, caller }) =>
  storeNewGroup(context, caller.id, input);
