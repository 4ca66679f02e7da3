import {
  canSeeGroup,
  collections,
  DomainError,
  groupMembershipSchema,
  listRecentlyAppointedIds,
  MAX_MEMBER_COUNT,
  postSchema,
} from '@clubroom/domain';
import { groupBy, limitAsync, pick, union } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { readChannel } from '../chats/readChannel';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument, parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readAllGroups, readGroup } from './groupQueries';
import { runGroupTransaction } from './groupTransaction';
import { readAdminCandidateIds } from './membershipQueries';
import { planMembershipChanges } from './planMembershipChanges';
import { writeMembershipChanges } from './writeMembershipChanges';

const CONCURRENT_GROUP_COUNT = 50;

async function readLastActivityAt(
  { firestore }: FunctionsContext,
  groupId: string,
): Promise<number | null> {
  const [channel, posts] = await Promise.all([
    readChannel(firestore, groupId),
    firestore
      .collection(collections.posts.getPath())
      .where('groupId', '==', groupId)
      .orderBy('createdAt', 'desc')
      .limit(1)
      .get(),
  ]);
  const post = parseDocument(posts.docs[0], postSchema);
  return Math.max(channel?.lastMessage?.createdAt ?? 0, post?.createdAt ?? 0) || null;
}

/** Lists the groups that the caller can see, archived ones included. */
export const listGroups: CallableHandler<'listGroups'> = async (context, { caller }) => {
  const { firestore } = context;
  const [groups, admins] = await Promise.all([
    readAllGroups(firestore),
    firestore
      .collection(collections.groupMemberships.getPath())
      .where('role', '==', 'admin')
      .limit(MAX_MEMBER_COUNT)
      .get(),
  ]);
  const adminsByGroupId = groupBy(
    parseDocuments(admins.docs, groupMembershipSchema),
    ({ groupId }) => groupId,
  );
  const readActivity = limitAsync(readLastActivityAt, CONCURRENT_GROUP_COUNT);
  return Promise.all(
    groups
      .filter((group) => canSeeGroup(caller, group))
      .map(async (group) => ({
        ...pick(group, ['id', 'name', 'visibility', 'cover', 'memberCount']),
        archivedAt: group.archivedAt ?? null,
        adminIds: adminsByGroupId[group.id]?.map(({ memberId }) => memberId) ?? [],
        lastActivityAt: await readActivity(context, group.id),
      })),
  );
};

export const listAdminCandidates: CallableHandler<'listAdminCandidates'> = async (
  context,
  { input: { groupId }, caller },
) => {
  const group = await readGroup(context.firestore, groupId);
  if (group === null || !canSeeGroup(caller, group)) {
    throw new DomainError('not_found', `group not found: groupId=${groupId}`);
  }
  return readAdminCandidateIds(context, groupId);
};

/** Makes an active member of a group its admin. Both logs and the group's page record that. */
export const appointGroupAdmin: CallableHandler<'appointGroupAdmin'> = (
  context,
  { input: { groupId, memberId }, caller: { id: actorId } },
) =>
  runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: null, isAllowedWhenArchived: true },
    async (scope) => {
      const { transaction, group } = scope;
      const { accepted, rejected } = await planMembershipChanges(context, scope, [
        { memberId, action: 'appointAdmin' },
      ]);
      if (rejected[0]) throw new DomainError(rejected[0].code, `memberId=${memberId}`);
      if (accepted.length === 0) return;
      await writeMembershipChanges(context, scope, accepted);
      const now = FieldValue.serverTimestamp();
      transaction.update(context.firestore.doc(collections.groups.getDocumentPath(groupId)), {
        appointedAdminIds: union(listRecentlyAppointedIds(group, Date.now()), [memberId]),
        adminAppointedAt: now,
        updatedAt: now,
      });
      writeAuditEntry(context, transaction, {
        groupId: null,
        actorId,
        action: 'group_admin_appointed',
        targetId: memberId,
      });
    },
  );
