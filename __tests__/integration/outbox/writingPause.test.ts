import {
  collections,
  getDirectChannelId,
  MAX_WRITES_PER_WINDOW,
  MINUTE_MS,
  SECOND_MS,
  WRITE_WINDOW_MS,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { getWriteCounterPath } from '../../../functions/src/content/writeRateLimit';
import { adminFirestore, createTestMember } from '../../support/admin';
import { waitUntil } from '../../support/waitUntil';
import { readStoredTexts, startDevice } from '../messages/startDevice';

const QUEUE_LENGTH = Number(process.env.OUTBOX_QUEUE_LENGTH ?? 5);
const TIMEOUT_MS = MINUTE_MS + QUEUE_LENGTH * SECOND_MS;

test(
  `an offline queue of ${QUEUE_LENGTH} messages drains in order through the server's pauses`,
  async () => {
    const [sender, recipient] = await Promise.all([createTestMember(), createTestMember()]);
    const channelId = getDirectChannelId(sender.id, recipient.id);
    const account = adminFirestore.doc(collections.accounts.getDocumentPath(sender.id));
    // The next window too, because the current one may end during the test.
    for (const writtenAt of [Date.now(), Date.now() + WRITE_WINDOW_MS]) {
      const path = getWriteCounterPath({ memberId: sender.id, kind: 'message', writtenAt });
      await adminFirestore.doc(path).set({ count: MAX_WRITES_PER_WINDOW.message - 1 });
    }
    const device = await startDevice(sender);
    await device.sendText(channelId, 'At the limit');
    await waitUntil(async () => Boolean((await account.get()).get('writingPausedUntil')));

    const texts = range(QUEUE_LENGTH).map(String);
    device.setOnline(false);
    for (const text of texts) await device.sendText(channelId, text);
    device.setOnline(true);
    const isPaused = () => device.store.getState().outbox.pausedUntil !== null;
    const isDrained = () => device.listUnsent().every(({ status }) => status !== 'pending');
    await waitUntil(isPaused);
    expect(await readStoredTexts(channelId)).toEqual(['At the limit']);

    while (!isDrained()) {
      await account.update({ writingPausedUntil: new Date() });
      await waitUntil(() => !isPaused());
      await waitUntil(() => isPaused() || isDrained(), TIMEOUT_MS);
    }
    expect(await readStoredTexts(channelId)).toEqual(['At the limit', ...texts]);
  },
  TIMEOUT_MS,
);
