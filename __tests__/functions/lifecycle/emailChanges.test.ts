import { collections, EMAIL_UNDO_PERIOD_MS } from '@clubroom/domain';
import { signInWithCustomToken } from 'firebase/auth';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  endpoints,
  functionsContext,
  type TestMember,
} from '../../support/admin';
import {
  createDirectChat,
  createTestChat,
  readChannel,
  storeCurrentMessage,
} from '../../support/chats';
import { createTestClient } from '../../support/client';
import { readMails } from '../../support/devServer';
import { readEmailCode, readEmailLink } from '../../support/emailCode';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';
import { readAuditActions, readData } from '../admin/adminHelpers';
import { callSignedOut, createUnlistedAddress, requestCode } from '../auth/signInHelpers';
import { callAs, createMembers } from '../groups/groupHelpers';

const settingsReference = adminFirestore.doc(collections.organizationSettings.getDocumentPath());

afterEach(() => settingsReference.set({ signUpPolicy: 'roster' }));

async function requestChange(member: TestMember, email = createUnlistedAddress()) {
  await callAs(member, 'requestEmailChange', { email });
  return { email, code: await readEmailCode(email) };
}

async function changeEmail(member: TestMember) {
  const input = await requestChange(member);
  await callAs(member, 'confirmEmailChange', input);
  return input.email;
}

async function openUndoLink(email: string, method: 'GET' | 'POST') {
  const { pathname } = new URL(await readEmailLink(email));
  return (await fetch(endpoints.devServerUrl + pathname, { method })).text();
}

async function expectStoredEmail({ id }: TestMember, email: string) {
  expect(await readData(`accounts/${id}`)).toMatchObject({ email });
  expect(await readData(`rosterEntries/${id}`)).toMatchObject({ email });
}

/** Returns a function that asserts the end of the sessions and passkeys of `member`. */
async function storePasskey(member: TestMember) {
  const reference = adminFirestore.doc(`passkeys/${randomUUID()}`);
  await reference.set({ memberId: member.id });
  return async () => {
    expect(await readData(reference.path)).toBeUndefined();
    await expectErrorCode(callAs(member, 'listPasskeys', {}), 'unauthenticated');
  };
}

describe('a member changes their address', () => {
  test('only with the code, and to an address that is free', async () => {
    const [member, otherMember] = await createMembers(2);
    await expectErrorCode(
      callAs(member, 'confirmEmailChange', await requestChange(member, otherMember.email)),
      'email_in_use',
    );
    const { email, code } = await requestChange(member);
    const wrongCode = code === '00000000' ? '00000001' : '00000000';
    await expectErrorCode(
      callAs(member, 'confirmEmailChange', { email, code: wrongCode }),
      'code_incorrect',
    );
    await expectErrorCode(callSignedOut('verifySignInCode', { email, code }), 'code_expired');

    await callAs(member, 'confirmEmailChange', { email, code });
    await callAs(member, 'confirmEmailChange', { email, code });
    await expectStoredEmail(member, email);
    expect((await readData(`rosterEntries/${member.id}`))?.formerEmails).toEqual([member.email]);
    expect(await readMails(member.email)).toMatchObject([{ text: expect.stringContaining(email) }]);
  });

  test('despite a closed old mailbox, but not during a mail outage', async () => {
    const member = await createTestMember();
    const input = await requestChange(member);
    const confirmChange = (smtpError: object) =>
      callAs(member, 'confirmEmailChange', input, {
        ...functionsContext,
        mailSender: { ...functionsContext.mailSender, send: () => Promise.reject(smtpError) },
      });
    await expectErrorCode(confirmChange({ code: 'ECONNECTION' }), 'mail_unavailable');
    await expectStoredEmail(member, member.email);
    await confirmChange({ command: 'RCPT TO', response: '550 5.1.1 User unknown' });
    await expectStoredEmail(member, input.email);
  });

  test('the old address undoes it, with later changes and a deletion request', async () => {
    const member = await createTestMember();
    const secondEmail = await changeEmail(member);
    const thirdEmail = await changeEmail(member);
    const expectSignedOut = await storePasskey(member);
    await callAs(member, 'requestDeletion', { shouldDeleteContent: true });
    await settingsReference.set({ signUpPolicy: 'open' });
    await requestCode(member.email);
    expect(await readMails(member.email)).toHaveLength(1);

    expect(await openUndoLink(member.email, 'GET')).toContain('Undo the change');
    await expectStoredEmail(member, thirdEmail);
    expect(await openUndoLink(member.email, 'POST')).toContain('Your address is back');
    expect(await openUndoLink(secondEmail, 'POST')).toContain('can’t be undone');
    await expectStoredEmail(member, member.email);
    await expectSignedOut();
    expect(await readData(`deletionRequests/${member.id}`)).toBeUndefined();
  });

  test('the undo link expires', async () => {
    const member = await createTestMember();
    const email = await changeEmail(member);
    const changes = adminFirestore.collection('emailChanges').where('memberId', '==', member.id);
    const changedAt = new Date(Date.now() - EMAIL_UNDO_PERIOD_MS);
    await (await changes.get()).docs[0]?.ref.update({ changedAt });
    expect(await openUndoLink(member.email, 'POST')).toContain('can’t be undone');
    await expectStoredEmail(member, email);
  });
});

