import { signOut as expireSignIn } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { commitMembers } from '../../../dev/seed/commitMembers';
import { signInAsMember } from '../../../dev/testLogins/signInAsMember';
import { revokeSessions } from '../../../functions/src/auth/sessions';
import { deleteMember } from '../../../functions/src/deletion/deleteMember';
import { requestDeletion } from '../../../functions/src/deletion/deletionRequests';
import {
  draftChanged,
  selectDraft,
  selectHasDraftStorageFailed,
} from '../../../src/reducers/drafts.reducer';
import { appStopped, selectAccount, selectSession } from '../../../src/reducers/session.reducer';
import { selectSignIn } from '../../../src/reducers/signIn.reducer';
import { clearDeletedMembers } from '../../../src/store/clearDeletedMembers';
import { createAppStore } from '../../../src/store/createAppStore';
import { signOut } from '../../../src/store/signOut';
import { buildAttachment } from '../../builders/attachment';
import { buildServices } from '../../builders/services';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

/** Starts a device that holds a draft and one cached post of the member's only group. */
async function startDevice() {
  const groupId = randomUUID();
  const member = await createTestMember({ groupIds: [groupId] });
  const device = await startTestStore(member);
  device.store.dispatch(draftChanged({ key: 'chat', changes: { text: 'draft text' } }));
  await device.store.dispatch((_dispatch, _getState, { offlineCache }) =>
    offlineCache.write(member.id, 'posts', { groupId, text: 'cached text' }),
  );
  const isStored = (text: string) => [...device.storage.entries].flat().join().includes(text);
  return { ...device, member, isStored, account: adminFirestore.doc(`accounts/${member.id}`) };
}

test('a restart without a connection restores the account and the draft', async () => {
  const { member, storage, stopStore } = await startDevice();
  stopStore();
  const { store } = await startTestStore(member, { storage, isOnline: false });
  expect(selectAccount(store.getState())?.status).toBe('active');
  expect(selectDraft(store.getState(), 'chat').text).toBe('draft text');
});

test('sign-out leaves nothing of the member on the device or in the store', async () => {
  const { member, store, services, isStored } = await startDevice();
  await store.dispatch(signOut());
  await waitUntil(() => !isStored(member.id));
  expect(JSON.stringify(store.getState())).not.toMatch(new RegExp(`${member.id}|draft text`));
  expect(services.firebase.auth.currentUser).toBeNull();
  expect(selectSignIn(store.getState()).sessionEndReason).toBeNull();
});

test('a revoked device signs out and clears its cache, and the next sign-in finds the draft', async () => {
  const { member, store, services, account, isStored } = await startDevice();
  const { auth } = services.firebase;
  await revokeSessions(
    functionsContext,
    { memberId: member.id, shouldRemovePasskeys: false },
    null,
  );
  await waitUntil(() => !isStored('cached text'));
  expect(auth.currentUser).toBeNull();
  expect(selectSignIn(store.getState()).sessionEndReason).toBe('revoked');

  await signInAsMember(auth, member.id);
  await account.update({ isOrganizationAdmin: true });
  await waitUntil(() => selectAccount(store.getState())?.isOrganizationAdmin === true);
  expect(selectDraft(store.getState(), 'chat').text).toBe('draft text');
  expect(selectSignIn(store.getState()).sessionEndReason).toBeNull();
});

test('a deleted account signs out and clears the device', async () => {
  const { member, store, account, isStored } = await startDevice();
  await account.delete();
  await waitUntil(() => !isStored(member.id));
  expect(selectSession(store.getState()).memberId).toBeNull();
});

test.each([
  ['an expired sign-in', (device) => expireSignIn(device.services.firebase.auth)],
  ['suspension', (device) => device.account.update({ status: 'suspended' })],
  ['losing the group', (device) => device.account.update({ groupIds: [] })],
])('%s clears the cached content and keeps the draft', async (_description, revokeAccess) => {
  const device = await startDevice();
  expect(device.isStored('cached text')).toBe(true);
  await revokeAccess(device);
  await waitUntil(() => !device.isStored('cached text'));
  expect(device.isStored('draft text')).toBe(true);
});

test('a launch without a session clears the data of a deleted member, and of no other', async () => {
  const { member, storage, stopStore, isStored } = await startDevice();
  stopStore();
  const otherKey = `data/v1/${(await createTestMember()).id}/drafts/chat`;
  await storage.setItem(otherKey, JSON.stringify({ text: 'other text' }));
  await requestDeletion(functionsContext, member.id, false);
  await deleteMember(functionsContext, null, member.id);
  const services = buildServices({ firebase: await createTestClient(), storage });

  const store = createAppStore(services);

  await waitUntil(() => !isStored(member.id));
  await store.dispatch(clearDeletedMembers());
  store.dispatch(appStopped());
  expect(isStored('other text')).toBe(true);
});

test('a deleted member’s picked files are cleared with their last draft', async () => {
  const { member, store, services, isStored } = await startDevice();
  const attachments = [{ ...buildAttachment(), localUri: 'file:///file-id.jpg' }];
  store.dispatch(draftChanged({ key: 'chat', changes: { attachments } }));
  jest.spyOn(services.files, 'listPickedFileIds').mockResolvedValue(['file-id']);
  const deletePickedFiles = jest.spyOn(services.files, 'deletePickedFiles');
  await commitMembers([{ id: member.id, status: 'deleted' }]);
  await expireSignIn(services.firebase.auth);
  await waitUntil(() => !isStored(member.id));
  expect(deletePickedFiles).toHaveBeenCalledWith(['file-id']);
});

test('an unreadable draft does not block the launch or the other drafts', async () => {
  const { member, store, storage, stopStore } = await startDevice();
  store.dispatch(draftChanged({ key: 'oversized', changes: { text: 'pasted text' } }));
  stopStore();
  jest.spyOn(console, 'warn').mockImplementation();
  const { getItem } = storage;
  storage.getItem = (key) =>
    key.endsWith('oversized') ? Promise.reject(new Error('Row too big')) : getItem(key);
  const restarted = await startTestStore(member, { storage });
  expect(selectDraft(restarted.store.getState(), 'chat').text).toBe('draft text');
});

test('a full device keeps the typed draft and reports the failure', async () => {
  const { store, storage } = await startDevice();
  jest.spyOn(console, 'warn').mockImplementation();
  storage.isFull = true;
  store.dispatch(draftChanged({ key: 'chat', changes: { text: 'longer text' } }));
  await waitUntil(() => selectHasDraftStorageFailed(store.getState()));
  expect(selectDraft(store.getState(), 'chat').text).toBe('longer text');
});
