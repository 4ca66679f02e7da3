import { signInWithCustomToken } from 'firebase/auth';
import { verifyPasskeyRegistration } from '../../../functions/src/auth/passkeys/registerPasskey';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { createTestClient, type TestClient } from '../../support/client';
import { expectErrorCode } from '../../support/expectErrorCode';
import { createAuthenticator, type Ceremony } from './createAuthenticator';

const { passkeyOrigin } = functionsContext.getConfig();

function buildCeremony(optionsJson: string, overrides: Partial<Ceremony> = {}): Ceremony {
  const { challenge } = JSON.parse(optionsJson);
  return {
    challenge,
    origin: passkeyOrigin,
    relyingPartyId: new URL(passkeyOrigin).hostname,
    isUserVerified: true,
    ...overrides,
  };
}

let signedOutClient: TestClient;
beforeAll(async () => {
  signedOutClient = await createTestClient();
});

async function registerPasskey() {
  const member = await createTestMember();
  const client = await createTestClient(member);
  const authenticator = createAuthenticator();
  const { challengeId, optionsJson } = await client.call('startPasskeyRegistration', {});
  const responseJson = authenticator.createCredential(buildCeremony(optionsJson));
  await client.call('verifyPasskeyRegistration', { challengeId, responseJson, platform: 'ios' });

  async function signChallenge(overrides?: Partial<Ceremony>) {
    const challenge = await signedOutClient.call('startPasskeySignIn', {});
    return {
      challengeId: challenge.challengeId,
      responseJson: authenticator.getCredential(buildCeremony(challenge.optionsJson, overrides)),
    };
  }
  return { member, client, signChallenge };
}

test('a passkey signs its member in, from the web origin or the Android app, once per challenge', async () => {
  const { member, signChallenge } = await registerPasskey();
  const androidOrigin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;
  for (const origin of [passkeyOrigin, androidOrigin]) {
    const assertion = await signChallenge({ origin });
    const { token } = await signedOutClient.call('verifyPasskeySignIn', assertion);
    const { auth } = await createTestClient();
    expect((await signInWithCustomToken(auth, token)).user.uid).toBe(member.id);
    await expectErrorCode(
      signedOutClient.call('verifyPasskeySignIn', assertion),
      'passkey_rejected',
    );
  }
});

test('a wrong origin, relying party or challenge, no user verification and expiry are rejected', async () => {
  const { signChallenge } = await registerPasskey();
  const faults = [
    { origin: 'https://other.example.org' },
    { relyingPartyId: 'other.example.org' },
    { challenge: 'AAAA' },
    { isUserVerified: false },
  ];
  for (const overrides of faults) {
    await expectErrorCode(
      signedOutClient.call('verifyPasskeySignIn', await signChallenge(overrides)),
      'passkey_rejected',
    );
  }
  const assertion = await signChallenge();
  await adminFirestore
    .doc(`passkeyChallenges/${assertion.challengeId}`)
    .update({ expiresAt: new Date(0) });
  await expectErrorCode(signedOutClient.call('verifyPasskeySignIn', assertion), 'passkey_rejected');
});

test('a registration challenge belongs to the member who requested it', async () => {
  const [owner, other] = [
    await createTestClient(await createTestMember()),
    await createTestClient(await createTestMember()),
  ];
  const { challengeId, optionsJson } = await owner.call('startPasskeyRegistration', {});
  const responseJson = createAuthenticator().createCredential(buildCeremony(optionsJson));
  await expectErrorCode(
    other.call('verifyPasskeyRegistration', { challengeId, responseJson, platform: 'ios' }),
    'passkey_rejected',
  );
});

test('only its member lists and removes a passkey, which then stops working', async () => {
  const { client, signChallenge } = await registerPasskey();
  const other = await createTestClient(await createTestMember());
  const passkeys = await client.call('listPasskeys', {});
  expect(passkeys).toEqual([
    { id: expect.any(String), platform: 'ios', createdAt: expect.any(Number), lastUsedAt: null },
  ]);
  expect(await other.call('listPasskeys', {})).toEqual([]);

  const passkeyId = passkeys[0]!.id;
  await other.call('removePasskey', { passkeyId });
  expect(await client.call('listPasskeys', {})).toHaveLength(1);
  await client.call('removePasskey', { passkeyId });
  await expectErrorCode(
    signedOutClient.call('verifyPasskeySignIn', await signChallenge()),
    'passkey_rejected',
  );
});

test('a registration that was authorized before a revocation stores no passkey', async () => {
  const member = await createTestMember();
  const client = await createTestClient(member);
  const { challengeId, optionsJson } = await client.call('startPasskeyRegistration', {});
  const responseJson = createAuthenticator().createCredential(buildCeremony(optionsJson));
  await client.call('revokeOwnSessions', { shouldRemovePasskeys: true });

  const input = { challengeId, responseJson, platform: 'ios' } as const;
  await expect(
    verifyPasskeyRegistration(functionsContext, { input, caller: member, ipAddress: '' }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
  const passkeys = adminFirestore.collection('passkeys').where('memberId', '==', member.id);
  expect((await passkeys.get()).size).toBe(0);
});
