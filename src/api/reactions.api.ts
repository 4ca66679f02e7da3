import { reactionSchema } from '@clubroom/domain';
import { query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { getReactionScope } from './reactionPaths';

export const REACTION_PAGE_SIZE = 30;

interface ContentArgument {
  documentPath: string;
}

interface OwnReactionArgument extends ContentArgument {
  contentUpdatedAt: number;
  /** True after a change by this device, which the content may not have counted yet. */
  isChanged: boolean;
}

export const reactionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnReaction: build.query(
      createDocumentSubscription({
        schema: reactionSchema,
        getPath: ({ documentPath }: OwnReactionArgument, account) =>
          getReactionScope(documentPath).getDocumentPath(account.id),
        isPersisted: true,
        // A reaction changes its content's counts.
        getChangeTime: ({ contentUpdatedAt, isChanged }) =>
          isChanged ? undefined : contentUpdatedAt,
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
