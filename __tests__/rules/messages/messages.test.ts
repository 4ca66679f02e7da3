import { randomUUID } from 'node:crypto';
import {
  ATTACHMENT_LIMITS,
  collections,
  MAX_TEXT_LENGTH,
  MAX_VOICE_DURATION_MS,
} from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {
  buildMessageData,
  createRulesChat,
  DELETION,
  type RulesChat,
  type RulesMember,
} from './createRulesChat';

const EDIT = { text: 'Hello again', editedAt: serverTimestamp(), updatedAt: serverTimestamp() };
const PAST_DATE = new Date(2020, 0, 1);

function buildPhotos(count: number) {
  return Array.from({ length: count }, () => ({ kind: 'photo' }));
}

function createMessage(
  { channelId }: { channelId: string },
  { id, firestore }: RulesMember,
  overrides = {},
) {
  return setDoc(
    doc(firestore, collections.messages.getDocumentPath(channelId, randomUUID())),
    buildMessageData(channelId, id, overrides),
  );
}

function updateMessage({ messagePath }: RulesChat, { firestore }: RulesMember, changes: object) {
  return updateDoc(doc(firestore, messagePath), changes);
}

function listMessages({ channelId }: RulesChat, { firestore }: RulesMember) {
  return getDocs(query(collection(firestore, 'channels', channelId, 'messages'), limit(50)));
}

describe.each(['direct', 'group'] as const)('messages of a %s chat', (kind) => {
  let chat: RulesChat;
  beforeAll(async () => {
    chat = await createRulesChat(kind);
  });

  test('only participants read and send', async () => {
    await assertSucceeds(listMessages(chat, chat.recipient));
    await assertSucceeds(
      getDoc(
        doc(
          chat.recipient.firestore,
          collections.messages.getDocumentPath(chat.channelId, randomUUID()),
        ),
      ),
    );
    await assertSucceeds(createMessage(chat, chat.recipient, { replyToId: chat.messageId }));
    for (const nonMember of chat.nonMembers) {
      await assertFails(listMessages(chat, nonMember));
      await assertFails(getDoc(doc(nonMember.firestore, chat.messagePath)));
      await assertFails(createMessage(chat, nonMember));
    }
  });

  test('a voice message has no other attachment and is within the duration limit', async () => {
    const voice = { kind: 'voice', durationMs: MAX_VOICE_DURATION_MS };
    const sendAttachments = (...attachments: object[]) =>
      createMessage(chat, chat.sender, { text: '', attachments });
    await assertSucceeds(sendAttachments(voice));
    await assertFails(sendAttachments({ ...voice, durationMs: MAX_VOICE_DURATION_MS + 1 }));
    await assertFails(sendAttachments({ kind: 'voice' }));
    await assertFails(sendAttachments(voice, ...buildPhotos(1)));
  });

  test('only the sender edits and deletes, and nobody hard-deletes', async () => {
    await assertFails(updateMessage(chat, chat.recipient, EDIT));
    await assertFails(updateMessage(chat, chat.recipient, DELETION));
    await assertFails(deleteDoc(doc(chat.sender.firestore, chat.messagePath)));
    await assertSucceeds(updateMessage(chat, chat.sender, EDIT));
  });

  test('a suspended participant neither reads nor writes', async () => {
    const ownChat = await createRulesChat(kind);
    await ownChat.suspendMember(ownChat.sender);
    await assertFails(listMessages(ownChat, ownChat.sender));
    await assertFails(createMessage(ownChat, ownChat.sender));
    await assertFails(updateMessage(ownChat, ownChat.sender, DELETION));
  });
});

describe('message fields', () => {
  let chat: RulesChat;
  beforeAll(async () => {
    chat = await createRulesChat('direct');
  });

  test.each(['a', '😀'])(
    'text is limited to 2,000 × %s, when sent and when edited',
    async (character) => {
      const text = character.repeat(MAX_TEXT_LENGTH);
      await assertSucceeds(createMessage(chat, chat.sender, { text }));
      await assertFails(createMessage(chat, chat.sender, { text: text + character }));
      await assertSucceeds(updateMessage(chat, chat.sender, { ...EDIT, text }));
      await assertFails(updateMessage(chat, chat.sender, { ...EDIT, text: text + character }));
    },
  );

  test('photos need no text, up to the limit', async () => {
    const maxCount = ATTACHMENT_LIMITS.message.photo;
    await assertSucceeds(
      createMessage(chat, chat.sender, { text: '', attachments: buildPhotos(maxCount) }),
    );
    await assertFails(createMessage(chat, chat.sender, { attachments: buildPhotos(maxCount + 1) }));
  });

  test.each([
    { text: '' },
    { text: 7 },
    { senderId: 'someone-else' },
    { channelId: 'another-channel' },
    { replyToId: '../other' },
    { createdAt: PAST_DATE },
    { updatedAt: PAST_DATE },
    { editedAt: PAST_DATE },
    { deletedAt: PAST_DATE },
    { reactionCounts: { '👍': 99 } },
  ])('a new message with %j is denied', async (overrides) => {
    await assertFails(createMessage(chat, chat.sender, overrides));
  });

  test.each([
    { text: '' },
    { editedAt: null },
    { updatedAt: PAST_DATE },
    { createdAt: PAST_DATE },
    { senderId: 'someone-else' },
    { replyToId: '00000000-0000-4000-8000-000000000000' },
    { reactionCounts: { '👍': 99 } },
  ])('an edit with %j is denied', async (overrides) => {
    await assertFails(updateMessage(chat, chat.sender, { ...EDIT, ...overrides }));
  });

  test('a repeated send is denied, so a retry cannot move or reset the message', async () => {
    const { sender, channelId, messagePath } = chat;
    await assertFails(
      setDoc(doc(sender.firestore, messagePath), buildMessageData(channelId, sender.id)),
    );
  });

  test('a direct channel has one id: both members, in ascending order', async () => {
    const [lowerId, higherId] = [chat.sender.id, chat.recipient.id].sort();
    await assertFails(createMessage({ channelId: `dm_${higherId}_${lowerId}` }, chat.sender));
    await assertFails(
      createMessage({ channelId: `dm_${chat.sender.id}_${chat.sender.id}` }, chat.sender),
    );
  });
});

test('deleting empties the message and cannot be undone', async () => {
  const chat = await createRulesChat('direct');
  await assertFails(updateMessage(chat, chat.sender, { ...DELETION, text: 'Hello' }));
  await assertSucceeds(updateMessage(chat, chat.sender, DELETION));
  await assertFails(updateMessage(chat, chat.sender, EDIT));
  await assertFails(updateMessage(chat, chat.sender, { ...EDIT, deletedAt: null }));
});

test.each([
  ['has blocked the sender', (chat: RulesChat) => chat.blockSender()],
  ['is suspended', (chat: RulesChat) => chat.suspendMember(chat.recipient)],
])('if the recipient %s, the sender can only read and delete', async (_name, closeChat) => {
  const chat = await createRulesChat('direct');
  await closeChat(chat);
  await assertFails(createMessage(chat, chat.sender));
  await assertFails(updateMessage(chat, chat.sender, EDIT));
  await assertSucceeds(listMessages(chat, chat.sender));
  await assertSucceeds(updateMessage(chat, chat.sender, DELETION));
});

test('a block does not stop messages in a shared group', async () => {
  const chat = await createRulesChat('group');
  await chat.blockSender();
  await assertSucceeds(createMessage(chat, chat.sender));
});
