import { randomUUID } from 'node:crypto';
import {
  collections,
  DomainError,
  groupCallables,
  groupVisibilitySchema,
  type Group,
  type GroupVisibility,
} from '@clubroom/domain';
import { mapValues, omit } from 'es-toolkit';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { buildAttachment, buildMediaUrl } from '../../builders/attachment';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  type TestMember,
} from '../../support/admin';
import { storeMessage } from '../../support/chats';
import { createTestClient } from '../../support/client';
import { callAs, createMembers, manageMembersAs } from './groupHelpers';

const ROLES = [
  'signedOut',
  'suspended',
  'revokedSession',
  'nonMember',
  'pending',
  'banned',
  'member',
  'groupAdmin',
  // Both joined after a widening.
  'cutOffMember',
  'cutOffAdmin',
  'organizationAdmin',
] as const;

type Role = (typeof ROLES)[number];
type MessageAge = 'earlier' | 'later';
type Expectation = (role: Role, visibility: GroupVisibility) => string;

interface Fixture {
  firestore: Firestore;
  /** The member who holds the role. */
  subject: TestMember;
  /** `subject`, or null when signed out. */
  caller: TestMember | null;
  group: Group;
  applicants: TestMember[];
  /** Messages with a photo, from before and after `HISTORY_START_MS`. */
  messageIds: Record<MessageAge, string>;
}

const ALLOWED = 'allowed';
const REPORT_DETAILS = randomUUID();
const HISTORY_START_MS = Date.UTC(2025, 0, 1);

const isDeniedByState = (role: Role) => ['signedOut', 'suspended', 'revokedSession'].includes(role);
const isCutOff = (role: Role) => role === 'cutOffMember' || role === 'cutOffAdmin';
const hasWholeHistory = (role: Role) => role === 'member' || role === 'groupAdmin';
const isMember = (role: Role) => hasWholeHistory(role) || isCutOff(role);
const isAdmin = (role: Role) => role === 'groupAdmin' || role === 'cutOffAdmin';
const isGroupVisible = (role: Role, visibility: GroupVisibility) =>
  visibility !== 'hidden' || isMember(role);
const canReadPosts = (role: Role, visibility: GroupVisibility) =>
  visibility === 'public' || isMember(role);
const isNeverAllowed = () => false;

function expectRule(isAllowed: (role: Role, visibility: GroupVisibility) => boolean): Expectation {
  return (role, visibility) =>
    !isDeniedByState(role) && isAllowed(role, visibility) ? ALLOWED : 'permission-denied';
}

function expectCallable(getResult: Expectation): Expectation {
  return (role, visibility) => {
    if (role === 'signedOut' || role === 'revokedSession') return 'unauthenticated';
    return role === 'suspended' ? 'permission_denied' : getResult(role, visibility);
  };
}

function expectGroupCallable(getResult: (role: Role) => string = () => ALLOWED) {
  return expectCallable((role, visibility) =>
    isGroupVisible(role, visibility) ? getResult(role) : 'not_found',
  );
}

function expectAdminCallable(adminResult = ALLOWED) {
  return expectGroupCallable((role) => (isAdmin(role) ? adminResult : 'permission_denied'));
}

function listByGroup(collectionId: string, fields: { status?: string; memberId?: string } = {}) {
  const filters = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => where(field, '==', value));
  return ({ firestore, group }: Fixture) =>
    getDocsFromServer(
      query(collection(firestore, collectionId), where('groupId', '==', group.id), ...filters),
    );
}

function createContent(firestore: Firestore, collectionPath: string, fields: object) {
  const now = serverTimestamp();
  const content = { text: 'Hello', attachments: [], editedAt: null, deletedAt: null };
  return setDoc(doc(firestore, collectionPath, randomUUID()), {
    ...content,
    ...fields,
    createdAt: now,
    updatedAt: now,
  });
}

function mergeFields(getPath: (fixture: Fixture) => string, fields: object) {
  return (fixture: Fixture) =>
    setDoc(doc(fixture.firestore, getPath(fixture)), fields, { merge: true });
}

type Operation = [Expectation, (fixture: Fixture) => Promise<unknown>];

