import { randomUUID } from 'node:crypto';
import { collections, DAY_MS, type Group, type GroupVisibility } from '@clubroom/domain';
import type { Firestore } from 'firebase/firestore';
import { storeFeedContent } from '../../../../dev/seed/storeFeedContent';
import { buildAttachment, buildMediaUrl } from '../../../builders/attachment';
import { buildPost } from '../../../builders/post';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  type TestMember,
} from '../../../support/admin';
import { storeMessage } from '../../../support/chats';
import { createTestClient } from '../../../support/client';
import { callAs, createInvitation, createMembers } from '../groupHelpers';

export const ROLES = [
  'signedOut',
  'suspended',
  'revokedSession',
  'nonMember',
  'pending',
  'banned',
  'member',
  'pausedMember',
  'moderator',
  'groupAdmin',
  // Both joined after a widening.
  'cutOffMember',
  'cutOffAdmin',
  'organizationAdmin',
] as const;

export const ALLOWED = 'allowed';
export const HISTORY_START_MS = Date.UTC(2025, 0, 1);

export type MessageAge = 'earlier' | 'later';

export interface Scenario {
  role: (typeof ROLES)[number];
  visibility: GroupVisibility;
  /** In a `restricted` group, only admins and moderators post and chat. */
  mode: 'default' | 'restricted' | 'archived';
}

export interface Fixture {
  firestore: Firestore;
  /** The member who holds the role. */
  subject: TestMember;
  /** `subject`, or null when signed out. */
  caller: TestMember | null;
  group: Group;
  otherMember: TestMember;
  applicants: TestMember[];
  postId: string;
  /** Messages with a photo, from before and after `HISTORY_START_MS`. */
  messageIds: Record<MessageAge, string>;
  invitation: { invitationId: string; secret: string };
}

export type Predicate = (scenario: Scenario) => boolean;

const matchRoles =
  (...roles: Scenario['role'][]): Predicate =>
  ({ role }) =>
    roles.includes(role);
const isCutOff = matchRoles('cutOffMember', 'cutOffAdmin');
const isOrdinaryMember = matchRoles('member', 'pausedMember', 'cutOffMember');

export const isDeniedByState = matchRoles('signedOut', 'suspended', 'revokedSession');
export const isOrganizationAdmin = matchRoles('organizationAdmin');
export const isAdmin = matchRoles('groupAdmin', 'cutOffAdmin');
export const canModerate = matchRoles('groupAdmin', 'cutOffAdmin', 'moderator');
export const isMember: Predicate = (scenario) =>
  isOrdinaryMember(scenario) || canModerate(scenario);
export const hasWholeHistory: Predicate = (scenario) => isMember(scenario) && !isCutOff(scenario);
export const isGroupVisible: Predicate = (scenario) =>
  scenario.visibility !== 'hidden' || isMember(scenario);
export const CAN_READ_MESSAGE = { earlier: hasWholeHistory, later: isMember };

export function getMessagePath({ group, messageIds }: Fixture, age: MessageAge) {
  return collections.messages.getDocumentPath(group.id, messageIds[age]);
}

/** A subject for whom `isDeniedByState` is true is a group admin, so nothing else denies them. */
export async function createFixture(scenario: Scenario): Promise<Fixture> {
  const { role, visibility, mode } = scenario;
  const [otherAdmin, otherMember, ...applicants] = await createMembers(4);
  const subject = await createTestMember({
    status: role === 'suspended' ? 'suspended' : 'active',
    isOrganizationAdmin: isOrganizationAdmin(scenario),
  });
  const policy = mode === 'restricted' ? 'moderators' : 'everyone';
  const group = await createTestGroup({
    visibility,
    postPolicy: policy,
    chatPolicy: policy,
    admins: isAdmin(scenario) || isDeniedByState(scenario) ? [otherAdmin, subject] : [otherAdmin],
    moderators: role === 'moderator' ? [subject] : [],
    members: isOrdinaryMember(scenario) ? [otherMember, subject] : [otherMember],
    inactiveMemberships: [
      ...applicants.map(({ id }) => ({ memberId: id, status: 'pending' as const })),
      ...(role === 'pending' || role === 'banned' ? [{ memberId: subject.id, status: role }] : []),
    ],
  });
  const pause = { endsAt: new Date(Date.now() + DAY_MS), reason: 'Spam' };
  await adminFirestore.doc(collections.accounts.getDocumentPath(subject.id)).update({
    chatHistoryStarts: isCutOff(scenario) ? { [group.id]: new Date(HISTORY_START_MS) } : {},
    groupPauses: role === 'pausedMember' ? { [group.id]: pause } : {},
  });
  const post = buildPost({ groupId: group.id, authorId: otherAdmin.id });
  await storeFeedContent([post]);
  const [earlier, later] = await Promise.all(
    [HISTORY_START_MS - 1, HISTORY_START_MS].map((createdAt) =>
      storeMessage({
        channelId: group.id,
        senderId: otherAdmin.id,
        attachments: [buildAttachment({ url: buildMediaUrl(otherAdmin.id) })],
        createdAt,
      }),
    ),
  );
  const invitation = await createInvitation(otherAdmin, group);
  if (mode === 'archived')
    await callAs(otherAdmin, 'setGroupArchived', { groupId: group.id, isArchived: true });
  const caller = role === 'signedOut' ? null : subject;
  const { firestore } = await createTestClient(caller ?? undefined);
  if (role === 'revokedSession')
    await callAs(caller, 'revokeOwnSessions', { shouldRemovePasskeys: false });
  const messageIds = { earlier: earlier.id, later: later.id };
  const members = { subject, caller, otherMember, applicants };
  return { ...members, firestore, group, postId: post.id, messageIds, invitation };
}
