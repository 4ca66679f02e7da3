import { randomUUID } from 'node:crypto';
import {
  accountSchema,
  auditEntrySchema,
  getMembershipState,
  groupMembershipSchema,
  groupSchema,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type GroupAdminAction,
  type GroupVisibility,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import type { CallableRequest } from 'firebase-functions/https';
import { callableHandlers } from '../../../functions/src/callableHandlers';
import { dispatchCallable } from '../../../functions/src/core/dispatchCallable';
import { parseDocument, parseDocuments } from '../../../functions/src/core/documents';
import { adminFirestore, createTestMembers, functionsContext } from '../../support/admin';
import { readPushes, waitForQueuedNotifications } from '../../support/devServer';
import { waitUntil } from '../../support/waitUntil';

type Entity = { id: string };

/** Runs a callable, with its wrapper, in this process: concurrent calls need no emulator worker. */
export function callAs<TName extends CallableName>(
  caller: Entity | null,
  name: TName,
  data: CallableInput<TName>,
  context = functionsContext,
) {
  const request = {
    data,
    auth: caller && { uid: caller.id, token: { auth_time: 0 } },
    rawRequest: { get: () => undefined },
  };
  return dispatchCallable(
    context,
    callableHandlers,
    name,
    request as unknown as CallableRequest,
  ) as Promise<CallableOutput<TName>>;
}

export function manageMembersAs(
  admin: Entity | null,
  group: Entity,
  action: GroupAdminAction,
  ...members: Entity[]
) {
  const memberIds = members.map(({ id }) => id);
  return callAs(admin, 'manageGroupMembers', { groupId: group.id, action, memberIds });
}

export function changeVisibility(
  admin: Entity,
  group: Entity,
  from: GroupVisibility,
  to: GroupVisibility,
) {
  return callAs(admin, 'updateGroup', { groupId: group.id, visibilityChange: { from, to } });
}

export async function createInvitation(
  admin: Entity,
  group: Entity,
  overrides: Partial<CallableInput<'createGroupInvitation'>> = {},
  context = functionsContext,
) {
  const input = {
    groupId: group.id,
    idempotencyKey: randomUUID(),
    lifetimeDays: 7,
    maxUseCount: null,
    ...overrides,
  };
  const { invitationId } = await callAs(admin, 'createGroupInvitation', input, context);
  const reference = context.firestore.doc(`groupInvitations/${invitationId}`);
  return { invitationId, reference, secret: String((await reference.get()).get('secret')) };
}

export function createMembers(count: number) {
  return createTestMembers(range(count).map(() => ({})));
}

export function setAccountStatus(member: Entity, status: 'active' | 'suspended') {
  return adminFirestore.doc(`accounts/${member.id}`).update({ status });
}

/** Registers a device for `member` and returns a function that reads its pushes. */
export async function registerDevice(member: Entity) {
  // A notification to everyone that an earlier file queued would otherwise reach this device.
  await waitForQueuedNotifications();
  const token = randomUUID();
  await callAs(member, 'registerDeviceToken', { token, platform: 'ios' });
  return () => readPushes(token);
}

export async function readGroup({ id }: Entity) {
  return parseDocument(await adminFirestore.doc(`groups/${id}`).get(), groupSchema);
}

export async function readGroupDocuments(collectionId: string, group: Entity) {
  return (await adminFirestore.collection(collectionId).where('groupId', '==', group.id).get())
    .docs;
}

/** Returns member id → state for every membership document of `group`. */
export async function readStates(group: Entity) {
  const memberships = parseDocuments(
    await readGroupDocuments('groupMemberships', group),
    groupMembershipSchema,
  );
  return Object.fromEntries(
    memberships.map((membership) => [membership.memberId, getMembershipState(membership)]),
  );
}

/** Returns `[actorId, action, targetId]` of each entry, oldest first. */
export async function readAuditLog(group: Entity) {
  return parseDocuments(await readGroupDocuments('auditEntries', group), auditEntrySchema)
    .sort((left, right) => left.createdAt - right.createdAt)
    .map(({ actorId, action, targetId }) => [actorId, action, targetId]);
}

/** Asserts that an active admin remains, and that memberships, accounts and `memberCount` agree. */
export async function expectConsistentGroup(group: Entity, members: Entity[]) {
  const [states, snapshots] = await Promise.all([
    readStates(group),
    adminFirestore.getAll(...members.map(({ id }) => adminFirestore.doc(`accounts/${id}`))),
  ]);
  const accounts = parseDocuments(snapshots, accountSchema);
  const isActive = (state?: string) =>
    state === 'member' || state === 'moderator' || state === 'admin';
  const countGroupId = (ids: string[]) => ids.filter((id) => id === group.id).length;

  const memberCount = Object.values(states).filter(isActive).length;
  await waitUntil(async () => expect(await readGroup(group)).toMatchObject({ memberCount }));
  for (const { id, groupIds, adminGroupIds, moderatorGroupIds, groupJoinTimes } of accounts) {
    expect(group.id in groupJoinTimes).toBe(isActive(states[id]));
    expect(countGroupId(groupIds)).toBe(Number(isActive(states[id])));
    expect(countGroupId(adminGroupIds)).toBe(Number(states[id] === 'admin'));
    expect(countGroupId(moderatorGroupIds)).toBe(Number(states[id] === 'moderator'));
  }
  expect(accounts.some(({ id, status }) => states[id] === 'admin' && status === 'active')).toBe(
    true,
  );
}
