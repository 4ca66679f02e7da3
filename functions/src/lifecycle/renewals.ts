import {
  collections,
  getLapseCutoffDate,
  isRenewed,
  renewalSettingsSchema,
  rosterEntrySchema,
  shouldLapse,
  toIsoDate,
  type RosterEntry,
} from '@clubroom/domain';
import type { Query } from 'firebase-admin/firestore';
import { queryOrganizationAdmins } from '../admin/organizationAdmins';
import { saveSettings } from '../admin/saveSettings';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument, parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { endMemberships, restoreMemberships, type EntrySelection } from './memberships';

async function selectEntries(
  query: Query,
  isSelected: (entry: RosterEntry) => boolean,
): Promise<EntrySelection> {
  const entries = parseDocuments((await query.get()).docs, rosterEntrySchema);
  return { entryIds: entries.filter(isSelected).map(({ id }) => id), isSelected };
}

/** Restores each lapsed member whose `memberUntil` has advanced. Call it after writing that field. */
export async function restoreRenewedMemberships(
  context: FunctionsContext,
  actorId: string | null,
): Promise<void> {
  const nowMs = Date.now();
  const query = context.firestore
    .collection(collections.rosterEntries.getPath())
    .where('endReason', '==', 'lapsed')
    .where('memberUntil', '>=', toIsoDate(nowMs));
  const selection = await selectEntries(query, (entry) => isRenewed(entry, nowMs));
  await restoreMemberships(context, selection, actorId);
}

/** Exempts organization admins, so that someone can always record the renewals. */
async function endOverdueMemberships(context: FunctionsContext, cutoffDate: string): Promise<void> {
  const { firestore } = context;
  const admins = await queryOrganizationAdmins(firestore).get();
  const selection = await selectEntries(
    firestore
      .collection(collections.rosterEntries.getPath())
      .where('endReason', '==', null)
      .where('memberUntil', '<', cutoffDate),
    (entry) =>
      shouldLapse(entry, cutoffDate) && !admins.docs.some(({ id }) => id === entry.memberId),
  );
  await endMemberships(context, selection, { actorId: null, endReason: 'lapsed', successors: [] });
}

/** Completes interrupted renewals and, if the organization has enabled it, ends overdue memberships. */
export async function updateMemberships(
  context: FunctionsContext,
  nowMs = Date.now(),
): Promise<void> {
  await restoreRenewedMemberships(context, null);
  const snapshot = await context.firestore.doc(collections.renewalSettings.getDocumentPath()).get();
  const gracePeriodDays = parseDocument(snapshot, renewalSettingsSchema)?.gracePeriodDays ?? null;
  if (gracePeriodDays === null) return;
  await endOverdueMemberships(context, getLapseCutoffDate(gracePeriodDays, nowMs));
}

export const saveRenewalSettings: CallableHandler<'saveRenewalSettings'> = async (
  context,
  { input, caller },
) => {
  const path = collections.renewalSettings.getDocumentPath();
  const action =
    input.gracePeriodDays === null ? 'automatic_lapse_disabled' : 'automatic_lapse_enabled';
  await saveSettings(context, path, input, { actorId: caller.id, action });
};
