import { DomainError, SECOND_MS } from '@clubroom/domain';
import type { Query } from 'firebase/firestore';
import { z } from 'zod';

const readConfirmedPage = jest.fn();
const watchChanges = jest.fn((..._arguments: unknown[]) => jest.fn());
jest.doMock('../../../src/api/core/pagination/readConfirmedPage', () => ({ readConfirmedPage }));
jest.doMock('../../../src/api/core/pagination/watchChanges', () => ({ watchChanges }));
const { PaginatedListController } = jest.requireActual<
  typeof import('../../../src/api/core/pagination/PaginatedListController')
>('../../../src/api/core/pagination/PaginatedListController');

jest.useFakeTimers();
beforeEach(() => watchChanges.mockClear());

function openList() {
  const publishState = jest.fn();
  const controller = new PaginatedListController({
    sources: [{} as Query],
    schema: z.object({ id: z.string(), createdAt: z.number(), updatedAt: z.number() }),
    pageSize: 1,
    anchor: null,
    cachedPage: undefined,
    publishState,
    storeItems: jest.fn(),
  });
  return { controller, publishState };
}

test('a read that a reconnection aborts is repeated without an error', async () => {
  readConfirmedPage.mockResolvedValue([]).mockRejectedValueOnce(new DomainError('unavailable'));
  const { publishState } = openList();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(publishState.mock.calls.flat()).toMatchObject([
    { error: null, value: undefined },
    { error: null, value: { items: [] } },
  ]);
});

test('Retry reopens a listener that failed while a page was loading', async () => {
  const page = [{ id: 'a', data: () => ({ createdAt: 1, updatedAt: 1 }) }];
  readConfirmedPage
    .mockResolvedValue([])
    .mockResolvedValueOnce(page)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, SECOND_MS, [])));
  const { controller, publishState } = openList();
  await jest.advanceTimersByTimeAsync(0);

  controller.loadPage('older');
  const failListener = watchChanges.mock.lastCall!.at(-1) as (error: unknown) => void;
  failListener(new DomainError('unauthenticated'));
  controller.retry();
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
  expect(watchChanges).toHaveBeenCalledTimes(2);
  expect(publishState.mock.lastCall).toMatchObject([{ isStale: false, error: null }]);
});
