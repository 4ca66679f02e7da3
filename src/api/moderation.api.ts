import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';

export const moderationApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['PausedMembers'] })
  .injectEndpoints({
    endpoints: (build) => ({
      setGroupWritePolicy: build.mutation(createCallableMutation('setGroupWritePolicy')),
      countRecentContent: build.query({
        ...createCallableMutation('countRecentContent'),
        keepUnusedDataFor: 0,
      }),
      sanctionMember: build.mutation({
        ...createCallableMutation('sanctionMember'),
        invalidatesTags: ['PausedMembers'],
      }),
      acknowledgeSanction: build.mutation(createCallableMutation('acknowledgeSanction')),
      listPausedMembers: build.query({
        ...createCallableMutation('listPausedMembers'),
        providesTags: ['PausedMembers'],
        keepUnusedDataFor: 0,
      }),
      endGroupPause: build.mutation({
        ...createCallableMutation('endGroupPause'),
        invalidatesTags: ['PausedMembers'],
      }),
    }),
  });
