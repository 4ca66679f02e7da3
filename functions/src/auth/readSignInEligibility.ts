import { collections, organizationSettingsSchema, type RosterEntry } from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readEmailSuppression } from '../lifecycle/suppressedIdentities';
import { findRosterEntry } from '../roster/rosterQueries';
import { findEmailChanges } from './emailChange/accountEmail';

interface SignInEligibility {
  isEligible: boolean;
  /** True if `email` is the bootstrap address and the organization has no admin yet. */
  isFirstAdmin: boolean;
  rosterEntry: RosterEntry | null;
}

/** A new account for an address that can undo a change would prevent that. */
async function isEmailReserved(
  firestore: Firestore,
  transaction: Transaction,
  email: string,
): Promise<boolean> {
  const [changes, suppressionReason] = await Promise.all([
    findEmailChanges(firestore, transaction, 'oldEmail', email),
    readEmailSuppression(firestore, transaction, email),
  ]);
  return changes.length > 0 || suppressionReason === 'deceased';
}

export async function readSignInEligibility(
  { firestore, getConfig }: FunctionsContext,
  transaction: Transaction,
  email: string,
): Promise<SignInEligibility> {
  const [rosterEntry, settings, admins] = await Promise.all([
    findRosterEntry(firestore, transaction, 'email', email),
    transaction.get(firestore.doc(collections.organizationSettings.getDocumentPath())),
    email === getConfig().bootstrapAdminEmail
      ? transaction.get(
          firestore
            .collection(collections.accounts.getPath())
            .where('isOrganizationAdmin', '==', true)
            .limit(1),
        )
      : null,
  ]);
  const isOpen = parseDocument(settings, organizationSettingsSchema)?.signUpPolicy === 'open';
  const isFirstAdmin = admins?.empty === true;
  const isEligible = rosterEntry
    ? rosterEntry.endReason !== 'deceased'
    : isFirstAdmin || (isOpen && !(await isEmailReserved(firestore, transaction, email)));
  return { isEligible, isFirstAdmin, rosterEntry };
}
