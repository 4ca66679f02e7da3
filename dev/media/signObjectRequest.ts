import { createHmac } from 'node:crypto';

const SIGNING_KEY = 'clubroom-development';

/** Binds a URL to its `method`, `objectKey` and `headerValues`, as an S3 signature does. */
export function signObjectRequest(
  method: 'GET' | 'PUT',
  objectKey: string,
  headerValues: (string | undefined)[] = [],
): string {
  return createHmac('sha256', SIGNING_KEY)
    .update(JSON.stringify([method, objectKey, headerValues]))
    .digest('hex');
}
