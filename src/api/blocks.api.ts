import { blockSchema, collections } from '@clubroom/domain';
import {
  collection,
  deleteDoc,
  doc,
  limit,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { observeQuery } from './core/observe';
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
      createSubscription({
        observe: (firestore, { memberId }: MemberArgument) =>
          observeQuery(
            query(
              collection(firestore, collections.blocks.getPath()),
              where('memberId', '==', memberId),
              limit(MAX_BLOCK_COUNT),
            ),
            blockSchema,
          ),
        cache: { getKey: () => 'blocks', schema: blockSchema.array() },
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
