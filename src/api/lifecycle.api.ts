import { collections, renewalSettingsSchema, type RosterListEntry } from '@clubroom/domain';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { patchRoster, rosterApi } from './roster.api';

function updateEntries(
  entryIds: string[],
  changes: Partial<RosterListEntry>,
): (entries: RosterListEntry[]) => RosterListEntry[] {
  const changedIds = new Set(entryIds);
  return (entries) =>
    entries.map((entry) => (changedIds.has(entry.id) ? { ...entry, ...changes } : entry));
}

/** A failed bulk call may have committed some of its transactions. */
function invalidateAfterFailure(_result: unknown, error: unknown): 'Roster'[] {
  return error ? ['Roster'] : [];
}

export const lifecycleApi = rosterApi.injectEndpoints({
  endpoints: (build) => ({
    endMemberships: build.mutation({
      ...createCallableMutation('endMemberships'),
      invalidatesTags: invalidateAfterFailure,
      onQueryStarted: ({ entryIds, endReason }, lifecycle) =>
        patchRoster(lifecycle, updateEntries(entryIds, { endReason })),
    }),
    restoreMemberships: build.mutation({
      ...createCallableMutation('restoreMemberships'),
      invalidatesTags: invalidateAfterFailure,
      onQueryStarted: ({ entryIds }, lifecycle) =>
        patchRoster(lifecycle, updateEntries(entryIds, { endReason: null })),
    }),
    sendRenewalReminders: build.mutation({
      ...createCallableMutation('sendRenewalReminders'),
      onQueryStarted: ({ entryIds }, lifecycle) =>
        patchRoster(lifecycle, updateEntries(entryIds, { remindedAt: Date.now() })),
    }),
    moveAccount: build.mutation({
      ...createCallableMutation('moveAccount'),
      onQueryStarted: ({ memberId, email }, lifecycle) =>
        patchRoster(lifecycle, (entries) =>
          entries.map((entry) => (entry.memberId === memberId ? { ...entry, email } : entry)),
        ),
    }),
    requestEmailChange: build.mutation(createCallableMutation('requestEmailChange')),
    confirmEmailChange: build.mutation(createCallableMutation('confirmEmailChange')),
    getRenewalSettings: build.query(
      createDocumentSubscription({
        schema: renewalSettingsSchema,
        getPath: (_argument: undefined) => collections.renewalSettings.getDocumentPath(),
        isPersisted: false,
      }),
    ),
    saveRenewalSettings: build.mutation(createCallableMutation('saveRenewalSettings')),
  }),
});
