import { createFakeBackend } from './fakeBackend';
import { DAY_MS, HOUR_MS, MINUTE_MS, type ContentDestination } from '@clubroom/domain';
import { once } from 'es-toolkit';
import { getOperationContent, type Operation } from '../../../src/api/operations/operations';
import { connectivityChanged } from '../../../src/reducers/connectivity.reducer';
import { draftChanged, selectDraft, type Draft } from '../../../src/reducers/drafts.reducer';
import {
  selectOutboxEntries,
  selectOutboxPausedUntil,
  selectUnreadableRecords,
  selectUnsentEntries,
} from '../../../src/reducers/outbox.reducer';
import { discardDraft, sendDraft, sendEditDraft } from '../../../src/store/outbox/contentDrafts';
import {
  discardEntry,
  enqueueOperation,
  retryEntry,
} from '../../../src/store/outbox/outboxActions';
import { discardUnreadableRecord } from '../../../src/store/outbox/outboxStorage';
import { buildAttachment } from '../../builders/attachment';
import { buildPost } from '../../builders/post';
import { buildPublicSettings, createMemoryStorage } from '../../builders/services';
import { advanceMinutes, advanceUntilSettled, CHANNEL_ID, launchOutbox } from './launchOutbox';

const DRAFT_KEY = 'draft';
const CHAT: ContentDestination = { kind: 'message', channelId: CHANNEL_ID, replyToId: null };
const GROUP: ContentDestination = { kind: 'post', groupId: 'group', isPublicPreviewEnabled: false };
const PHOTO = { ...buildAttachment(), localUri: 'file:///photo.jpg' };

let backend: ReturnType<typeof createFakeBackend>;
let storage: ReturnType<typeof createMemoryStorage>;
let app: Awaited<ReturnType<typeof launchOutbox>>;

beforeEach(async () => {
  backend = createFakeBackend();
  storage = createMemoryStorage();
  app = await launchOutbox(backend, storage);
});

async function restartApp(options?: Parameters<typeof launchOutbox>[2]) {
  app.terminateApp();
  app = await launchOutbox(backend, storage, options);
}

const changeDraft = (changes: Partial<Draft>) =>
  app.dispatch(draftChanged({ key: DRAFT_KEY, changes }));
const getDraft = () => selectDraft(app.getState(), DRAFT_KEY);
const listStoredTexts = () => [...backend.documents.values()].map(({ text }) => text);
const listUnsent = () =>
  selectUnsentEntries(app.getState()).map((entry) => ({
    ...entry,
    text: getOperationContent(entry.operation).text,
  }));
const createRsvp = (status: 'going' | 'no'): Operation => ({
  type: 'setRsvp',
  payload: { eventId: 'event', status, guestCount: 0 },
});

function sendText(text: string, destination = CHAT) {
  changeDraft({ text });
  return app.dispatch(sendDraft(DRAFT_KEY, () => destination));
}