test('an account that an admin moves loses its sessions and all private content', async () => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const [member, thirdMember] = await createMembers(2);
  const { sender: peer, channelId } = await createDirectChat(member);
  const groupOptions = { admins: [member], members: [peer] };
  const publicGroup = await createTestGroup({ ...groupOptions, visibility: 'public' });
  const hiddenGroup = await createTestGroup({ ...groupOptions, visibility: 'hidden' });
  const requestGroup = await createTestGroup({ ...groupOptions, visibility: 'request' });
  const pendingGroup = await createTestGroup({
    admins: [peer],
    visibility: 'request',
    inactiveMemberships: [{ memberId: member.id, status: 'pending' }],
  });
  const multiChannelId = await createTestChat([peer, member, thirdMember]);
  const text = randomUUID();
  const earlierMessages = await Promise.all(
    [channelId, multiChannelId, publicGroup.id, hiddenGroup.id, requestGroup.id].map((id) =>
      storeCurrentMessage({ channelId: id, senderId: peer.id, text }),
    ),
  );
  await waitUntil(async () => (await readChannel(channelId))?.lastMessage?.text === text);
  const blockPath = `blocks/${member.id}_${thirdMember.id}`;
  await adminFirestore
    .doc(blockPath)
    .set({ memberId: member.id, blockedMemberId: thirdMember.id, createdAt: new Date() });
  const chatPrefPath = `chatPrefs/${member.id}_${channelId}`;
  await adminFirestore.doc(chatPrefPath).set({ memberId: member.id, channelId });
  const statePath = `channels/${channelId}/participantStates/${peer.id}`;
  await adminFirestore.doc(statePath).set({ readAt: new Date() });
  const expectSignedOut = await storePasskey(member);
  const moveAccount = (email: string) =>
    callAs(admin, 'moveAccount', { memberId: member.id, email });

  await expectErrorCode(moveAccount(peer.email), 'email_in_use');
  expect((await readData(`accounts/${member.id}`))?.groupIds).toHaveLength(3);
  const email = createUnlistedAddress();
  await moveAccount(email);
  await moveAccount(email);

  await expectSignedOut();
  expect(await readAuditActions(admin.id)).toEqual(['account_moved']);
  expect(await readMails(member.email)).toHaveLength(1);
  expect((await readData(`accounts/${member.id}`))?.groupIds).toEqual([publicGroup.id]);
  expect((await readData(`accounts/${peer.id}`))?.adminGroupIds).toContain(hiddenGroup.id);
  expect(await readData(`groupMemberships/${pendingGroup.id}_${member.id}`)).toBeUndefined();

  await requestCode(email);
  const { auth, firestore, call } = await createTestClient();
  const { token } = await call('verifySignInCode', { email, code: await readEmailCode(email) });
  expect((await signInWithCustomToken(auth, token)).user.uid).toBe(member.id);
  const denial = { code: 'permission-denied' };
  for (const path of [
    ...earlierMessages.map((message) => message.path),
    `channels/${channelId}`,
    blockPath,
  ]) {
    await expect(getDoc(doc(firestore, path))).rejects.toMatchObject(denial);
  }
  const account = await getDoc(doc(firestore, 'accounts', member.id));
  expect(JSON.stringify(account.data())).not.toContain(peer.id);
  for (const path of [chatPrefPath, statePath]) expect(await readData(path)).toBeUndefined();

  expect(await readData(blockPath)).toBeDefined();
  const blockQuery = query(collection(firestore, 'blocks'), where('memberId', '==', member.id));
  await expect(getDocs(blockQuery)).rejects.toMatchObject(denial);
  const laterBlockQuery = query(blockQuery, where('createdAt', '>=', account.get('movedAt')));
  expect((await getDocs(laterBlockQuery)).size).toBe(0);

  const chatQuery = query(
    collection(firestore, 'channels'),
    where('memberIds', 'array-contains', member.id),
    orderBy('updatedAt', 'desc'),
  );
  await adminFirestore.doc(`memberSettings/${peer.id}`).set({ newChatPolicy: 'sharedGroups' });
  await callAs(peer, 'leaveGroup', { groupId: publicGroup.id });
  expect(await call('getDirectChatPermission', { memberId: peer.id })).toEqual({
    isAllowed: false,
  });
  const ownState = doc(firestore, `channels/${channelId}/participantStates/${member.id}`);
  await expect(setDoc(ownState, {})).rejects.toMatchObject(denial);

  await call('repairChannel', { channelId });
  expect((await getDocs(chatQuery)).size).toBe(0);
  expect((await readChannel(channelId))?.memberIds).toEqual([peer.id]);
  const laterMessage = await storeCurrentMessage({ channelId, senderId: peer.id });
  await waitUntil(async () => (await getDocs(chatQuery)).size === 1);
  for (const path of [laterMessage.path, `channels/${channelId}`])
    expect((await getDoc(doc(firestore, path))).exists()).toBe(true);
});
