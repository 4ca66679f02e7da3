import { MAX_FILE_SIZE_BYTES } from '@clubroom/domain';
import type { FileService } from '../../../src/services/media/FileService';
import type { PickedFile } from '../../../src/services/media/LocalFile';
import { readBlob } from './readBlob';

/** Stands in for a phone's cache directory, because an object URL ends with its page. */
const CACHE_NAME = 'pickedFiles';

const urisByFileId = new Map<string, string>();

/** The fragment identifies the file in a URI that an earlier page stored. */
function registerFile(fileId: string, blob: Blob): string {
  const uri = `${URL.createObjectURL(blob)}#${fileId}`;
  urisByFileId.set(fileId, uri);
  return uri;
}

/** Returns `file` with a URI that `resolveStoredUri` resolves after a reload. */
export async function storePickedFile(file: PickedFile): Promise<PickedFile> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return file;
  const fileId = crypto.randomUUID();
  const [cache, blob] = await Promise.all([caches.open(CACHE_NAME), readBlob(file.uri)]);
  await cache.put(`/${fileId}`, new Response(blob));
  return { ...file, uri: registerFile(fileId, blob) };
}

export function withStoredFiles<TParameters extends unknown[]>(
  pickFiles: (...parameters: TParameters) => Promise<PickedFile[]>,
): typeof pickFiles {
  return async (...parameters) =>
    Promise.all((await pickFiles(...parameters)).map(storePickedFile));
}

/** Must resolve before the app reads its drafts and outbox. */
export async function restorePickedFiles(): Promise<void> {
  if (!(await caches.has(CACHE_NAME))) return;
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) registerFile(new URL(request.url).pathname.slice(1), await response.blob());
  }
}

export const pickedFileMethods = {
  resolveStoredUri: (uri) => urisByFileId.get(uri.replace(/^.*#/, '')) ?? uri,
  listPickedFileIds: () => Promise.resolve([...urisByFileId.keys()]),
  async deletePickedFiles(fileIds) {
    for (const fileId of fileIds) {
      urisByFileId.delete(fileId);
      await (await caches.open(CACHE_NAME)).delete(`/${fileId}`);
    }
  },
} satisfies Partial<FileService>;
