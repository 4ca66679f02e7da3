import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { getDeviceTokenReference } from '../../../functions/src/push/deviceTokens';
import { MAX_TOKENS_PER_MEMBER } from '../../../functions/src/push/registerDeviceToken';
import { syncDeviceTokens } from '../../../functions/src/push/syncDeviceTokens';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
} from '../../support/admin';
import { createTestClient } from '../../support/client';
import { expectErrorCode } from '../../support/expectErrorCode';
import { readTokenOwnerId, registerTestDevice } from '../../support/deviceTokens';
import { waitUntil } from '../../support/waitUntil';

async function readToken(token: string) {
  return (await getDeviceTokenReference(adminFirestore, token).get()).data();
}

test('a token belongs to the member who registered it last', async () => {
  const [first, second] = await Promise.all([createTestMember(), createTestMember()]);
  const device = { token: `fcm:${randomUUID()}/a`, platform: 'android' } as const;
  const signedOutClient = await createTestClient();
  await (await createTestClient(first)).call('registerDeviceToken', device);
  await (await createTestClient(second)).call('registerDeviceToken', device);

  await signedOutClient.call('unregisterDeviceToken', { token: device.token, memberId: first.id });
  expect(await readTokenOwnerId(device.token)).toBe(second.id);

  await signedOutClient.call('unregisterDeviceToken', { token: device.token, memberId: second.id });
  expect(await readToken(device.token)).toBeUndefined();
});

test.each([
  { status: 'suspended', token: 'token', code: 'permission_denied' },
  { status: 'active', token: '', code: 'invalid_input' },
  { status: 'active', token: 'a'.repeat(2001), code: 'too_long' },
] as const)('registering is rejected with $code', async ({ status, token, code }) => {
  const client = await createTestClient(await createTestMember({ status }));

  await expectErrorCode(client.call('registerDeviceToken', { token, platform: 'ios' }), code);
});

test("a token follows its member's groups and settings", async () => {
  const [admin, member] = await Promise.all([createTestMember(), createTestMember()]);
  const group = await createTestGroup({ admins: [admin], members: [member] });
  const token = await registerTestDevice(member);
  expect(await readToken(token)).toMatchObject({
    groupIds: [group.id],
    notificationPreferences: { news: true },
  });

  await (await createTestClient(member)).call('leaveGroup', { groupId: group.id });
  expect(await readToken(token)).toMatchObject({ groupIds: [] });

  const settings = { notificationPreferences: { news: false }, isMessagePreviewEnabled: false };
  await adminFirestore.doc(`memberSettings/${member.id}`).set(settings);
  await waitUntil(async () => expect(await readToken(token)).toMatchObject(settings));
});

test("syncDeviceTokens deletes a suspended member's tokens", async () => {
  const member = await createTestMember();
  const token = await registerTestDevice(member);
  await adminFirestore.doc(`accounts/${member.id}`).update({ status: 'suspended' });

  await syncDeviceTokens(functionsContext, member.id);

  expect(await readToken(token)).toBeUndefined();
});

test('past the limit, the least recently registered token is evicted', async () => {
  const member = await createTestMember();
  const tokens: string[] = [];
  while (tokens.length <= MAX_TOKENS_PER_MEMBER) tokens.push(await registerTestDevice(member));

  expect(await Promise.all(tokens.map(readTokenOwnerId))).toEqual([
    undefined,
    ...range(MAX_TOKENS_PER_MEMBER).map(() => member.id),
  ]);
});
