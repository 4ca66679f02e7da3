import { MAX_FILE_SIZE_BYTES, MINUTE_MS, SECOND_MS } from '@clubroom/domain';
import { randomBytes, randomUUID } from 'node:crypto';
import type { FunctionsServices } from '../core/FunctionsContext';
import type { ObjectStorage } from '../services/ObjectStorage';
import { describeError, SettingError } from './SettingError';

type StorageContext = Pick<FunctionsServices, 'objectStorage'>;

const KEY_PREFIX = 'healthChecks/';
const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const LARGE_UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
const CREDENTIAL_SETTINGS = 'storage.region, storage.accessKeyId, S3_SECRET_ACCESS_KEY';
const PROVIDER_REMEDY =
  'Use Amazon S3, Cloudflare R2 or SeaweedFS. Backblaze B2 and Google Cloud Storage do not qualify.';

function assertBucket(isSatisfied: boolean, problem: string, remedy = PROVIDER_REMEDY): void {
  if (!isSatisfied) throw new SettingError('storage.bucketUrl', `The bucket ${problem}.`, remedy);
}

async function sendRequest(
  url: string,
  options: RequestInit = {},
): Promise<Pick<Response, 'ok' | 'status' | 'headers'> & { body: Buffer }> {
  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      ...options,
    });
    const { ok, status, headers } = response;
    return { ok, status, headers, body: Buffer.from(await response.arrayBuffer()) };
  } catch (error) {
    throw new SettingError(
      'storage.bucketUrl',
      `The request failed (${describeError(error)}).`,
      'Check the address and its TLS certificate.',
    );
  }
}

function createPermissionHandler(action: string): (error: unknown) => never {
  return (error) => {
    throw new SettingError(
      CREDENTIAL_SETTINGS,
      `The key cannot ${action} objects (${describeError(error)}).`,
      'Check these values, and let the key put, get, list and delete the objects of the bucket.',
    );
  };
}

async function checkUpload(
  storage: ObjectStorage,
  objectKey: string,
  body: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const { uploadUrl, headers } = await storage.signUpload({
    objectKey,
    mime: 'text/html',
    sizeBytes: body.length,
  });
  const putObject = (options: RequestInit = {}): ReturnType<typeof sendRequest> =>
    sendRequest(uploadUrl, { method: 'PUT', headers, body, ...options });

  assertBucket(
    !(await putObject({ body: body.slice(1) })).ok,
    'accepts a size that was not signed',
  );
  const otherHeaders = { ...headers, 'content-type': 'image/png' };
  assertBucket(
    !(await putObject({ headers: otherHeaders })).ok,
    'accepts a type that was not signed',
  );
  const upload = await putObject();
  assertBucket(upload.status !== 501, 'refuses uploads with If-None-Match');
  assertBucket(upload.status !== 404, 'does not exist', 'Create it, or correct the address.');
  if (!upload.ok) createPermissionHandler('put')(`status ${upload.status}`);
  assertBucket(!(await putObject()).ok, 'ignores If-None-Match, so a sent file could be replaced');
}

async function checkDownload(downloadUrl: string, content: Uint8Array): Promise<void> {
  const { ok, status, headers, body } = await sendRequest(downloadUrl);
  if (!ok) createPermissionHandler('get')(`status ${status}`);
  assertBucket(body.equals(content), 'returns other bytes than were uploaded');
  assertBucket(
    headers.get('content-disposition') === 'attachment',
    'ignores response-content-disposition',
  );
  const range = await sendRequest(downloadUrl, { headers: { range: 'bytes=10-19' } });
  assertBucket(
    range.body.equals(content.slice(10, 20)),
    'serves no byte ranges, which videos need',
  );
  const { origin, pathname } = new URL(downloadUrl);
  assertBucket(
    !(await sendRequest(origin + pathname)).ok,
    'serves files without a signature',
    'Turn its public access off.',
  );
}

/** Stores, reads, copies, lists and deletes a small object, and throws for the first broken guarantee. */
export async function checkStorage({ objectStorage }: StorageContext): Promise<void> {
  const objectKey = KEY_PREFIX + randomUUID();
  const copyKey = KEY_PREFIX + randomUUID();
  const content = new Uint8Array(randomBytes(100));
  const downloadUrl = await objectStorage.signDownload(objectKey);
  try {
    await checkUpload(objectStorage, objectKey, content);
    await checkDownload(downloadUrl, content);
    await objectStorage.copyObject(objectKey, copyKey).catch(createPermissionHandler('copy'));
    const objectKeys = await objectStorage
      .listObjectKeys(objectKey)
      .catch(createPermissionHandler('list'));
    assertBucket(objectKeys.includes(objectKey), 'does not list an uploaded object');
  } catch (error) {
    await Promise.allSettled([objectStorage.deleteObjects([objectKey, copyKey])]);
    throw error;
  }
  await objectStorage.deleteObjects([objectKey, copyKey]).catch(createPermissionHandler('delete'));
  const { ok } = await sendRequest(downloadUrl);
  assertBucket(!ok, 'still serves a deleted file', 'Remove the cache in front of it.');
  assertBucket(
    !(await objectStorage.detectVersioning(objectKey)),
    "keeps versions of deleted files, so a deleted member's files would remain",
    'Use a bucket without versioning and replication, and back it up as docs/deployment.md describes.',
  );
}

/** Uploads and deletes an object of the largest size that members may send. */
export async function checkLargeUpload({ objectStorage }: StorageContext): Promise<void> {
  const objectKey = KEY_PREFIX + randomUUID();
  const { uploadUrl, headers } = await objectStorage.signUpload({
    objectKey,
    mime: 'video/mp4',
    sizeBytes: MAX_FILE_SIZE_BYTES,
  });
  const { ok, status } = await sendRequest(uploadUrl, {
    method: 'PUT',
    headers,
    body: new Uint8Array(MAX_FILE_SIZE_BYTES),
    signal: AbortSignal.timeout(LARGE_UPLOAD_TIMEOUT_MS),
  });
  assertBucket(
    ok,
    `answers a file of 100 MB with status ${status}`,
    'Raise the body limit of the proxy in front of it.',
  );
  await objectStorage.deleteObjects([objectKey]);
}
