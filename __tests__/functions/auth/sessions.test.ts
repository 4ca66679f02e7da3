import { signInWithCustomToken } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { adminAuth, adminFirestore, createTestMember } from '../../support/admin';
import { createTestClient, type TestClient } from '../../support/client';
import { readTokenOwnerId, registerTestDevice } from '../../support/deviceTokens';
import { readEmailCode } from '../../support/emailCode';
import { expectErrorCode } from '../../support/expectErrorCode';
import { createAdmin, createCaller, readAuditActions, readData } from '../admin/adminHelpers';

const ALLOWED = { rules: 'allowed', callables: 'allowed' };
const REVOKED = { rules: 'permission-denied', callables: 'functions/unauthenticated' };

async function getAccess({ firestore, call }: TestClient) {
  const [rules, callables] = await Promise.all(
    [getDocFromServer(doc(firestore, 'directoryShards/0')), call('listPasskeys', {})].map(
      (request) =>
        request.then(
          () => 'allowed',
          (error) => error.code,
        ),
    ),
  );
  return { rules, callables };
}

async function requestCustomToken(email: string) {
  const { call } = await createTestClient();
  await call('requestSignInCode', { email });
  return (await call('verifySignInCode', { email, code: await readEmailCode(email) })).token;
}

async function startSession(customToken: string) {
  const client = await createTestClient();
  await signInWithCustomToken(client.auth, customToken);
  return client;
}

test('reinstatement restores no session from before or during the suspension', async () => {
  const [admin, member] = await Promise.all([createAdmin(), createCaller()]);
  await admin.call('suspendMembers', { memberIds: [member.id] });
  const suspendedSession = await createTestClient(member);
  await admin.call('reinstateMember', { memberId: member.id });

  expect(await getAccess(member)).toEqual(REVOKED);
  expect(await getAccess(suspendedSession)).toEqual(REVOKED);
  expect(await getAccess(await createTestClient(member))).toEqual(ALLOWED);
});

test('reinstatement restores no session of a member who was suspended in format version 1', async () => {
  const [admin, { id }] = await Promise.all([createAdmin(), createTestMember()]);
  const session = await startSession(await adminAuth.createCustomToken(id));
  await adminFirestore.doc(`accounts/${id}`).update({ status: 'suspended' });
  await admin.call('reinstateMember', { memberId: id });
  expect(await getAccess(session)).toEqual(REVOKED);
});

describe.each(['the member', 'an admin'])('a revocation by %s', (actor) => {
  test.each([false, true])(
    'ends every session and removes the push tokens, with shouldRemovePasskeys=%s',
    async (shouldRemovePasskeys) => {
      const [admin, member] = await Promise.all([createAdmin(), createCaller()]);
      const otherSession = await createTestClient(member);
      const pushToken = await registerTestDevice(member);
      await adminFirestore.doc(`passkeys/${member.id}`).set({ memberId: member.id });

      await (actor === 'the member'
        ? member.call('revokeOwnSessions', { shouldRemovePasskeys })
        : admin.call('revokeMemberSessions', { memberId: member.id, shouldRemovePasskeys }));
      const nextSession = await createTestClient(member);

      expect(await Promise.all([member, otherSession, nextSession, admin].map(getAccess))).toEqual([
        REVOKED,
        REVOKED,
        ALLOWED,
        ALLOWED,
      ]);
      expect((await adminAuth.getUser(member.id)).tokensValidAfterTime).toBeDefined();
      expect(await readTokenOwnerId(pushToken)).toBeUndefined();
      expect((await readData(`passkeys/${member.id}`)) === undefined).toBe(shouldRemovePasskeys);
      expect(await readAuditActions(admin.id)).toEqual(
        actor === 'an admin' ? ['sessions_revoked'] : [],
      );
    },
  );
});

test('a custom token from before a revocation opens no session after it', async () => {
  const [admin, { id, email }] = await Promise.all([createAdmin(), createTestMember()]);
  const earlierToken = await requestCustomToken(email);
  await admin.call('revokeMemberSessions', { memberId: id, shouldRemovePasskeys: false });

  expect(await getAccess(await startSession(earlierToken))).toEqual(REVOKED);
  expect(await getAccess(await startSession(await requestCustomToken(email)))).toEqual(ALLOWED);
});

test('a registration that was authorized before a revocation stores no push token', async () => {
  const member = await createCaller();
  await member.call('revokeOwnSessions', { shouldRemovePasskeys: false });
  await expect(registerTestDevice(member)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a revocation for an unknown member fails', async () => {
  const { call } = await createAdmin();
  const input = { memberId: crypto.randomUUID(), shouldRemovePasskeys: false };
  await expectErrorCode(call('revokeMemberSessions', input), 'not_found');
});
