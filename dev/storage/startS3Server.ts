import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDirectory } from '../cli/createTemporaryDirectory';
import { assertPortsFree, findExecutable } from '../cli/prerequisites';
import { superviseProcess } from '../cli/processes';
import { LOOPBACK_HOST } from '../endpoints/endpoints';
import { FIRST_SERVICE_PORT } from '../endpoints/nodeEndpoints';

const REGION = 'us-east-1';
const S3_PORT = FIRST_SERVICE_PORT;
const PORT_OPTIONS = Object.fromEntries(
  ['s3', 'master', 'volume', 'filer']
    .flatMap((service) => [`${service}.port`, `${service}.port.grpc`])
    .map((option, index) => [option, S3_PORT + index]),
);

/** Runs SeaweedFS with one empty bucket until the command ends, and returns its settings. */
export async function startS3Server(): Promise<Record<string, string>> {
  const executablePath = findExecutable(['weed'], 'Install SeaweedFS.');
  await assertPortsFree(PORT_OPTIONS);
  const dataDirectory = await createTemporaryDirectory();
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(path.join(dataDirectory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const args = [
    ...['server', '-dir=.', `-ip=${LOOPBACK_HOST}`, `-ip.bind=${LOOPBACK_HOST}`],
    ...['-master.telemetry=false', '-master.volumeSizeLimitMB=256', '-volume.minFreeSpace=0'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
    ...Object.entries(PORT_OPTIONS).map(([option, port]) => `-${option}=${port}`),
  ];
  // A graceful shutdown takes over 10 s, and the data is disposable.
  void superviseProcess(
    spawn(executablePath, args, { cwd: dataDirectory, stdio: 'ignore' }),
    'SIGKILL',
  );

  const bucketUrl = `http://${LOOPBACK_HOST}:${S3_PORT}/clubroom`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    region: REGION,
  });
  const createBucket = async (): Promise<void> => {
    const response = await client.fetch(bucketUrl, { method: 'PUT' });
    if (!response.ok) throw new Error(`PUT ${bucketUrl} returned ${response.status}`);
  };
  await retry(createBucket, { retries: 240, delay: 500 });

  return {
    S3_BUCKET_URL: bucketUrl,
    S3_REGION: REGION,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
}
