import { DomainError, MAX_DOWNLOAD_BATCH_SIZE, parseMediaUrl, SECOND_MS } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { delay } from 'es-toolkit/promise/delay';
import type { Functions } from 'firebase/functions';
import { createSerialQueue } from '../createSerialQueue';
import { invokeCallable } from '../firebase/invokeCallable';
import type { MediaReference, MediaStore } from './MediaStore';
import { withStallTimeout } from './withStallTimeout';

interface PutRequest {
  uri: string;
  uploadUrl: string;
  headers: Record<string, string>;
  onProgress: (sentBytes: number) => void;
  signal: AbortSignal;
}

export interface UploadTransport {
  /** Throws `file_unreadable` if the file no longer exists. */
  getSizeBytes: (uri: string) => Promise<number>;
  /** Returns the HTTP status. */
  putFile: (request: PutRequest) => Promise<number>;
}

interface Batch {
  references: MediaReference[];
  downloadUrls: Promise<Record<string, string>>;
}

const CALLABLE_OPTIONS = { timeout: 30 * SECOND_MS };
/** The images of one list render request their URLs within this window, and share one call. */
const BATCH_WINDOW_MS = 20;

function createUploader(functions: Functions, transport: UploadTransport): MediaStore['upload'] {
  // Concurrent calls would contend in the transaction on the member's rate limit counter.
  const runExclusively = createSerialQueue();

  return async ({ uri, mime }, onProgress, { namespace = 'uploads', signal } = {}) => {
    const sizeBytes = await transport.getSizeBytes(uri);
    const { url, uploadUrl, headers } = await runExclusively(() =>
      invokeCallable(
        { functions },
        'createUploadUrl',
        { namespace, mime, sizeBytes },
        CALLABLE_OPTIONS,
      ),
    );
    const status = await withStallTimeout(
      (transferSignal, reportProgress) =>
        transport.putFile({
          uri,
          uploadUrl,
          headers,
          signal: transferSignal,
          onProgress(sentBytes) {
            reportProgress();
            onProgress(sentBytes / sizeBytes);
          },
        }),
      signal,
    ).catch((error: unknown) => {
      throw new DomainError('upload_failed', String(error));
    });
    if (status !== 200) throw new DomainError('upload_failed', `PUT returned status ${status}`);
    return { url, mime, sizeBytes };
  };
}

function createUrlResolver(functions: Functions): MediaStore['resolveUrls'] {
  let openBatch: Batch | null = null;

  async function sendBatch(references: MediaReference[]): Batch['downloadUrls'] {
    await delay(BATCH_WINDOW_MS);
    if (openBatch?.references === references) openBatch = null;
    const input = {
      documentPaths: uniq(compact(references.map(({ documentPath }) => documentPath))),
      // A malformed reference would fail the validation of the whole batch.
      urls: uniq(references.map(({ url }) => url)).filter((url) => parseMediaUrl(url) !== null),
    };
    return (await invokeCallable({ functions }, 'createDownloadUrls', input, CALLABLE_OPTIONS))
      .downloadUrls;
  }

  function enqueueReference(reference: MediaReference): Batch['downloadUrls'] {
    if (openBatch === null || openBatch.references.length === MAX_DOWNLOAD_BATCH_SIZE) {
      const references: MediaReference[] = [];
      openBatch = { references, downloadUrls: sendBatch(references) };
    }
    openBatch.references.push(reference);
    return openBatch.downloadUrls;
  }

  return async (references) => {
    const results = await Promise.all(uniq(references.map(enqueueReference)));
    return Object.fromEntries(results.flatMap((downloadUrls) => Object.entries(downloadUrls)));
  };
}

export function createMediaStore(functions: Functions, transport: UploadTransport): MediaStore {
  return {
    upload: createUploader(functions, transport),
    resolveUrls: createUrlResolver(functions),
  };
}
