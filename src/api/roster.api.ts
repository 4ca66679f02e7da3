import {
  collections,
  MAX_BULK_MEMBER_COUNT,
  organizationSettingsSchema,
  rosterImportProgressSchema,
  type RosterEntryKey,
  type RosterListEntry,
} from '@clubroom/domain';
import { original } from '@reduxjs/toolkit';
import { chunk } from 'es-toolkit/array/chunk';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { baseApi } from './baseApi';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';

/** The roster holds every address, so it stays in memory and never enters the offline cache. */
const rosterListApi = baseApi.enhanceEndpoints({ addTagTypes: ['Roster'] }).injectEndpoints({
  endpoints: (build) => ({
    listRosterEntries: build.query<RosterListEntry[], undefined>({
      ...createRequest(({ firebase }) => invokeCallable(firebase, 'listRosterEntries', {})),
      providesTags: ['Roster'],
    }),
    getRosterEntry: build.query<RosterListEntry | null, RosterEntryKey>({
      ...createRequest(({ firebase }, key: RosterEntryKey) =>
        invokeCallable(firebase, 'getRosterEntry', key),
      ),
      providesTags: ['Roster'],
      keepUnusedDataFor: 0,
    }),
  }),
});

interface MutationLifecycle<TResult> {
  dispatch: (update: ReturnType<typeof rosterListApi.util.updateQueryData>) => unknown;
  getState: () => Parameters<typeof rosterListApi.util.selectCachedArgsForQuery>[0];
  queryFulfilled: Promise<{ data: TResult }>;
}

/** Applies a successful mutation to the loaded entries, because a reload downloads the whole roster. */
export async function patchRoster<TResult>(
  { dispatch, getState, queryFulfilled }: MutationLifecycle<TResult>,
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
  for (const key of rosterListApi.util.selectCachedArgsForQuery(getState(), 'getRosterEntry')) {
    dispatch(
      rosterListApi.util.updateQueryData('getRosterEntry', key, (entry) => {
        const entries = entry ? getEntries([original(entry)], outcome.value.data) : [];
        return entries.find(({ id }) => id === entry?.id) ?? null;
      }),
    );
  }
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
    listRosterIdentities: build.query(
      createRequest(async (services, allKeys: RosterEntryKey[]) => {
        const requests = chunk(allKeys, MAX_BULK_MEMBER_COUNT).map((keys) =>
          invokeCallable(services.firebase, 'listRosterIdentities', { keys }),
        );
        return (await Promise.all(requests)).flat();
      }),
    ),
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
    readRosterWorkbook: build.mutation(createCallableMutation('readRosterWorkbook')),
    describeRosterFile: build.mutation(createCallableMutation('describeRosterFile')),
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