describe('drafts', () => {
  test('the entry, the cleared draft and `onQueued` all precede the next render', async () => {
    const events: string[] = [];
    const recordEntry = once(() => {
      events.push(`entry with draft "${getDraft().text}"`);
      // React renders a store update in a microtask.
      void Promise.resolve().then(() => events.push('render'));
    });
    app.subscribe(() => {
      if (listUnsent().length > 0) recordEntry();
    });
    changeDraft({ text: 'Hello' });
    const onQueued = () => events.push('onQueued');
    await app.dispatch(sendDraft(DRAFT_KEY, () => CHAT, onQueued));

    expect(events).toEqual(['entry with draft ""', 'onQueued', 'render']);
  });

  test('a post after one whose acknowledgement was lost is a second post', async () => {
    backend.getNetworkFault = () => 'dropAcknowledgement';
    await sendText('First', GROUP);
    await advanceMinutes(1);
    backend.getNetworkFault = () => 'none';
    await restartApp();
    expect(getDraft().text).toBe('');

    await sendText('Second', GROUP);
    await advanceMinutes(1);
    expect(listStoredTexts()).toEqual(['First', 'Second']);
  });

  test('text typed during the storage write or the delivery starts the next draft', async () => {
    const submission = sendText(' Hello ');
    expect(getDraft().text).toBe(' Hello ');
    changeDraft({ text: ' Hello An' });
    await submission;
    expect(getDraft().text).toBe('An');

    changeDraft({ text: 'Another' });
    await advanceMinutes(1);
    await restartApp();
    expect(getDraft().text).toBe('Another');
    expect(listStoredTexts()).toEqual(['Hello']);
  });

  test('a second Send or a Discard during the storage write has no effect', async () => {
    changeDraft({ attachments: [PHOTO] });
    const submissions = [sendText('Hello'), sendText('Hello')];
    app.dispatch(discardDraft(DRAFT_KEY));
    await Promise.all(submissions);
    await advanceMinutes(1);
    expect(listStoredTexts()).toEqual(['Hello']);
    expect(backend.calls).toEqual([]);
  });

  test('a draft that outlives the write of its entry does not return', async () => {
    const removal = jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('disk I/O'));
    changeDraft({ attachments: [PHOTO] });
    await sendText('Hello');
    await advanceMinutes(1);
    removal.mockRestore();
    await restartApp();

    expect(getDraft()).toMatchObject({ text: '', attachments: [] });
    await advanceMinutes(1);
    expect(listStoredTexts()).toEqual(['Hello']);
    expect(storage.entries.size).toBe(0);
  });

  test('a full device rejects Send and keeps the draft', async () => {
    storage.isFull = true;
    await expect(sendText('Hello')).rejects.toMatchObject({ code: 'storage_full' });
    expect(getDraft().text).toBe('Hello');
    expect(listUnsent()).toEqual([]);
  });

  test('an edit writes only the changed fields, and the public link alone is not "edited"', async () => {
    const post = buildPost({ text: 'Old' });
    const saveEdit = () => app.dispatch(sendEditDraft(DRAFT_KEY, post, 'posts/post'));
    changeDraft({ text: 'New', isPublicPreviewEnabled: true, editedFields: ['text'] });
    await saveEdit();
    changeDraft({
      text: 'Old ',
      isPublicPreviewEnabled: true,
      editedFields: ['text', 'isPublicPreviewEnabled'],
    });
    await saveEdit();
    await advanceMinutes(1);

    expect(backend.writes.map(({ fields }) => Object.keys(fields ?? {}))).toEqual([
      ['text', 'mentionIds', 'editedAt', 'updatedAt'],
      ['isPublicPreviewEnabled', 'updatedAt'],
    ]);
  });
});

