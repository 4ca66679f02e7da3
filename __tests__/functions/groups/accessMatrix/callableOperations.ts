import { randomUUID } from 'node:crypto';
import {
  DomainError,
  type AuditAction,
  type CallableInput,
  type CallableName,
  type GroupAdminAction,
} from '@clubroom/domain';
import { buildEventFields } from '../../../builders/event';
import {
  ALLOWED,
  CAN_READ_MESSAGE,
  canModerate,
  canReadPosts,
  getMessagePath,
  isAdmin,
  isGroupVisible,
  isMember,
  isOrganizationAdmin,
  type Fixture,
  type MessageAge,
  type Predicate,
  type Scenario,
} from './scenario';

type Expectation = (scenario: Scenario) => string;
type CallableOperation = [
  getExpected: Expectation,
  run: (fixture: Fixture) => Promise<unknown>,
  auditAction?: AuditAction,
];

const expectUnarchived: Expectation = ({ mode }) =>
  mode === 'archived' ? 'group_archived' : ALLOWED;

function expectVisibleGroup(getResult: Expectation = () => ALLOWED): Expectation {
  return (scenario) => (isGroupVisible(scenario) ? getResult(scenario) : 'not_found');
}

function expectRole(hasRole: Predicate, getResult: Expectation = () => ALLOWED): Expectation {
  return (scenario) => (hasRole(scenario) ? getResult(scenario) : 'permission_denied');
}

const expectAdmin = (getResult?: Expectation) => expectVisibleGroup(expectRole(isAdmin, getResult));
const expectModerator = (getResult?: Expectation) =>
  expectVisibleGroup(expectRole(canModerate, getResult));
const expectOrganizationAdmin = expectRole(isOrganizationAdmin, expectVisibleGroup());
const expectAdmission: Expectation = (scenario) =>
  isMember(scenario) || (scenario.role !== 'banned' && scenario.mode !== 'archived')
    ? ALLOWED
    : 'group_invitation_unusable';

/** Completes `input` with the fixture's ids. A contract ignores those that it does not name. */
function createCall<TName extends CallableName>(
  name: TName,
  input: Partial<CallableInput<TName>> = {},
) {
  return ({ call, group, otherMember, postId, invitation }: Fixture) => {
    const { invitationId, secret } = invitation;
    const ids = { groupId: group.id, memberId: otherMember.id, postId, invitationId, secret };
    return call(name, {
      ...ids,
      idempotencyKey: randomUUID(),
      ...input,
    } as CallableInput<TName>);
  };
}

function createMemberCall(
  action: GroupAdminAction,
  getTarget = (fixture: Fixture) => fixture.otherMember,
) {
  return (fixture: Fixture) =>
    fixture.call('manageGroupMembers', {
      groupId: fixture.group.id,
      action,
      memberIds: [getTarget(fixture).id],
    });
}

async function signUploads({ call }: Fixture, documentPath: string) {
  const { downloadUrls } = await call('createDownloadUrls', { documentPaths: [documentPath] });
  if (Object.keys(downloadUrls).length === 0) throw new DomainError('not_found');
}

function createEventOperations(): Record<string, CallableOperation> {
  const expectReader =
    (getResult: Expectation = () => ALLOWED): Expectation =>
    (scenario) =>
      canReadPosts(scenario) ? getResult(scenario) : 'not_found';
  const fields = buildEventFields();
  return {
    'createDownloadUrls for an event': [
      expectReader(),
      (fixture) => signUploads(fixture, `events/${fixture.eventId}`),
    ],
    'reportContent for an event': [
      expectReader(),
      ({ call, eventId }) =>
        call('reportContent', { documentPath: `events/${eventId}`, reason: 'spam', details: '' }),
    ],
    'saveEvent for a new event': [
      expectRole(isAdmin, expectUnarchived),
      ({ call, group }) => call('saveEvent', { eventId: randomUUID(), groupId: group.id, fields }),
    ],
    'saveEvent for an edit': [
      expectReader(expectRole(isAdmin, expectUnarchived)),
      ({ call, eventId }) => call('saveEvent', { eventId, fields, baseline: fields }),
    ],
    setEventPublicPreview: [
      expectReader(expectRole(isAdmin)),
      ({ call, eventId }) =>
        call('setEventPublicPreview', { eventId, isPublicPreviewEnabled: false }),
    ],
    cancelEvent: [
      expectReader(expectRole(isAdmin)),
      ({ call, eventId }) => call('cancelEvent', { eventId }),
    ],
  };
}

function createMessageOperations(age: MessageAge): Record<string, CallableOperation> {
  const expectReader =
    (getResult: Expectation = () => ALLOWED): Expectation =>
    (scenario) =>
      CAN_READ_MESSAGE[age](scenario) ? getResult(scenario) : 'not_found';
  return {
    [`createDownloadUrls for the ${age} message`]: [
      expectReader(),
      (fixture) => signUploads(fixture, getMessagePath(fixture, age)),
    ],
    [`reportContent for the ${age} message`]: [
      expectReader(),
      (fixture) =>
        fixture.call('reportContent', {
          documentPath: getMessagePath(fixture, age),
          reason: 'spam',
          details: 'Details',
        }),
    ],
    [`removeContent for the ${age} message`]: [
      expectReader(expectRole(canModerate)),
      (fixture) => fixture.call('removeContent', { documentPath: getMessagePath(fixture, age) }),
      'message_removed',
    ],
  };
}

