import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { readCachedMessages } from './messages.api';
import type { MemberArgument } from './StoreServices';

export const searchApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Returns one batch per channel. */
    listCachedMessages: build.query({
      ...createRequest(
        (services, { memberId, channelIds }: MemberArgument & { channelIds: string[] }) =>
          Promise.all(
            channelIds.map((channelId) => readCachedMessages(services, memberId, channelId)),
          ),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});