function createMessageOperations(age: MessageAge): Record<string, Operation> {
  const canRead = age === 'earlier' ? hasWholeHistory : isMember;
  const expectContentCallable = (getResult: (role: Role) => string = () => ALLOWED) =>
    expectCallable((role) => (canRead(role) ? getResult(role) : 'not_found'));
  const getPath = ({ group, messageIds }: Fixture) =>
    collections.messages.getDocumentPath(group.id, messageIds[age]);
  return {
    [`read the ${age} message`]: [
      expectRule(canRead),
      (fixture) => getDocFromServer(doc(fixture.firestore, getPath(fixture))),
    ],
    [`list the reactions to the ${age} message`]: [
      expectRule(canRead),
      ({ firestore, group, messageIds }) => {
        const reactions = collection(firestore, collections.reactions.getPath(group.id));
        return getDocsFromServer(query(reactions, where('messageId', '==', messageIds[age])));
      },
    ],
    [`createDownloadUrls for the ${age} message`]: [
      expectContentCallable(),
      async (fixture) => {
        const input = { documentPaths: [getPath(fixture)], urls: [] };
        const { downloadUrls } = await callAs(fixture.caller, 'createDownloadUrls', input);
        if (Object.keys(downloadUrls).length === 0) throw new DomainError('not_found');
      },
    ],
    [`reportContent for the ${age} message`]: [
      expectContentCallable(),
      (fixture) =>
        callAs(fixture.caller, 'reportContent', {
          documentPath: getPath(fixture),
          reason: 'spam',
          details: REPORT_DETAILS,
        }),
    ],
    [`removeContent for the ${age} message`]: [
      expectContentCallable((role) => (isAdmin(role) ? ALLOWED : 'permission_denied')),
      (fixture) => callAs(fixture.caller, 'removeContent', { documentPath: getPath(fixture) }),
    ],
  };
}

/** Run in this order. The last three change the caller's own role. */
const OPERATIONS: Record<string, Operation> = {
  'read the group': [
    expectRule(isGroupVisible),
    ({ firestore, group }) => getDocFromServer(doc(firestore, 'groups', group.id)),
  ],
  'list posts': [expectRule(canReadPosts), listByGroup('posts')],
  'list members': [expectRule(canReadPosts), listByGroup('groupMemberships', { status: 'active' })],
  'list requests': [expectRule(isAdmin), listByGroup('groupMemberships', { status: 'pending' })],
  'list bans': [expectRule(isAdmin), listByGroup('groupMemberships', { status: 'banned' })],
  'list activity': [expectRule(isAdmin), listByGroup('auditEntries')],
  'look up the own membership': [
    expectRule(isGroupVisible),
    (fixture) => {
      // The app queries a member's own membership by status, and a non-member's without one.
      const status = fixture.subject.groupIds.includes(fixture.group.id) ? 'active' : undefined;
      return listByGroup('groupMemberships', { memberId: fixture.subject.id, status })(fixture);
    },
  ],
  'read the channel': [
    expectRule(isMember),
    ({ firestore, group }) => getDocFromServer(doc(firestore, 'channels', group.id)),
  ],
  'list messages from the history start': [
    expectRule(isMember),
    ({ firestore, group }) => {
      const messages = collection(firestore, collections.messages.getPath(group.id));
      return getDocsFromServer(
        query(messages, where('createdAt', '>=', new Date(HISTORY_START_MS))),
      );
    },
  ],
  ...createMessageOperations('earlier'),
  ...createMessageOperations('later'),
  'list all messages': [
    expectRule(hasWholeHistory),
    ({ firestore, group }) =>
      getDocsFromServer(collection(firestore, `channels/${group.id}/messages`)),
  ],
  'send a message': [
    expectRule(isMember),
    ({ firestore, group, subject }) =>
      createContent(firestore, `channels/${group.id}/messages`, {
        channelId: group.id,
        senderId: subject.id,
        replyToId: null,
      }),
  ],
  'publish a post': [
    expectRule(isMember),
    ({ firestore, group, subject }) =>
      createContent(firestore, 'posts', {
        authorId: subject.id,
        groupId: group.id,
        isNews: false,
        isPublicPreviewEnabled: false,
        commentCount: 0,
      }),
  ],
  'write the group': [
    expectRule(isNeverAllowed),
    mergeFields(({ group }) => `groups/${group.id}`, { name: 'Renamed' }),
  ],
  'write a role': [
    expectRule(isNeverAllowed),
    mergeFields(
      ({ group, subject }) => collections.groupMemberships.getDocumentPath(group.id, subject.id),
      { role: 'admin' },
    ),
  ],
  'write the account': [
    expectRule(isNeverAllowed),
    mergeFields(({ subject }) => `accounts/${subject.id}`, { adminGroupIds: [] }),
  ],
  'write an audit entry': [
    expectRule(isNeverAllowed),
    mergeFields(() => `auditEntries/${randomUUID()}`, { action: 'member_joined' }),
  ],
  'write a deletion': [
    expectRule(isNeverAllowed),
    mergeFields(({ group }) => `groupDeletions/${group.id}`, { createdAt: null }),
  ],

  createGroup: [
    expectCallable((role) => (role === 'organizationAdmin' ? ALLOWED : 'permission_denied')),
    ({ caller, group, subject }) =>
      callAs(caller, 'createGroup', { ...group, adminIds: [subject.id], idempotencyKey: group.id }),
  ],
  updateGroup: [
    expectAdminCallable(),
    ({ caller, group }) => callAs(caller, 'updateGroup', { groupId: group.id, description: 'New' }),
  ],
  deleteGroup: [
    expectAdminCallable('group_not_empty'),
    ({ caller, group }) =>
      callAs(caller, 'deleteGroup', { groupId: group.id, typedName: group.name }),
  ],
  ...Object.fromEntries(
    (['decline', 'approve', 'promote', 'demote', 'remove', 'ban', 'unban', 'add'] as const).map(
      (action): [string, Operation] => [
        `manageGroupMembers ${action}`,
        [
          expectAdminCallable(),
          ({ caller, group, applicants }) =>
            manageMembersAs(caller, group, action, applicants[action === 'decline' ? 0 : 1]),
        ],
      ],
    ),
  ),
  joinGroup: [
    expectGroupCallable((role) => (role === 'banned' ? 'banned_from_group' : ALLOWED)),
    ({ caller, group }) => callAs(caller, 'joinGroup', { groupId: group.id }),
  ],
  withdrawGroupRequest: [
    expectGroupCallable(),
    ({ caller, group }) => callAs(caller, 'withdrawGroupRequest', { groupId: group.id }),
  ],
  leaveGroup: [
    expectGroupCallable(),
    ({ caller, group }) => callAs(caller, 'leaveGroup', { groupId: group.id }),
  ],
};

