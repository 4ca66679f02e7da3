import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';

export const systemStatusApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSystemStatus: build.query({
      ...createCallableMutation('getSystemStatus'),
      keepUnusedDataFor: 0,
    }),
  }),
});
