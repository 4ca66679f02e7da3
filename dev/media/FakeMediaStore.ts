import type { Functions } from 'firebase/functions';
import { createMediaStore, type UploadTransport } from '../../src/services/media/createMediaStore';
import type { MediaStore } from '../../src/services/media/MediaStore';
import { readBlob } from './browser/readBlob';

const browserUploadTransport: UploadTransport = {
  getSizeBytes: async (uri) => (await readBlob(uri)).size,

  async putFile({ uri, uploadUrl, headers, onProgress, signal }) {
    const blob = await readBlob(uri);
    signal.throwIfAborted();
    // `fetch` reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('PUT', uploadUrl);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve) => {
      // The status is 0 after a network error or an abort.
      request.onloadend = () => resolve(request.status);
      request.send(blob);
    });
  },
};

/**
 * The browser's `MediaStore`. It calls the real callables, which in the emulator sign `fake://`
 * objects in the dev server's memory. `PUT /media/failures/<memberId>` there fails the uploads.
 */
export function createFakeMediaStore(functions: Functions): MediaStore {
  return createMediaStore(functions, browserUploadTransport);
}
