import {
  collections,
  getDirectChannelId,
  getDirectMemberIds,
  HOUR_MS,
  MAX_IN_FILTER_SIZE,
  MAX_RECENT_MESSAGE_COUNT,
  MAX_UNREAD_COUNT,
  MUTED_FOREVER,
  SECOND_MS,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { updateChannel } from '../../../functions/src/chats/updateChannel';
import { channelShown, chatRead } from '../../../src/reducers/chats.reducer';
import { draftChanged } from '../../../src/reducers/drafts.reducer';
import { selectPendingEntries } from '../../../src/reducers/outbox.reducer';
import { selectIsChatArchived, selectSavedCursor } from '../../../src/store/chats/channelSelectors';
import {
  selectChatListStatus,
  selectChats,
  selectUnreadChatCount,
} from '../../../src/store/chats/chatListSelectors';
import type { AppStore } from '../../../src/store/createAppStore';
import { sendDraft } from '../../../src/store/outbox/contentDrafts';
import { enqueueOperation } from '../../../src/store/outbox/outboxActions';
import type { Chat } from '../../../src/types/Chat';
import { buildMessage } from '../../builders/message';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  runWithoutTriggers,
  startUsageMeter,
  writeDocuments,
} from '../../support/admin';
import { createDirectChat, deleteMessage, storeMessage, writeChatPrefs } from '../../support/chats';
import { createTestClient } from '../../support/client';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

type ExpectedChat = Partial<Omit<Chat, 'lastMessage'>> & { lastMessage?: { text: string } };

function waitForChats(store: AppStore, expected: ExpectedChat[]) {
  return waitUntil(() => expect(selectChats(store.getState())).toMatchObject(expected));
}

function waitForSync(store: AppStore) {
  return waitUntil(() => !selectChatListStatus(store.getState()).isStale);
}

async function createChat() {
  const member = await createTestMember();
  return { member, ...(await createDirectChat(member)) };
}

test('deleting one of two unread messages removes it from the count and the preview', async () => {
  const { member, sendMessage } = await createChat();
  const { store } = await startTestStore(member);
  const first = await sendMessage('First');
  const second = await sendMessage('Second');
  await waitForChats(store, [{ unreadCount: 2, lastMessage: { text: 'Second' } }]);

  await deleteMessage(second);
  await waitForChats(store, [{ unreadCount: 1, lastMessage: { text: 'First' } }]);

  await sendMessage('Third');
  await waitForChats(store, [{ unreadCount: 2, lastMessage: { text: 'Third' } }]);
  await deleteMessage(first);
  await waitForChats(store, [{ unreadCount: 1, lastMessage: { text: 'Third' } }]);
});

test('own messages are not unread, and counting stops at the maximum', async () => {
  const { member, sender, channelId } = await createChat();
  const startMs = Date.now() - HOUR_MS;
  const messages = range(MAX_UNREAD_COUNT + 5).map((index) =>
    buildMessage({
      channelId,
      senderId: index % 50 === 10 ? member.id : sender.id,
      createdAt: startMs + index,
    }),
  );
  await runWithoutTriggers(() => writeMessages(messages));
  await updateChannel(adminFirestore, channelId, Date.now());
  const { store } = await startTestStore(member);
  await waitForChats(store, [{ unreadCount: MAX_UNREAD_COUNT }]);

  for (const cursor of messages.slice(0, 5)) store.dispatch(chatRead({ channelId, cursor }));

  await waitForChats(store, [{ unreadCount: MAX_UNREAD_COUNT - 2 }]);
});

test('reading on one device clears the count on another, which cannot move the cursor back', async () => {
  const { member, channelId, sendMessage } = await createChat();
  const first = await sendMessage('First');
  const second = await sendMessage('Second');
  const [phone, tablet] = await Promise.all([startTestStore(member), startTestStore(member)]);
  await waitForChats(tablet.store, [{ unreadCount: 2 }]);
  tablet.setOnline(false);
  tablet.store.dispatch(chatRead({ channelId, cursor: first }));

  phone.store.dispatch(chatRead({ channelId, cursor: second }));
  const prefsQuery = adminFirestore.collection('chatPrefs').where('channelId', '==', channelId);
  await waitUntil(async () => !(await prefsQuery.get()).empty);
  phone.stopStore();
  tablet.setOnline(true);

  await waitForChats(tablet.store, [{ unreadCount: 0 }]);
  await waitForSync(tablet.store);
  expect(selectSavedCursor(tablet.store.getState(), channelId)?.id).toBe(second.id);
});

