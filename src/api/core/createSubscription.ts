import { COLLECTION_DEFINITIONS, type Account } from '@clubroom/domain';
import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { doc, limit, query } from 'firebase/firestore';
import type { z } from 'zod';
import type { StoreServices } from '../StoreServices';
import { createLiveEndpoint, type LiveEndpoint } from './createLiveEndpoint';
import { MAX_QUERY_LIMIT, type WithId } from './documents';
import type { Grant } from './grants';
import { isDenied } from './LiveController';
import type { LiveSource } from './LiveQuery';
import { combineObservables, observeDocument, observeQuery } from './observe';
import { openSingleRead, openSubscription } from './openSubscription';
import { bindQueryDefinition, type QueryDefinition } from './QueryDefinition';
import { followDocument } from './replica/followDocument';

interface DocumentOptions<TFields> {
  schema: z.ZodType<TFields>;
  /** False for a document that is kept in memory only. */
  isPersisted: boolean;
  listGrants?: (document: NoInfer<TFields>) => Grant[];
}

interface QuerySubscriptionOptions<TFields> {
  /** The first limit of queries that have none. Each further page doubles it. */
  pageSize?: number;
  /** True if the cache key changes whenever the result does, so that no listener need stay open. */
  isReadOnce?: boolean;
  listGrants?: (document: NoInfer<TFields>) => Grant[];
}

/** The value is null while the document at `path` is missing. */
export function createDocumentSource<TFields extends object>(
  { firebase, replicas }: StoreServices,
  memberId: string,
  path: string,
  { schema, isPersisted, listGrants }: DocumentOptions<TFields>,
): LiveSource<WithId<TFields> | null, TFields> {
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
  getVersion,
  ...options
}: DocumentOptions<TFields> & {
  getPath: (argument: TArgument, account: Account) => string;
  /** A document that was cached at this version needs no listener. For null, it always does. */
  getVersion?: (argument: NoInfer<TArgument>) => string | number | null;
}): LiveEndpoint<TFields | null, TArgument> {
  return createLiveEndpoint(
    (services, argument, account): LiveSource<WithId<TFields> | null, TFields> => {
      const source = createDocumentSource(
        services,
        account.id,
        getPath(argument, account),
        options,
      );
      const version = getVersion?.(argument) ?? null;
      if (version === null) return source;
      return {
        ...source,
        open: (view, cachedDocument, publishState) => {
          if (isEqual(view.readMetadata(), { version })) {
            publishState({ value: cachedDocument, isStale: false, error: null });
            return { retry: noop, close: noop };
          }
          const storeResult = (documents: WithId<TFields>[]): void =>
            view.storeResult(documents, { version });
          return source.open({ ...view, storeResult }, cachedDocument, publishState);
        },
      };
    },
  );
}

/** Defines the live, concatenated results of bounded queries. */
export function createQuerySubscription<TFields extends object, TArgument = undefined>(
  definition: QueryDefinition<TFields, TArgument> & QuerySubscriptionOptions<TFields>,
): LiveEndpoint<TFields[], TArgument> {
  const { schema, pageSize, listGrants } = definition;
  const openController = definition.isReadOnce ? openSingleRead : openSubscription;
  return createLiveEndpoint(
    (services, argument, account): LiveSource<WithId<TFields>[], TFields> => {
      const binding = bindQueryDefinition(definition, services, argument, account);
      return {
        ...binding,
        listGrants: listGrants && ((documents) => documents.flatMap(listGrants)),
        readCache: (view) => view.readResult(),
        resolveValue: (view, documents) => view.holdDocuments(documents),
        open: (view, cachedDocuments, publishState) =>
          openController({
            view,
            cachedDocuments,
            pageSize,
            createObservable: (maxCount) => {
              const limits = maxCount ? [limit(Math.min(maxCount, MAX_QUERY_LIMIT))] : [];
              return combineObservables(
                binding.queries.map((source) => observeQuery(query(source, ...limits), schema)),
              );
            },
            publishState,
          }),
      };
    },
  );
}
