import {
  accountSchema,
  canReadMessage,
  collections,
  MAX_MEMBER_COUNT,
  type Message,
  type NotificationAudience,
  type NotificationRecord,
} from '@clubroom/domain';
import { compact, intersection, uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { queryOrganizationAdmins } from '../admin/organizationAdmins';
import { parseDocuments, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { queryMemberships } from '../groups/membershipQueries';
import type { RenderedNotification } from './NotificationDefinition';

/** A filter on the active members, so that a large audience is never listed. */
export interface Recipients {
  /** Null stands for all members. */
  memberIds: string[] | null;
  /** A recipient is a member of each of these groups. */
  groupIds: string[];
  excludedMemberIds: string[];
}

/** Returns the `memberId` field of each match of `query`. */
export async function readMemberIds(query: Query): Promise<string[]> {
  const { docs } = await query.select('memberId').limit(MAX_MEMBER_COUNT).get();
  return docs.map((snapshot) => String(snapshot.get('memberId')));
}

async function listAudience(
  context: FunctionsContext,
  audience: NotificationAudience,
): Promise<string[] | null> {
  const { firestore } = context;
  switch (audience.type) {
    case 'everyone':
    case 'group':
      return null;
    case 'members':
      return uniq(audience.memberIds);
    case 'groupAdmins': {
      const adminIds = await readMemberIds(
        queryMemberships(context, audience.groupId, 'active').where('role', '==', 'admin'),
      );
      return intersection(adminIds, audience.memberIds ?? adminIds);
    }
    case 'organizationAdmins':
      return (await queryOrganizationAdmins(firestore).get()).docs.map(({ id }) => id);
    case 'attendees':
      return readMemberIds(
        firestore
          .collection(collections.rsvps.getPath())
          .where('eventId', '==', audience.eventId)
          .where('status', 'in', ['going', 'maybe']),
      );
  }
}

/** Lists the members who joined the group after `message` and whose chat history excludes it. */
async function readCutOffMemberIds(context: FunctionsContext, message: Message): Promise<string[]> {
  const { firestore } = context;
  const memberIds = await readMemberIds(
    queryMemberships(context, message.channelId, 'active').where(
      'joinedAt',
      '>',
      toTimestamp(message.createdAt),
    ),
  );
  if (memberIds.length === 0) return [];
  const snapshots = await firestore.getAll(
    ...memberIds.map((id) => firestore.doc(collections.accounts.getDocumentPath(id))),
  );
  return parseDocuments(snapshots, accountSchema)
    .filter((account) => !canReadMessage(account, message))
    .map(({ id }) => id);
}

/** Decides who may receive a notification now, on any channel. */
export async function readRecipients(
  context: FunctionsContext,
  { audience, actorId, groupId, excludedMemberIds = [] }: NotificationRecord,
  { ignoresBlocks, reachesNonMembers, message }: RenderedNotification,
): Promise<Recipients> {
  const blocks = context.firestore.collection(collections.blocks.getPath());
  const [memberIds, blockerIds, cutOffMemberIds] = await Promise.all([
    listAudience(context, audience),
    actorId === null || ignoresBlocks
      ? []
      : readMemberIds(blocks.where('blockedMemberId', '==', actorId)),
    message && groupId !== null ? readCutOffMemberIds(context, message) : [],
  ]);
  return {
    memberIds,
    groupIds: uniq(
      compact([audience.type === 'group' && audience.groupId, !reachesNonMembers && groupId]),
    ),
    excludedMemberIds: compact([actorId, ...excludedMemberIds, ...blockerIds, ...cutOffMemberIds]),
  };
}
