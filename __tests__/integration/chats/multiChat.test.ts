import { noop, range } from 'es-toolkit';
import { messagesApi, SHARED_PAGE_SIZE } from '../../../src/api/messages.api';
import { findMatches } from '../../../src/api/search/findMatches';
import { MessageScan } from '../../../src/api/search/MessageScan';
import { selectAccount } from '../../../src/reducers/session.reducer';
import { selectChannels } from '../../../src/store/chats/channelSelectors';
import { selectChats } from '../../../src/store/chats/chatListSelectors';
import { loadListPage } from '../../../src/store/liveQueries';
import { createRemovalFields } from '../../../functions/src/content/removeContent';
import { callAs, createMembers } from '../../functions/groups/groupHelpers';
import { createTestChat, storeCurrentMessage, writeChatPrefs } from '../../support/chats';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const SEARCH_SCOPE = { senderId: null, channelId: null, startMs: null, endMs: null };
const { listMessages, listSharedMessages } = messagesApi.endpoints;

/** Starts the device of a member who is added after the chat's first message. */
async function joinChatLate() {
  const [creator, second, third, member] = await createMembers(4);
  const channelId = await createTestChat([creator, second, third]);
  const sendMessage = (text: string) =>
    storeCurrentMessage({ channelId, senderId: creator.id, text });
  await sendMessage('example.org/earlier');
  const device = await startTestStore(member);
  await callAs(creator, 'addChatParticipants', { channelId, memberIds: [member.id] });
  return { ...device, creator, member, channelId, sendMessage };
}

it('counts and searches only the messages since joining, and purges them at the removal', async () => {
  const { store, services, storage, creator, member, channelId, sendMessage } =
    await joinChatLate();
  await sendMessage('Confidential 1');
  await callAs(creator, 'renameChat', { channelId, name: 'Confidential name' });
  await sendMessage('Confidential 2');
  await waitUntil(() =>
    expect(store.getState().chats.readState.countedRanges[channelId]?.count).toBe(2),
  );

  const scan = new MessageScan(services, SEARCH_SCOPE);
  const unsubscribe = scan.subscribe(noop);
  scan.setChannels(selectChannels(store.getState()), selectAccount(store.getState()), true);
  await waitUntil(() =>
    expect(findMatches(scan.getState(), SEARCH_SCOPE, '')).toMatchObject([
      { text: 'Confidential 2' },
      { text: 'Confidential 1' },
    ]),
  );
  unsubscribe();

  await store.dispatch(listMessages.initiate({ channelId }));
  const readStorage = () => [...storage.entries.values()].join();
  await waitUntil(() => expect(readStorage()).toContain('Confidential 1'));
  await callAs(creator, 'removeChatParticipant', { channelId, memberId: member.id });
  await waitUntil(() => {
    expect(selectChats(store.getState())).toEqual([]);
    expect(JSON.stringify(store.getState()) + readStorage()).not.toContain('Confidential');
  });
});

it('applies a removal, and a later addition, that happen while the app is closed', async () => {
  const { store, storage, stopStore, creator, member, channelId, sendMessage } =
    await joinChatLate();
  const readStorage = () => [...storage.entries.values()].join();
  await sendMessage('Confidential');
  await writeChatPrefs([{ memberId: member.id, channelId, isPinned: true }]);
  await waitUntil(() => {
    expect(selectChats(store.getState())).toMatchObject([{ isPinned: true, unreadCount: 1 }]);
    expect(readStorage()).toContain('Confidential');
  });
  stopStore();

  await callAs(creator, 'removeChatParticipant', { channelId, memberId: member.id });
  await callAs(creator, 'addChatParticipants', { channelId, memberIds: [member.id] });

  const relaunch = await startTestStore(member, { storage });
  await waitUntil(() => {
    expect(selectChats(relaunch.store.getState())).toMatchObject([
      { isPinned: false, unreadCount: 0, lastMessage: { isJoinNotice: true } },
    ]);
    expect(selectChannels(relaunch.store.getState())).toMatchObject([{ recentMessages: [] }]);
    expect(readStorage()).not.toContain('Confidential');
  });
});

it('pages through the links since joining, and follows a deletion', async () => {
  const { store, channelId, sendMessage } = await joinChatLate();
  const oldest = await sendMessage('example.org/oldest');
  await sendMessage('No link');
  const newer = await Promise.all(
    range(SHARED_PAGE_SIZE).map((index) => sendMessage(`example.org/${index}`)),
  );
  for (const reference of [oldest, ...newer])
    await waitUntil(async () => (await reference.get()).get('sharedKinds') !== undefined);
  const argument = { channelId, kind: 'link' as const };
  const getList = () => listSharedMessages.select(argument)(store.getState()).data;

  await store.dispatch(listSharedMessages.initiate(argument));
  await waitUntil(() => expect(getList()?.value?.items).toHaveLength(SHARED_PAGE_SIZE));
  store.dispatch(loadListPage(getList()?.queryId ?? '', 'older'));
  await waitUntil(() => getList()?.value?.hasOlder === false);
  expect(getList()?.value?.items.slice(SHARED_PAGE_SIZE)).toMatchObject([{ id: oldest.id }]);

  await oldest.update(createRemovalFields());
  await waitUntil(() => expect(getList()?.value?.items).toHaveLength(SHARED_PAGE_SIZE));
});
