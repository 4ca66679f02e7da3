import {
  COMMIT_STALL_MS,
  LEASE_MS,
  OperationLock,
} from '../../../dev/firestoreProxy/OperationLock';

jest.useFakeTimers();

function requestOperations(...kinds: Parameters<OperationLock['acquire']>[0][]) {
  const lock = new OperationLock();
  const releasersByIndex = new Map<number, () => void>();
  for (const [index, kind] of kinds.entries()) {
    void lock.acquire(kind).then((releaseLock) => releasersByIndex.set(index, releaseLock));
  }
  return {
    releaseOperation: (index: number) => releasersByIndex.get(index)!(),
    async getStartedIndexes(elapsedMs = 0) {
      await jest.advanceTimersByTimeAsync(elapsedMs);
      return [...releasersByIndex.keys()];
    },
  };
}

test('target changes run together, and each commit runs alone', async () => {
  const { releaseOperation, getStartedIndexes } = requestOperations(
    'targetChange',
    'commit',
    'commit',
    'targetChange',
  );
  expect(await getStartedIndexes()).toEqual([0, 3]);
  releaseOperation(0);
  releaseOperation(0);
  expect(await getStartedIndexes()).toEqual([0, 3]);
  releaseOperation(3);
  expect(await getStartedIndexes()).toEqual([0, 3, 1]);
  releaseOperation(1);
  expect(await getStartedIndexes()).toEqual([0, 3, 1, 2]);
});

test('a stalled commit admits the queued commits, and target changes when its lease ends', async () => {
  const { getStartedIndexes } = requestOperations('commit', 'targetChange', 'commit', 'commit');
  expect(await getStartedIndexes(COMMIT_STALL_MS)).toEqual([0, 2, 3]);
  expect(await getStartedIndexes(LEASE_MS)).toEqual([0, 2, 3, 1]);
});
