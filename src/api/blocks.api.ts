import { blockSchema, collections } from '@clubroom/domain';
import { deleteDoc, doc, limit, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { createQuerySubscription } from './core/createSubscription';
import { withTimeout } from './core/withTimeout';
import type { MemberArgument } from './StoreServices';

const MAX_BLOCK_COUNT = 5000;

interface BlockChange extends MemberArgument {
  blockedMemberId: string;
  isBlocked: boolean;
}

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
    setMemberBlocked: build.mutation(
      createRequest(({ firebase }, { memberId, blockedMemberId, isBlocked }: BlockChange) => {
        const reference = doc(
          firebase.firestore,
          collections.blocks.getDocumentPath(memberId, blockedMemberId),
        );
        return withTimeout(
          isBlocked
            ? setDoc(reference, { memberId, blockedMemberId, createdAt: serverTimestamp() })
            : deleteDoc(reference),
        );
      }),
    ),
  }),
});
