import { collections, reportSchema, type CallableInput } from '@clubroom/domain';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { observeQuery } from './core/observe';
import { patchRoster, setSuspended } from './roster.api';
import type { MemberArgument } from './StoreServices';

/** Resolving a report deletes it, so later ones move into this window. */
const REPORT_QUEUE_SIZE = 100;

export const reportsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReports: build.query(
      createSubscription({
        observe: (firestore, { memberId }: MemberArgument) =>
          observeQuery(
            query(
              collection(firestore, collections.reports.getPath()),
              where('authorId', '!=', memberId),
              orderBy('createdAt'),
              limit(REPORT_QUEUE_SIZE),
            ),
            reportSchema,
          ),
      }),
    ),
    reportContent: build.mutation(createCallableMutation('reportContent')),
    resolveReport: build.mutation<null, CallableInput<'resolveReport'> & { authorId: string }>({
      ...createCallableMutation('resolveReport'),
      onQueryStarted: ({ authorId, shouldSuspendAuthor }, lifecycle) =>
        patchRoster(lifecycle, (entries) =>
          shouldSuspendAuthor ? setSuspended(entries, [authorId], true) : entries,
        ),
    }),
  }),
});
