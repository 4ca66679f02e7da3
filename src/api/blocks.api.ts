import { blockSchema, collections } from '@clubroom/domain';
import { limit, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createQuerySubscription } from './core/createSubscription';
import { toTimestamp } from './core/documents';

const MAX_BLOCK_COUNT = 5000;

export const blocksApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBlocks: build.query(
      createQuerySubscription({
        schema: blockSchema,
        getPath: () => collections.blocks.getPath(),
        // The rules deny a moved account its earlier blocks.
        getQueries: (blocks, _argument: undefined, { id, movedAt }) => [
          query(
            blocks,
            where('memberId', '==', id),
            ...(movedAt === null ? [] : [where('createdAt', '>=', toTimestamp(movedAt))]),
            limit(MAX_BLOCK_COUNT),
          ),
        ],
        getCacheKey: () => 'own',
      }),
    ),
  }),
});
