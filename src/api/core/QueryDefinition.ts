import type { Account } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { collection, type CollectionReference, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import type { StoreServices } from '../StoreServices';
import type { Grant } from './grants';
import type { LiveSource } from './LiveQuery';

/** The part of a definition that query subscriptions and paginated lists share. */
export interface QueryDefinition<TFields, TArgument> {
  schema: z.ZodType<TFields>;
  /** Returns the path of the collection. */
  getPath: (argument: TArgument) => string;
  /** Their results are merged. They reopen when a change of `account` changes them. */
  getQueries: (collection: CollectionReference, argument: TArgument, account: Account) => Query[];
  /** Names the result among those of its collection. Without it, nothing is stored on the device. */
  getCacheKey?: (argument: TArgument) => string;
  /** Splits the cache of a large collection. No document may match queries of two partitions. */
  getPartitionKey?: (argument: TArgument) => string;
  /** Returns the admin role that the rules require. A group id in the argument needs no declaration. */
  getRequiredGrant?: (argument: TArgument) => Grant | null;
}

export function bindQueryDefinition<TFields extends object, TArgument>(
  definition: QueryDefinition<TFields, TArgument>,
  { firebase }: StoreServices,
  argument: TArgument,
  account: Account,
): Pick<LiveSource<unknown, TFields>, 'memberId' | 'cache' | 'queries' | 'accessKey'> {
  const path = definition.getPath(argument);
  const grant = definition.getRequiredGrant?.(argument);
  const cacheKey = definition.getCacheKey?.(argument);
  return {
    memberId: account.id,
    cache: {
      schema: definition.schema,
      tableKey: compact([path, definition.getPartitionKey?.(argument)]).join('/'),
      resultKey: cacheKey === undefined ? null : compact([grant, cacheKey]).join('/'),
    },
    queries: definition.getQueries(collection(firebase.firestore, path), argument, account),
    accessKey: JSON.stringify([grant, argument]),
  };
}
