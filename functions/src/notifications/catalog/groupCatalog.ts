import { collections, groupMembershipSchema } from '@clubroom/domain';
import { readBrand } from '../../brand/readBrand';
import { parseDocument } from '../../core/documents';
import type {
  NotificationCatalog,
  NotificationContent,
  NotificationDefinition,
  RenderScope,
} from '../NotificationDefinition';

const SANCTION_SUMMARIES = {
  warning: 'You received a warning.',
  pause: 'Your writing in this group was paused.',
  ban: 'You were banned from this group.',
};

async function renderJoinRequest(scope: RenderScope): Promise<NotificationContent | null> {
  const { group, actorId, actorName } = scope;
  if (group === null || actorId === null) return null;
  const documentPath = collections.groupMemberships.getDocumentPath(group.id, actorId);
  const membership = parseDocument(
    await scope.firestore.doc(documentPath).get(),
    groupMembershipSchema,
  );
  if (membership?.status !== 'pending') return null;
  return {
    title: group.name,
    body: `${actorName} asked to join.`,
    target: { type: 'groupRequests', id: group.id },
  };
}

/** Defines a notification that opens its group. `getBody` returns null if it no longer applies. */
function defineGroupActivity(
  getBody: (scope: RenderScope) => string | null,
): NotificationDefinition<unknown> {
  return {
    kind: 'groupActivity',
    render: (_, scope) => {
      const { group } = scope;
      const body = getBody(scope);
      if (group === null || body === null) return null;
      return { title: group.name, body, target: { type: 'group', id: group.id } };
    },
  };
}

export const groupCatalog = {
  joinRequested: { kind: 'groupActivity', render: (_, scope) => renderJoinRequest(scope) },
  requestApproved: {
    ...defineGroupActivity(() => 'Your request to join was approved.'),
    ignoresBlocks: true,
  },
  requestDeclined: {
    kind: 'groupActivity',
    ignoresBlocks: true,
    reachesNonMembers: true,
    // The applicant cannot open a hidden group, so it is queued without a `groupId`.
    render: async (_, { group, ...context }) => ({
      title: group?.name ?? (await readBrand(context)).name,
      body: `Your request to join ${group ? 'was' : 'a group was'} declined.`,
      target: group ? { type: 'group', id: group.id } : { type: 'groups', id: '' },
    }),
  },
  memberAdded: defineGroupActivity(({ actorName }) => `${actorName} added you to this group.`),
  adminAssigned: defineGroupActivity(
    ({ actorName }) => `${actorName} made you an admin of this group.`,
  ),
  moderatorAssigned: defineGroupActivity(
    ({ actorName }) => `${actorName} made you a moderator of this group.`,
  ),
  adminAppointed: {
    ...defineGroupActivity(() => 'The organization has appointed a new admin for this group.'),
    ignoresBlocks: true,
  },
  firstAdminAssigned: defineGroupActivity(
    ({ actorName }) => `${actorName} made you an admin of this new group.`,
  ),
  successorAssigned: {
    ...defineGroupActivity(() => 'This group had no admin left, so you are now its admin.'),
    ignoresBlocks: true,
  },
  groupWidened: {
    ...defineGroupActivity(
      ({ group }) =>
        ({
          public: 'This group is now public. All members can read its posts and join it.',
          request: 'This group is no longer hidden. All members can find it and ask to join.',
          hidden: null,
        })[group?.visibility ?? 'hidden'],
    ),
    ignoresBlocks: true,
    ignoresLevel: true,
  },

  memberSanctioned: {
    kind: 'groupActivity',
    ignoresBlocks: true,
    reachesNonMembers: true,
    render: ({ sanctionType }, { group }) =>
      group && {
        title: group.name,
        body: `${SANCTION_SUMMARIES[sanctionType]} Open the app to see why.`,
        target:
          sanctionType === 'ban' ? { type: 'groups', id: '' } : { type: 'group', id: group.id },
      },
  },
  contentRemoved: {
    ...defineGroupActivity(() => 'An admin or moderator removed something that you wrote.'),
    ignoresBlocks: true,
  },
} satisfies Partial<NotificationCatalog>;
