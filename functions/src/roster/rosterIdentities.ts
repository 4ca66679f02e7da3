import {
  accountSchema,
  collections,
  rosterIdentitySchema,
  type RosterIdentity,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { deleteDocumentsByField } from '../collections/deleteDocuments';
import type { CallableInvocation } from '../core/CallableHandler';
import { parseDocument, parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { suppressIdentity } from '../lifecycle/suppressedIdentities';
import { findRosterEntry, ROSTER_CACHE_KEY } from './rosterQueries';

/** Returns the current entries, then the removed ones, whose `field` holds `value`. */
async function findIdentities(
  firestore: Firestore,
  field: 'email' | 'memberId' | FieldPath,
  value: string,
): Promise<RosterIdentity[]> {
  const snapshots = await Promise.all(
    [collections.rosterEntries, collections.removedRosterEntries].map((collection) =>
      firestore.collection(collection.getPath()).where(field, '==', value).get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => parseDocuments(docs, rosterIdentitySchema));
}

/** The account outlasts the entry, after a removal and during a deletion. */
async function readMemberIdentity(
  firestore: Firestore,
  id: string,
): Promise<RosterIdentity | null> {
  const [accountSnapshot, [entry]] = await Promise.all([
    firestore.doc(collections.accounts.getDocumentPath(id)).get(),
    findIdentities(firestore, 'memberId', id),
  ]);
  const account = parseDocument(accountSnapshot, accountSchema);
  return account && { id, name: entry?.name ?? null, email: account.email };
}

/** Omits the ids of which no name or address is stored any more. */
export async function listRosterIdentities(
  { firestore }: FunctionsContext,
  { input: { keys } }: CallableInvocation<'listRosterIdentities'>,
): Promise<RosterIdentity[]> {
  const identities = await Promise.all(
    keys.map(async (key) =>
      'memberId' in key
        ? readMemberIdentity(firestore, key.memberId)
        : (await findIdentities(firestore, FieldPath.documentId(), key.entryId))[0],
    ),
  );
  return compact(identities);
}

/**
 * Deletes the current and removed entries of a member. One that was removed before their first
 * sign-in may share only the name with them, so the entries that hold that name are deleted last.
 */
export async function deleteRosterIdentity(
  context: FunctionsContext,
  { id, email }: { id: string; email: string },
): Promise<void> {
  const { rosterEntries, removedRosterEntries } = collections;
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const entry = await findRosterEntry(firestore, transaction, 'memberId', id);
    const identity = entry ?? { email, name: null, membershipNumber: null };
    suppressIdentity(firestore, transaction, identity, 'deleted');
  });
  for (const { name } of await findIdentities(firestore, 'email', email)) {
    if (name !== null) await deleteDocumentsByField(context, removedRosterEntries, 'name', name);
  }
  for (const collection of [removedRosterEntries, rosterEntries]) {
    await deleteDocumentsByField(context, collection, 'email', email);
    await deleteDocumentsByField(context, collection, 'memberId', id);
  }
  // A cached version of an entry can have neither the member's id nor their latest address.
  await deleteDocumentsByField(context, collections.queryCaches, 'cacheKey', ROSTER_CACHE_KEY);
}
