import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { AppError } from '../types/AppError';

/** Each `<area>.api.ts` injects its endpoints here. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<AppError>(),
  endpoints: () => ({}),
});