describe('delivery', () => {
  test('an unacknowledged write blocks only its own target, and the SDK receives it once', async () => {
    backend.getNetworkFault = (path) => (path.startsWith('posts/') ? 'none' : 'dropRequest');
    await sendText('Message 1');
    await sendText('Message 2');
    await sendText('Post', GROUP);
    await advanceMinutes(5);
    expect(listStoredTexts()).toEqual(['Post']);

    backend.getNetworkFault = () => 'none';
    await advanceMinutes(1);
    expect(listStoredTexts()).toEqual(['Post', 'Message 1', 'Message 2']);
    expect(backend.requestCount).toBe(3);
  });

  test('a write that times out stays pending without an error until it succeeds', async () => {
    backend.getNetworkFault = () => 'dropRequest';
    await sendText('Post', GROUP);
    await advanceMinutes(1);
    expect(listUnsent()).toMatchObject([{ status: 'pending', errorCode: undefined }]);

    backend.getNetworkFault = () => 'none';
    await advanceMinutes(1);
    expect([listUnsent(), listStoredTexts()]).toEqual([[], ['Post']]);
  });

  test('a half-open connection is reset while the oldest entry waits for a read', async () => {
    backend.isConnectionHalfOpen = true;
    const payload = { channelId: CHANNEL_ID, archived: true, lastMessageAt: 0 };
    await app.dispatch(enqueueOperation({ type: 'setChatArchived', payload }));
    await sendText('Hello');
    await advanceMinutes(1);
    expect(listUnsent()).toEqual([]);

    backend.isConnectionHalfOpen = true;
    await app.dispatch(enqueueOperation({ type: 'setChatArchived', payload }));
    await advanceMinutes(1);
    expect(listUnsent()).toEqual([]);
  });

  test('entries that time out together reset the connection once', async () => {
    backend.isConnectionHalfOpen = true;
    await sendText('Message');
    await sendText('Post', GROUP);
    await app.dispatch(enqueueOperation(createRsvp('going')));
    await advanceMinutes(1);
    expect([listUnsent(), backend.resetCount]).toEqual([[], 1]);
  });

  test('nothing is attempted offline, and a sent entry leaves the store after a delay', async () => {
    app.dispatch(connectivityChanged(false));
    await sendText('Hello');
    await advanceMinutes(10);
    expect(backend.requestCount).toBe(0);

    app.dispatch(connectivityChanged(true));
    await jest.advanceTimersByTimeAsync(1000);
    expect(selectOutboxEntries(app.getState())).toMatchObject([{ status: 'sent' }]);
    await advanceMinutes(1);
    expect(selectOutboxEntries(app.getState())).toEqual([]);
  });

  test.each([-DAY_MS, DAY_MS])(
    'a pause keeps entries queued until it ends, with the server’s clock %d ms ahead',
    async (clockOffsetMs) => {
      backend.clockOffsetMs = clockOffsetMs;
      backend.writingPausedUntil = Date.now() + clockOffsetMs + 2 * MINUTE_MS;
      for (const text of ['1', '2']) await sendText(text);
      await advanceMinutes(1);
      expect(listUnsent()).toMatchObject([{ status: 'pending' }, { status: 'pending' }]);
      expect(selectOutboxPausedUntil(app.getState())).toBe(Date.now() + MINUTE_MS);
      expect(backend.requestCount).toBe(1);

      await advanceMinutes(2);
      expect(listStoredTexts()).toEqual(['1', '2']);
      expect(selectOutboxPausedUntil(app.getState())).toBeNull();
    },
  );

  test('a mute ends by the server’s clock, and its repeat does not extend it', async () => {
    backend.clockOffsetMs = DAY_MS;
    backend.getNetworkFault = () => 'dropAcknowledgement';
    const expectedEndSeconds = (Date.now() + DAY_MS + HOUR_MS) / 1000;
    const payload = {
      channelId: CHANNEL_ID,
      mutedUntil: Date.now() + HOUR_MS,
      durationMs: HOUR_MS,
    };
    await app.dispatch(enqueueOperation({ type: 'setChatMuted', payload }));
    await advanceMinutes(10);
    await restartApp();
    await advanceMinutes(1);

    expect([...backend.documents.values()]).toMatchObject([
      { mutedUntil: { seconds: expect.closeTo(expectedEndSeconds, -1) } },
    ]);
  });

  test('an entry from a revoked session is sent only after Retry', async () => {
    app.dispatch(connectivityChanged(false));
    await sendText('Hello');
    await restartApp({ account: { sessionsValidAfter: Date.now() } });
    await advanceMinutes(1);
    expect(listUnsent()).toMatchObject([{ text: 'Hello', status: 'failed' }]);
    expect(backend.requestCount).toBe(0);

    await app.dispatch(retryEntry(listUnsent()[0]!.id));
    await advanceMinutes(1);
    expect(listStoredTexts()).toEqual(['Hello']);
  });

  test('a denial keeps the entry pending if the app needs an update', async () => {
    const settings = buildPublicSettings({ minimumAppVersion: '99.0.0' });
    await restartApp({ services: { fetchPublicSettings: async () => settings } });
    backend.isDenyingWrites = true;
    await sendText('Hello');
    await advanceMinutes(10);
    expect(listUnsent()).toMatchObject([{ status: 'pending' }]);
    expect(backend.requestCount).toBe(1);
  });
});

