import { collections, organizationSettingsSchema, type RosterEntry } from '@clubroom/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { findRosterEntry } from '../roster/rosterQueries';

interface SignInEligibility {
  isEligible: boolean;
  /** True if `email` is the bootstrap address and the organization has no admin yet. */
  isFirstAdmin: boolean;
  rosterEntry: RosterEntry | null;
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
  return { isEligible: rosterEntry !== null || isOpen || isFirstAdmin, isFirstAdmin, rosterEntry };
}