test('an offline launch shows cached counts, and what is read there is saved after a restart', async () => {
  const { member, channelId, sendMessage } = await createChat();
  await sendMessage('First');
  const cursor = await sendMessage('Second');
  const { store, storage, stopStore } = await startTestStore(member);
  await waitForChats(store, [{ unreadCount: 2 }]);
  stopStore();

  const offline = await startTestStore(member, { storage, isOnline: false });
  await waitForChats(offline.store, [{ unreadCount: 2, lastMessage: { text: 'Second' } }]);
  offline.store.dispatch(chatRead({ channelId, cursor }));
  await waitForChats(offline.store, [{ unreadCount: 0 }]);
  await waitUntil(() =>
    [...storage.entries.values()].some((json) => json.includes(`"localCursors":{"${channelId}"`)),
  );
  offline.stopStore();

  const online = await startTestStore(member, { storage });
  await waitUntil(() => selectSavedCursor(online.store.getState(), channelId)?.id === cursor.id);
});

test('reading the chat of a deleted member clears its unread count', async () => {
  const { member, sender, channelId, sendMessage } = await createChat();
  const cursor = await sendMessage('Goodbye');
  await adminFirestore.doc(`accounts/${sender.id}`).delete();
  const [phone, tablet] = await Promise.all([startTestStore(member), startTestStore(member)]);
  await waitForChats(tablet.store, [{ unreadCount: 1 }]);

  phone.store.dispatch(chatRead({ channelId, cursor }));

  await waitForChats(tablet.store, [{ unreadCount: 0 }]);
});

test('concurrent first messages create a single chat', async () => {
  const { member, sender, channelId } = await createChat();
  const participants = await Promise.all(
    [[member, sender] as const, [sender, member] as const].map(async ([author, other]) => ({
      ...(await startTestStore(author)),
      authorId: author.id,
      key: getDirectChannelId(author.id, other.id),
    })),
  );

  // The emulator can drop a document that is created while a listener opens.
  await Promise.all(participants.map(({ store }) => waitForSync(store)));

  await Promise.all(
    participants.map(({ store, key }) => {
      store.dispatch(channelShown(key));
      store.dispatch(draftChanged({ key, changes: { text: 'Hello' } }));
      return store.dispatch(
        sendDraft(key, () => ({ kind: 'message', channelId: key, replyToId: null })),
      );
    }),
  );

  for (const { store } of participants) await waitForChats(store, [{ channelId, unreadCount: 1 }]);
});

test('a new message leaves a muted chat archived and unread, and the tab does not count it', async () => {
  const { member, channelId, sendMessage } = await createChat();
  await writeChatPrefs([
    { memberId: member.id, channelId, archivedAt: Date.now() - HOUR_MS, mutedUntil: MUTED_FOREVER },
  ]);
  const { store } = await startTestStore(member);

  await sendMessage('Hello');

  await waitForChats(store, [{ isArchived: true, isMuted: true, unreadCount: 1 }]);
  expect(selectUnreadChatCount(store.getState())).toBe(0);
});

test('a message un-archives a chat while the app is closed', async () => {
  const { member, channelId, sendMessage } = await createChat();
  await sendMessage('Earlier', { createdAt: Date.now() - 2 * HOUR_MS });
  await writeChatPrefs([{ memberId: member.id, channelId, archivedAt: Date.now() - HOUR_MS }]);
  const { store, storage, stopStore } = await startTestStore(member);
  await waitForChats(store, [{ isArchived: true }]);
  stopStore();

  await sendMessage('Hello');

  await waitForChats((await startTestStore(member, { storage })).store, [
    { isArchived: false, lastMessage: { text: 'Hello' } },
  ]);
});

test('a mute ends on time without a restart', async () => {
  const { member, channelId, sendMessage } = await createChat();
  await sendMessage('Hello');
  const { store } = await startTestStore(member);
  await waitForChats(store, [{ unreadCount: 1 }]);

  await writeChatPrefs([
    { memberId: member.id, channelId, mutedUntil: Date.now() + 3 * SECOND_MS },
  ]);

  await waitForChats(store, [{ isMuted: true }]);
  await waitForChats(store, [{ isMuted: false }]);
  expect(selectUnreadChatCount(store.getState())).toBe(1);
});

