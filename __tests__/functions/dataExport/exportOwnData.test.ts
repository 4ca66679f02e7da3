import { EXPORTED_COLLECTION_NAMES, type Account, type CollectionName } from '@clubroom/domain';
import { range, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { EXPORT_PAGE_SIZE, exportOwnData } from '../../../functions/src/dataExport/exportOwnData';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildAccount } from '../../builders/account';
import { buildComment, buildPost } from '../../builders/post';
import { functionsContext, writeDocuments } from '../../support/admin';
import { triggerlessContext } from '../../support/triggerlessContext';
import { createMemberWithData } from '../deletion/createMemberWithData';

const [PRIVATE_TEXT, REPLACED_TEXT] = [randomUUID(), randomUUID()];

let subject: Awaited<ReturnType<typeof createMemberWithData>>;

beforeAll(async () => {
  subject = await createMemberWithData();
  const authorId = subject.member.id;
  const post = buildPost({ authorId, groupId: subject.hiddenGroup.id, text: PRIVATE_TEXT });
  await storeFeedContent([post, buildComment({ authorId, postId: post.id, text: PRIVATE_TEXT })]);
  await writeDocuments([[`revisions/${randomUUID()}`, { authorId, text: REPLACED_TEXT }]]);
  await subject.member.call('reportContent', {
    documentPath: `members/${subject.peer.id}`,
    reason: 'spam',
    details: 'Own words',
  });
});

async function readExport(caller: Account) {
  const sections = await Promise.all(
    EXPORTED_COLLECTION_NAMES.map(async (collectionName) => {
      const input = { collectionName, cursor: null };
      return [collectionName, (await exportOwnData(functionsContext, { input, caller })).records];
    }),
  );
  return Object.fromEntries(sections) as Record<CollectionName, Record<string, unknown>[]>;
}

test('holds the member’s own data, content and files', async () => {
  const { member, post, text, personalValues } = subject;
  const data = await readExport(member);
  // The last value is the device token.
  for (const value of [...personalValues.slice(0, -1), PRIVATE_TEXT])
    expect(JSON.stringify(data)).toContain(value);
  expect(data.messages).toMatchObject([{ text, createdAt: expect.stringMatching(/Z$/) }, { text }]);
  expect(data.profileValues).toMatchObject([{ fields: [{ label: expect.any(String) }] }]);
  const { downloadUrls } = data.posts.find(({ id }) => id === post.id)!;
  expect((await fetch(downloadUrls[post.attachments[0]!.url])).status).toBe(200);
});

test('holds no block or report by others, no revision and no secret', async () => {
  const { member, admin, personalValues } = subject;
  const data = await readExport(member);
  expect(data.blocks).toMatchObject([{ memberId: member.id, blockedMemberId: admin.id }]);
  expect(data.reports).toEqual([
    { reason: 'spam', details: 'Own words', createdAt: expect.any(String) },
  ]);
  for (const value of [personalValues.at(-1), REPLACED_TEXT, 'publicKey', 'challenge', 'codeHash'])
    expect(JSON.stringify(data)).not.toContain(value);
  await expect(
    member.call('exportOwnData', { collectionName: 'revisions', cursor: null }),
  ).rejects.toMatchObject({ details: { code: 'invalid_input' } });
});

test('after an admin moved the account, it holds only the earlier content that is public', async () => {
  const data = await readExport({ ...subject.member, movedAt: Date.now() });
  const { text } = subject;
  expect(data).toMatchObject({
    posts: [{ text }],
    comments: [{ text }],
    messages: [],
    reactions: [],
    reports: [],
  });
});

test('pages through the messages of all chats', async () => {
  const { firestore } = triggerlessContext;
  const caller = buildAccount({ id: randomUUID() });
  const batch = firestore.batch();
  for (const messageIndex of range(EXPORT_PAGE_SIZE + 1)) {
    const reference = firestore.doc(`channels/${randomUUID()}/messages/${randomUUID()}`);
    batch.set(reference, { senderId: caller.id, text: String(messageIndex) });
  }
  await batch.commit();
  const readPage = (cursor: string | null) =>
    exportOwnData(triggerlessContext, { input: { collectionName: 'messages', cursor }, caller });

  const firstPage = await readPage(null);
  const lastPage = await readPage(firstPage.nextCursor);
  expect(lastPage).toMatchObject({ records: [{}], nextCursor: null });
  const texts = [...firstPage.records, ...lastPage.records].map(({ text }) => text);
  expect(uniq(texts)).toHaveLength(EXPORT_PAGE_SIZE + 1);
  await expect(readPage('posts/a')).rejects.toMatchObject({ code: 'invalid_input' });
});
