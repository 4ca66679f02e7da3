import {
  collections,
  DAY_MS,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type Group,
  type GroupVisibility,
} from '@clubroom/domain';
import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import type { Firestore } from 'firebase/firestore';
import { storeFeedContent } from '../../../../dev/seed/storeFeedContent';
import { storeTestMembers } from '../../../../dev/seed/testMembers';
import { writeMessages } from '../../../../dev/seed/writeMessages';
import type { FunctionsContext } from '../../../../functions/src/core/FunctionsContext';
import { buildAttachment, buildMediaUrl } from '../../../builders/attachment';
import { buildMessage } from '../../../builders/message';
import { buildPost } from '../../../builders/post';
import { createTestGroup, type TestMember } from '../../../support/admin';
import { createRulesEnvironment } from '../../../support/createRulesEnvironment';
import { createEmptyOrganization } from '../../../support/emptyOrganization';
import { createTestEvent } from '../../../support/events';
import { callAs, createInvitation } from '../groupHelpers';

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
  /** Runs a callable as `subject`, or signed out. */
  call: <TName extends CallableName>(
    name: TName,
    input: CallableInput<TName>,
  ) => Promise<CallableOutput<TName>>;
  group: Group;
  otherMember: TestMember;
  applicants: TestMember[];
  postId: string;
  /** Has a file. */
  eventId: string;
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
export const canReadPosts: Predicate = (scenario) =>
  scenario.visibility === 'public' || isMember(scenario);
export const CAN_READ_MESSAGE = { earlier: hasWholeHistory, later: isMember };

export function getMessagePath({ group, messageIds }: Fixture, age: MessageAge) {
  return collections.messages.getDocumentPath(group.id, messageIds[age]);
}

let context: FunctionsContext;
let environment: RulesTestEnvironment;

// No expectation depends on a trigger, and the scenarios would leave a backlog of them.
beforeAll(async () => {
  const organization = await createEmptyOrganization();
  context = organization.context;
  environment = await createRulesEnvironment(organization.projectId);
});

afterAll(() => environment.cleanup());

/** A subject for whom `isDeniedByState` is true is a group admin, so nothing else denies them. */
export async function createFixture(scenario: Scenario): Promise<Fixture> {
  const { role, visibility, mode } = scenario;
  const status = role === 'suspended' ? 'suspended' : 'active';
  const [subject, otherAdmin, otherMember, ...applicants] = await storeTestMembers(
    [{ status, isOrganizationAdmin: isOrganizationAdmin(scenario) }, {}, {}, {}, {}],
    context.firestore,
  );
  const policy = mode === 'restricted' ? 'moderators' : 'everyone';
  const group = await createTestGroup(
    {
      visibility,
      postPolicy: policy,
      chatPolicy: policy,
      admins: isAdmin(scenario) || isDeniedByState(scenario) ? [otherAdmin, subject] : [otherAdmin],
      moderators: role === 'moderator' ? [subject] : [],
      members: isOrdinaryMember(scenario) ? [otherMember, subject] : [otherMember],
      inactiveMemberships: [
        ...applicants.map(({ id }) => ({ memberId: id, status: 'pending' as const })),
        ...(role === 'pending' || role === 'banned'
          ? [{ memberId: subject.id, status: role }]
          : []),
      ],
    },
    context.firestore,
  );
  const pause = { endsAt: new Date(Date.now() + DAY_MS), reason: 'Spam' };
  await context.firestore.doc(collections.accounts.getDocumentPath(subject.id)).update({
    chatHistoryStarts: isCutOff(scenario) ? { [group.id]: new Date(HISTORY_START_MS) } : {},
    groupPauses: role === 'pausedMember' ? { [group.id]: pause } : {},
    sessionsValidAfter: role === 'revokedSession' ? new Date() : null,
  });
  const post = buildPost({ groupId: group.id, authorId: otherAdmin.id });
  const [earlier, later] = [HISTORY_START_MS - 1, HISTORY_START_MS].map((createdAt) =>
    buildMessage({
      channelId: group.id,
      senderId: otherAdmin.id,
      attachments: [buildAttachment({ url: buildMediaUrl(otherAdmin.id) })],
      createdAt,
    }),
  );
  const file = buildAttachment({ kind: 'file', url: buildMediaUrl(otherAdmin.id) });
  const [invitation, event] = await Promise.all([
    createInvitation(otherAdmin, group, {}, context),
    createTestEvent(
      {
        groupId: group.id,
        createdBy: otherAdmin.id,
        attachments: [file],
        uploaderIds: [otherAdmin.id],
      },
      context.firestore,
    ),
    storeFeedContent([post], context.firestore),
    writeMessages([earlier, later], context.firestore),
  ]);
  if (mode === 'archived')
    await callAs(otherAdmin, 'setGroupArchived', { groupId: group.id, isArchived: true }, context);
  const caller = role === 'signedOut' ? null : subject;
  const client = caller
    ? environment.authenticatedContext(caller.id)
    : environment.unauthenticatedContext();
  return {
    firestore: client.firestore() as unknown as Firestore,
    subject,
    call: (name, input) => callAs(caller, name, input, context),
    group,
    otherMember,
    applicants,
    postId: post.id,
    eventId: event.id,
    messageIds: { earlier: earlier.id, later: later.id },
    invitation,
  };
}

export async function readSubjectAuditActions({ group, subject }: Fixture) {
  const { docs } = await context.firestore
    .collection(collections.auditEntries.getPath())
    .where('groupId', '==', group.id)
    .get();
  return docs
    .filter((entry) => entry.get('actorId') === subject.id)
    .map((entry) => entry.get('action'));
}
