import {
  FieldPath,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { retryOnConflict } from '../core/retryOnConflict';

const PAGE_SIZE = 200;

export interface MigrationStep {
  /** Shown to the operator, as in "End the sessions of suspended members". */
  description: string;
  /** The documents to examine. It may have equality filters, but no order or limit. */
  createQuery: (firestore: Firestore) => Query;
  /**
   * Adds what `snapshot` needs to `batch` and returns true, or returns false if it is current. It
   * decides from the stored data and writes only through `batch`, so that a run can be repeated
   * and a dry run changes nothing.
   */
  migrateDocument: (
    snapshot: QueryDocumentSnapshot,
    batch: WriteBatch,
  ) => boolean | Promise<boolean>;
}

interface MigrationProgress {
  description: string;
  totalCount: number;
  examinedCount: number;
  changedCount: number;
}

interface MigrationOptions {
  isDryRun?: boolean;
  /** Called after each page. */
  onProgress?: (progress: MigrationProgress) => void;
}

async function runStep(
  firestore: Firestore,
  { description, createQuery, migrateDocument }: MigrationStep,
  { isDryRun = false, onProgress }: MigrationOptions,
): Promise<number> {
  const query = createQuery(firestore);
  const totalCount = (await query.count().get()).data().count;
  let examinedCount = 0;
  let changedCount = 0;
  let pageQuery = query.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  // Members keep writing during a migration, which fails the precondition of a step's update.
  const migratePage = async () => {
    const { docs } = await pageQuery.get();
    const batch = firestore.batch();
    const results = await Promise.all(
      docs.map(async (snapshot) => migrateDocument(snapshot, batch)),
    );
    if (!isDryRun && results.includes(true)) await batch.commit();
    return { docs, results };
  };
  for (;;) {
    const { docs, results } = await retryOnConflict(migratePage);
    examinedCount += docs.length;
    changedCount += results.filter(Boolean).length;
    onProgress?.({ description, totalCount, examinedCount, changedCount });
    if (docs.length < PAGE_SIZE) return changedCount;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Runs `steps` in order, one page per commit, and returns the number of changed documents. */
export async function runMigration(
  firestore: Firestore,
  steps: readonly MigrationStep[],
  options: MigrationOptions = {},
): Promise<number> {
  let changedCount = 0;
  for (const step of steps) changedCount += await runStep(firestore, step, options);
  return changedCount;
}
