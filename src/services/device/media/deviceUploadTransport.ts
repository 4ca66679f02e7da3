import type { UploadTransport } from '../../media/createMediaStore';
import { getExistingFile } from './getExistingFile';

/** Native code streams the file from disk; `fetch` would load it into JavaScript memory. */
export const deviceUploadTransport: UploadTransport = {
  getSizeBytes: (uri) => Promise.resolve(getExistingFile(uri).size),

  async putFile({ uri, uploadUrl, headers, onProgress, signal }) {
    const { status } = await getExistingFile(uri).upload(uploadUrl, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return status;
  },
};
