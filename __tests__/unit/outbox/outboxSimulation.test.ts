import { createFakeBackend } from './fakeBackend';
import { DomainError } from '@clubroom/domain';
import { SimpleFaker } from '@faker-js/faker';
import { delay, groupBy, isEqual, noop, omit, range } from 'es-toolkit';
import {
  getOperationContent,
  getOperationPath,
  getOperationTarget,
} from '../../../src/api/operations/operations';
import { contentOperations } from '../../../src/api/operations/contentOperations';
import { preferenceOperations } from '../../../src/api/operations/preferenceOperations';
import type { Draft } from '../../../src/reducers/drafts.reducer';
import {
  selectIsOutboxRestored,
  selectOutboxEntries,
  type OutboxEntry,
} from '../../../src/reducers/outbox.reducer';
import type { MediaStore } from '../../../src/services/media/MediaStore';
import type { KeyValueStorage } from '../../../src/services/storage/KeyValueStorage';
import { createTestMediaServices } from '../../builders/mediaServices';
import { createMemoryStorage } from '../../builders/services';
import {
  createOutboxScenario,
  listSequences,
  type ScenarioStep,
} from '../../support/outboxScenario';
import {
  advanceMinutes,
  advanceUntilSettled,
  CHANNEL_ID,
  createOutboxApp,
  MULTI_CHANNEL_ID,
} from './launchOutbox';

const FIRST_SEED = Number(process.env.OUTBOX_FAULT_SEED ?? 1);
const SEED_COUNT = Number(process.env.OUTBOX_FAULT_SEED_COUNT ?? 25);
const MAX_DRAIN_MINUTE_COUNT = 120;
const UPLOAD_DURATION_MS = 50;
const IDS = {
  channelId: CHANNEL_ID,
  multiChannelId: MULTI_CHANNEL_ID,
  groupId: 'group',
  postId: 'post',
  eventId: 'event',
  otherMemberId: 'other',
};

interface FaultPlan {
  seed: number;
  createSteps: (faker: SimpleFaker) => ScenarioStep[];
  networkFaultRate: number;
  storageFailureRate: number;
  /** Decides whether the process ends just before or just after storage write `writeIndex`. */
  getTermination: (writeIndex: number, faker: SimpleFaker) => 'before' | 'after' | null;
}

