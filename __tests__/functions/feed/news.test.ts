import {
  DAY_MS,
  HOUR_MS,
  MAX_PINNED_POST_COUNT,
  MAX_SCHEDULED_NEWS_COUNT,
  postSchema,
  type CallableName,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { storeObject } from '../../../dev/media/storeObject';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { postType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { parseDocuments } from '../../../functions/src/core/documents';
import { sweepUploads } from '../../../functions/src/media/sweepUploads';
import { publishDueNews } from '../../../functions/src/news/publishNews';
import { retryNotifications } from '../../../functions/src/notifications/notificationQueue';
import { buildAccount } from '../../builders/account';
import { buildAttachment, buildMediaUrl } from '../../builders/attachment';
import { buildPost } from '../../builders/post';
import { writeDocuments } from '../../support/admin';
import { listObjectKeys } from '../../support/devServer';
import { expectErrorCode } from '../../support/expectErrorCode';
import { callAs } from '../groups/groupHelpers';
import { createMailOrganization } from '../mail/createMailOrganization';

/** News reaches everyone, so each test has a project of its own. */
async function createScenario() {
  const { context, firestore, caller: author } = createMailOrganization();
  const [otherAdmin, member] = [buildAccount({ isOrganizationAdmin: true }), buildAccount()];
  await writeDocuments(
    [author, otherAdmin, member].map((account) => [`accounts/${account.id}`, account]),
    firestore,
  );
  const call = (name: CallableName, input: object, caller = author) =>
    callAs(caller, name, input as never, context);
  const publishAt = Date.now() + HOUR_MS;

  async function scheduleNews(overrides = {}, inputOverrides = {}, caller = author) {
    const fields = {
      headline: 'Summer party',
      cover: null,
      text: 'Save the date',
      attachments: [],
      isOfficialNotice: false,
      isPublicPreviewEnabled: false,
      publishAt,
      ...overrides,
    };
    const input = { postId: null, idempotencyKey: randomUUID(), fields, ...inputOverrides };
    await call('saveScheduledNews', input, caller);
    const newestQuery = firestore.collection('scheduledNews').orderBy('updatedAt', 'desc').limit(1);
    return (await newestQuery.get()).docs[0].id;
  }

  async function storeCover() {
    const url = await storeObject(
      `uploads/${author.id}/${randomUUID()}`,
      'image/jpeg',
      Buffer.from('x'),
    );
    return { url, thumbnailUrl: null };
  }

  async function listSignedUrls(documentPath: string, caller: typeof author) {
    const { downloadUrls } = await callAs(
      caller,
      'createDownloadUrls',
      { documentPaths: [documentPath] },
      context,
    );
    return Object.keys(downloadUrls);
  }

  const readPosts = async () =>
    parseDocuments(
      (await firestore.collection('posts').orderBy('createdAt').get()).docs,
      postSchema,
    );
  const readScheduled = async (field: string) =>
    (await firestore.collection('scheduledNews').get()).docs.map((news) => news.get(field));
  return {
    context,
    firestore,
    author,
    otherAdmin,
    member,
    publishAt,
    call,
    scheduleNews,
    storeCover,
    listSignedUrls,
    readPosts,
    readScheduled,
  };
}

test('due news is published once and in order, and its cover is signed for members only then', async () => {
  const {
    context,
    author,
    otherAdmin,
    member,
    publishAt,
    scheduleNews,
    storeCover,
    listSignedUrls,
    readPosts,
    readScheduled,
  } = await createScenario();
  const [cover, idempotencyKey] = [await storeCover(), 'draft_id'];
  const postId = await scheduleNews({ cover }, { idempotencyKey });
  await scheduleNews({ cover }, { idempotencyKey });
  await scheduleNews({ headline: 'Earlier', publishAt: publishAt - 1 });
  await scheduleNews({ headline: 'Later', publishAt: publishAt + 1 });
  expect(await listSignedUrls(`scheduledNews/${postId}`, member)).toEqual([]);
  expect(await listSignedUrls(`scheduledNews/${postId}`, otherAdmin)).toEqual([cover.url]);

  await publishDueNews(context, publishAt);
  await publishDueNews(context, publishAt);

  expect(await readPosts()).toMatchObject([
    { headline: 'Earlier' },
    { id: postId, authorId: author.id, isNews: true, groupId: null, cover, editedAt: null },
  ]);
  expect(await readScheduled('headline')).toEqual(['Later']);
  expect(await listSignedUrls(`posts/${postId}`, member)).toEqual([cover.url]);
  await expectErrorCode(scheduleNews({}, { postId }), 'news_not_scheduled');
  await expectErrorCode(scheduleNews({ cover }, { idempotencyKey }), 'news_not_scheduled');
});

test('a draft that is rewritten after a lost response does not replace its scheduled news', async () => {
  const { publishAt, scheduleNews, readScheduled } = await createScenario();
  for (const fields of [{}, { publishAt: publishAt + 1 }, { text: 'Other news' }])
    await scheduleNews(fields, { idempotencyKey: 'draft_id' });
  expect((await readScheduled('text')).sort()).toEqual(['Other news', 'Save the date']);
});

test('scheduling rejects a bad time, a foreign upload, another author and a full list', async () => {
  const { firestore, otherAdmin, scheduleNews } = await createScenario();
  for (const publishAt of [Date.now() - 1, Date.now() + 400 * DAY_MS])
    await expectErrorCode(scheduleNews({ publishAt }), 'invalid_publish_time');
  for (const fields of [
    { text: ' ' },
    { attachments: [buildAttachment()] },
    { cover: { url: buildMediaUrl(), thumbnailUrl: null } },
  ])
    await expectErrorCode(scheduleNews(fields), 'invalid_input');
  const postId = await scheduleNews();
  await expectErrorCode(scheduleNews({}, { postId }, otherAdmin), 'permission_denied');
  await writeDocuments(
    range(1, MAX_SCHEDULED_NEWS_COUNT).map((index) => [`scheduledNews/${index}`, {}]),
    firestore,
  );
  await expectErrorCode(scheduleNews(), 'too_many_scheduled_news');
  await scheduleNews({ text: 'Edited' }, { postId });
});

test.each([
  ['authorNotAdmin', { isOrganizationAdmin: false }, {}],
  ['authorNotAdmin', { status: 'suspended' }, {}],
  ['mailDisabled', { status: 'active' }, { isOfficialNotice: true }],
])(
  'holds news with %s for the author %j and notifies the admins, until one publishes it',
  async (holdReason, accountChanges, fields) => {
    const {
      context,
      firestore,
      author,
      otherAdmin,
      publishAt,
      call,
      scheduleNews,
      readPosts,
      readScheduled,
    } = await createScenario();
    const postId = await scheduleNews(fields);
    await firestore.doc(`accounts/${author.id}`).update(accountChanges);
    await publishDueNews(context, publishAt);
    await writeDocuments(
      [
        [`accounts/${author.id}`, author],
        ['organizationSettings/mail', { isEnabled: true }],
      ],
      firestore,
    );
    await publishDueNews(context, publishAt);
    expect(await readScheduled('holdReason')).toEqual([holdReason]);
    await retryNotifications(context);
    const { docs } = await firestore.collection('inboxEntries').get();
    expect(new Set(docs.map((entry) => `${entry.get('type')} ${entry.get('memberId')}`))).toEqual(
      new Set([author, otherAdmin].map(({ id }) => `scheduledNewsHeld ${id}`)),
    );

    const resolveNews = (resolution: string) =>
      call('resolveScheduledNews', { postId, resolution }, otherAdmin);
    await resolveNews('published');
    await resolveNews('published');
    await expectErrorCode(resolveNews('deleted'), 'news_not_scheduled');
    expect(await readPosts()).toMatchObject([{ id: postId, ...fields }]);
  },
);

test('editing and deleting scheduled news deletes the files that it drops', async () => {
  const { context, author, otherAdmin, call, scheduleNews, storeCover, readScheduled } =
    await createScenario();
  const postId = await scheduleNews({ cover: await storeCover() });
  const cover = await storeCover();
  await scheduleNews({ cover }, { postId });
  await sweepUploads(context);
  expect(await listObjectKeys(`uploads/${author.id}/`)).toEqual([cover.url.replace('fake://', '')]);

  await call('resolveScheduledNews', { postId, resolution: 'deleted' }, otherAdmin);
  await sweepUploads(context);
  expect(await listObjectKeys(`uploads/${author.id}/`)).toEqual([]);
  expect(await readScheduled('text')).toEqual([]);
});

test('removing news moves its headline and cover to the revision', async () => {
  const { context, firestore, author, otherAdmin, call, storeCover } = await createScenario();
  const cover = await storeCover();
  const post = buildPost({
    groupId: null,
    authorId: author.id,
    headline: 'Headline',
    text: 'Text',
    cover,
  });
  await storeFeedContent([post], firestore);
  const before = await firestore.doc(`posts/${post.id}`).get();
  await call('removeContent', { documentPath: before.ref.path }, otherAdmin);
  const after = await before.ref.get();
  await handleContentWrite(context, postType, { before, after });

  expect([after.get('headline'), after.get('cover')]).toEqual([undefined, undefined]);
  const { docs } = await firestore.collection('revisions').get();
  expect(docs.map((revision) => revision.data())).toMatchObject([
    { text: 'Headline\nText', attachments: [cover] },
  ]);
});

test('only organization admins pin news, up to the limit', async () => {
  const { firestore, member, call } = await createScenario();
  const [lastNews, ...news] = range(MAX_PINNED_POST_COUNT + 1).map(() =>
    buildPost({ groupId: null }),
  );
  const groupPost = buildPost();
  await storeFeedContent([lastNews!, ...news, groupPost], firestore);
  const pinPost = (postId: string, caller?: typeof member) =>
    call('setPostPinned', { groupId: null, postId, isPinned: true }, caller);

  await expectErrorCode(pinPost(lastNews!.id, member), 'permission_denied');
  await expectErrorCode(pinPost(groupPost.id), 'not_found');
  for (const { id } of news) await pinPost(id);
  await expectErrorCode(pinPost(lastNews!.id), 'too_many_pinned_posts');
});
