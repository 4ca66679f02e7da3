import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { AppError } from '../types/AppError';

export type BaseQuery = ReturnType<typeof fakeBaseQuery<AppError>>;

/** Each `<area>.api.ts` injects its endpoints here. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<AppError>(),
  endpoints: () => ({}),
});
