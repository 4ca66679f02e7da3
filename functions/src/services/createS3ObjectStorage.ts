import { DOWNLOAD_URL_TTL_SECONDS, SECOND_MS } from '@clubroom/domain';
import { AwsClient } from 'aws4fetch';
import { chunk, once } from 'es-toolkit';
import type { ObjectStorage } from './ObjectStorage';

interface S3Settings {
  /** `https://<host>/<bucket>` or `https://<bucket>.<host>`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** S3 checks the expiry when a request starts, so a slow upload may outlast it. */
const UPLOAD_URL_TTL_SECONDS = 600;
const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const RETRY_COUNT = 3;
const DELETE_CONCURRENCY = 20;
/** Object keys consist of UUIDs and slashes, so they contain no XML entities. */
const LISTED_KEY_PATTERN = /(?<=<Key>)[^<]+/g;
const LISTED_SIZE_PATTERN = /(?<=<Size>)\d+/;

/** `getSettings` is called on first use: secrets are absent while a deploy discovers functions. */
export function createS3ObjectStorage(getSettings: () => S3Settings): ObjectStorage {
  const getClient = once(
    () => new AwsClient({ ...getSettings(), service: 's3', retries: RETRY_COUNT }),
  );

  function createUrl(objectKey: string, query: Record<string, string>): string {
    const url = new URL(`${getSettings().bucketUrl.replace(/\/$/, '')}/${objectKey}`);
    url.search = new URLSearchParams(query).toString();
    return url.href;
  }

  async function sendRequest(
    method: 'GET' | 'PUT' | 'DELETE',
    url: string,
    headers?: Record<string, string>,
  ): Promise<{ body: string; headers: Headers }> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await getClient().fetch(url, { method, headers, signal });
    const body = await response.text();
    // Some S3-compatible servers return 404, not 204, for an object that is already deleted.
    if (response.ok || (method === 'DELETE' && body.includes('<Code>NoSuchKey<'))) {
      return { body, headers: response.headers };
    }
    throw new Error(`${method} ${url} returned status ${response.status}: ${body}`);
  }

  return {
    urlScheme: 's3',

    async signUpload({ objectKey, mime, sizeBytes }) {
      const headers = { 'content-type': mime, 'if-none-match': '*' };
      const url = createUrl(objectKey, { 'X-Amz-Expires': String(UPLOAD_URL_TTL_SECONDS) });
      const request = await getClient().sign(url, {
        method: 'PUT',
        // The client's HTTP stack sets content-length itself, so it is signed but not returned.
        headers: { ...headers, 'content-length': String(sizeBytes) },
        aws: { signQuery: true, allHeaders: true },
      });
      return { uploadUrl: request.url, headers };
    },

    async signDownload(objectKey) {
      const url = createUrl(objectKey, {
        'X-Amz-Expires': String(DOWNLOAD_URL_TTL_SECONDS),
        // A browser that navigates to the URL saves an HTML or SVG object instead of rendering it.
        'response-content-disposition': 'attachment',
      });
      return (await getClient().sign(url, { aws: { signQuery: true } })).url;
    },

    async readObjectSize(objectKey) {
      // A proxy that compresses responses omits the content-length of a HEAD request.
      const { body } = await sendRequest(
        'GET',
        createUrl('', { 'list-type': '2', prefix: objectKey }),
      );
      const size = LISTED_SIZE_PATTERN.exec(body)?.[0];
      return size === undefined ? null : Number(size);
    },

    async copyObject(sourceKey, objectKey) {
      const { hostname, pathname } = new URL(getSettings().bucketUrl);
      const bucketName = pathname.split('/').findLast(Boolean) ?? hostname.replace(/\..*/, '');
      const { body } = await sendRequest('PUT', createUrl(objectKey, {}), {
        'x-amz-copy-source': `/${bucketName}/${sourceKey}`,
      });
      // S3 reports a failure during the copy with status 200.
      if (!body.includes('<CopyObjectResult'))
        throw new Error(`copy failed: sourceKey=${sourceKey}: ${body}`);
    },

    async listObjectKeys(prefix) {
      const objectKeys: string[] = [];
      let body: string;
      do {
        const lastKey = objectKeys.at(-1);
        const query = { 'list-type': '2', prefix, ...(lastKey && { 'start-after': lastKey }) };
        ({ body } = await sendRequest('GET', createUrl('', query)));
        objectKeys.push(...(body.match(LISTED_KEY_PATTERN) ?? []));
      } while (body.includes('<IsTruncated>true<'));
      return objectKeys;
    },

    async detectVersioning(objectKey) {
      const { headers } = await sendRequest('DELETE', createUrl(objectKey, {}));
      return headers.get('x-amz-delete-marker') === 'true';
    },

    async deleteObjects(objectKeys) {
      for (const batch of chunk(objectKeys, DELETE_CONCURRENCY)) {
        await Promise.all(
          batch.map((objectKey) => sendRequest('DELETE', createUrl(objectKey, {}))),
        );
      }
    },
  };
}
