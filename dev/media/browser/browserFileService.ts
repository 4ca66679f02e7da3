import { BINARY_MIME, DomainError, sanitizeFileName } from '@clubroom/domain';
import { asyncNoop } from 'es-toolkit';
import { pickFiles } from '../../../src/services/device/media/pickFiles';
import type { FileService } from '../../../src/services/media/FileService';
import { pickedFileMethods, withStoredFiles } from './pickedFiles';
import { readBlob } from './readBlob';

/** An object URL has the app's origin, so its type must be one that the browser never renders. */
function createDownloadUri(content: BlobPart): string {
  return URL.createObjectURL(new Blob([content], { type: BINARY_MIME }));
}

function saveFile(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: sanitizeFileName(fileName),
  }).click();
  return Promise.resolve();
}

export const browserFileService: FileService = {
  ...pickedFileMethods,
  pickFiles: withStoredFiles(pickFiles),
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),

  async downloadFile({ getDownloadUrl, signal }) {
    const response = await fetch(await getDownloadUrl(), { signal }).catch(() => Response.error());
    if (!response.ok)
      throw new DomainError('download_failed', `GET returned status ${response.status}`);
    return createDownloadUri(await response.blob());
  },

  openFile: ({ uri, fileName }) => saveFile(uri, fileName),
  shareFile: ({ uri, fileName }) => saveFile(uri, fileName),
  openTextFile: ({ text, fileName }) => saveFile(createDownloadUri(text), fileName),
  shareTextFile: ({ text, fileName }) => saveFile(createDownloadUri(text), fileName),
  // A page can neither read nor clear the browser's HTTP cache.
  findCachedImage: () => Promise.resolve(null),
  clearDownloads: asyncNoop,
};
