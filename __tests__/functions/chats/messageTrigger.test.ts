import { collections, getShareUrl, HOUR_MS, MUTED_FOREVER, type Message } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { messageType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { buildAttachment, VOICE_FIELDS } from '../../builders/attachment';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import {
  createDirectChat,
  deleteMessage,
  readChannel,
  readChatPref,
  storeMessage,
  writeChatPrefs,
} from '../../support/chats';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes, setPushFailure } from '../../support/devServer';
import { readCreationChange, recordChange } from '../../support/recordChange';
import { waitUntil } from '../../support/waitUntil';

async function createChat() {
  const recipient = await createTestMember();
  const chat = await createDirectChat(recipient);
  const pref = { memberId: recipient.id, channelId: chat.channelId };
  return {
    ...chat,
    recipient,
    pref,
    token: await registerTestDevice(recipient),
    isArchived: async () => (await readChatPref(recipient.id, chat.channelId))?.archived,
    waitForPreview: (text: string | undefined) =>
      waitUntil(async () =>
        expect((await readChannel(chat.channelId))?.lastMessage?.text).toBe(text),
      ),
  };
}

const getReference = ({ channelId, id }: Message) =>
  adminFirestore.doc(collections.messages.getDocumentPath(channelId, id));

/** Runs the handler to completion, so that a test can assert what it did not do. */
async function handleCreation(message: Message) {
  const change = await readCreationChange(getReference(message));
  await handleContentWrite(functionsContext, messageType, change);
}

test('the first message creates the channel and is pushed to the recipient only', async () => {
  const { sender, recipient, channelId, sendMessage, token } = await createChat();
  const senderToken = await registerTestDevice(sender);

  const { id, createdAt } = await sendMessage('Hello,\n  is Thursday open?');

  const text = 'Hello, is Thursday open?';
  await waitUntil(async () =>
    expect(await readPushes(token)).toMatchObject([
      {
        title: 'Ada Sample',
        body: text,
        target: { type: 'channel', id: channelId },
        collapseId: id,
      },
    ]),
  );
  expect(await readPushes(senderToken)).toEqual([]);
  expect(await readChannel(channelId)).toMatchObject({
    kind: 'direct',
    memberIds: [sender.id, recipient.id].sort(),
    groupId: null,
    lastMessage: { id, senderId: sender.id, text, attachment: null, createdAt },
  });
});

test('lastMessage follows edits and deletions', async () => {
  const { sendMessage, waitForPreview } = await createChat();
  const first = await sendMessage('First');
  const second = await sendMessage('Second');
  await waitForPreview('Second');

  await storeMessage({ ...second, text: 'Second, edited', editedAt: Date.now() });
  await waitForPreview('Second, edited');
  await deleteMessage(second);
  await waitForPreview('First');
  await deleteMessage(first);
  await waitForPreview(undefined);
});

test('concurrent messages with equal timestamps leave the highest id as lastMessage', async () => {
  const { channelId, sendMessage } = await createChat();
  const createdAt = Date.now();

  const ids = await Promise.all(
    range(12).map(async (index) => {
      const message = await sendMessage(`Message ${index}`, { createdAt });
      await handleCreation(message);
      return message.id;
    }),
  );

  expect((await readChannel(channelId))?.lastMessage?.id).toBe(ids.sort().at(-1));
});

test("a late event does not restore a deleted group's channel", async () => {
  const message = await storeMessage({});

  await handleCreation(message);

  expect(await readChannel(message.channelId)).toBeNull();
});

test('a change of reaction counts leaves the channel unchanged', async () => {
  const { channelId, sendMessage, waitForPreview } = await createChat();
  const message = await sendMessage('Hello');
  await waitForPreview('Hello');
  const expected = await readChannel(channelId);

  const change = await recordChange(getReference(message), (reference) =>
    reference.update({ reactionCounts: { '👍': 1 } }),
  );
  await handleContentWrite(functionsContext, messageType, change);

  expect(await readChannel(channelId)).toEqual(expected);
});

test.each([
  {
    name: 'archived',
    archivedOffsetMs: -HOUR_MS,
    mutedUntil: null,
    archived: false,
    isPushed: true,
  },
  {
    name: 'archived and muted',
    archivedOffsetMs: -HOUR_MS,
    mutedUntil: MUTED_FOREVER,
    archived: true,
    isPushed: false,
  },
  {
    name: 'archived with an ended mute',
    archivedOffsetMs: -HOUR_MS,
    mutedUntil: 1,
    archived: false,
    isPushed: true,
  },
  {
    name: 'archived after the message',
    archivedOffsetMs: HOUR_MS,
    mutedUntil: null,
    archived: true,
    isPushed: true,
  },
])(
  'a chat $name: archived $archived, pushed $isPushed',
  async ({ archivedOffsetMs, mutedUntil, archived, isPushed }) => {
    const { sendMessage, pref, token, isArchived } = await createChat();
    await writeChatPrefs([{ ...pref, archivedAt: Date.now() + archivedOffsetMs, mutedUntil }]);

    await handleCreation(await sendMessage('Hello'));

    expect(await isArchived()).toBe(archived);
    expect((await readPushes(token)).length > 0).toBe(isPushed);
  },
);

test('a failing gateway affects neither the preview nor un-archiving', async () => {
  const { channelId, sendMessage, pref, token, isArchived } = await createChat();
  await writeChatPrefs([{ ...pref, archivedAt: Date.now() - HOUR_MS }]);
  await setPushFailure(token, true);

  await handleCreation(await sendMessage('Hello'));

  expect((await readChannel(channelId))?.lastMessage?.text).toBe('Hello');
  expect(await isArchived()).toBe(false);
  expect(await readPushes(token)).toEqual([]);
});

test('a message that was deleted before its event ran is not pushed', async () => {
  const { sendMessage } = await createChat();
  const message = await sendMessage('Sent by mistake');
  const change = await readCreationChange(getReference(message));
  await deleteMessage(message);
  const pushSender = { send: jest.fn() };

  await handleContentWrite({ ...functionsContext, pushSender }, messageType, change);

  expect(pushSender.send).not.toHaveBeenCalled();
});

test.each([
  ['Photo', {}],
  ['Voice message', VOICE_FIELDS],
])('an attachment is pushed as "%s"', async (body, fields) => {
  const { sendMessage, token } = await createChat();
  await sendMessage('', { attachments: [buildAttachment(fields)] });
  await waitUntil(async () => expect(await readPushes(token)).toMatchObject([{ body }]));
});

test.each([
  ['Event', ''],
  ['Are you coming?', 'Are you coming? '],
])('a shared event is pushed as "%s", without its URL', async (body, prefix) => {
  const { sendMessage, token } = await createChat();
  const url = getShareUrl(functionsContext.getConfig().linkBaseUrl, 'events', randomUUID());
  await sendMessage(prefix + url);
  await waitUntil(async () => expect(await readPushes(token)).toMatchObject([{ body }]));
});
