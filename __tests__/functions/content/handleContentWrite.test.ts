import { randomUUID } from 'node:crypto';
import {
  collections,
  getDirectChannelId,
  MAX_REPORTED_VERSION_COUNT,
  MAX_WRITES_PER_WINDOW,
  reportSchema,
  timestampSchema,
  WRITE_WINDOW_MS,
  type WriteKind,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { commentType, messageType, postType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { handleReactionWrite } from '../../../functions/src/content/handleReactionWrite';
import { createRemovalFields } from '../../../functions/src/content/removeContent';
import { getWriteCounterPath } from '../../../functions/src/content/writeRateLimit';
import { parseDocuments, type DocumentChange } from '../../../functions/src/core/documents';
import { reportContent } from '../../../functions/src/reports/reportContent';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import { createTestMember, measureUsage, TOOLING_CALLER } from '../../support/admin';
import { recordChange } from '../../support/recordChange';
import { triggerlessContext as context } from '../../support/triggerlessContext';
import { REPORT_FORM } from './contentHelpers';

const { firestore } = context;
const deliverMessageEvent = (change: DocumentChange) =>
  handleContentWrite(context, messageType, change);
const writeFields = (path: string, fields: object) =>
  recordChange(firestore.doc(path), (reference) => reference.set(fields, { merge: true }));

async function createMessage(createdAt = Date.now()) {
  const [senderId, recipient] = [randomUUID(), await createTestMember()];
  const channelId = getDirectChannelId(senderId, recipient.id);
  const message = buildMessage({ channelId, senderId, text: 'First', createdAt });
  const documentPath = collections.messages.getDocumentPath(channelId, message.id);
  const account = firestore.doc(collections.accounts.getDocumentPath(senderId));
  await account.set({});
  const reports = firestore.collection('reports').where('documentPath', '==', documentPath);
  return {
    message,
    creation: await writeFields(documentPath, message),
    editMessage: (text: string, editedAt = Date.now()) =>
      writeFields(documentPath, { text, editedAt }),
    deleteMessage: () => writeFields(documentPath, createRemovalFields()),
    submitReport: () =>
      reportContent(context, {
        caller: recipient,
        input: { ...REPORT_FORM, documentPath },
        ipAddress: '',
      }),
    readReports: async () => parseDocuments((await reports.get()).docs, reportSchema),
    isPaused: async () => (await account.get()).get('writingPausedUntil') !== undefined,
  };
}

type TestMessage = Awaited<ReturnType<typeof createMessage>>;

test('the trigger adds two writes to that of a message', async () => {
  const { creation } = await createMessage();
  expect(await measureUsage([TOOLING_CALLER], () => deliverMessageEvent(creation))).toMatchObject({
    writeCount: 2,
  });
});

test('deleting a message deletes its reactions, but not those to the same id in another channel', async () => {
  const { message, deleteMessage } = await createMessage();
  const { id: messageId, senderId: memberId } = message;
  const references = [message.channelId, randomUUID()].map((channelId) =>
    firestore.doc(collections.reactions.getDocumentPath(channelId, messageId, memberId)),
  );
  for (const reference of references) await reference.set({ messageId, memberId, emoji: '👍' });
  await deliverMessageEvent(await deleteMessage());
  expect((await firestore.getAll(...references)).map(({ exists }) => exists)).toEqual([
    false,
    true,
  ]);
});

describe('revisions', () => {
  test('late, repeated and reordered events complete a report that was filed first', async () => {
    const { editMessage, deleteMessage, submitReport, readReports } = await createMessage();
    const [edit, deletion] = [await editMessage('Second'), await deleteMessage()];
    await submitReport();

    for (const change of [deletion, edit, deletion, edit]) await deliverMessageEvent(change);
    expect(await readReports()).toMatchObject([
      { text: 'Second', earlierVersions: [{ text: 'First' }] },
    ]);
  });

  test('a report does not show what was written after it', async () => {
    const { editMessage, deleteMessage, submitReport, readReports } = await createMessage();
    await submitReport();
    await deliverMessageEvent(await editMessage('Second'));
    await deliverMessageEvent(await editMessage('Third'));
    await deliverMessageEvent(await deleteMessage());
    expect(await readReports()).toMatchObject([{ text: 'First', earlierVersions: [] }]);
  });

  test('a series of edits hides neither the first version nor the one shown longest', async () => {
    const { editMessage, submitReport, readReports } = await createMessage();
    for (const index of range(2 * MAX_REPORTED_VERSION_COUNT + 2)) {
      const isAbuse = index === MAX_REPORTED_VERSION_COUNT;
      await deliverMessageEvent(
        await (isAbuse ? editMessage('Abuse', 1) : editMessage(`${index}`)),
      );
    }
    await submitReport();

    const texts = (await readReports())[0].earlierVersions.map(({ text }) => text);
    expect(texts).toHaveLength(MAX_REPORTED_VERSION_COUNT);
    expect(texts).toEqual(expect.arrayContaining(['First', 'Abuse']));
  });
});

describe('write rate limits', () => {
  function setRemainingCount(
    { message }: TestMessage,
    kind: WriteKind,
    time: unknown,
    remainingCount: number,
  ) {
    const write = { memberId: message.senderId, kind, writtenAt: timestampSchema.parse(time) };
    return writeFields(getWriteCounterPath(write), {
      count: MAX_WRITES_PER_WINDOW[kind] - remainingCount,
    });
  }

  async function expectPauseAtLimit(
    chat: TestMessage,
    kind: WriteKind,
    time: unknown,
    deliverEvent: () => Promise<void>,
  ) {
    await setRemainingCount(chat, kind, time, 2);
    await deliverEvent();
    expect(await chat.isPaused()).toBe(false);
    await deliverEvent();
    expect(await chat.isPaused()).toBe(true);
  }

  test('messages count', async () => {
    const chat = await createMessage();
    await expectPauseAtLimit(chat, 'message', chat.message.createdAt, () =>
      deliverMessageEvent(chat.creation),
    );
  });

  test('edits count, even if they change no text', async () => {
    const chat = await createMessage();
    const edit = await chat.editMessage(chat.message.text);
    await expectPauseAtLimit(chat, 'edit', edit.after.get('editedAt'), () =>
      deliverMessageEvent(edit),
    );
  });

  test('changes of a public preview count as edits', async () => {
    const chat = await createMessage();
    const post = buildPost({ authorId: chat.message.senderId, isPublicPreviewEnabled: false });
    const postPath = collections.posts.getDocumentPath(post.id);
    await writeFields(postPath, post);
    const updatedAt = Date.now();
    const change = await writeFields(postPath, { isPublicPreviewEnabled: true, updatedAt });
    await expectPauseAtLimit(chat, 'edit', updatedAt, () =>
      handleContentWrite(context, postType, change),
    );
  });

  test('comments count', async () => {
    const chat = await createMessage();
    const comment = buildComment({ authorId: chat.message.senderId });
    const change = await writeFields(collections.comments.getDocumentPath(comment.id), comment);
    await expectPauseAtLimit(chat, 'comment', comment.createdAt, () =>
      handleContentWrite(context, commentType, change),
    );
  });

  test('reactions count', async () => {
    const chat = await createMessage();
    const { id: messageId, channelId, senderId: memberId } = chat.message;
    const path = collections.reactions.getDocumentPath(channelId, messageId, memberId);
    const change = await writeFields(path, { messageId, memberId, emoji: '👍' });
    await expectPauseAtLimit(chat, 'reaction', change.after.updateTime, () =>
      handleReactionWrite(context, change),
    );
  });

  test('the late event of an old message pauses nobody', async () => {
    const chat = await createMessage(Date.now() - 2 * WRITE_WINDOW_MS);
    await setRemainingCount(chat, 'message', chat.message.createdAt, 1);
    await deliverMessageEvent(chat.creation);
    expect(await chat.isPaused()).toBe(false);
  });
});
