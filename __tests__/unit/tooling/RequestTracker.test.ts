import { LEASE_MS, OperationLock } from '../../../dev/firestoreProxy/OperationLock';
import { RequestTracker } from '../../../dev/firestoreProxy/RequestTracker';

jest.useFakeTimers();

test('a commit waits for a slow query, but not for the removal of a denied target', async () => {
  const lock = new OperationLock();
  const tracker = new RequestTracker(lock, true, 10 * LEASE_MS);
  const runCommit = jest.fn((releaseLock: () => void) => releaseLock());

  await tracker.admitRequests([{ addTarget: { targetId: 2 } }]);
  void lock.acquire('commit').then(runCommit);
  await jest.advanceTimersByTimeAsync(2 * LEASE_MS);
  expect(runCommit).not.toHaveBeenCalled();

  tracker.handleResponse({ targetChange: { targetChangeType: 'REMOVE', targetIds: [2] } });
  await tracker.admitRequests([{ removeTarget: 2 }]);
  void lock.acquire('commit').then(runCommit);
  await jest.advanceTimersByTimeAsync(0);
  expect(runCommit).toHaveBeenCalledTimes(2);
});
