import { collections, reactionSchema } from '@clubroom/domain';
import { limit, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import type { MessageArgument } from './messages.api';

const MAX_LISTED_REACTION_COUNT = 30;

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
  }),
});
