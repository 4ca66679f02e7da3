import {
  ORGANIZATION_SETTINGS_PATH,
  organizationSettingsSchema,
  rosterEntrySchema,
  type RosterEntry,
} from '@clubroom/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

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
  const [entries, settings, admins] = await Promise.all([
    transaction.get(firestore.collection('rosterEntries').where('email', '==', email).limit(1)),
    transaction.get(firestore.doc(ORGANIZATION_SETTINGS_PATH)),
    email === getConfig().bootstrapAdminEmail
      ? transaction.get(
          firestore.collection('accounts').where('isOrganizationAdmin', '==', true).limit(1),
        )
      : null,
  ]);
  const rosterEntry = parseDocument(entries.docs[0], rosterEntrySchema);
  const isOpen = parseDocument(settings, organizationSettingsSchema)?.signUpPolicy === 'open';
  const isFirstAdmin = admins?.empty === true;
  return { isEligible: rosterEntry !== null || isOpen || isFirstAdmin, isFirstAdmin, rosterEntry };
}
