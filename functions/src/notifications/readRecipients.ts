import {
  canReadMessage,
  collections,
  LEADER_ROLES,
  MAX_MEMBER_COUNT,
  type Channel,
  type Message,
  type NotificationAudience,
  type NotificationRecord,
} from '@clubroom/domain';
import { compact, difference, intersection, uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { queryOrganizationAdmins } from '../admin/organizationAdmins';
import { readAccounts } from '../auth/findAccounts';
import { toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { queryMemberships } from '../groups/membershipQueries';
import { queryByEvent } from '../rsvps/queryByEvent';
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

/** Returns null for an audience that is not listed. A `chat` audience requires its `channel`. */
export async function listAudience(
  context: FunctionsContext,
  audience: NotificationAudience,
  channel?: Channel | null,
): Promise<string[] | null> {
  const { firestore } = context;
  switch (audience.type) {
    case 'everyone':
    case 'unanswered':
    case 'group':
      return null;
    case 'members':
      return uniq(audience.memberIds);
    case 'groupAdmins':
    case 'groupModerators': {
      const roles = audience.type === 'groupAdmins' ? ['admin'] : LEADER_ROLES;
      const leaderIds = await readMemberIds(
        queryMemberships(context, audience.groupId, 'active').where('role', 'in', roles),
      );
      return intersection(leaderIds, audience.memberIds ?? leaderIds);
    }
    case 'chat': {
      const participantIds = channel?.memberIds ?? [];
      return intersection(participantIds, audience.memberIds ?? participantIds);
    }
    case 'followers':
      return readMemberIds(
        firestore
          .collection(collections.threadFollows.getPath())
          .where(`${audience.thread.kind}Id`, '==', audience.thread.id)
          .where('isFollowing', '==', true),
      );
    case 'organizationAdmins':
      return (await queryOrganizationAdmins(firestore).get()).docs.map(({ id }) => id);
    case 'seated': {
      const rsvps = queryByEvent(firestore, collections.rsvps, audience.eventId);
      const allocations = queryByEvent(firestore, collections.allocations, audience.eventId);
      return difference(
        await readMemberIds(rsvps.where('status', '==', 'going')),
        await readMemberIds(allocations.where('seatCount', '==', 0)),
      );
    }
    case 'attendees':
      return readMemberIds(
        queryByEvent(firestore, collections.rsvps, audience.eventId).where('status', 'in', [
          'going',
          'maybe',
        ]),
      );
  }
}

/** Lists the participants whose chat history excludes `message`. */
async function readCutOffMemberIds(
  context: FunctionsContext,
  message: Message,
  channel: Channel,
): Promise<string[]> {
  const { firestore } = context;
  // `previewCutoff` is the latest history start among the participants.
  if ((channel.previewCutoff?.startAt ?? 0) <= message.createdAt) return [];
  const memberships = queryMemberships(context, channel.id, 'active');
  const memberIds =
    channel.memberIds ??
    (await readMemberIds(memberships.where('joinedAt', '>', toTimestamp(message.createdAt))));
  return (await readAccounts(firestore, firestore, memberIds))
    .filter((account) => !canReadMessage(account, message))
    .map(({ id }) => id);
}

/** Decides who may receive a notification now, on any channel. */
export async function readRecipients(
  context: FunctionsContext,
  { audience, actorId, groupId, excludedMemberIds = [] }: NotificationRecord,
  { ignoresBlocks, reachesNonMembers, message, channel }: RenderedNotification,
): Promise<Recipients> {
  const blocks = context.firestore.collection(collections.blocks.getPath());
  const [memberIds, blockerIds, cutOffMemberIds, answeredIds] = await Promise.all([
    listAudience(context, audience, channel),
    actorId === null || ignoresBlocks
      ? []
      : readMemberIds(blocks.where('blockedMemberId', '==', actorId)),
    message && channel ? readCutOffMemberIds(context, message, channel) : [],
    audience.type === 'unanswered'
      ? readMemberIds(queryByEvent(context.firestore, collections.rsvps, audience.eventId))
      : [],
  ]);
  return {
    memberIds,
    groupIds: uniq(
      compact([audience.type === 'group' && audience.groupId, !reachesNonMembers && groupId]),
    ),
    excludedMemberIds: compact([
      actorId,
      ...excludedMemberIds,
      ...blockerIds,
      ...cutOffMemberIds,
      ...answeredIds,
    ]),
  };
}
