import { createFakeBackend } from '../outbox/fakeBackend';
import { difference, mapValues, omit } from 'es-toolkit';
import { contentOperations } from '../../../src/api/operations/contentOperations';
import { inboxOperations } from '../../../src/api/operations/inboxOperations';
import { preferenceOperations } from '../../../src/api/operations/preferenceOperations';
import { connectivityChanged } from '../../../src/reducers/connectivity.reducer';
import { createMemoryStorage } from '../../builders/services';
import {
  FORMAT_FIXTURES,
  NEWEST_FIXTURE,
  readDeviceRecords,
  type FormatFixture,
} from '../../fixtures/formatFixtures';
import { advanceUntilSettled, createOutboxApp } from '../outbox/launchOutbox';

async function restoreRecords({ storageEntries }: FormatFixture) {
  const account = { id: storageEntries['session/v1/memberId'] };
  const app = createOutboxApp(createFakeBackend(), createMemoryStorage(storageEntries), {
    account,
  });
  app.dispatch(connectivityChanged(false));
  await advanceUntilSettled(app.startSession());
  const { drafts, outbox } = app.getState();
  return { drafts: drafts.draftsByKey, outbox: outbox.entities };
}

describe.each(['drafts', 'outbox'] as const)('the records of %s', (collection) => {
  test.each(FORMAT_FIXTURES)('all open in format version $version', async (fixture) => {
    expect(Object.keys((await restoreRecords(fixture))[collection]).sort()).toEqual(
      Object.keys(readDeviceRecords(fixture.storageEntries, collection)).sort(),
    );
  });

  test('keep every field of the newest format', async () => {
    const storedRecords = readDeviceRecords(NEWEST_FIXTURE.storageEntries, collection);
    expect((await restoreRecords(NEWEST_FIXTURE))[collection]).toMatchObject(
      mapValues(storedRecords, (record) => omit(record, ['formatVersion'])),
    );
  });
});

test('the newest fixture has an outbox entry of every operation', () => {
  const types = Object.keys({ ...contentOperations, ...inboxOperations, ...preferenceOperations });
  const entries = Object.values(readDeviceRecords(NEWEST_FIXTURE.storageEntries, 'outbox'));
  expect(
    difference(
      types,
      entries.map(({ operation }) => operation.type),
    ),
  ).toEqual([]);
});
