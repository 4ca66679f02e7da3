import { accountSchema, collections, type AdmissionSettings, type Group } from '@clubroom/domain';
import { doc, getDocFromServer } from 'firebase/firestore';
import { parseDocument } from '../../../functions/src/core/documents';
import { adminFirestore, createTestGroup, type TestMember } from '../../support/admin';
import { readChannel, storeMessage } from '../../support/chats';
import { createTestClient } from '../../support/client';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';
import {
  callAs,
  createMembers,
  manageMembersAs,
  readAuditLog,
  readGroup,
  readStates,
} from './groupHelpers';

const DEFAULT_SETTINGS: AdmissionSettings = {
  rules: [],
  joinQuestions: [],
  welcomeText: '',
  isEarlierChatHidden: false,
};

function saveSettings(admin: TestMember, group: Group, changes: Partial<AdmissionSettings>) {
  const input = { groupId: group.id, ...DEFAULT_SETTINGS, ...changes, baseline: DEFAULT_SETTINGS };
  return callAs(admin, 'saveAdmissionSettings', input);
}

async function readData(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}

const readMembership = (group: Group, member: TestMember) =>
  readData(collections.groupMemberships.getDocumentPath(group.id, member.id));

it('merges the settings of two admins, and logs each change once', async () => {
  const [admin, otherAdmin] = await createMembers(2);
  const group = await createTestGroup({ admins: [admin, otherAdmin] });
  const changes = { rules: [' Be\nkind ', ' '], welcomeText: 'The door code is 4711' };

  await saveSettings(admin, group, changes);
  await saveSettings(admin, group, changes);
  await saveSettings(otherAdmin, group, { joinQuestions: ['Why?'], isEarlierChatHidden: true });
  await expectErrorCode(saveSettings(otherAdmin, group, { rules: ['Other'] }), 'edit_conflict');

  expect(await readGroup(group)).toMatchObject({
    rules: ['Be kind'],
    joinQuestions: ['Why?'],
    isEarlierChatHidden: true,
  });
  expect(await readData(collections.groups.getDocumentPath(group.id))).not.toHaveProperty(
    'welcomeText',
  );
  expect(await readData(collections.groupWelcomes.getDocumentPath(group.id))).toEqual({
    text: changes.welcomeText,
  });
  expect((await readAuditLog(group)).map(([, action]) => action).sort()).toEqual([
    'earlier_chat_hidden',
    'group_questions_changed',
    'group_rules_changed',
    'group_welcome_changed',
  ]);
});

it('admits a member to a public group only with its current rules', async () => {
  const [admin, member] = await createMembers(2);
  const rules = ['Be kind'];
  const group = await createTestGroup({ admins: [admin], rules, joinQuestions: ['Why?'] });
  const joinGroup = (acceptedRules: string[]) =>
    callAs(member, 'joinGroup', { groupId: group.id, acceptedRules });

  await expectErrorCode(joinGroup(['An earlier rule']), 'application_outdated');
  expect(await readStates(group)).not.toHaveProperty(member.id);
  expect(await joinGroup(rules)).toEqual({ isMember: true });
  expect(await joinGroup([])).toEqual({ isMember: true });
});

it('stores the answers only while a request is pending, and the reason only for a decline', async () => {
  const [admin, ...applicants] = await createMembers(3);
  const rules = ['Be kind'];
  const answers = [{ question: 'Why?', answer: 'I read a lot' }];
  const group = await createTestGroup({
    admins: [admin],
    visibility: 'request',
    rules,
    joinQuestions: ['Why?'],
  });
  const groupId = group.id;
  const input = { groupId, acceptedRules: rules };
  await expectErrorCode(callAs(applicants[0], 'joinGroup', input), 'application_outdated');

  for (const [index, action] of (['approve', 'decline'] as const).entries()) {
    const applicant = applicants[index];
    await callAs(applicant, 'joinGroup', { ...input, answers });
    expect(await readMembership(group, applicant)).toMatchObject({
      answers,
      hasAcceptedRules: true,
    });

    const decision = { groupId, action, memberIds: [applicant.id], declineReason: 'We are full' };
    await callAs(admin, 'manageGroupMembers', decision);
    const membership = await readMembership(group, applicant);
    expect(membership).not.toHaveProperty('answers');
    expect(membership?.declineReason).toBe(action === 'decline' ? 'We are full' : undefined);
  }
});

it('hides the earlier chat only from members who join while isEarlierChatHidden is set', async () => {
  const [admin, member, newMember] = await createMembers(3);
  const group = await createTestGroup({ admins: [admin], members: [member] });
  const sender = { channelId: group.id, senderId: admin.id };
  const earlierMessage = await storeMessage({ ...sender, text: 'Secret' });
  await waitUntil(async () =>
    expect((await readChannel(group.id))?.lastMessage?.text).toBe('Secret'),
  );

  await saveSettings(admin, group, { isEarlierChatHidden: true });
  await manageMembersAs(admin, group, 'promote', member);
  await manageMembersAs(admin, group, 'add', newMember);

  expect((await readChannel(group.id))?.lastMessage).toMatchObject({
    text: '',
    isJoinNotice: true,
  });
  const account = await adminFirestore.doc(collections.accounts.getDocumentPath(member.id)).get();
  expect(parseDocument(account, accountSchema)?.chatHistoryStarts).toEqual({});

  const laterMessage = await storeMessage({ ...sender, text: 'Welcome' });
  const { firestore } = await createTestClient(newMember);
  const readMessage = ({ id }: { id: string }) =>
    getDocFromServer(doc(firestore, collections.messages.getDocumentPath(group.id, id)));
  await expect(readMessage(earlierMessage)).rejects.toMatchObject({ code: 'permission-denied' });
  expect((await readMessage(laterMessage)).get('text')).toBe('Welcome');
});