describe('an unreadable entry', () => {
  let read: jest.SpyInstance;
  const listUnreadableIds = () => selectUnreadableRecords(app.getState()).map(({ id }) => id);

  beforeEach(async () => {
    app.dispatch(connectivityChanged(false));
    for (const text of ['1', '2', '3']) await sendText(text);
    const { getItem } = storage;
    read = jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
      if (storage.entries.get(key)?.includes('"text":"1"')) throw new Error('disk I/O');
      return getItem(key);
    });
    await restartApp();
  });

  test('delays the others and keeps its position if the failure is transient', async () => {
    await advanceMinutes(1);
    await expect(advanceUntilSettled(sendText('4'))).rejects.toMatchObject({
      code: 'outbox_unreadable',
    });

    read.mockRestore();
    jest.setSystemTime(Date.now() - DAY_MS);
    await sendText('4');
    await jest.advanceTimersByTimeAsync(1000);
    expect(listStoredTexts()).toEqual(['1', '2', '3', '4']);
    expect(listUnreadableIds()).toEqual([]);
  });

  test('stops blocking if the failure persists, also after a restart, and stays listed', async () => {
    await advanceMinutes(3);
    expect(listStoredTexts()).toEqual(['2', '3']);

    await restartApp();
    await sendText('4');
    await jest.advanceTimersByTimeAsync(1000);
    expect(listStoredTexts()).toEqual(['2', '3', '4']);
    expect(listUnreadableIds()).toHaveLength(1);
  });

  test('is sent only after Retry if it becomes readable after a later entry was sent', async () => {
    await advanceMinutes(3);
    read.mockRestore();
    await restartApp();
    await advanceMinutes(1);
    expect(listUnsent()).toMatchObject([{ text: '1', status: 'failed' }]);

    await app.dispatch(retryEntry(listUnsent()[0]!.id));
    await advanceMinutes(1);
    expect(listStoredTexts()).toEqual(['2', '3', '1']);
    expect(storage.entries.size).toBe(0);
  });

  test('can be discarded, which sends the others at once', async () => {
    await advanceMinutes(1);
    await advanceUntilSettled(app.dispatch(discardUnreadableRecord(listUnreadableIds()[0]!)));
    await jest.advanceTimersByTimeAsync(1000);
    expect(listStoredTexts()).toEqual(['2', '3']);
    expect([...storage.entries, ...listUnreadableIds()]).toEqual([]);
  });

  test('blocks nothing and is listed if its content is corrupt', async () => {
    const [key] = [...storage.entries].find(([, json]) => json.includes('"text":"1"'))!;
    storage.entries.set(key, '{');
    await restartApp();
    await jest.advanceTimersByTimeAsync(1000);
    expect(listStoredTexts()).toEqual(['2', '3']);
    expect(listUnreadableIds()).toHaveLength(1);
  });
});

describe('rejected entries', () => {
  beforeEach(() => {
    backend.isDenyingWrites = true;
  });

  test('Discard applies only after the rejection, and deletes the uploads', async () => {
    changeDraft({ attachments: [PHOTO] });
    await sendText('Hello', GROUP);
    const { id } = listUnsent()[0]!;
    await app.dispatch(discardEntry(id));
    await advanceMinutes(1);
    await restartApp();
    expect(listUnsent()).toMatchObject([{ text: 'Hello', errorCode: 'permission_denied' }]);

    backend.isDenyingWrites = false;
    await Promise.all([app.dispatch(discardEntry(id)), app.dispatch(retryEntry(id))]);
    await advanceMinutes(1);
    expect([...storage.entries, ...backend.writes]).toEqual([]);
    expect(backend.calls.at(-1)).toMatchObject({
      name: 'deleteUploads',
      input: { urls: expect.arrayContaining([PHOTO.url]) },
    });
  });

  test('a newer preference replaces a rejected one', async () => {
    await app.dispatch(enqueueOperation(createRsvp('going')));
    await advanceMinutes(1);
    await app.dispatch(enqueueOperation(createRsvp('no')));
    expect(listUnsent()).toMatchObject([{ operation: createRsvp('no'), status: 'pending' }]);
  });
});
