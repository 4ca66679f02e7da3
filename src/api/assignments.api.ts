import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';

export const assignmentsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['AssignableGroups', 'EntryGroups'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listAssignableGroups: build.query({
        ...createCallableMutation('listAssignableGroups'),
        providesTags: ['AssignableGroups'],
        keepUnusedDataFor: 0,
      }),
      listEntryGroups: build.query({
        ...createCallableMutation('listEntryGroups'),
        providesTags: ['EntryGroups'],
        keepUnusedDataFor: 0,
      }),
      setEntryGroupRole: build.mutation({
        ...createCallableMutation('setEntryGroupRole'),
        invalidatesTags: ['EntryGroups'],
      }),
      setGroupDefault: build.mutation({
        ...createCallableMutation('setGroupDefault'),
        invalidatesTags: ['AssignableGroups'],
      }),
    }),
  });
