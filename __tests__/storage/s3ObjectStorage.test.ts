import { AwsClient } from 'aws4fetch';
import { chunk, range } from 'es-toolkit';
import { randomBytes, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { checkLargeUpload, checkStorage } from '../../functions/src/health/checkStorage';
import { createS3ObjectStorage } from '../../functions/src/services/createS3ObjectStorage';

const environment = z
  .object({
    S3_BUCKET_URL: z.url(),
    S3_REGION: z.string(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .parse(process.env);
const settings = {
  bucketUrl: environment.S3_BUCKET_URL,
  region: environment.S3_REGION,
  accessKeyId: environment.S3_ACCESS_KEY_ID,
  secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
};
const storage = createS3ObjectStorage(() => settings);
const PREFIX = `uploads/${randomUUID()}/`;
const CONTENT = new Uint8Array(randomBytes(1000));
const S3_PAGE_SIZE = 1000;

async function signUpload(content = CONTENT, mime = 'application/pdf') {
  const objectKey = `${PREFIX}${randomUUID()}`;
  const signedUpload = await storage.signUpload({ objectKey, mime, sizeBytes: content.length });
  const putObject = async ({
    url = signedUpload.uploadUrl,
    headers = signedUpload.headers,
    body = content,
  } = {}) => (await fetch(url, { method: 'PUT', headers, body })).status;
  return { ...signedUpload, objectKey, putObject };
}

async function storeObject(content = CONTENT, mime?: string) {
  const { objectKey, putObject } = await signUpload(content, mime);
  expect(await putObject()).toBe(200);
  return objectKey;
}

async function readContent(objectKey: string) {
  return new Uint8Array(await (await fetch(await storage.signDownload(objectKey))).arrayBuffer());
}

afterEach(async () => storage.deleteObjects(await storage.listObjectKeys(PREFIX)));

test('a copy has the content and size of its source, and outlives it', async () => {
  const [sourceKey, objectKey] = [await storeObject(), `${PREFIX}${randomUUID()}`];
  await storage.copyObject(sourceKey, objectKey);
  await storage.copyObject(sourceKey, objectKey);
  await storage.deleteObjects([sourceKey]);

  expect(await readContent(objectKey)).toEqual(CONTENT);
  expect(await storage.readObjectSize(objectKey)).toBe(CONTENT.length);
  expect(await storage.readObjectSize(sourceKey)).toBeNull();
  await expect(storage.copyObject(sourceKey, objectKey)).rejects.toThrow();
});

describe('a signed upload', () => {
  it('is downloaded byte for byte', async () => {
    expect(await readContent(await storeObject())).toEqual(CONTENT);
  });

  it.each([-1, 1])('rejects a size that differs by %i', async (difference) => {
    const { putObject } = await signUpload();
    expect(await putObject({ body: new Uint8Array(CONTENT.length + difference) })).toBe(403);
    expect(await storage.listObjectKeys(PREFIX)).toEqual([]);
  });

  it('rejects another type', async () => {
    const { putObject, headers } = await signUpload();
    expect(await putObject({ headers: { ...headers, 'content-type': 'text/html' } })).toBe(403);
  });

  it('rejects another key', async () => {
    const { putObject, uploadUrl, objectKey } = await signUpload();
    expect(await putObject({ url: uploadUrl.replace(objectKey, `${PREFIX}${randomUUID()}`) })).toBe(
      403,
    );
  });

  it('rejects an overwrite, also without the precondition header', async () => {
    const { putObject, objectKey } = await signUpload();
    await putObject();
    const body = new Uint8Array(CONTENT.length);
    expect(await putObject({ body })).toBe(412);
    expect(await putObject({ body, headers: { 'content-type': 'application/pdf' } })).toBe(403);
    expect(await readContent(objectKey)).toEqual(CONTENT);
  });
});

describe('a download', () => {
  it('is rejected without a signature', async () => {
    const { origin, pathname } = new URL(await storage.signDownload(await storeObject()));
    expect((await fetch(origin + pathname)).status).toBe(403);
  });

  it('serves HTML as an attachment', async () => {
    const response = await fetch(
      await storage.signDownload(await storeObject(CONTENT, 'text/html')),
    );
    expect(response.headers.get('content-disposition')).toBe('attachment');
  });

  it('serves the byte ranges that video and PDF viewers request', async () => {
    const response = await fetch(await storage.signDownload(await storeObject()), {
      headers: { range: 'bytes=10-19' },
    });
    expect(new Uint8Array(await response.arrayBuffer())).toEqual(CONTENT.slice(10, 20));
  });
});

it('deletes only the given objects, and accepts a repeated deletion', async () => {
  const [deletedKey, keptKey] = await Promise.all([storeObject(), storeObject()]);
  await storage.deleteObjects([deletedKey]);
  await storage.deleteObjects([deletedKey]);
  expect(await storage.listObjectKeys(PREFIX)).toEqual([keptKey]);
});

it('lists more keys than one page holds, under the prefix only', async () => {
  const objectKeys: string[] = [];
  for (const batch of chunk(range(S3_PAGE_SIZE + 1), 25)) {
    objectKeys.push(...(await Promise.all(batch.map(() => storeObject(CONTENT.slice(0, 1))))));
  }
  expect(await storage.listObjectKeys(PREFIX)).toEqual(objectKeys.sort());
  expect(await storage.listObjectKeys(`uploads/${randomUUID()}/`)).toEqual([]);
});

it('throws if the server rejects the credentials', async () => {
  const misconfigured = createS3ObjectStorage(() => ({
    ...settings,
    secretAccessKey: 'incorrect',
  }));
  await expect(misconfigured.listObjectKeys(PREFIX)).rejects.toThrow('status 403');
  await expect(misconfigured.deleteObjects([await storeObject()])).rejects.toThrow('status 403');
});

describe('the deployment check', () => {
  it('accepts this bucket, with a file of the largest size', async () => {
    await checkStorage({ objectStorage: storage });
    await checkLargeUpload({ objectStorage: storage });
    expect(await storage.listObjectKeys('healthChecks/')).toEqual([]);
  });

  it('refuses a bucket that keeps versions', async () => {
    const bucketUrl = `${settings.bucketUrl}-versioned`;
    const client = new AwsClient({ ...settings, service: 's3' });
    await client.fetch(bucketUrl, { method: 'PUT' });
    await client.fetch(`${bucketUrl}?versioning`, {
      method: 'PUT',
      body: '<VersioningConfiguration><Status>Enabled</Status></VersioningConfiguration>',
    });
    const objectStorage = createS3ObjectStorage(() => ({ ...settings, bucketUrl }));
    await expect(checkStorage({ objectStorage })).rejects.toThrow(
      /keeps versions.*without versioning and replication/,
    );
  });

  it('names the secret if the server rejects it', async () => {
    const objectStorage = createS3ObjectStorage(() => ({
      ...settings,
      secretAccessKey: 'incorrect',
    }));
    await expect(checkStorage({ objectStorage })).rejects.toThrow(
      'S3_SECRET_ACCESS_KEY: The key cannot put',
    );
  });
});
