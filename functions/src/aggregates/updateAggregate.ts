import { timestampSchema, toEpochMs, type CollectionDefinition } from '@clubroom/domain';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import { toTimestamp, type DocumentChange } from '../core/documents';
import { retryOnConflict } from '../core/retryOnConflict';

/** A field of a target document that counts the source documents of a sibling collection. */
export interface Aggregate {
  targetCollection: CollectionDefinition;
  targetField: string;
  /** The source's field that holds the target's id. */
  targetIdField: string;
  /** A source is counted if its `bucketField` equals one of `bucketValues`. */
  bucketField: string;
  bucketValues: readonly unknown[];
  /** Receives one count for each of `bucketValues`. */
  createValue: (counts: number[]) => unknown;
}

/** Returns the time up to which `targetField` counts every commit. A new document's count is exact. */
function getAggregatedAt(target: DocumentSnapshot, targetField: string): number {
  return timestampSchema.parse(target.get(`aggregatedAt.${targetField}`) ?? target.createTime);
}

/** A counted value, with the query results that it was computed from. */
export interface Recount {
  value: unknown;
  results: { readTime: Timestamp }[];
}

/**
 * Stores what `recount` returns in `targetField` of `reference`, unless that is null or the stored
 * value was read after `changeTime`. One write therefore settles a whole burst of events, in any
 * order and repeated.
 */
export function recountField(
  targetField: string,
  reference: DocumentReference,
  changeTime: Timestamp | undefined,
  recount: (target: DocumentSnapshot) => Promise<Recount> | null,
): Promise<void> {
  return retryOnConflict(async () => {
    const target = await reference.get();
    // A deleted source has no `updateTime`. The first read's time is an upper bound for it.
    changeTime ??= target.readTime;
    if (!target.exists || target.get('deletedAt')) return;
    if (getAggregatedAt(target, targetField) >= toEpochMs(changeTime)) return;

    const count = await recount(target);
    if (count === null) return;
    const aggregatedAt = Math.min(...count.results.map(({ readTime }) => toEpochMs(readTime)));
    // An unchanged value is written too. That fails the precondition of an older concurrent count,
    // and devices read their member's own reaction or RSVP again only when `updatedAt` advances.
    await reference.update(
      {
        [targetField]: count.value,
        [`aggregatedAt.${targetField}`]: toTimestamp(aggregatedAt),
        updatedAt: FieldValue.serverTimestamp(),
      },
      { lastUpdateTime: target.updateTime },
    );
  });
}

/** Recounts the sources of the target that `change` affects. */
export async function updateAggregate(aggregate: Aggregate, change: DocumentChange): Promise<void> {
  const { targetIdField, bucketField, bucketValues } = aggregate;
  const [bucketBefore, bucketAfter] = [change.before, change.after].map((snapshot) =>
    bucketValues.indexOf(snapshot.get(bucketField)),
  );
  if (bucketBefore === bucketAfter) return;

  const source = change.after.exists ? change.after : change.before;
  const targetId = String(source.get(targetIdField));
  const sources = source.ref.parent.where(targetIdField, '==', targetId);
  const container = source.ref.parent.parent ?? source.ref.firestore;
  const reference = container.collection(aggregate.targetCollection.id).doc(targetId);

  await recountField(aggregate.targetField, reference, change.after.updateTime, async () => {
    const results = await Promise.all(
      bucketValues.map((value) => sources.where(bucketField, '==', value).count().get()),
    );
    return { value: aggregate.createValue(results.map((result) => result.data().count)), results };
  });
}
