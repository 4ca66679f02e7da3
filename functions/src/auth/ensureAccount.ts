import { randomUUID } from 'node:crypto';
import {
  collections,
  DomainError,
  memberSchema,
  rosterEntrySchema,
  type RosterEntry,
} from '@clubroom/domain';
import { union } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { writeMember } from '../members/writeMember';
import { assertRosterNotFull, findRosterEntry } from '../roster/rosterQueries';
import { findAccounts } from './findAccounts';
import { readSignInEligibility } from './readSignInEligibility';

function createAccount(
  firestore: Firestore,
  transaction: Transaction,
  { email, isOrganizationAdmin }: { email: string; isOrganizationAdmin: boolean },
  rosterEntry: RosterEntry | null,
): string {
  const memberId = randomUUID();
  transaction.create(firestore.doc(collections.accounts.getDocumentPath(memberId)), {
    email,
    // A former member gets an account without access, so that the app can tell them why.
    status: rosterEntry?.endReason ? 'suspended' : 'onboarding',
    ...(rosterEntry?.endReason && { endReason: rosterEntry.endReason }),
    isOrganizationAdmin,
    groupIds: [],
    adminGroupIds: [],
    moderatorGroupIds: [],
    termsAcceptedAt: null,
  });
  const { id, ...entry } = rosterEntry ?? {
    id: randomUUID(),
    email,
    name: null,
    memberSince: null,
    membershipNumber: null,
  };
  transaction.set(
    firestore.doc(collections.rosterEntries.getDocumentPath(id)),
    { ...entry, memberId, updatedAt: FieldValue.serverTimestamp() },
    { merge: true },
  );
  if (rosterEntry?.emailPreferences) {
    transaction.create(firestore.doc(collections.memberSettings.getDocumentPath(memberId)), {
      emailPreferences: rosterEntry.emailPreferences,
    });
  }
  return memberId;
}

async function promoteFirstAdmin(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  const member = parseDocument(
    await transaction.get(firestore.doc(collections.members.getDocumentPath(memberId))),
    memberSchema,
  );
  transaction.update(firestore.doc(collections.accounts.getDocumentPath(memberId)), {
    isOrganizationAdmin: true,
  });
  if (member)
    writeMember(firestore, transaction, { ...member, badges: union(['admin'], member.badges) });
}

/**
 * Handles a listed address without a locking query, which would abort other members'
 * first sign-ins. Returns null if the address is not listed, or if its entry changes meanwhile.
 */
async function ensureListedAccount(firestore: Firestore, email: string): Promise<string | null> {
  const [listedEntry, [account]] = await firestore.runTransaction(
    (transaction) =>
      Promise.all([
        findRosterEntry(firestore, transaction, 'email', email),
        findAccounts(firestore, transaction, [email]),
      ]),
    { readOnly: true },
  );
  if (listedEntry === null) return null;
  if (account) return account.id;
  const reference = firestore.doc(collections.rosterEntries.getDocumentPath(listedEntry.id));
  return firestore.runTransaction(async (transaction) => {
    const entry = parseDocument(await transaction.get(reference), rosterEntrySchema);
    if (entry?.email !== email || entry.memberId !== null) return null;
    return createAccount(firestore, transaction, { email, isOrganizationAdmin: false }, entry);
  });
}

function ensureAnyAccount(context: FunctionsContext, email: string): Promise<string> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const [{ isEligible, isFirstAdmin, rosterEntry }, [account]] = await Promise.all([
      readSignInEligibility(context, transaction, email),
      findAccounts(firestore, transaction, [email]),
    ]);
    if (!isEligible) throw new DomainError('code_expired');
    if (!account) {
      if (rosterEntry === null && !isFirstAdmin) await assertRosterNotFull(firestore);
      return createAccount(
        firestore,
        transaction,
        { email, isOrganizationAdmin: isFirstAdmin },
        rosterEntry,
      );
    }
    if (isFirstAdmin && account.status !== 'suspended')
      await promoteFirstAdmin(firestore, transaction, account.id);
    return account.id;
  });
}

/** Returns the member id for the verified `email`, and creates its account at the first sign-in. */
export async function ensureAccount(context: FunctionsContext, email: string): Promise<string> {
  const isBootstrapAddress = email === context.getConfig().bootstrapAdminEmail;
  const memberId = isBootstrapAddress ? null : await ensureListedAccount(context.firestore, email);
  return memberId ?? ensureAnyAccount(context, email);
}
