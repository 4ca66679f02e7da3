import { chunk } from 'es-toolkit';
import { z } from 'zod';
import { fakeFirestoreModule } from './FakeFirestore';

jest.doMock('firebase/firestore', () => fakeFirestoreModule);
const { createPaginatedList } = jest.requireActual('../../../../src/api/core/createPaginatedList');
const { createListSubscription } = jest.requireActual(
  '../../../../src/api/core/createListSubscription',
);
const { query, where } = fakeFirestoreModule;

export const PAGE_SIZE = 60;
export const RECENT_PIN_COUNT = 2;
const GROUPS_PER_QUERY = 2;

function createQueries(items, groupIds: string[], ...constraints) {
  return chunk(groupIds, GROUPS_PER_QUERY).map((ids) =>
    query(items, where('groupId', 'in', ids), ...constraints),
  );
}

const itemDefinition = {
  schema: z.object({
    groupId: z.string(),
    revision: z.number(),
    text: z.string().optional(),
    isPinned: z.boolean(),
    pinnedAt: z.number().nullable(),
    createdAt: z.number(),
    updatedAt: z.number(),
  }),
  getPath: () => 'items',
  getScope: (items, _argument, { groupIds }) => ({
    name: 'joined',
    version: groupIds.join(),
    queries: createQueries(items, groupIds),
    isHistory: ({ isPinned }) => !isPinned,
  }),
};

const pinDefinition = {
  ...itemDefinition,
  getQueries: (items, _argument, { groupIds }) =>
    createQueries(items, groupIds, where('isPinned', '==', true)),
  matches: ({ isPinned }) => isPinned,
};

/** Lists of each kind, which share one replica. */
export const itemEndpoints = {
  listItems: createPaginatedList({
    ...itemDefinition,
    pageSize: PAGE_SIZE,
    getQueries: (items, { groupId }, { groupIds }) =>
      createQueries(items, groupId ? groupIds.filter((id) => id === groupId) : groupIds),
    matches: (item, { groupId = item.groupId }) => item.groupId === groupId,
    getCacheKey: ({ groupId }) => groupId ?? 'all',
  }),
  listPins: createListSubscription({ ...pinDefinition, getCacheKey: () => 'pins' }),
  listRecentPins: createListSubscription({
    ...pinDefinition,
    getCacheKey: () => 'recentPins',
    order: { field: 'pinnedAt', direction: 'older', maxCount: RECENT_PIN_COUNT },
  }),
};
