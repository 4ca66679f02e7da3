import { reactionSchema } from '@clubroom/domain';
import { query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { getReactionScope } from './reactionPaths';

export const REACTION_PAGE_SIZE = 30;

interface ContentArgument {
  documentPath: string;
}

export const reactionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnReaction: build.query(
      createDocumentSubscription({
        schema: reactionSchema,
        getPath: ({ documentPath }: ContentArgument, account) =>
          getReactionScope(documentPath).getDocumentPath(account.id),
        isPersisted: false,
      }),
    ),

    listReactions: build.query(
      createQuerySubscription({
        schema: reactionSchema,
        pageSize: REACTION_PAGE_SIZE,
        getPath: ({ documentPath }: ContentArgument) =>
          getReactionScope(documentPath).collectionPath,
        getQueries: (reactions, { documentPath }) => {
          const { idField, contentId } = getReactionScope(documentPath);
          return [query(reactions, where(idField, '==', contentId))];
        },
      }),
    ),
  }),
});
