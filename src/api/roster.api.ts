import {
  collections,
  organizationSettingsSchema,
  rosterImportProgressSchema,
  type RosterListEntry,
} from '@clubroom/domain';
import { original } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import { callFunction, createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';

/** The roster holds every address, so it stays in memory and never enters the offline cache. */
const rosterListApi = baseApi.enhanceEndpoints({ addTagTypes: ['Roster'] }).injectEndpoints({
  endpoints: (build) => ({
    listRosterEntries: build.query<RosterListEntry[], undefined>({
      ...createRequest((services) => callFunction(services, 'listRosterEntries', {})),
      providesTags: ['Roster'],
    }),
  }),
});

interface MutationLifecycle<TResult> {
  dispatch: (update: ReturnType<typeof rosterListApi.util.updateQueryData>) => unknown;
  queryFulfilled: Promise<{ data: TResult }>;
}

/** Applies a successful mutation to the loaded roster, because a reload reads every entry. */
export async function patchRoster<TResult>(
  { dispatch, queryFulfilled }: MutationLifecycle<TResult>,
  getEntries: (entries: RosterListEntry[], result: TResult) => RosterListEntry[],
): Promise<void> {
  const [outcome] = await Promise.allSettled([queryFulfilled]);
  // The caller of the mutation receives the error.
  if (outcome.status === 'rejected') return;
  dispatch(
    rosterListApi.util.updateQueryData('listRosterEntries', undefined, (entries) =>
      getEntries(original(entries), outcome.value.data),
    ),
  );
}

export function setSuspended(
  entries: RosterListEntry[],
  memberIds: (string | null)[],
  isSuspended: boolean,
): RosterListEntry[] {
  const changedIds = new Set(memberIds);
  return entries.map((entry) =>
    changedIds.has(entry.memberId) ? { ...entry, isSuspended } : entry,
  );
}

export const rosterApi = rosterListApi.injectEndpoints({
  endpoints: (build) => ({
    saveRosterEntry: build.mutation({
      ...createCallableMutation('saveRosterEntry'),
      invalidatesTags: (_entry, error) => (error?.code === 'edit_conflict' ? ['Roster'] : []),
      onQueryStarted: (_input, lifecycle) =>
        patchRoster(lifecycle, (entries, savedEntry) => [
          ...entries.filter(({ id }) => id !== savedEntry.id),
          savedEntry,
        ]),
    }),
    removeRosterEntries: build.mutation({
      ...createCallableMutation('removeRosterEntries'),
      onQueryStarted: ({ entryIds }, lifecycle) =>
        patchRoster(lifecycle, (entries) => {
          const removedIds = new Set(entryIds);
          return entries.filter(({ id }) => !removedIds.has(id));
        }),
    }),
    suspendMembers: build.mutation({
      ...createCallableMutation('suspendMembers'),
      onQueryStarted: ({ memberIds }, lifecycle) =>
        patchRoster(lifecycle, (entries) => setSuspended(entries, memberIds, true)),
    }),
    reinstateMember: build.mutation({
      ...createCallableMutation('reinstateMember'),
      onQueryStarted: ({ memberId }, lifecycle) =>
        patchRoster(lifecycle, (entries) => setSuspended(entries, [memberId], false)),
    }),
    setMemberBadge: build.mutation(createCallableMutation('setMemberBadge')),
    previewRosterImport: build.mutation(createCallableMutation('previewRosterImport')),
    importRoster: build.mutation({
      ...createCallableMutation('importRoster'),
      invalidatesTags: ['Roster'],
    }),
    exportRoster: build.mutation(createCallableMutation('exportRoster')),
    getRosterImportProgress: build.query(
      createDocumentSubscription({
        schema: rosterImportProgressSchema,
        getPath: (_argument: undefined) => collections.rosterImport.getDocumentPath(),
        isPersisted: false,
      }),
    ),
    getOrganizationSettings: build.query(
      createDocumentSubscription({
        schema: organizationSettingsSchema,
        getPath: (_argument: undefined) => collections.organizationSettings.getDocumentPath(),
        isPersisted: false,
      }),
    ),
    setSignUpPolicy: build.mutation(createCallableMutation('setSignUpPolicy')),
  }),
});