test("a group's history is not unread on joining, and leaving removes its chat from the device", async () => {
  const [admin, member] = await Promise.all([createTestMember(), createTestMember()]);
  const { id: groupId } = await createTestGroup({ admins: [admin] });
  await storeMessage({ channelId: groupId, senderId: admin.id, text: 'History' });
  const client = await createTestClient(member);
  const { store, storage } = await startTestStore(member, { firebase: client });

  await client.call('joinGroup', { groupId });
  await waitForChats(store, [{ lastMessage: { text: 'History' }, unreadCount: 0 }]);
  const cursor = await storeMessage({ channelId: groupId, senderId: admin.id, text: 'Welcome' });
  await waitUntil(() =>
    expect(store.getState().chats.readState.countedRanges[groupId]?.count).toBe(1),
  );
  store.dispatch(chatRead({ channelId: groupId, cursor }));
  await waitUntil(() => selectSavedCursor(store.getState(), groupId));

  await client.call('leaveGroup', { groupId });

  await waitForChats(store, []);
  await waitForSync(store);
  await waitUntil(() =>
    expect([...storage.entries].filter(([, json]) => json.includes(groupId))).toEqual([]),
  );
});

test('one listener delivers the counts and mentions of direct and group chats after a restart', async () => {
  const { member, sender, channelId, sendMessage } = await createChat();
  const { id: groupId } = await createTestGroup({ admins: [sender], members: [member] });
  const { store: firstStore, storage, stopStore } = await startTestStore(member);
  await waitForSync(firstStore);
  stopStore();
  for (const text of ['First', 'Second']) await sendMessage(text);
  await storeMessage({ channelId: groupId, senderId: sender.id, mentionIds: [member.id] });
  const readUsage = await startUsageMeter([member.id]);

  const { store } = await startTestStore(member, { storage });

  await waitForChats(store, [
    { channelId: groupId, unreadCount: 1, hasUnreadMention: true },
    { channelId, unreadCount: 2, hasUnreadMention: false },
  ]);
  await waitUntil(() => store.getState().chats.readState.countedRanges[channelId]?.count === 2);
  expect((await readUsage(['messages'])).readCount).toBe(0);
});

test('a relaunch reads none of 400 idle direct chats and two queries of group chats again', async () => {
  const member = await createTestMember();
  const updatedAt = new Date(HOUR_MS);
  const groupIds = range(MAX_IN_FILTER_SIZE).map(() => randomUUID());
  const directIds = range(400).map(() => getDirectChannelId(member.id, randomUUID()));
  const recentMessages = range(MAX_RECENT_MESSAGE_COUNT).map(() => ({
    id: randomUUID(),
    senderId: member.id,
    createdAt: updatedAt,
  }));
  await writeDocuments(
    [...groupIds, ...directIds].map((id) => {
      const memberIds = getDirectMemberIds(id);
      const fields = memberIds ? { kind: 'direct', groupId: null } : { kind: 'group', groupId: id };
      const channel = { ...fields, memberIds, lastMessage: null, recentMessages, updatedAt };
      return [collections.channels.getDocumentPath(id), channel];
    }),
  );
  await adminFirestore.doc(collections.accounts.getDocumentPath(member.id)).update({ groupIds });
  const { store: firstStore, storage, stopStore, flushListeners } = await startTestStore(member);
  await waitForSync(firstStore);
  await waitUntil(() => [...storage.entries.values()].some((json) => json.includes(directIds[0])));
  stopStore();
  await flushListeners();
  const readUsage = await startUsageMeter([member.id]);

  const { store } = await startTestStore(member, { storage });

  await waitForSync(store);
  expect(selectChats(store.getState())).toHaveLength(groupIds.length + directIds.length);
  expect((await readUsage(['channels'])).readCount).toBeLessThan(10);
});

test('archiving never reverts after its acknowledgement, and a later un-archiving shows at once', async () => {
  const { member, channelId, sendMessage } = await createChat();
  const { store } = await startTestStore(member);
  await waitForSync(store);
  const shownValues = [false];
  store.subscribe(() => {
    const isArchived = selectIsChatArchived(store.getState(), channelId);
    if (isArchived !== shownValues.at(-1)) shownValues.push(isArchived);
  });

  for (const archived of [true, false, true]) {
    await store.dispatch(
      enqueueOperation({ type: 'setChatArchived', payload: { channelId, archived } }),
    );
    await waitUntil(() => shownValues.at(-1) === archived);
  }
  await waitUntil(() => selectPendingEntries(store.getState()).length === 0);
  await sendMessage('Hello');

  await waitUntil(() => expect(shownValues).toEqual([false, true, false, true, false]));
  expect(store.getState().outbox.ids).toHaveLength(3);
});
