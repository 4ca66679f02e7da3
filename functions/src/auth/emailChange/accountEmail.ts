import {
  collections,
  DomainError,
  EMAIL_UNDO_PERIOD_MS,
  emailChangeSchema,
  type Account,
  type EmailChange,
} from '@clubroom/domain';
import { without } from 'es-toolkit';
import {
  FieldValue,
  type DocumentReference,
  type FieldPath,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { parseDocument } from '../../core/documents';
import { readUnstartedDeletionRequest } from '../../deletion/deletionRequests';
import { findRosterEntry } from '../../roster/rosterQueries';
import { MAIL_STATUS_RESET } from '../../roster/writeRosterEntries';
import { findAccounts } from '../findAccounts';

const MAX_FORMER_EMAIL_COUNT = 10;

/** Returns the changes whose `field` holds `value` and that can still be undone. */
export async function findEmailChanges(
  firestore: Firestore,
  transaction: Transaction,
  field: 'memberId' | 'oldEmail' | FieldPath,
  value: string,
): Promise<(EmailChange & { reference: DocumentReference })[]> {
  const { docs } = await transaction.get(
    firestore.collection(collections.emailChanges.getPath()).where(field, '==', value),
  );
  return docs.flatMap((snapshot) => {
    const change = parseDocument(snapshot, emailChangeSchema);
    return change && change.changedAt + EMAIL_UNDO_PERIOD_MS > Date.now()
      ? [{ ...change, reference: snapshot.ref }]
      : [];
  });
}

/**
 * Returns the function that writes `email` to `account` and its roster entry. Throws `email_in_use`
 * if another person holds `email`, or can still reclaim it by undoing a change.
 */
export async function planEmailWrite(
  firestore: Firestore,
  transaction: Transaction,
  account: Account,
  email: string,
): Promise<() => void> {
  const [entry, owningEntry, owningAccounts, changes] = await Promise.all([
    findRosterEntry(firestore, transaction, 'memberId', account.id),
    findRosterEntry(firestore, transaction, 'email', email),
    findAccounts(firestore, transaction, [email]),
    findEmailChanges(firestore, transaction, 'oldEmail', email),
    readUnstartedDeletionRequest(firestore, transaction, account.id),
  ]);
  const ownerIds = [
    ...(owningEntry ? [owningEntry.memberId] : []),
    ...owningAccounts.map(({ id }) => id),
    ...changes.map(({ memberId }) => memberId),
  ];
  if (ownerIds.some((id) => id !== account.id)) throw new DomainError('email_in_use');

  return () => {
    transaction.update(firestore.doc(collections.accounts.getDocumentPath(account.id)), { email });
    if (entry === null) return;
    const formerEmails = without([...(entry.formerEmails ?? []), entry.email], email);
    transaction.update(firestore.doc(collections.rosterEntries.getDocumentPath(entry.id)), {
      email,
      ...MAIL_STATUS_RESET,
      formerEmails: formerEmails.slice(-MAX_FORMER_EMAIL_COUNT),
      updatedAt: FieldValue.serverTimestamp(),
    });
  };
}
