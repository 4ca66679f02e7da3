import { MAX_DOWNLOAD_BATCH_SIZE } from '@clubroom/domain';
import { noop, range } from 'es-toolkit';
import {
  createMediaStore,
  type UploadTransport,
} from '../../../src/services/media/createMediaStore';
import { discardUploads } from '../../../src/store/discardUploads';
import { buildAttachment, buildMediaUrl } from '../../builders/attachment';
import { createTestMember } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { listObjectKeys, setUploadFailure } from '../../support/devServer';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const CONTENT = 'minutes!';
const FILE = { uri: 'file:///minutes.txt', mime: 'text/plain' };

const transport: UploadTransport = {
  getSizeBytes: async () => CONTENT.length,
  async putFile({ uploadUrl, headers, onProgress }) {
    onProgress(CONTENT.length / 2);
    return (await fetch(uploadUrl, { method: 'PUT', headers, body: CONTENT })).status;
  },
};

async function createMemberMediaStore() {
  const member = await createTestMember();
  return {
    member,
    mediaStore: createMediaStore((await createTestClient(member)).functions, transport),
  };
}

afterEach(() => jest.restoreAllMocks());

it('reports a failed upload, and its retry can be downloaded', async () => {
  const { member, mediaStore } = await createMemberMediaStore();
  await setUploadFailure(member.id, true);
  await expect(mediaStore.upload(FILE, noop)).rejects.toThrow('upload_failed');

  await setUploadFailure(member.id, false);
  const onProgress = jest.fn();
  const { url, ...uploaded } = await mediaStore.upload(FILE, onProgress);
  expect(uploaded).toEqual({ mime: 'text/plain', sizeBytes: CONTENT.length });
  expect(onProgress).toHaveBeenCalledWith(0.5);
  const { [url]: downloadUrl = '' } = await mediaStore.resolveUrls([{ url }]);
  expect(await (await fetch(downloadUrl)).text()).toBe(CONTENT);
});

it('deletes an upload that was discarded offline once the connection returns', async () => {
  const { member, mediaStore } = await createMemberMediaStore();
  const { store, setOnline } = await startTestStore(member);
  const attachment = buildAttachment(await mediaStore.upload(FILE, noop));
  setOnline(false);
  store.dispatch(discardUploads([{ ...attachment, localUri: FILE.uri }]));
  expect(await listObjectKeys(`uploads/${member.id}/`)).toHaveLength(1);

  setOnline(true);
  await waitUntil(async () => expect(await listObjectKeys(`uploads/${member.id}/`)).toEqual([]));
});

it('resolves simultaneous requests in full batches, despite a malformed reference', async () => {
  const { mediaStore } = await createMemberMediaStore();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const urls = range(2 * MAX_DOWNLOAD_BATCH_SIZE).map(() => buildMediaUrl(undefined, 'avatars'));

  const [malformed, ...downloadUrls] = await Promise.all(
    ['x'.repeat(500), ...urls].map(async (url) => (await mediaStore.resolveUrls([{ url }]))[url]),
  );
  expect(malformed).toBeUndefined();
  expect(downloadUrls).toEqual(
    urls.map((url) => expect.stringContaining(url.replace('fake://', ''))),
  );
  expect(
    fetchSpy.mock.calls.filter(([url]) => String(url).endsWith('/createDownloadUrls')),
  ).toHaveLength(3);
});
