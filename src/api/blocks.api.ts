import { blockSchema, collections } from '@clubroom/domain';
import { limit, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createQuerySubscription } from './core/createSubscription';

const MAX_BLOCK_COUNT = 5000;

export const blocksApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBlocks: build.query(
      createQuerySubscription({
        schema: blockSchema,
        getPath: () => collections.blocks.getPath(),
        getQueries: (blocks, _argument: undefined, account) => [
          query(blocks, where('memberId', '==', account.id), limit(MAX_BLOCK_COUNT)),
        ],
        getCacheKey: () => 'own',
      }),
    ),
  }),
});
