import { decodeFieldEntries, MEMBERS_PER_FIELD_SHARD } from '@clubroom/domain';
import {
  resumeFieldPublishing,
  setFieldPublished,
} from '../../../functions/src/profiles/fieldShards';
import { planValuesWrite } from '../../../functions/src/profiles/planValuesWrite';
import { triggerlessContext } from '../../support/triggerlessContext';

const { firestore } = triggerlessContext;
const PUBLISHED_SHARDS = [{ ada: ['London'] }, { tom: ['Leeds'] }];

function saveCity(id: string, city: string, isUnlisted = false) {
  return firestore.runTransaction(async (transaction) => {
    const writeValues = await planValuesWrite(firestore, transaction, { id, isUnlisted }, () => ({
      city: [city],
    }));
    writeValues();
  });
}

function setCityPublished(isPublished: boolean) {
  return firestore.runTransaction((transaction) =>
    setFieldPublished(firestore, transaction, 'city', isPublished),
  );
}

async function readShards() {
  const { docs } = await firestore.collection('fieldShards').get();
  return docs.map((shard) => decodeFieldEntries(shard.get('entries')));
}

beforeEach(async () => {
  for (const id of ['fieldShards', 'profileValues'])
    await firestore.recursiveDelete(firestore.collection(id));
  await firestore.doc('profileSettings/shards').set({ assignedCount: MEMBERS_PER_FIELD_SHARD - 1 });
  await saveCity('ada', 'London');
  await saveCity('tom', 'Leeds');
  await saveCity('unlisted', 'York', true);
});
afterEach(() => jest.restoreAllMocks());

test('members fill the shards in order and keep their own', async () => {
  await saveCity('ada', 'Bath');
  expect(await readShards()).toEqual([{ ada: ['Bath'] }, { tom: ['Leeds'] }]);
});

test('concurrent saves to one shard both remain', async () => {
  await Promise.all([saveCity('tom', 'Hull'), saveCity('mei', 'Ely')]);
  expect((await readShards())[1]).toEqual({ tom: ['Hull'], mei: ['Ely'] });
});

test('interrupted publishing resumes at the next shard, and omits unlisted members', async () => {
  await setCityPublished(false);
  expect(await readShards()).toEqual([{}, {}]);
  await setCityPublished(true);
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('interrupted'));

  await expect(resumeFieldPublishing(triggerlessContext)).rejects.toThrow('interrupted');
  expect(await readShards()).toEqual([PUBLISHED_SHARDS[0], {}]);
  await resumeFieldPublishing(triggerlessContext);
  expect(await readShards()).toEqual(PUBLISHED_SHARDS);
});

test('withdrawing a field cancels its unfinished publishing', async () => {
  await setCityPublished(true);
  await setCityPublished(false);
  await resumeFieldPublishing(triggerlessContext);
  expect(await readShards()).toEqual([{}, {}]);
});
