import { createFakeBackend } from './fakeBackend';
import { isVersionBelow } from '@clubroom/domain';
import { connectivityChanged } from '../../../src/reducers/connectivity.reducer';
import { draftChanged, selectDraft } from '../../../src/reducers/drafts.reducer';
import { selectPendingEntries } from '../../../src/reducers/outbox.reducer';
import { selectIsUpdateRequired } from '../../../src/reducers/publicSettings.reducer';
import { appStarted } from '../../../src/reducers/session.reducer';
import type { AppServices } from '../../../src/services/AppServices';
import { sendDraft } from '../../../src/store/outbox/contentDrafts';
import { refreshPublicSettings } from '../../../src/store/publicSettings';
import { buildPublicSettings, createMemoryStorage } from '../../builders/services';
import { advanceMinutes, CHANNEL_ID, createOutboxApp } from './launchOutbox';

test.each([
  ['2.0.0', '2.0.0', false],
  ['2.0.0', '2.0.1', true],
  ['2.9.9', '2.10.0', true],
  ['2.10.0', '2.9.9', false],
  ['3.0.0', '2.5.5', false],
  ['2.1', '2.1.0', false],
  ['2.1', '2.1.1', true],
])('version %s is below %s: %s', (version, minimumVersion, expected) => {
  expect(isVersionBelow(version, minimumVersion)).toBe(expected);
});

describe('an app below the minimum version', () => {
  let backend: ReturnType<typeof createFakeBackend>;
  let storage: ReturnType<typeof createMemoryStorage>;
  let app: ReturnType<typeof createOutboxApp>;
  let minimumAppVersion: string;

  async function launchApp(overrides: Partial<AppServices> = {}) {
    const fetchPublicSettings = async () => buildPublicSettings({ minimumAppVersion });
    app = createOutboxApp(backend, storage, {
      services: { storage, fetchPublicSettings, ...overrides },
    });
    app.dispatch(appStarted());
    await Promise.all([app.startSession(), advanceMinutes(10)]);
  }

  function restartApp(overrides: Partial<AppServices>) {
    app.terminateApp();
    return launchApp(overrides);
  }

  const getStatus = () => ({
    isUpdateRequired: selectIsUpdateRequired(app.getState()),
    draftText: selectDraft(app.getState(), CHANNEL_ID).text,
    pendingCount: selectPendingEntries(app.getState()).length,
    requestCount: backend.requestCount,
  });
  const BLOCKED = { isUpdateRequired: true, draftText: 'Draft', pendingCount: 1, requestCount: 0 };
  const RESUMED = { isUpdateRequired: false, draftText: 'Draft', pendingCount: 0, requestCount: 1 };

  beforeEach(async () => {
    backend = createFakeBackend();
    storage = createMemoryStorage();
    minimumAppVersion = '2.0.0';
    await launchApp();
    app.dispatch(connectivityChanged(false));
    app.dispatch(draftChanged({ key: CHANNEL_ID, changes: { text: 'Queued' } }));
    await app.dispatch(
      sendDraft(CHANNEL_ID, () => ({ kind: 'message', channelId: CHANNEL_ID, replyToId: null })),
    );
    app.dispatch(draftChanged({ key: CHANNEL_ID, changes: { text: 'Draft' } }));
    minimumAppVersion = '2.1.0';
    await app.dispatch(refreshPublicSettings());
    app.dispatch(connectivityChanged(true));
    await advanceMinutes(10);
  });

  test('keeps its drafts and outbox, and delivers nothing', () => {
    expect(getStatus()).toEqual(BLOCKED);
  });

  test('applies the stored minimum when the settings are unreachable at launch', async () => {
    await restartApp({ fetchPublicSettings: () => Promise.reject(new Error('request failed')) });
    expect(getStatus()).toEqual(BLOCKED);
  });

  test('delivers its outbox after the update', async () => {
    await restartApp({ appVersion: '2.1.0' });
    expect(getStatus()).toEqual(RESUMED);
    expect([...backend.documents.values()]).toMatchObject([{ text: 'Queued' }]);
  });

  test('resumes at the next connection after the minimum is lowered', async () => {
    minimumAppVersion = '2.0.0';
    app.dispatch(connectivityChanged(true));
    await advanceMinutes(1);
    expect(getStatus()).toEqual(RESUMED);
  });
});
