import type { Account } from '@clubroom/domain';
import { collection, type CollectionReference, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import type { StoreServices } from '../../StoreServices';
import { areQueriesEqual, type WithId } from '../documents';
import { bindQueryDefinition, type QueryDefinition } from '../QueryDefinition';
import type { ReplicaBinding } from '../replica/watchScope';

/**
 * The documents that one replica follows. Every write to one of them must set `updatedAt` to the
 * server's time. None may be hard-deleted or leave `queries`, unless `version` or the account's
 * `deletionTimes` entry of the collection changes.
 */
export interface Scope<TFields> {
  /** Lists of one collection share the replica of this name. Null keeps it in memory only. */
  name: string | null;
  /** Contains every value on which `queries` depend. A change discards the replica. */
  version?: string;
  /** Without order or limit. */
  queries: Query[];
  /**
   * Returns true for a document that only lists ordered by an immutable `createdAt` select. The
   * older ones are loaded when a list reaches them.
   */
  isHistory?: (document: TFields) => boolean;
}

export type TimeField<TFields> = Extract<keyof TFields, `${string}At`>;

/** Defines a list that the device selects from a replica. */
export interface ListDefinition<TFields, TArgument> extends QueryDefinition<TFields, TArgument> {
  /** With the scope's `version`, it must determine which documents belong to the list. */
  getCacheKey: (argument: TArgument) => string;
  getScope: (
    collection: CollectionReference,
    argument: NoInfer<TArgument>,
    account: Account,
  ) => Scope<NoInfer<TFields>>;
  /** Evaluates `getQueries` on the device. Without it, the list is the whole scope. */
  matches?: (document: NoInfer<TFields>, argument: TArgument, account: Account) => boolean;
}

/** A list for one argument and account. */
export interface ListBinding<TItem> {
  key: string;
  scope: ReplicaBinding<TItem>;
  sources: Query[];
  /** Null for a list whose `sources` are read whole. */
  timeField: string | null;
  matches: (item: TItem) => boolean;
}

/** The key of every list whose queries are those of its scope. */
export function getScopeListKey(timeField: string | null): string {
  return `scope/${timeField ?? 'unordered'}`;
}

export function bindListDefinition<TFields extends object, TArgument>(
  definition: ListDefinition<TFields, TArgument>,
  timeField: string | null,
  services: StoreServices,
  argument: TArgument,
  account: Account,
): ReturnType<typeof bindQueryDefinition<TFields, TArgument>> & {
  list: ListBinding<WithId<TFields>>;
} {
  const { cache, accessKey, ...binding } = bindQueryDefinition(
    definition,
    services,
    argument,
    account,
  );
  const documents = collection(services.firebase.firestore, definition.getPath(argument));
  const { name, ...scope } = definition.getScope(documents, argument, account);
  const version = [scope.version, account.deletionTimes[documents.id]].join();
  return {
    ...binding,
    cache: name === null ? { ...cache, resultKey: null } : cache,
    accessKey: [accessKey, name, version].join(),
    list: {
      key: areQueriesEqual(binding.queries, scope.queries)
        ? getScopeListKey(timeField)
        : definition.getCacheKey(argument),
      scope: {
        ...scope,
        version,
        collection: documents,
        memberId: account.id,
        schema: cache.schema as z.ZodType<WithId<TFields>>,
        tableKey: cache.tableKey,
        resultKey: name && `replica/${name}`,
      },
      sources: binding.queries,
      timeField,
      matches: (item) => definition.matches?.(item, argument, account) ?? true,
    },
  };
}
