import { collections, createMentionToken } from '@clubroom/domain';
import { selectChats } from '../../../src/store/chats/chatListSelectors';
import { enqueueOperation } from '../../../src/store/outbox/outboxActions';
import { createTestMember } from '../../support/admin';
import { createTestChat } from '../../support/chats';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';
import { startDevice } from './startDevice';

test("an unread mention marks the chat's row past later messages, until it is deleted", async () => {
  const members = await Promise.all([createTestMember(), createTestMember(), createTestMember()]);
  const [sender, member, third] = members;
  const channelId = await createTestChat(members);
  const [device, { store }] = await Promise.all([startDevice(sender), startTestStore(member)]);
  const getChat = () => selectChats(store.getState())[0];
  const waitForRow = (unreadCount: number, hasUnreadMention: boolean) =>
    waitUntil(() => expect(getChat()).toMatchObject({ unreadCount, hasUnreadMention }));

  await device.sendText(channelId, createMentionToken(member.id));
  await waitForRow(1, true);
  const documentPath = collections.messages.getDocumentPath(channelId, getChat()!.lastMessage!.id);
  await device.sendText(channelId, createMentionToken(third.id));
  await waitForRow(2, true);

  await device.store.dispatch(
    enqueueOperation({ type: 'deleteContent', payload: { documentPath } }),
  );
  await waitForRow(1, false);
});
