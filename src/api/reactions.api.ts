import { collections, reactionSchema, type ReactionEmoji } from '@clubroom/domain';
import {
  deleteDoc,
  doc,
  limit,
  query,
  setDoc,
  where,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { withTimeout } from './core/withTimeout';
import type { MessageArgument } from './messages.api';
import type { MemberArgument } from './StoreServices';

const MAX_LISTED_REACTION_COUNT = 30;

type ReactionArgument = MemberArgument & MessageArgument;

function getReactionReference(
  firestore: Firestore,
  { channelId, messageId, memberId }: ReactionArgument,
): DocumentReference {
  return doc(firestore, collections.reactions.getDocumentPath(channelId, messageId, memberId));
}

export const reactionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnReaction: build.query(
      createDocumentSubscription({
        schema: reactionSchema,
        getPath: ({ channelId, messageId }: MessageArgument, account) =>
          collections.reactions.getDocumentPath(channelId, messageId, account.id),
        isPersisted: false,
      }),
    ),

    listReactions: build.query(
      createQuerySubscription({
        schema: reactionSchema,
        getPath: ({ channelId }: MessageArgument) => collections.reactions.getPath(channelId),
        getQueries: (reactions, { messageId }) => [
          query(reactions, where('messageId', '==', messageId), limit(MAX_LISTED_REACTION_COUNT)),
        ],
      }),
    ),

    /** A null `emoji` removes the member's reaction. */
    setReaction: build.mutation(
      createRequest(
        ({ firebase }, argument: ReactionArgument & { emoji: ReactionEmoji | null }) => {
          const { messageId, memberId, emoji } = argument;
          const reference = getReactionReference(firebase.firestore, argument);
          return withTimeout(
            emoji === null
              ? deleteDoc(reference)
              : setDoc(reference, { messageId, memberId, emoji }),
          );
        },
      ),
    ),
  }),
});
