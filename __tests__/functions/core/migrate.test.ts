import { accountSchema, isSessionRevoked } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { MIGRATION_STEPS } from '../../../functions/src/migrations/migrationSteps';
import { runMigration, type MigrationStep } from '../../../functions/src/migrations/runMigration';
import {
  decodeDocuments,
  FORMAT_FIXTURES,
  NEWEST_FIXTURE,
  type FormatFixture,
} from '../../fixtures/formatFixtures';
// Points the Admin SDK, and the child processes, at the emulator.
import '../../support/admin';

const projectId = `demo-${randomUUID().slice(0, 8)}`;
const app = initializeApp({ projectId }, projectId);
const firestore = getFirestore(app);

afterAll(() => deleteApp(app));

async function storeDocuments(entries: [string, object][]) {
  const batch = firestore.batch();
  for (const [path, data] of entries) batch.set(firestore.doc(path), data);
  await batch.commit();
}

function storeFixture(fixture: FormatFixture) {
  return storeDocuments(
    decodeDocuments(fixture, ({ seconds, nanoseconds }) => new Timestamp(seconds, nanoseconds)),
  );
}

function getAccountReference({ storageEntries }: FormatFixture) {
  return firestore.doc(`accounts/${storageEntries['session/v1/memberId']}`);
}

async function runCommand(script: string, args: string[] = [], GCLOUD_PROJECT = projectId) {
  const { stdout, stderr } = await promisify(execFile)(
    'npm',
    ['run', '--silent', script, '--', ...args],
    {
      env: { ...process.env, GCLOUD_PROJECT },
    },
  );
  return stdout + stderr;
}

test('an interrupted migration continues with the remaining documents', async () => {
  await storeDocuments(range(450).map((index) => [`samples/${index}`, { version: 1 }]));
  const step: MigrationStep = {
    description: 'Raise the version',
    createQuery: () => firestore.collection('samples').where('version', '==', 1),
    migrateDocument: ({ ref }, batch) => Boolean(batch.update(ref, { version: 2 })),
  };
  const interruptMigration = () => {
    throw new Error('interrupted');
  };

  expect(await runMigration(firestore, [step], { isDryRun: true })).toBe(450);
  await expect(runMigration(firestore, [step], { onProgress: interruptMigration })).rejects.toThrow(
    'interrupted',
  );
  expect(await runMigration(firestore, [step])).toBe(250);
  expect(await runMigration(firestore, [step])).toBe(0);
});

test('a page is read again if a concurrent write fails its precondition', async () => {
  await storeDocuments([['counters/first', { count: 1 }]]);
  const step: MigrationStep = {
    description: 'Copy the count',
    createQuery: () => firestore.collection('counters'),
    migrateDocument: async (snapshot, batch) => {
      const { ref, updateTime } = snapshot;
      if (snapshot.get('count') === 1) await ref.update({ count: 2 });
      batch.update(ref, { copiedCount: snapshot.get('count') }, { lastUpdateTime: updateTime });
      return true;
    },
  };

  expect(await runMigration(firestore, [step])).toBe(1);
  expect((await firestore.doc('counters/first').get()).get('copiedCount')).toBe(2);
});

test('the command migrates format version 1 once, and a dry run writes nothing', async () => {
  const [fixture] = FORMAT_FIXTURES;
  const { documentsByPath } = fixture;
  await storeFixture(fixture);
  const readUpdateTimes = async () => {
    const snapshots = await firestore.getAll(
      ...Object.keys(documentsByPath).map((path) => firestore.doc(path)),
    );
    return snapshots.map(({ updateTime }) => updateTime);
  };
  const initialUpdateTimes = await readUpdateTimes();

  const [, expectedCount] = /Documents to change: (\d+)/.exec(
    await runCommand('migrate', ['--dry-run']),
  )!;
  expect(await readUpdateTimes()).toEqual(initialUpdateTimes);
  expect(await runCommand('migrate')).toContain(`Documents changed: ${expectedCount}\n`);
  expect(await runCommand('migrate')).toContain('Documents changed: 0\n');

  const { docs } = await firestore.collection('events').where('groupId', '==', null).get();
  expect(docs.map(({ ref }) => ref.path)).toEqual(
    Object.keys(documentsByPath)
      .filter((path) => path.startsWith('events/'))
      .sort(),
  );
  expect((await getAccountReference(fixture).get()).get('initialPostsReadAt')).toBeInstanceOf(
    Timestamp,
  );
});

test('the newest format needs no migration, and its unread posts stay unread', async () => {
  await storeFixture(NEWEST_FIXTURE);
  const output = await runCommand('migrate');
  expect(output).toContain('Documents changed: 0\n');
  expect(output).not.toContain('Skipped malformed document');

  const reference = getAccountReference(NEWEST_FIXTURE);
  const expectedFields = Object.keys((await reference.get()).data()!).sort();
  await reference.update({ groupJoinTimes: FieldValue.delete() });
  expect(await runMigration(firestore, MIGRATION_STEPS)).toBe(1);
  expect(Object.keys((await reference.get()).data()!).sort()).toEqual(expectedFields);
});

test('finish:restore revokes every session and deletes the tokens and server caches', async () => {
  await storeFixture(NEWEST_FIXTURE);
  const countDocuments = () =>
    Promise.all(
      ['deviceTokens', 'calendarSubscriptions', 'queryCaches'].map(
        async (path) => (await firestore.collection(path).get()).size,
      ),
    );
  const createClaims = () => ({ auth_time: 0, verifiedAt: Date.now() });
  const earlierClaims = createClaims();

  await runCommand('finish:restore', ['--dry-run']);
  expect(await countDocuments()).not.toContain(0);

  await runCommand('finish:restore');
  expect(await countDocuments()).toEqual([0, 0, 0]);
  const { docs } = await firestore.collection('accounts').get();
  expect(docs.length).toBeGreaterThan(1);
  for (const snapshot of docs) {
    const account = accountSchema.parse({ id: snapshot.id, ...snapshot.data() });
    expect(isSessionRevoked(account, earlierClaims)).toBe(true);
    expect(isSessionRevoked(account, createClaims())).toBe(false);
  }
});

test('the command refuses to run without a project or with an unknown option', async () => {
  await expect(runCommand('migrate', [], '')).rejects.toThrow('GCLOUD_PROJECT is required');
  await expect(runCommand('migrate', ['--dryrun'])).rejects.toThrow("Unknown option '--dryrun'");
});
