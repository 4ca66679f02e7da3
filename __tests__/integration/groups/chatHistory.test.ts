import { noop } from 'es-toolkit';
import { messagesApi } from '../../../src/api/messages.api';
import { findMatches } from '../../../src/api/search/findMatches';
import { MessageScan } from '../../../src/api/search/MessageScan';
import { selectAccount } from '../../../src/reducers/session.reducer';
import { selectChannels } from '../../../src/store/chats/channelSelectors';
import { callAs, changeVisibility, createMembers } from '../../functions/groups/groupHelpers';
import { createTestGroup } from '../../support/admin';
import { storeMessage } from '../../support/chats';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const SEARCH_SCOPE = { senderId: null, channelId: null, startMs: 0, endMs: null };

const getTexts = (messages: { text: string }[] = []) => messages.map(({ text }) => text).sort();

it('lists, follows, counts and searches a chat from its history start', async () => {
  const [admin, newMember] = await createMembers(2);
  const group = await createTestGroup({ admins: [admin], visibility: 'hidden' });
  const sendMessage = (text: string) =>
    storeMessage({ channelId: group.id, senderId: admin.id, text });
  const earlierMessage = await sendMessage('0 Secret');
  await changeVisibility(admin, group, 'hidden', 'public');
  await callAs(newMember, 'joinGroup', { groupId: group.id });
  const { store, services } = await startTestStore(newMember);
  await Promise.all(['1', '2'].map(sendMessage));
  await waitUntil(() =>
    expect(store.getState().chats.readState.countedRanges[group.id]?.count).toBe(2),
  );

  const { listMessages } = messagesApi.endpoints;
  const listArguments = [null, { createdAt: 0, id: '' }].map((anchor) => ({
    channelId: group.id,
    anchor,
  }));
  const waitForLists = (expectedTexts: string[]) =>
    waitUntil(() => {
      for (const argument of listArguments) {
        const list = listMessages.select(argument)(store.getState()).data;
        expect([list?.isStale, getTexts(list?.value?.items)]).toEqual([false, expectedTexts]);
      }
    });
  const scan = new MessageScan(services, SEARCH_SCOPE);
  const unsubscribe = scan.subscribe(noop);
  const waitForScan = (expectedTexts: string[]) =>
    waitUntil(() => {
      scan.setChannels(selectChannels(store.getState()), selectAccount(store.getState()), true);
      expect(getTexts(findMatches(scan.getState(), SEARCH_SCOPE, ''))).toEqual(expectedTexts);
    });
  for (const argument of listArguments) await store.dispatch(listMessages.initiate(argument));
  await waitForLists(['1', '2']);
  await waitForScan(['1', '2']);

  await storeMessage({ ...earlierMessage, text: '0 Edited', updatedAt: Date.now() });
  await sendMessage('3');
  await waitForLists(['1', '2', '3']);
  await waitForScan(['1', '2', '3']);
  unsubscribe();
});
