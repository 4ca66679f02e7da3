import {
  collections,
  suppressedIdentitySchema,
  type RosterEntry,
  type SuppressionReason,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument, parseDocuments, readSnapshots, type AtomicWriter } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { getIdentityKey } from '../roster/planRosterImport';

type Identity = Pick<RosterEntry, 'email' | 'name' | 'membershipNumber' | 'formerEmails'>;

/** Returns the hash of each value by which an import recognizes `identity`. */
export function listIdentityHashes(identity: Identity): string[] {
  const { email, formerEmails = [] } = identity;
  return compact([email, ...formerEmails, getIdentityKey(identity)]).map(hashToDocumentId);
}

/** Keeps imports from adding `identity` again after its roster entry is deleted. */
export function suppressIdentity(
  firestore: Firestore,
  writer: AtomicWriter,
  identity: Identity,
  reason: SuppressionReason,
): void {
  for (const hash of listIdentityHashes(identity)) {
    const reference = firestore.doc(collections.suppressedIdentities.getDocumentPath(hash));
    writer.set(reference, { reason }, { merge: false });
  }
}

/** Reads the documents of `identities`, or the whole collection if that is smaller. */
export async function readSuppressionReasons(
  firestore: Firestore,
  identities: Identity[],
): Promise<Map<string, SuppressionReason>> {
  const collection = firestore.collection(collections.suppressedIdentities.getPath());
  const { count } = (await collection.count().get()).data();
  const docs =
    count < identities.length
      ? (await collection.get()).docs
      : await readSnapshots(
          firestore,
          identities.flatMap(listIdentityHashes).map((hash) => collection.doc(hash).path),
        );
  return new Map(
    parseDocuments(docs, suppressedIdentitySchema).map(({ id, reason }) => [id, reason]),
  );
}

export async function readEmailSuppression(
  firestore: Firestore,
  transaction: Transaction,
  email: string,
): Promise<SuppressionReason | null> {
  const path = collections.suppressedIdentities.getDocumentPath(hashToDocumentId(email));
  const snapshot = await transaction.get(firestore.doc(path));
  return parseDocument(snapshot, suppressedIdentitySchema)?.reason ?? null;
}
