import { createFakeBackend } from './fakeBackend';
import { toAttachments } from '@clubroom/domain';
import { connectivityChanged } from '../../../src/reducers/connectivity.reducer';
import { draftChanged, selectDraft } from '../../../src/reducers/drafts.reducer';
import { selectFailedEntries, selectOutboxEntries } from '../../../src/reducers/outbox.reducer';
import { mergeEditDraft, sendDraft } from '../../../src/store/outbox/contentDrafts';
import { retryEntry } from '../../../src/store/outbox/outboxActions';
import { buildAttachment } from '../../builders/attachment';
import { createTestMediaServices } from '../../builders/mediaServices';
import { buildPost } from '../../builders/post';
import { createMemoryStorage } from '../../builders/services';
import fixture from '../../fixtures/v1/deviceStorage.json';
import { advanceMinutes, launchOutbox } from './launchOutbox';

const account = { id: fixture['session/v1/memberId'] };
const PREFIX = `data/v1/${account.id}`;
const PHOTO = { ...buildAttachment(), localUri: 'file:///photo.jpg' };

function readFixtureRecord(key: string) {
  return JSON.parse((fixture as Record<string, string>)[`${PREFIX}/${key}`] ?? '');
}

/** Launches on the fixture, with `drafts` of format version 1 added. */
async function launchVersion1(drafts: Record<string, object> = {}, services = {}) {
  const backend = createFakeBackend();
  // The fixture's messages stay queued.
  backend.getNetworkFault = (path) => (path.startsWith('channels/') ? 'dropRequest' : 'none');
  const storage = createMemoryStorage(fixture);
  for (const [key, draft] of Object.entries(drafts))
    storage.entries.set(`${PREFIX}/drafts/${key}`, JSON.stringify(draft));
  return { backend, storage, ...(await launchOutbox(backend, storage, { account, services })) };
}

test('opening version 1 writes nothing, and records of both versions open together', async () => {
  const { backend, storage, dispatch, getState } = await launchVersion1();
  expect(Object.fromEntries(storage.entries)).toEqual(fixture);
  expect(selectOutboxEntries(getState())).toMatchObject([
    { status: 'failed', operation: { payload: { text: 'Are you there?' } } },
    { status: 'pending', operation: { payload: { text: 'By the boathouse' } } },
    { status: 'pending', operation: { payload: { text: 'Bring water 💧' } } },
  ]);

  dispatch(connectivityChanged(false));
  dispatch(draftChanged({ key: 'post/feed', changes: { text: 'Changed' } }));
  await dispatch(retryEntry(selectFailedEntries(getState())[0]!.id));
  const nextState = (await launchOutbox(backend, storage, { account })).getState();
  expect(nextState.drafts).toEqual(getState().drafts);
  expect(nextState.outbox).toEqual(getState().outbox);
});

test('the source draft of a queued message is dropped', async () => {
  const message = readFixtureRecord('outbox/736aecc2-dc75-49bc-9c9f-b2d8ec541fff');
  const { channelId, text, attachments } = message;
  const { getState } = await launchVersion1({ [channelId]: { text: `${text} `, attachments } });
  expect(selectDraft(getState(), channelId)).toMatchObject({ text: '', attachments: [] });
});

test('an interrupted edit keeps its text, but not its copy of the public link’s switch', async () => {
  const post = buildPost();
  const key = `edit/${post.id}`;
  const { getState } = await launchVersion1({
    [key]: { text: 'Edited', contentId: post.id, isPublicPreviewEnabled: true },
  });
  expect(mergeEditDraft(post, selectDraft(getState(), key))).toMatchObject({
    text: 'Edited',
    isPublicPreviewEnabled: false,
  });
});

test('the public link is turned off for a draft of news, and kept for a group’s', async () => {
  const { getState } = await launchVersion1({
    'post/feed': { isNews: true, isPublicPreviewEnabled: true },
    'post/group': { isNews: false, isPublicPreviewEnabled: true },
  });
  expect(getState().drafts.draftsByKey).toMatchObject({
    'post/feed': { isPublicPreviewEnabled: false },
    'post/group': { isPublicPreviewEnabled: true },
  });
});

test('stored file URIs are resolved against the current container', async () => {
  const resolveStoredUri = (uri: string) => uri.replace('/cache/', '/moved/');
  const files = { ...createTestMediaServices().files, resolveStoredUri };
  const { drafts, outbox } = (await launchVersion1({}, { files })).getState();
  expect(JSON.stringify([drafts, outbox]).match(/file:\/\/\/\w+/g)).toEqual([
    'file:///moved',
    'file:///moved',
  ]);
});

describe('a draft whose Send had an unknown result', () => {
  const draft = { ...readFixtureRecord('drafts/post/feed'), attachments: [PHOTO] };
  const { groupId, contentId } = draft;
  const publishedPost = {
    groupId,
    text: draft.text,
    attachments: toAttachments([PHOTO]),
    deletedAt: null,
  };

  async function resendDraft(text: string, isPublished: boolean) {
    const { backend, dispatch, getState } = await launchVersion1({ 'post/feed': draft });
    if (isPublished) backend.documents.set(`posts/${contentId}`, publishedPost);
    dispatch(draftChanged({ key: 'post/feed', changes: { text } }));
    await dispatch(
      sendDraft('post/feed', () => ({ kind: 'post', groupId, isPublicPreviewEnabled: false })),
    );
    await advanceMinutes(1);
    expect(selectOutboxEntries(getState())).toHaveLength(3);
    return [...backend.documents.values()];
  }

  test.each([true, false])('is published once if unchanged (arrived: %s)', async (isPublished) => {
    expect(await resendDraft(draft.text, isPublished)).toMatchObject([publishedPost]);
  });

  test('becomes a second post with objects of its own if changed', async () => {
    expect(await resendDraft('Another topic', true)).toMatchObject([
      publishedPost,
      { text: 'Another topic', attachments: [{ url: expect.not.stringContaining(PHOTO.url) }] },
    ]);
  });
});
