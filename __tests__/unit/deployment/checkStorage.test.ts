import { buffer } from 'node:stream/consumers';
import { checkLargeUpload, checkStorage } from '../../../functions/src/health/checkStorage';
import { createS3ObjectStorage } from '../../../functions/src/services/createS3ObjectStorage';
import { startLocalServer } from './startLocalServer';

/** A bucket for the check's own requests, which behaves like S3 apart from `defect`. */
async function startBucket(defect: string | null) {
  const objects = new Map<string, Buffer>();
  const origin = await startLocalServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url!, origin);
    const objectKey = pathname.slice(1);
    const body = await buffer(request);
    const sendResponse = (status: number, headers = {}, content?: string | Buffer) =>
      void response.writeHead(status, headers).end(content);

    if (defect === 'connection') return void request.socket.destroy();
    if (defect === 'missing') return sendResponse(404);
    if (defect === (objectKey ? request.method : 'LIST')) return sendResponse(403);
    if (request.headers['x-amz-copy-source'])
      return sendResponse(200, {}, defect === 'COPY' ? '<Error/>' : '<CopyObjectResult/>');
    if (request.method === 'PUT') {
      if (body.length > 1000) return sendResponse(413);
      if (defect === 'refusesPrecondition') return sendResponse(501);
      if (defect !== 'unsignedSize' && body.length !== 100) return sendResponse(403);
      if (defect !== 'unsignedType' && request.headers['content-type'] !== 'text/html')
        return sendResponse(403);
      if (defect !== 'ignoresPrecondition' && objects.has(objectKey)) return sendResponse(412);
      objects.set(objectKey, body);
      return sendResponse(200);
    }
    if (request.method === 'DELETE') {
      objects.delete(objectKey);
      return sendResponse(204);
    }
    if (!objectKey)
      return sendResponse(200, {}, [...objects.keys()].map((key) => `<Key>${key}</Key>`).join(''));
    if (defect !== 'public' && !searchParams.has('X-Amz-Signature')) return sendResponse(403);
    const content = objects.get(objectKey);
    if (!content) return sendResponse(404);
    if (request.headers.range && defect !== 'ranges')
      return sendResponse(206, {}, content.subarray(10, 20));
    sendResponse(
      200,
      { 'content-disposition': defect === 'inline' ? 'inline' : 'attachment' },
      content,
    );
  });
  const objectStorage = createS3ObjectStorage(() => ({
    bucketUrl: origin,
    region: 'us-east-1',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
  }));
  return { objectStorage, objects };
}

test('accepts a bucket without a defect, and leaves no object', async () => {
  const bucket = await startBucket(null);
  await checkStorage(bucket);
  expect(bucket.objects.size).toBe(0);
});

test.each([
  ['connection', /^storage.bucketUrl: The request failed.*Check the address/],
  ['missing', /^storage.bucketUrl: The bucket does not exist. Create it/],
  [
    'refusesPrecondition',
    /^storage.bucketUrl: .* refuses uploads with If-None-Match.*Backblaze B2/,
  ],
  ['ignoresPrecondition', /^storage.bucketUrl: .* ignores If-None-Match.*Google Cloud Storage/],
  ['public', /^storage.bucketUrl: .* without a signature. Turn its public access off/],
  ['unsignedSize', /accepts a size that was not signed/],
  ['unsignedType', /accepts a type that was not signed/],
  ['ranges', /serves no byte ranges/],
  ['inline', /ignores response-content-disposition/],
  ['PUT', /S3_SECRET_ACCESS_KEY: The key cannot put/],
  ['GET', /S3_SECRET_ACCESS_KEY: The key cannot get/],
  ['COPY', /S3_SECRET_ACCESS_KEY: The key cannot copy/],
  ['LIST', /S3_SECRET_ACCESS_KEY: The key cannot list/],
  ['DELETE', /S3_SECRET_ACCESS_KEY: The key cannot delete/],
])('names the setting and the remedy for the defect %s', async (defect, expectedMessage) => {
  await expect(checkStorage(await startBucket(defect))).rejects.toThrow(expectedMessage);
});

test('names a body limit below the largest file', async () => {
  await expect(checkLargeUpload(await startBucket(null))).rejects.toThrow(
    /status 413. Raise the body limit/,
  );
});
