import type { CallableHandler } from '../core/CallableHandler';
import { findRosterEntry } from '../roster/rosterQueries';

export const getProfileDefaults: CallableHandler<'getProfileDefaults'> = async (
  { firestore },
  { caller },
) => {
  const entry = await firestore.runTransaction(
    (transaction) => findRosterEntry(firestore, transaction, 'memberId', caller.id),
    { readOnly: true },
  );
  return { name: entry?.name ?? null, memberSince: entry?.memberSince ?? null };
};