/** Runs the scenario under `plan`, checks every invariant, and returns what happened. */
async function runSimulation(plan: FaultPlan) {
  const faker = new SimpleFaker({ seed: plan.seed });
  const isChosen = (probability: number) => faker.datatype.boolean(probability);
  const disk = createMemoryStorage();
  const backend = createFakeBackend();
  backend.getNetworkFault = () =>
    isChosen(plan.networkFaultRate)
      ? faker.helpers.arrayElement(['dropRequest', 'dropAcknowledgement'])
      : 'none';
  const counts = { writeCount: 0, terminationCount: 0 };
  const queuedEntries: OutboxEntry[] = [];
  const unreadDraftIds = new Set<Draft['id']>();
  const repeatedUploadUris: string[] = [];
  const isUploadOnDisk = (uri: string) =>
    [...disk.entries]
      .filter(([key]) => key.includes('/outbox/'))
      .flatMap(
        ([, json]) => getOperationContent((JSON.parse(json) as OutboxEntry).operation).attachments,
      )
      .some(({ localUri, url }) => localUri === uri && url !== null);

  function createProcess() {
    let resolveTermination = noop;
    const termination = new Promise<void>((resolve) => (resolveTermination = resolve));
    const status = { isTerminated: false };

    async function accessDisk<T>(access: () => Promise<T>, isWrite = false): Promise<T> {
      if (status.isTerminated) return new Promise(noop);
      const terminationPoint = isWrite ? plan.getTermination(counts.writeCount++, faker) : null;
      if (terminationPoint === null) {
        if (isChosen(plan.storageFailureRate)) throw new Error('disk I/O error');
        return access();
      }
      if (terminationPoint === 'after') void access();
      counts.terminationCount++;
      status.isTerminated = true;
      app.terminateApp();
      resolveTermination();
      return new Promise(noop);
    }

    const storage: KeyValueStorage = {
      getItem: (key) => accessDisk(() => disk.getItem(key)),
      getAllKeys: () => accessDisk(disk.getAllKeys),
      setItem: (key, value) => accessDisk(() => disk.setItem(key, value), true),
      multiRemove: (keys) => accessDisk(() => disk.multiRemove(keys), true),
    };
    const { mediaStore } = createTestMediaServices();
    const uploadedUris = new Set<string>();
    const upload: MediaStore['upload'] = async (file, onProgress) => {
      // Only a termination before the result is stored may repeat an upload.
      if (uploadedUris.has(file.uri) || isUploadOnDisk(file.uri)) repeatedUploadUris.push(file.uri);
      await delay(UPLOAD_DURATION_MS);
      if (status.isTerminated) return new Promise(noop);
      if (isChosen(plan.networkFaultRate)) throw new DomainError('upload_failed');
      // The fake encoder gives a photo and its thumbnail the same URI.
      if (!file.mime.startsWith('image/')) uploadedUris.add(file.uri);
      return mediaStore.upload(file, onProgress);
    };
    const app = createOutboxApp(backend, storage, {
      services: { mediaStore: { ...mediaStore, upload } },
    });
    /** Resolves to true if `action` resolved, and to false if it rejected or the process ended. */
    const runAction = (action: Promise<void>) =>
      advanceUntilSettled(
        Promise.race([action.then(() => true), termination.then(() => false)]).catch(() => false),
      );
    return { ...app, status, runAction };
  }

  async function launchProcess(): Promise<ReturnType<typeof createProcess>> {
    const nextApp = createProcess();
    await nextApp.runAction(nextApp.startSession());
    while (!nextApp.status.isTerminated && !selectIsOutboxRestored(nextApp.getState()))
      await jest.advanceTimersToNextTimerAsync();
    if (nextApp.status.isTerminated) return launchProcess();

    const queuedTexts = [...queuedEntries, ...selectOutboxEntries(nextApp.getState())].map(
      ({ operation }) => getOperationContent(operation).text,
    );
    // If a launch fails to read an unsent draft, the member types it again. The original may return.
    const { draftsByKey } = nextApp.getState().drafts;
    for (const [storageKey, json] of disk.entries) {
      const key = storageKey.split('/drafts/')[1];
      if (key === undefined || key in draftsByKey) continue;
      const { id, text } = JSON.parse(json) as Draft;
      if (!queuedTexts.includes(text)) unreadDraftIds.add(id);
    }
    const returnedDrafts = Object.values(draftsByKey).filter(
      ({ id, text }) => text !== '' && queuedTexts.includes(text) && !unreadDraftIds.has(id),
    );
    expect(returnedDrafts).toEqual([]);
    return nextApp;
  }

  let app = await launchProcess();
  const findNewEntry = () =>
    selectOutboxEntries(app.getState()).find(
      ({ id }) => !queuedEntries.some((entry) => entry.id === id),
    );
  const steps = plan.createSteps(faker);
  for (const { runStep } of steps) {
    // The member repeats an action only if it was not confirmed and the app does not show it.
    let entry: OutboxEntry | undefined;
    while (entry === undefined) {
      if (app.status.isTerminated) app = await launchProcess();
      const isConfirmed = await app.runAction(runStep(app.dispatch, queuedEntries));
      if (!isConfirmed && app.status.isTerminated) app = await launchProcess();
      entry = findNewEntry();
      if (isConfirmed) expect(entry).toBeDefined();
    }
    queuedEntries.push(entry);
    await jest.advanceTimersByTimeAsync(faker.number.int(30));
  }
  for (let minute = 0; disk.entries.size > 0 && minute < MAX_DRAIN_MINUTE_COUNT; minute++) {
    if (app.status.isTerminated) app = await launchProcess();
    await advanceMinutes(1);
  }
  app.terminateApp();
  jest.clearAllTimers();

  const expectedWrites = queuedEntries.map(({ operation, memberId }, index) => ({
    target: getOperationTarget(operation, memberId),
    path: getOperationPath(operation, memberId),
    fields: steps[index]?.expectedFields,
  }));
  expect([...disk.entries.keys()]).toEqual([]);
  expect(repeatedUploadUris).toEqual([]);
  expect(new Set(backend.writes.map(({ path }) => path))).toEqual(
    new Set(expectedWrites.map(({ path }) => path)),
  );
  for (const targetWrites of Object.values(groupBy(expectedWrites, ({ target }) => target))) {
    // An immediate repeat after a lost acknowledgement changes nothing. Any later one is a fault.
    const effectiveWrites = backend.writes
      .filter(({ path }) => targetWrites.some((write) => write.path === path))
      // Only the first attempt to archive adds a missing `mutedUntil`.
      .map(({ path, fields }) => ({
        path,
        fields: fields?.archived ? omit(fields, ['mutedUntil']) : fields,
      }))
      .filter((write, index, writes) => !isEqual(write, writes[index - 1]));
    expect(effectiveWrites).toMatchObject(
      targetWrites.map(({ path, fields }) => ({ path, fields })),
    );
  }
  return { ...counts, operationTypes: queuedEntries.map(({ operation }) => operation.type) };
}

const FAULTLESS_PLAN: FaultPlan = {
  seed: FIRST_SEED,
  createSteps: (faker) => createOutboxScenario(faker, IDS),
  networkFaultRate: 0,
  storageFailureRate: 0,
  getTermination: () => null,
};

test('the scenario covers every declared operation', async () => {
  const { operationTypes } = await runSimulation(FAULTLESS_PLAN);
  expect(new Set(operationTypes)).toEqual(
    new Set(Object.keys({ ...contentOperations, ...preferenceOperations })),
  );
});

// The cost is quadratic in the step count, so each sequence runs alone. The seeds interleave them.
test.each(['before', 'after'] as const)(
  'termination %s each storage write loses, repeats and reorders nothing',
  async (terminationPoint) => {
    for (const steps of listSequences(IDS, 0)) {
      const plan = { ...FAULTLESS_PLAN, createSteps: () => steps };
      const { writeCount } = await runSimulation(plan);
      for (const terminationIndex of range(writeCount)) {
        const { terminationCount } = await runSimulation({
          ...plan,
          getTermination: (writeIndex) =>
            writeIndex === terminationIndex ? terminationPoint : null,
        });
        expect(terminationCount).toBe(1);
      }
    }
  },
  120_000,
);

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'network faults, storage failures and terminations lose, repeat and reorder nothing (seed %d)',
  async (seed) => {
    const { terminationCount } = await runSimulation({
      ...FAULTLESS_PLAN,
      seed,
      networkFaultRate: 0.3,
      storageFailureRate: 0.3,
      getTermination: (_writeIndex, { datatype, helpers }) =>
        datatype.boolean(0.1) ? helpers.arrayElement(['before', 'after']) : null,
    });
    expect(terminationCount).toBeGreaterThan(0);
  },
);
