import { randomUUID } from 'node:crypto';
import {
  collections,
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
import { createTestGroup, createTestMember, type TestMember } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { callAs, createMembers, manageMembersAs } from './groupHelpers';

const ROLES = [
  'signedOut',
  'suspended',
  'nonMember',
  'pending',
  'banned',
  'member',
  'groupAdmin',
  'organizationAdmin',
] as const;

type Role = (typeof ROLES)[number];
type Expectation = (role: Role, visibility: GroupVisibility) => string;

interface Fixture {
  firestore: Firestore;
  /** The member who holds the role. */
  subject: TestMember;
  /** `subject`, or null when signed out. */
  caller: TestMember | null;
  group: Group;
  applicants: TestMember[];
}

const ALLOWED = 'allowed';

const isMember = (role: Role) => role === 'member' || role === 'groupAdmin';
const isAdmin = (role: Role) => role === 'groupAdmin';
const isGroupVisible = (role: Role, visibility: GroupVisibility) =>
  visibility !== 'hidden' || isMember(role);
const canReadPosts = (role: Role, visibility: GroupVisibility) =>
  visibility === 'public' || isMember(role);
const isNeverAllowed = () => false;

function expectRule(isAllowed: (role: Role, visibility: GroupVisibility) => boolean): Expectation {
  return (role, visibility) =>
    role !== 'signedOut' && role !== 'suspended' && isAllowed(role, visibility)
      ? ALLOWED
      : 'permission-denied';
}

function expectCallable(getResult: Expectation): Expectation {
  return (role, visibility) => {
    if (role === 'signedOut') return 'unauthenticated';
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
  'list messages': [
    expectRule(isMember),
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

/** The signed-out and the suspended subject are group admins, so only their state denies them. */
async function createFixture(role: Role, visibility: GroupVisibility): Promise<Fixture> {
  const [otherAdmin, ...applicants] = await createMembers(3);
  const subject = await createTestMember({
    status: role === 'suspended' ? 'suspended' : 'active',
    isOrganizationAdmin: role === 'organizationAdmin',
  });
  const group = await createTestGroup({
    visibility,
    admins: ['groupAdmin', 'signedOut', 'suspended'].includes(role)
      ? [otherAdmin, subject]
      : [otherAdmin],
    members: role === 'member' ? [subject] : [],
    inactiveMemberships: [
      ...applicants.map(({ id }) => ({ memberId: id, status: 'pending' as const })),
      ...(role === 'pending' || role === 'banned' ? [{ memberId: subject.id, status: role }] : []),
    ],
  });
  const caller = role === 'signedOut' ? null : subject;
  const { firestore } = await createTestClient(caller ?? undefined);
  return { firestore, subject, caller, group, applicants };
}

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
  'answers the role %s alike for a hidden and a missing group',
  async (role) => {
    const fixture = await createFixture(role, 'hidden');
    const missingGroup = { ...fixture.group, id: randomUUID() };
    // The emulator, unlike production, names the failed rule in a Firestore error's message.
    const describeError = (error: { code: string; toJSON?: () => unknown }) =>
      error.toJSON?.() ?? error.code;
    for (const [name, [, runOperation]] of Object.entries(omit(OPERATIONS, ['createGroup']))) {
      const [hiddenResult, missingResult] = await Promise.all(
        [fixture.group, missingGroup].map((group) =>
          runOperation({ ...fixture, group }).then(() => ALLOWED, describeError),
        ),
      );
      expect([name, hiddenResult]).toEqual([name, missingResult]);
    }
  },
);