/** A subject for whom `isDeniedByState` is true is a group admin, so nothing else denies them. */
async function createFixture(role: Role, visibility: GroupVisibility): Promise<Fixture> {
  const [otherAdmin, ...applicants] = await createMembers(3);
  const subject = await createTestMember({
    status: role === 'suspended' ? 'suspended' : 'active',
    isOrganizationAdmin: role === 'organizationAdmin',
  });
  const group = await createTestGroup({
    visibility,
    admins: isAdmin(role) || isDeniedByState(role) ? [otherAdmin, subject] : [otherAdmin],
    members: isMember(role) && !isAdmin(role) ? [subject] : [],
    inactiveMemberships: [
      ...applicants.map(({ id }) => ({ memberId: id, status: 'pending' as const })),
      ...(role === 'pending' || role === 'banned' ? [{ memberId: subject.id, status: role }] : []),
    ],
  });
  if (isCutOff(role)) {
    await adminFirestore
      .doc(collections.accounts.getDocumentPath(subject.id))
      .update({ chatHistoryStarts: { [group.id]: new Date(HISTORY_START_MS) } });
  }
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
  const messageIds = { earlier: earlier.id, later: later.id };
  const caller = role === 'signedOut' ? null : subject;
  const { firestore } = await createTestClient(caller ?? undefined);
  if (role === 'revokedSession')
    await callAs(caller, 'revokeOwnSessions', { shouldRemovePasskeys: false });
  return { firestore, subject, caller, group, applicants, messageIds };
}

afterAll(async () => {
  const { docs } = await adminFirestore.collection(collections.reports.getPath()).get();
  const ownReports = docs.filter((report) => report.get('details') === REPORT_DETAILS);
  await Promise.all(ownReports.map(({ ref }) => ref.delete()));
});

describe.each(groupVisibilitySchema.options)('a %s group', (visibility) => {
  it.each(ROLES)('grants the role %s exactly its operations', async (role) => {
    const fixture = await createFixture(role, visibility);
    const results: Record<string, string> = {};
    for (const [name, [, runOperation]] of Object.entries(OPERATIONS)) {
      results[name] = await runOperation(fixture).then(
        () => ALLOWED,
        (error) => error.details?.code ?? error.code ?? String(error),
      );
    }
    expect(results).toEqual(
      mapValues(OPERATIONS, ([getExpected]) => getExpected(role, visibility)),
    );
  });
});

it('covers every group callable', () => {
  const coveredNames = Object.keys(OPERATIONS).map((name) => name.split(' ')[0]);
  expect(coveredNames).toEqual(expect.arrayContaining(Object.keys(groupCallables)));
});

it.each(['nonMember', 'banned', 'organizationAdmin'] as const)(
  'returns the same result to the role %s for a hidden and a missing group',
  async (role) => {
    const fixture = await createFixture(role, 'hidden');
    const missingGroup = { ...fixture.group, id: randomUUID() };
    // The emulator, unlike production, names the failed rule in a Firestore error's message.
    const describeError = (error: { code: string; toJSON?: () => unknown }, groupId: string) =>
      JSON.stringify(error.toJSON?.() ?? error.code).replaceAll(groupId, '<groupId>');
    for (const [name, [, runOperation]] of Object.entries(omit(OPERATIONS, ['createGroup']))) {
      const [hiddenResult, missingResult] = await Promise.all(
        [fixture.group, missingGroup].map((group) =>
          runOperation({ ...fixture, group }).then(
            () => ALLOWED,
            (error) => describeError(error, group.id),
          ),
        ),
      );
      expect([name, hiddenResult]).toEqual([name, missingResult]);
    }
  },
);
