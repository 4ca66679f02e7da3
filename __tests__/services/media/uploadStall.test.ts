import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import { noop } from 'es-toolkit';
import {
  createMediaStore,
  type UploadTransport,
} from '../../../src/services/media/createMediaStore';

jest.mock('../../../src/services/firebase/invokeCallable', () => ({
  invokeCallable: async () => ({ url: 'fake://a', uploadUrl: 'https://example.org', headers: {} }),
}));
jest.useFakeTimers();

/** Starts an upload whose transport ignores the abort signal, and settles only in `respond`. */
async function startUpload(signal?: AbortSignal) {
  let respond: (status: number) => void = noop;
  const putFile = jest.fn<Promise<number>, Parameters<UploadTransport['putFile']>>(
    () => new Promise((resolve) => (respond = resolve)),
  );
  const onSettled = jest.fn();
  createMediaStore({} as never, { getSizeBytes: async () => 100, putFile })
    .upload({ uri: 'file:///a.zip', mime: 'application/zip' }, noop, { signal })
    .then(onSettled, onSettled);
  await jest.advanceTimersByTimeAsync(0);
  return { request: putFile.mock.calls[0]![0], respond, onSettled };
}

it('fails and aborts an upload that makes no progress', async () => {
  const { request, onSettled } = await startUpload();
  request.onProgress(100);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ code: 'upload_failed' }));
  expect(request.signal.aborted).toBe(true);
});

it('completes a slow upload that makes progress', async () => {
  const { request, respond, onSettled } = await startUpload();
  for (let sentBytes = 1; sentBytes <= 100; sentBytes++) {
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    request.onProgress(sentBytes);
  }
  respond(200);
  await jest.advanceTimersByTimeAsync(0);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ sizeBytes: 100 }));
  expect(jest.getTimerCount()).toBe(0);
});

it('does not count the time for which the app was suspended', async () => {
  const { onSettled } = await startUpload();
  jest.setSystemTime(Date.now() + HOUR_MS);
  await jest.advanceTimersToNextTimerAsync();
  expect(onSettled).not.toHaveBeenCalled();
});

it('rejects a cancelled upload at once', async () => {
  const controller = new AbortController();
  const { request, onSettled } = await startUpload(controller.signal);
  controller.abort();
  await jest.advanceTimersByTimeAsync(0);
  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ code: 'upload_failed' }));
  expect(request.signal.aborted).toBe(true);
});
