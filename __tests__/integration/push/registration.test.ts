import { accountSchema } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { signInAsMember } from '../../../dev/testLogins/signInAsMember';
import { parseDocument } from '../../../functions/src/core/documents';
import { syncDeviceTokens } from '../../../functions/src/push/syncDeviceTokens';
import { MAX_REGISTRATION_AGE_MS, registerDevice } from '../../../src/api/push.api';
import { channelHidden, channelShown } from '../../../src/reducers/chats.reducer';
import { appStopped, selectAccount } from '../../../src/reducers/session.reducer';
import { signOut } from '../../../src/store/signOut';
import { createAppStore } from '../../../src/store/createAppStore';
import { createTestPushService } from '../../builders/pushService';
import { buildServices } from '../../builders/services';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { readTokenOwnerId } from '../../support/deviceTokens';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

afterEach(() => jest.restoreAllMocks());

async function startRegisteredDevice() {
  const member = await createTestMember();
  const push = {
    ...createTestPushService(),
    unregister: jest.fn(async () => undefined),
    setBadgeCount: jest.fn(async () => undefined),
    dismissAll: jest.fn(async () => undefined),
  };
  const device = await startTestStore(member, { push });
  const waitForOwner = (memberId: string | undefined) =>
    waitUntil(async () => expect(await readTokenOwnerId(push.getToken())).toBe(memberId));
  await waitForOwner(member.id);

  /** Callables fail, as they do without a network, until the returned mock is restored. */
  async function signOutOffline() {
    const fetchMock = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new TypeError('Network request failed'));
    device.setOnline(false);
    await device.store.dispatch(signOut());
    await waitUntil(() => expect(fetchMock).toHaveBeenCalled());
    expect(await readTokenOwnerId(push.getToken())).toBe(member.id);
    return fetchMock;
  }

  return { ...device, member, push, waitForOwner, signOutOffline };
}

test('signing out removes the token, the delivered notifications and the icon badge', async () => {
  const { member, store, storage, push, waitForOwner } = await startRegisteredDevice();
  jest.clearAllMocks();

  await store.dispatch(signOut());

  await waitForOwner(undefined);
  expect(push.dismissAll).toHaveBeenCalled();
  expect(push.setBadgeCount).toHaveBeenCalledWith(0);
  await waitUntil(() =>
    expect(JSON.stringify([...storage.entries])).not.toMatch(
      new RegExp(`${member.id}|${push.getToken()}`),
    ),
  );
});

test('a sign-out while offline invalidates the token on the device, and on the server at reconnection', async () => {
  const { push, setOnline, waitForOwner, signOutOffline } = await startRegisteredDevice();

  const fetchMock = await signOutOffline();
  expect(push.unregister).toHaveBeenCalled();

  fetchMock.mockRestore();
  setOnline(true);
  await waitForOwner(undefined);
});

test('a sign-out while offline completes at the next launch, without a session', async () => {
  const { storage, push, stopStore, waitForOwner, signOutOffline } = await startRegisteredDevice();
  const fetchMock = await signOutOffline();
  stopStore();
  fetchMock.mockRestore();

  const store = createAppStore(
    buildServices({ firebase: await createTestClient(), storage, push }),
  );

  await waitForOwner(undefined);
  store.dispatch(appStopped());
});

test('after a sign-out while offline, the token passes to the next member', async () => {
  const { services, setOnline, waitForOwner, signOutOffline } = await startRegisteredDevice();
  const nextMember = await createTestMember();
  const fetchMock = await signOutOffline();

  fetchMock.mockRestore();
  setOnline(true);
  await signInAsMember(services.firebase.auth, nextMember.id);

  await waitForOwner(nextMember.id);
});

test('a rotated token replaces the previous one', async () => {
  const { member, push, waitForOwner } = await startRegisteredDevice();
  const previousToken = push.getToken();

  push.rotateToken();

  await waitForOwner(member.id);
  expect(await readTokenOwnerId(previousToken)).toBeUndefined();
});

test('a reinstated member registers again', async () => {
  const { member, store, waitForOwner } = await startRegisteredDevice();
  const account = adminFirestore.doc(`accounts/${member.id}`);
  await account.update({ status: 'suspended' });
  await syncDeviceTokens(functionsContext, member.id);
  await waitUntil(() => selectAccount(store.getState())?.status === 'suspended');

  await account.update({ status: 'active' });

  await waitForOwner(member.id);
});

test.each([
  ['nothing has changed', { ageMs: 0, isTokenDeleted: false, expectedCallCount: 0 }],
  [
    'the registration is old',
    { ageMs: MAX_REGISTRATION_AGE_MS, isTokenDeleted: false, expectedCallCount: 1 },
  ],
  ['the server has deleted the token', { ageMs: 0, isTokenDeleted: true, expectedCallCount: 1 }],
])(
  'a later registration calls the server as needed if %s',
  async (_condition, { ageMs, isTokenDeleted, expectedCallCount }) => {
    const member = await createTestMember();
    const firebase = await createTestClient(member);
    const services = buildServices({ firebase });
    const device = { ...(await services.push.register()), isPermissionMissing: false };
    const readAccount = async () =>
      parseDocument(await adminFirestore.doc(`accounts/${member.id}`).get(), accountSchema)!;
    await registerDevice(services, await readAccount(), device);
    if (isTokenDeleted)
      await firebase.call('unregisterDeviceToken', { memberId: member.id, token: device.token });
    const account = await readAccount();
    const getRealNowMs = Date.now;
    const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealNowMs() + ageMs);
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await registerDevice(services, account, device);
    nowSpy.mockRestore();

    const calls = fetchSpy.mock.calls.filter(([url]) =>
      String(url).endsWith('/registerDeviceToken'),
    );
    expect(calls).toHaveLength(expectedCallCount);
    expect(await readTokenOwnerId(device.token)).toBe(member.id);
  },
);

test('only the pushes of the visible chat are suppressed', async () => {
  const { store, push } = await startRegisteredDevice();
  const id = randomUUID();

  store.dispatch(channelShown(id));
  expect(push.isPushShown({ type: 'channel', id })).toBe(false);
  expect(push.isPushShown({ type: 'channel', id: randomUUID() })).toBe(true);
  expect(push.isPushShown({ type: 'groupRequests', id })).toBe(true);

  store.dispatch(channelHidden(id));
  expect(push.isPushShown({ type: 'channel', id })).toBe(true);
});
