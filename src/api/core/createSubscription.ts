import { COLLECTION_DEFINITIONS, type Account } from '@clubroom/domain';
import { doc, limit, query } from 'firebase/firestore';
import type { z } from 'zod';
import type { StoreServices } from '../StoreServices';
import { createLiveEndpoint, type LiveEndpoint } from './createLiveEndpoint';
import { MAX_QUERY_LIMIT, type WithId } from './documents';
import type { Grant } from './grants';
import { isDenied } from './LiveController';
import type { LiveSource } from './LiveQuery';
import { combineObservables, observeDocument, observeQuery } from './observe';
import { openSubscription } from './openSubscription';
import { bindQueryDefinition, type QueryDefinition } from './QueryDefinition';
import { followDocument } from './replica/followDocument';
import { skipWhileUnchanged, type ChangeTimeOption, type TableSource } from './skipWhileUnchanged';

interface DocumentOptions<TFields> {
  schema: z.ZodType<TFields>;
  /** False for a document that is kept in memory only. */
  isPersisted: boolean;
  listGrants?: (document: NoInfer<TFields>) => Grant[];
}

interface QuerySubscriptionOptions<TFields> {
  /** The first limit of queries that have none. Each further page doubles it. */
  pageSize?: number;
  listGrants?: (document: NoInfer<TFields>) => Grant[];
}

/** The value is null while the document at `path` is missing. */
export function createDocumentSource<TFields extends object>(
  { firebase, replicas }: StoreServices,
  memberId: string,
  path: string,
  { schema, isPersisted, listGrants }: DocumentOptions<TFields>,
): TableSource<WithId<TFields> | null, TFields> {
  const reference = doc(firebase.firestore, path);
  const { id, parent } = reference;
  // A table has one schema, and each document of a settings collection has its own.
  const isSettings = COLLECTION_DEFINITIONS.filter((other) => other.id === parent.id).length > 1;
  const tableKey = isSettings ? path : parent.path;
  return {
    memberId,
    cache: { schema, tableKey, resultKey: isPersisted ? `id:${id}` : null },
    queries: [],
    accessKey: path,
    listGrants: (document) => (document && listGrants?.(document)) ?? [],
    readCache: (view) => view.readDocument(id) ?? (view.readResult() && null),
    resolveValue: (view, document) => view.holdDocuments(document ? [document] : [])[0] ?? null,
    open: (view, cachedDocument, publishState) =>
      followDocument(
        replicas.listReplicas(memberId, tableKey),
        id,
        (isStale) => publishState({ value: view.readDocument(id) ?? null, isStale, error: null }),
        () =>
          openSubscription({
            view,
            cachedDocuments: cachedDocument === null ? [] : cachedDocument && [cachedDocument],
            createObservable: () => observeDocument(reference, schema),
            publishState: ({ value: documents, ...state }) => {
              if (isDenied(state) || (!state.isStale && documents?.length === 0))
                view.deleteDocument(id);
              publishState({ ...state, value: documents && (documents[0] ?? null) });
            },
          }),
      ),
  };
}

/** Defines a live document. It shows at once if any cached query has returned it. */
export function createDocumentSubscription<TFields extends object, TArgument = undefined>({
  getPath,
  getChangeTime,
  ...options
}: DocumentOptions<TFields> &
  ChangeTimeOption<TArgument> & {
    getPath: (argument: TArgument, account: Account) => string;
  }): LiveEndpoint<TFields | null, TArgument> {
  return createLiveEndpoint(
    (services, argument, account): LiveSource<WithId<TFields> | null, TFields> =>
      skipWhileUnchanged(
        createDocumentSource(services, account.id, getPath(argument, account), options),
        getChangeTime?.(argument),
      ),
  );
}

/** Defines the live, concatenated results of bounded queries. */
export function createQuerySubscription<TFields extends object, TArgument = undefined>(
  definition: QueryDefinition<TFields, TArgument> &
    QuerySubscriptionOptions<TFields> &
    ChangeTimeOption<TArgument>,
): LiveEndpoint<TFields[], TArgument> {
  const { schema, pageSize, listGrants, getChangeTime } = definition;
  return createLiveEndpoint(
    (services, argument, account): LiveSource<WithId<TFields>[], TFields> => {
      const binding = bindQueryDefinition(definition, services, argument, account);
      const source: TableSource<WithId<TFields>[], TFields> = {
        ...binding,
        listGrants: listGrants && ((documents) => documents.flatMap(listGrants)),
        readCache: (view) => view.readResult(),
        resolveValue: (view, documents) => view.holdDocuments(documents),
        open: (view, cachedDocuments, publishState) =>
          openSubscription({
            view,
            cachedDocuments,
            pageSize,
            createObservable: (maxCount) => {
              const limits = maxCount ? [limit(Math.min(maxCount, MAX_QUERY_LIMIT))] : [];
              return combineObservables(
                binding.queries.map((baseQuery) =>
                  observeQuery(query(baseQuery, ...limits), schema),
                ),
              );
            },
            publishState,
          }),
      };
      return skipWhileUnchanged(source, getChangeTime?.(argument));
    },
  );
}