/** Run in this order. Those from `joinGroup` on change the caller's own role. */
export const CALLABLE_OPERATIONS: Record<string, CallableOperation> = {
  ...createMessageOperations('earlier'),
  ...createMessageOperations('later'),
  ...createEventOperations(),

  createGroup: [
    expectRole(isOrganizationAdmin),
    ({ call, group, subject }) =>
      call('createGroup', { ...group, adminIds: [subject.id], idempotencyKey: group.id }),
  ],
  listGroups: [
    expectOrganizationAdmin,
    async ({ call, group }) => {
      const groups = await call('listGroups', {});
      if (!groups.some(({ id }) => id === group.id)) throw new DomainError('not_found');
    },
  ],
  listAdminCandidates: [expectOrganizationAdmin, createCall('listAdminCandidates')],
  appointGroupAdmin: [
    expectOrganizationAdmin,
    createCall('appointGroupAdmin'),
    'group_admin_appointed',
  ],

  updateGroup: [
    expectAdmin(expectUnarchived),
    createCall('updateGroup', { description: 'New' }),
    'group_description_changed',
  ],
  saveAdmissionSettings: [
    expectAdmin(expectUnarchived),
    createCall('saveAdmissionSettings', {
      rules: [],
      joinQuestions: [],
      welcomeText: 'Welcome',
      isEarlierChatHidden: false,
    }),
    'group_welcome_changed',
  ],
  setGroupWritePolicy: [
    expectAdmin(expectUnarchived),
    createCall('setGroupWritePolicy', { field: 'chatPolicy', policy: 'moderators' }),
    'group_chat_restricted',
  ],
  createGroupInvitation: [
    expectAdmin(expectUnarchived),
    createCall('createGroupInvitation', { lifetimeDays: 1, maxUseCount: null }),
    'group_invitation_created',
  ],
  deleteGroup: [expectAdmin(() => 'group_not_empty'), createCall('deleteGroup', { typedName: '' })],

  getGroupStatistics: [expectModerator(), createCall('getGroupStatistics')],
  setPostPinned: [
    expectModerator(expectUnarchived),
    createCall('setPostPinned', { isPinned: true }),
    'post_pinned',
  ],
  resolveGroupReport: [
    expectModerator(() => 'report_resolved'),
    createCall('resolveGroupReport', { reportId: randomUUID(), shouldRemoveContent: false }),
  ],
  countRecentContent: [expectModerator(), createCall('countRecentContent')],
  sanctionMember: [
    expectModerator(),
    createCall('sanctionMember', {
      type: 'pause',
      duration: 'hour',
      reason: 'Spam',
      shouldRemoveContent: false,
    }),
    'member_paused',
  ],
  listPausedMembers: [expectModerator(), createCall('listPausedMembers')],
  endGroupPause: [expectModerator(), createCall('endGroupPause'), 'member_pause_ended'],

  'manageGroupMembers decline': [
    expectModerator(),
    createMemberCall('decline', ({ applicants }) => applicants[0]),
    'request_declined',
  ],
  'manageGroupMembers approve': [
    expectModerator(expectUnarchived),
    createMemberCall('approve', ({ applicants }) => applicants[1]),
    'request_approved',
  ],
  'manageGroupMembers promote': [
    expectAdmin(),
    createMemberCall('promote'),
    'group_admin_assigned',
  ],
  setRoleTitle: [
    expectAdmin(),
    createCall('setRoleTitle', { title: 'Chair' }),
    'group_title_changed',
  ],
  'manageGroupMembers assignModerator': [
    expectAdmin(),
    createMemberCall('assignModerator'),
    'group_moderator_assigned',
  ],
  'manageGroupMembers demote': [
    expectAdmin(),
    createMemberCall('demote'),
    'group_moderator_removed',
  ],
  'manageGroupMembers remove': [expectModerator(), createMemberCall('remove'), 'member_removed'],
  'manageGroupMembers ban': [expectModerator(), createMemberCall('ban'), 'member_banned'],
  'manageGroupMembers unban': [expectModerator(), createMemberCall('unban'), 'member_unbanned'],
  'manageGroupMembers add': [
    expectAdmin(expectUnarchived),
    createMemberCall('add'),
    'member_added',
  ],

  previewGroupInvitation: [
    expectAdmission,
    async ({ call, invitation: { secret } }) => {
      const { group } = await call('previewGroupInvitation', { secret });
      if (group === null) throw new DomainError('group_invitation_unusable');
    },
  ],
  joinGroup: [
    expectVisibleGroup((scenario) =>
      scenario.role === 'banned' ? 'banned_from_group' : expectUnarchived(scenario),
    ),
    createCall('joinGroup'),
  ],
  withdrawGroupRequest: [expectVisibleGroup(expectUnarchived), createCall('withdrawGroupRequest')],
  acceptGroupInvitation: [
    expectAdmission,
    async (fixture) => {
      await createCall('acceptGroupInvitation')(fixture);
      if (!fixture.subject.groupIds.includes(fixture.group.id))
        await createCall('leaveGroup')(fixture);
    },
  ],
  revokeGroupInvitation: [
    expectAdmin(),
    createCall('revokeGroupInvitation'),
    'group_invitation_revoked',
  ],
  setGroupArchived: [
    expectAdmin(),
    createCall('setGroupArchived', { isArchived: true }),
    'group_archived',
  ],
  leaveGroup: [expectVisibleGroup(), createCall('leaveGroup')],
};
