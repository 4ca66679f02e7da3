import { MAX_IN_FILTER_SIZE } from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { limit, query, where, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import { readQuery } from './documents';

const CONCURRENT_QUERY_COUNT = 5;

/** A search by name among documents that hold only a `memberId`. */
export interface CandidateSearch {
  /** The directory's matches, best first. */
  candidateIds: string[];
  /** The search stops reading once it has this many results. */
  minCount: number;
  /** Any text that changes with the searched documents, which repeats the search. */
  revision: string;
}

export interface CandidateResults<TItem> {
  items: TItem[];
  hasMore: boolean;
}

/** Reads the documents of `source` that belong to `candidateIds`. */
export async function searchCandidates<TItem>(
  source: Query,
  schema: z.ZodType<TItem>,
  { candidateIds, minCount }: CandidateSearch,
  isIncluded: (item: TItem) => boolean = () => true,
): Promise<CandidateResults<TItem>> {
  const items: TItem[] = [];
  for (const idChunks of chunk(chunk(candidateIds, MAX_IN_FILTER_SIZE), CONCURRENT_QUERY_COUNT)) {
    if (items.length >= minCount) return { items, hasMore: true };
    const results = await Promise.all(
      idChunks.map((ids) =>
        readQuery(query(source, where('memberId', 'in', ids), limit(ids.length)), schema),
      ),
    );
    items.push(...results.flat().filter(isIncluded));
  }
  return { items, hasMore: false };
}
