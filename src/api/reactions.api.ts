import { reactionSchema, type Account, type Reaction } from '@clubroom/domain';
import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createLiveEndpoint } from './core/createLiveEndpoint';
import { createDocumentSource, createQuerySubscription } from './core/createSubscription';
import type { WithId } from './core/documents';
import type { LiveSource } from './core/LiveQuery';
import { getReactionScope } from './reactionPaths';
import type { StoreServices } from './StoreServices';

export const REACTION_PAGE_SIZE = 30;

interface ContentArgument {
  documentPath: string;
}

interface OwnReactionArgument extends ContentArgument {
  contentUpdatedAt: number;
  /** True after a change by this device, which the content may not have counted yet. */
  isChanged: boolean;
}

/** A reaction changes its content's counts, so one that was read at this version needs no listener. */
function createOwnReactionSource(
  services: StoreServices,
  { documentPath, contentUpdatedAt, isChanged }: OwnReactionArgument,
  { id }: Account,
): LiveSource<WithId<Reaction> | null, Reaction> {
  const path = getReactionScope(documentPath).getDocumentPath(id);
  const source = createDocumentSource(services, id, path, {
    schema: reactionSchema,
    isPersisted: true,
  });
  const metadata = { contentUpdatedAt };
  return {
    ...source,
    open: (view, reaction, publishState) => {
      if (isChanged || !isEqual(view.readMetadata(), metadata)) {
        const storeResult = (reactions: WithId<Reaction>[]): void =>
          view.storeResult(reactions, metadata);
        return source.open({ ...view, storeResult }, reaction, publishState);
      }
      publishState({ value: reaction, isStale: false, error: null });
      return { retry: noop, close: noop };
    },
  };
}

export const reactionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnReaction: build.query(createLiveEndpoint(createOwnReactionSource)),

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
